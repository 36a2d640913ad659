import '../support/native/installNativeModules';

import { createNodeAppFiles } from '../../dev/standIns/createNodeAppFiles';
import { createNodeStorage } from '../../dev/standIns/createNodeStorage';
import { createDeviceAppFiles } from '../../device/createDeviceAppFiles';
import { FILES_DIRECTORY, getHostPath, writeDeviceFile } from '../support/native/fakeDevice';

const DRIVE = '/storage/1A2B-3C4D';
const ROM = `${DRIVE}/Mario (USA) [!].sfc`;
const SHA_256_OF_ABC = 'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad';

const createStandInAppFiles = async () => {
  const storage = createNodeStorage();
  await storage.mountVolume(DRIVE, getHostPath(DRIVE));
  return createNodeAppFiles(getHostPath(FILES_DIRECTORY), storage);
};

describe.each([
  ['device', createDeviceAppFiles],
  ['stand-in', createStandInAppFiles],
])('appFiles contract: %s', (_, createAppFiles) => {
  let appFiles;

  const writeText = (path, text) => appFiles.writeBytes(path, new Uint8Array(Buffer.from(text)));
  const readText = async (path) => Buffer.from(await appFiles.readBytes(path)).toString();

  beforeEach(async () => {
    writeDeviceFile(ROM, 'rom');
    appFiles = await createAppFiles();
  });

  test.each(['saves/game/1.state', 'saves/Mario [!] #1? 100% 🎮/50%20.state'])(
    'bytes written to %s read back unchanged',
    async (path) => {
      await appFiles.writeBytes(path, Uint8Array.of(0, 128, 255));
      expect(await appFiles.readBytes(path)).toEqual(Uint8Array.of(0, 128, 255));
    },
  );

  test('writeBytes replaces longer content', async () => {
    await writeText('file', 'long content');
    await writeText('file', 'short');
    expect(await readText('file')).toBe('short');
  });

  test('concurrent writes to one path leave one complete content', async () => {
    await Promise.all([writeText('saves/file', 'first'), writeText('saves/file', '2nd')]);
    expect(['first', '2nd']).toContain(await readText('saves/file'));
  });

  test('readBytes rejects for a missing file', async () => {
    await expect(appFiles.readBytes('missing')).rejects.toHaveProperty('message');
  });

  test('copyFromStorage copies the content', async () => {
    await appFiles.copyFromStorage(ROM, 'roms/game.sfc');
    expect(await readText('roms/game.sfc')).toBe('rom');
  });

  test('a failed copy keeps the previous content', async () => {
    await writeText('file', 'previous');
    await expect(appFiles.copyFromStorage(`${DRIVE}/missing`, 'file')).rejects.toBeDefined();
    expect(await readText('file')).toBe('previous');
  });

  test('a failed rename leaves no temporary file', async () => {
    await writeText('directory/file', 'abc');
    await expect(writeText('directory', 'content')).rejects.toBeDefined();
    expect(await appFiles.getSizeBytes('')).toBe(3);
  });

  test('remove deletes a directory tree', async () => {
    await writeText('saves/game/1.state', 'state');
    expect(await appFiles.exists('saves')).toBe(true);
    await appFiles.remove('saves');
    expect(await appFiles.exists('saves')).toBe(false);
  });

  test('remove accepts a missing path', async () => {
    await expect(appFiles.remove('missing/file')).resolves.toBeUndefined();
  });

  test.each([
    ['saves/a', 2],
    ['saves', 5],
    ['missing', 0],
  ])('getSizeBytes of %s is %d', async (path, expected) => {
    await writeText('saves/a', '12');
    await writeText('saves/nested/b', '345');
    expect(await appFiles.getSizeBytes(path)).toBe(expected);
  });

  test('getFreeBytes returns a positive number', async () => {
    expect(await appFiles.getFreeBytes()).toBeGreaterThan(0);
  });

  test('computeSha256 returns the lower-case hexadecimal digest', async () => {
    await writeText('file', 'abc');
    expect(await appFiles.computeSha256('file')).toBe(SHA_256_OF_ABC);
  });

  test('getUri escapes the path', () => {
    expect(appFiles.getUri('posters/a #1.jpg')).toMatch(/^file:\/\/\/.*\/posters\/a%20%231\.jpg$/);
  });

  test('a path with .. segments stays inside the root directory', () => {
    expect(appFiles.getUri('../../SQLite/snug.db')).toBe(appFiles.getUri('SQLite/snug.db'));
  });
});
