import {
  findBundleProblems,
  MAXIMUM_BUNDLE_BYTES,
} from '../../../scripts/android/findBundleProblems';

const DEV_DEPENDENCY_NAMES = ['@emulatorjs/core-snes9x', 'jest'];

const findSourceProblems = (source) =>
  findBundleProblems({ sizeBytes: 1, sources: ['/index.js', source] }, DEV_DEPENDENCY_NAMES);

test.each([
  '/device/createDeviceStorage.js',
  '/node_modules/expo/dev/index.js',
  '/node_modules/jest-like-name/index.js',
])('accepts the module %s', (source) => {
  expect(findSourceProblems(source)).toEqual([]);
});

test.each(['/dev/index.js', '/test/support/x.js', '/bench/scan.js'])('reports %s', (source) => {
  expect(findSourceProblems(source)).toEqual([`The bundle contains ${source}`]);
});

test('reports a module of a devDependency', () => {
  expect(findSourceProblems('/node_modules/@emulatorjs/core-snes9x/snes9x.js')).toEqual([
    'The bundle contains the devDependency @emulatorjs/core-snes9x',
  ]);
});

test('reports a source map whose paths are not relative to the project', () => {
  expect(findBundleProblems({ sizeBytes: 1, sources: ['/project/index.js'] }, [])).toEqual([
    'The source map does not list /index.js',
  ]);
});

test('reports a bundle at the size limit', () => {
  expect(
    findBundleProblems({ sizeBytes: MAXIMUM_BUNDLE_BYTES, sources: ['/index.js'] }, []),
  ).toEqual([expect.stringContaining('must be under')]);
});
