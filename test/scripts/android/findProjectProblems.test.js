import * as fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { findProjectProblems } from '../../../scripts/android/findProjectProblems';
import { prebuildProject } from '../../../scripts/android/prebuildProject';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../../..');

let temporaryDirectory;
let projectJson;

/** Returns the problems of the generated project after one text replacement in its JSON form. */
const findProblemsAfterEdit = (searchText, replacement) =>
  findProjectProblems(JSON.parse(projectJson.replace(searchText, replacement)));

beforeAll(async () => {
  temporaryDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'snug-prebuild-'));
  projectJson = JSON.stringify(await prebuildProject(PROJECT_DIRECTORY, temporaryDirectory));
});

afterAll(() => fs.rm(temporaryDirectory, { recursive: true }));

test('the project that app.json and the config plugin generate has no problems', () => {
  expect(findProjectProblems(JSON.parse(projectJson))).toEqual([]);
});

test.each([
  ['READ_MEDIA_VIDEO is declared', 'READ_MEDIA_VIDEO', 'INTERNET'],
  ['CAMERA is on the allowlist', 'VIBRATE', 'CAMERA'],
  ['RECORD_AUDIO is blocked', 'RECORD_AUDIO', 'CAMERA'],
  ['READ_EXTERNAL_STORAGE has maxSdkVersion 32', /maxSdkVersion":"32/g, 'maxSdkVersion":"28'],
  ['android.software.leanback is declared optional', /required":"false/g, 'required":"true'],
  ['android:allowBackup is false', 'allowBackup":"false', 'allowBackup":"true'],
  ['android:usesCleartextTraffic is true', 'usesCleartextTraffic', 'other'],
  ['WebView MetricsOptOut is true', 'MetricsOptOut', 'Other'],
  ['AudioControlsService is the only service', 'AudioControlsService', 'AudioRecordingService'],
  ['MainActivity has the LEANBACK_LAUNCHER category', 'LEANBACK_LAUNCHER', 'DEFAULT'],
  ['configChanges includes navigation', '|navigation', ''],
  ['screenOrientation is unspecified', 'unspecified', 'portrait'],
  ['picture-in-picture is off', 'launchMode":"singleTask', 'supportsPictureInPicture":"true'],
  ['device-transfer excludes every domain', 'device-transfer', 'other'],
  ['cloud-backup excludes every domain', 'sharedpref', 'file'],
  ['the FileProvider covers /storage/', '"storage/"', '"data/"'],
  ['the TV banner image exists', '"hasBanner":true', '"hasBanner":false'],
  ["Android's focus highlight is off", 'defaultFocusHighlightEnabled', 'other'],
  ['a release is not signed with the debug key', 'release.signingConfig =', 'release.other ='],
  ['the release keyPassword comes from SNUG_KEY_PASSWORD', "getenv('SNUG_KEY_PASSWORD')", 'other'],
  ['a release build fails without its signing values', 'throw new GradleException', 'println'],
  ['armeabi-v7a is built', 'armeabi-v7a,', ''],
  ['Hermes is enabled', 'hermesEnabled', 'other'],
  ['edge-to-edge is enabled', 'edgeToEdgeEnabled', 'other'],
  ['minification is off', 'expo.gif.enabled', 'android.enableMinifyInReleaseBuilds'],
])('reports the unmet requirement "%s"', (requirement, searchText, replacement) => {
  expect(findProblemsAfterEdit(searchText, replacement)).toContain(
    `Unmet requirement: ${requirement}`,
  );
});

test.each(['250829098.0.17', '260318099.0.1'])(
  'reports the Hermes override once React Native has Hermes %s',
  (hermesCompilerVersion) => {
    expect(findProjectProblems({ ...JSON.parse(projectJson), hermesCompilerVersion })).toEqual([
      expect.stringContaining('hermesRuntime.gradle'),
    ]);
  },
);
