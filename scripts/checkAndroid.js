import * as fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';

import { devDependencies } from '../package.json';
import { exportBundle } from './android/exportBundle';
import { findBuiltInProblems } from './android/findBuiltInProblems';
import { findBundleProblems } from './android/findBundleProblems';
import { findProjectProblems } from './android/findProjectProblems';
import { prebuildProject } from './android/prebuildProject';

const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

const findProblems = async (temporaryDirectory) => {
  console.log('Generating the Android project…');
  const project = await prebuildProject(
    PROJECT_DIRECTORY,
    path.join(temporaryDirectory, 'project'),
  );

  console.log('Exporting the Hermes bundle…');
  const bundle = await exportBundle(PROJECT_DIRECTORY, path.join(temporaryDirectory, 'bundle'));
  console.log(`${(bundle.sizeBytes / 1e6).toFixed(2)} MB, ${bundle.sources.length} modules`);

  return [
    ...findProjectProblems(project),
    ...findBundleProblems(bundle, Object.keys(devDependencies)),
    ...findBuiltInProblems(bundle),
  ];
};

const checkAndroid = async () => {
  const temporaryDirectory = await fs.mkdtemp(path.join(os.tmpdir(), 'snug-android-'));
  try {
    const problems = await findProblems(temporaryDirectory);
    problems.forEach((problem) => console.error(problem));
    console.log(problems.length === 0 ? 'Android check passed.' : 'Android check failed.');
    process.exitCode = problems.length === 0 ? 0 : 1;
  } finally {
    await fs.rm(temporaryDirectory, { recursive: true });
  }
};

checkAndroid();
