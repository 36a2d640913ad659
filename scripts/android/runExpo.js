import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

const CHILD_ENVIRONMENT = {
  CI: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  // A release configuration needs a value, and this build is never run.
  SNUG_MEALDB_API_KEY: 'invalid-key-for-android-check',
};

/** Runs the Expo CLI offline. A failure rejects with an error that holds the CLI's output. */
export const runExpo = (projectDirectory, commandArguments) =>
  promisify(execFile)(
    process.execPath,
    [path.join(projectDirectory, 'node_modules/expo/bin/cli'), ...commandArguments],
    { cwd: projectDirectory, env: { ...process.env, ...CHILD_ENVIRONMENT } },
  );
