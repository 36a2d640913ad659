import '../../support/native/installNativeModules';

import { listDirectory } from '../../../device/storage/listDirectory';
import { readBytes } from '../../../device/storage/readFiles';
import {
  DOWNLOADS_AUTHORITY,
  EXTERNAL_STORAGE_AUTHORITY,
  grantTreeUri,
} from '../../support/native/documentProviders';
import { fakeDevice, writeDeviceFile } from '../../support/native/fakeDevice';

const DRIVE = '/storage/1A2B-3C4D';

describe.each([EXTERNAL_STORAGE_AUTHORITY, DOWNLOADS_AUTHORITY])('a tree of %s', (authority) => {
  const listTree = () => listDirectory(grantTreeUri(authority, DRIVE));

  test.each(['Film.2019.mkv', 'Alien: 100% [1080p] #1 🎬.mkv', 'README'])(
    'lists the file %s by its name',
    async (name) => {
      writeDeviceFile(`${DRIVE}/${name}`);
      expect(await listTree()).toMatchObject([
        { name, isDirectory: false, sizeBytes: null, modifiedMs: null },
      ]);
    },
  );

  test.each(['Films', 'Mr. Robot', 'Film.2019.mkv'])('lists %s as a directory', async (name) => {
    writeDeviceFile(`${DRIVE}/${name}/file`);
    expect(await listTree()).toMatchObject([{ name, isDirectory: true }]);
  });

  test('gives locations through which a nested file is read', async () => {
    writeDeviceFile(`${DRIVE}/Music/Track.mp3`, Uint8Array.of(1, 2, 3));
    const [directory] = await listTree();
    const [file] = await listDirectory(directory.location);
    expect(file.name).toBe('Track.mp3');
    expect(await readBytes(file.location, { offset: 1, length: 9 })).toEqual(Uint8Array.of(2, 3));
  });

  test('rejects when its drive is unplugged', async () => {
    await expect(listTree()).rejects.toHaveProperty('message');
  });
});

test('an album on external storage is listed without a query for each file', async () => {
  ['01.MP3', '02.flac', 'cover.jpg'].forEach((name) => writeDeviceFile(`${DRIVE}/${name}`));
  await listDirectory(grantTreeUri(EXTERNAL_STORAGE_AUTHORITY, DRIVE));
  expect(fakeDevice.providerQueryCount).toBe(0);
});
