import { fork, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { METRO_PORT, STAND_IN_PORT } from './ports';

// With --no-bundler, `expo run:android` always points the app at this port.
const DEBUG_BUILD_METRO_PORT = 8081;

const runCommand = async (executable, commandArguments) => {
  const child = spawn(executable, commandArguments, {
    cwd: path.resolve(__dirname, '..'),
    stdio: 'inherit',
    env: { ...process.env, EXPO_NO_TELEMETRY: '1' },
  });
  const [exitCode] = await once(child, 'exit');
  if (exitCode !== 0) {
    throw new Error(`${executable} ${commandArguments.join(' ')} exited with code ${exitCode}`);
  }
};

const runExpoCommand = (...commandArguments) =>
  runCommand(process.execPath, [require.resolve('expo/bin/cli'), ...commandArguments]);

/** Builds and starts a debug build on the connected device, and serves it the development entry. */
const startAndroid = async () => {
  if (!process.env.ANDROID_HOME) {
    throw new Error('ANDROID_HOME is not set. This needs the Android SDK: see docs/release.md.');
  }
  if (METRO_PORT !== DEBUG_BUILD_METRO_PORT) {
    throw new Error(`SNUG_PORT is ${METRO_PORT}; a debug build needs ${DEBUG_BUILD_METRO_PORT}.`);
  }
  const adbPath = path.join(process.env.ANDROID_HOME, 'platform-tools', 'adb');
  for (const port of [METRO_PORT, STAND_IN_PORT]) {
    await runCommand(adbPath, ['reverse', `tcp:${port}`, `tcp:${port}`]);
  }
  await runExpoCommand('prebuild', '--platform=android', '--no-clean', '--no-install');

  const developmentServer = fork(path.join(__dirname, 'startDevelopment.js'));
  await runExpoCommand('run:android', '--no-bundler', '--no-install').catch((error) => {
    developmentServer.kill();
    throw error;
  });
};

startAndroid().catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
