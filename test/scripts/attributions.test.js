import path from 'node:path';

import licenceList from '../../assets/attributions/licences.json';
import lockfile from '../../package-lock.json';
import { hasNotice } from '../../scripts/attributions/androidLibraries';
import { createLicenceList } from '../../scripts/attributions/createLicenceList';
import {
  listAndroidDependencies,
  listMavenGroups,
} from '../../scripts/attributions/listAndroidDependencies';
import { listShippedPackages } from '../../scripts/attributions/listShippedPackages';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');

const listInstalledAndroidDependencies = () =>
  listAndroidDependencies(PROJECT_DIRECTORY, listShippedPackages(lockfile));

const listIds = (packages) =>
  listShippedPackages({ packages }).map(({ name, version }) => `${name}@${version}`);

test('the licence list matches the lockfile (after a change, run scripts/generateAttributions.js)', () => {
  expect(licenceList).toEqual(createLicenceList(PROJECT_DIRECTORY));
});

test('a dependency resolves to its nearest copy', () => {
  const ids = listIds({
    '': { dependencies: { app: '*' } },
    'node_modules/app': { version: '1', dependencies: { nested: '*' } },
    'node_modules/app/node_modules/nested': { version: '2', dependencies: { hoisted: '*' } },
    'node_modules/nested': { version: '9' },
    'node_modules/hoisted': { version: '3' },
  });

  expect(ids).toEqual(['app@1', 'hoisted@3', 'nested@2']);
});

test('development dependencies and build tools are left out', () => {
  const ids = listIds({
    '': { dependencies: { expo: '*' }, devDependencies: { jest: '*' } },
    'node_modules/expo': { version: '1', dependencies: { '@expo/cli': '*' } },
    'node_modules/@expo/cli': { version: '1' },
    'node_modules/jest': { version: '1' },
  });

  expect(ids).toEqual(['expo@1']);
});

test('each Android dependency has a notice in scripts/attributions/androidLibraries.js', () => {
  expect(listInstalledAndroidDependencies().filter((id) => !hasNotice(id))).toEqual([]);
});

test.each([
  ["a module's build script", 'com.github.bumptech.glide'],
  ["React Native's version catalogue", 'com.facebook.soloader'],
  ["React Native's C++ libraries", 'folly'],
])('Android dependencies are read from %s', (_, id) => {
  expect(listInstalledAndroidDependencies()).toContain(id);
});

test.each(['com.google.android.gms', 'androidxyz'])('the Maven group %s has no notice', (id) => {
  expect(hasNotice(id)).toBe(false);
});

test.each([
  ["  implementation 'org.example:library:1.0'", ['org.example']],
  ['  api("org.example:library:$version")', ['org.example']],
  ['  "implementation"("org.example:library:1.0")', ['org.example']],
  ["  testImplementation 'org.example:library:1.0'", []],
  ["  compileOnly 'org.example:library:1.0'", []],
])('the build script line %j links the Maven groups %j', (line, expectedGroups) => {
  expect(listMavenGroups(line)).toEqual(expectedGroups);
});

test('an Android library has its copyright notice, then its licence text', () => {
  const { paragraphIndexes } = licenceList.packages.find(({ name }) => name === 'OkHttp');

  expect(paragraphIndexes.slice(0, 2).map((index) => licenceList.paragraphs[index])).toEqual([
    'Copyright Square, Inc.',
    expect.stringMatching(/^Apache License Version 2.0/),
  ]);
});
