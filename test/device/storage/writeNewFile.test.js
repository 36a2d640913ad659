import '../../support/native/installNativeModules';

import * as fs from 'node:fs';

import { writeNewFile } from '../../../device/storage/writeNewFile';
import {
  DOWNLOADS_AUTHORITY,
  EXTERNAL_STORAGE_AUTHORITY,
  grantTreeUri,
} from '../../support/native/documentProviders';
import {
  CACHE_DIRECTORY,
  createDeviceDirectory,
  fakeDevice,
  getHostPath,
} from '../../support/native/fakeDevice';

const DIRECTORY = '/storage/1A2B-3C4D/My [backups]';
const CHUNKS = [Buffer.from('ab'), Buffer.from('c')];

beforeEach(() => createDeviceDirectory(DIRECTORY));

test.each([EXTERNAL_STORAGE_AUTHORITY, DOWNLOADS_AUTHORITY])(
  'a directory picked from %s receives the file',
  async (authority) => {
    await writeNewFile(grantTreeUri(authority, DIRECTORY), 'New.zip', CHUNKS);
    expect(fs.readdirSync(getHostPath(DIRECTORY))).toEqual(['New.zip']);
    expect(fs.readFileSync(getHostPath(`${DIRECTORY}/New.zip`), 'utf8')).toBe('abc');
  },
);

test('no staged copy stays in the cache', async () => {
  await writeNewFile(DIRECTORY, 'New.zip', CHUNKS);
  expect(fs.readdirSync(getHostPath(CACHE_DIRECTORY))).toEqual([]);
});

test('a read-only path rejects with EROFS', async () => {
  fakeDevice.readOnlyPaths = [DIRECTORY];
  await expect(writeNewFile(DIRECTORY, 'New.zip', CHUNKS)).rejects.toThrow('EROFS');
});

test('a read-only picked directory rejects with EACCES', async () => {
  fakeDevice.readOnlyPaths = [DIRECTORY];
  const uri = grantTreeUri(EXTERNAL_STORAGE_AUTHORITY, DIRECTORY);
  await expect(writeNewFile(uri, 'New.zip', CHUNKS)).rejects.toThrow('EACCES');
});

test.each([
  [29, ['android.permission.WRITE_EXTERNAL_STORAGE']],
  [30, []],
])('writing to a path on API level %d requests %j', async (apiLevel, permissions) => {
  fakeDevice.apiLevel = apiLevel;
  await writeNewFile(DIRECTORY, 'New.zip', CHUNKS);
  expect(fakeDevice.requestedPermissions).toEqual(permissions);
});
