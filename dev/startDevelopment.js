import { spawn } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { METRO_PORT, STAND_IN_PORT } from './ports';
import { createStandInServer } from './server/createStandInServer';
import { listenOnLoopback } from './server/listenOnLoopback';
import { writeSampleDrive } from './server/writeSampleDrive';

const startDevelopment = async () => {
  // Nothing outlives the process, so each start is a fresh install.
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'snug-dev-'));
  process.on('exit', () => rmSync(dataDirectory, { recursive: true, force: true }));

  const driveDirectory =
    process.env.SNUG_DRIVE_DIRECTORY ?? (await writeSampleDrive(path.join(dataDirectory, 'drive')));
  const server = await createStandInServer({ dataDirectory, driveDirectory });
  const { url } = await listenOnLoopback(server, STAND_IN_PORT);

  console.log(`
Snug preview: http://localhost:${METRO_PORT}
  A wide window is a TV: the arrow keys, Enter and Escape are the remote. A narrow one is a phone.
  Alt+U unplugs the drive or plugs it in; Alt+O does the same for the network.
Android development build: adb reverse tcp:${STAND_IN_PORT} tcp:${STAND_IN_PORT}, then use its developer menu.
`);

  const metro = spawn(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'start', __dirname, '--localhost', '--port', METRO_PORT],
    {
      stdio: 'inherit',
      env: {
        ...process.env,
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        // Otherwise the CLI downloads a desktop debugger.
        EXPO_UNSTABLE_HEADLESS: '1',
        EXPO_PUBLIC_STAND_IN_URL: url,
      },
    },
  );
  metro.on('exit', (exitCode) => process.exit(exitCode ?? 0));
  ['SIGINT', 'SIGTERM'].forEach((signal) => process.on(signal, () => metro.kill(signal)));
};

startDevelopment();
