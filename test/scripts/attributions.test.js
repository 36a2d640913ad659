import path from 'node:path';

import licenceList from '../../assets/attributions/licences.json';
import { createLicenceList } from '../../scripts/attributions/createLicenceList';
import { listShippedPackages } from '../../scripts/attributions/listShippedPackages';

const listIds = (packages) =>
  listShippedPackages({ packages }).map(({ name, version }) => `${name}@${version}`);

test('the licence list matches the lockfile (after a change, run scripts/generateAttributions.js)', () => {
  expect(licenceList).toEqual(createLicenceList(path.resolve(__dirname, '../..')));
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
