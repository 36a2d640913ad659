import { mkdir, mkdtemp, rm, symlink, writeFile } from 'node:fs/promises';
import http from 'node:http';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { DRIVE_LOCATION } from '../../dev/locations';
import { createStandInServer } from '../../dev/server/createStandInServer';
import { listenOnLoopback } from '../../dev/server/listenOnLoopback';

let directory;
let server;

const getStatus = (drivePath, headers) =>
  new Promise((resolve, reject) => {
    const options = { path: `/sessions/test/storage${DRIVE_LOCATION}/${drivePath}`, headers };
    http
      .get(server.url, options, (response) => resolve(response.resume().statusCode))
      .on('error', reject);
  });

beforeAll(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'snug-server-'));
  const driveDirectory = path.join(directory, 'drive');
  await mkdir(driveDirectory);
  await writeFile(path.join(driveDirectory, 'Film [1].mkv'), 'video');
  await writeFile(path.join(directory, 'outside.txt'), 'private');
  await symlink(path.join(directory, 'outside.txt'), path.join(driveDirectory, 'link.txt'));
  server = await listenOnLoopback(
    await createStandInServer({ dataDirectory: directory, driveDirectory }),
  );
});

afterAll(async () => {
  await server.close();
  await rm(directory, { recursive: true });
});

test('serves a range of a file on the drive', async () => {
  expect(await getStatus('Film%20%5B1%5D.mkv', { Range: 'bytes=0-1' })).toBe(206);
});

test.each(['../outside.txt', '..%2Foutside.txt', 'link.txt'])(
  'does not serve %s, outside the drive',
  async (drivePath) => {
    expect(await getStatus(drivePath)).toBe(404);
  },
);

test('refuses a page from another origin', async () => {
  expect(await getStatus('Film%20%5B1%5D.mkv', { Origin: 'https://example.com' })).toBe(403);
});
