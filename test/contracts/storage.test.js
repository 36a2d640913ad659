import '../support/native/installNativeModules';

import * as fs from 'node:fs';

import { createNodeStorage } from '../../dev/standIns/createNodeStorage';
import { createDeviceStorage } from '../../device/createDeviceStorage';
import { createDeviceDirectory, getHostPath, writeDeviceFile } from '../support/native/fakeDevice';

const INTERNAL = '/storage/emulated/0';
const DRIVE = '/storage/1A2B-3C4D';
const FILM = `${DRIVE}/Film.mkv`;
const UNUSUAL_NAMES = ['Mario (USA) [!].sfc', 'Track #1?.mp3', '100% 50%20.mkv', '千と千尋 🎬.mkv'];

const createStandInStorage = async () => {
  const storage = createNodeStorage();
  await storage.mountVolume(INTERNAL, getHostPath(INTERNAL));
  await storage.mountVolume(DRIVE, getHostPath(DRIVE));
  return storage;
};

describe.each([
  ['device', createDeviceStorage],
  ['stand-in', createStandInStorage],
])('storage contract: %s', (_, createStorage) => {
  let storage;

  const readText = async (location, range) =>
    Buffer.from(await storage.readBytes(location, range)).toString();

  beforeEach(async () => {
    writeDeviceFile('/proc/mounts', `/dev/fuse ${DRIVE} fuse rw 0 0\n`);
    writeDeviceFile(FILM, '0123456789');
    fs.utimesSync(getHostPath(FILM), 1_700_000_000, 1_700_000_000);
    storage = await createStorage();
  });

  test('listVolumes returns internal storage and each drive', async () => {
    expect(await storage.listVolumes()).toEqual([
      { location: INTERNAL, name: '0', isRemovable: false },
      { location: DRIVE, name: '1A2B-3C4D', isRemovable: true },
    ]);
  });

  test('listDirectory describes a file', async () => {
    expect(await storage.listDirectory(DRIVE)).toEqual([
      { name: 'Film.mkv', location: FILM, isDirectory: false, sizeBytes: 10, modifiedMs: 1.7e12 },
    ]);
  });

  test('listDirectory follows a symbolic link to a directory', async () => {
    fs.symlinkSync(getHostPath(DRIVE), getHostPath(`${DRIVE}/Loop`));
    expect(await storage.listDirectory(DRIVE)).toContainEqual(
      expect.objectContaining({ name: 'Loop', isDirectory: true }),
    );
  });

  test('listDirectory returns no entries for an empty directory', async () => {
    createDeviceDirectory(`${DRIVE}/Empty`);
    expect(await storage.listDirectory(`${DRIVE}/Empty`)).toEqual([]);
  });

  test.each([`${DRIVE}/Missing`, FILM])('listDirectory rejects for %s', async (location) => {
    await expect(storage.listDirectory(location)).rejects.toHaveProperty('message');
  });

  test('getFileInfo returns the size and the modification time', async () => {
    expect(await storage.getFileInfo(FILM)).toEqual({ sizeBytes: 10, modifiedMs: 1.7e12 });
  });

  test('getFileInfo returns null for a missing file', async () => {
    expect(await storage.getFileInfo(`${DRIVE}/Missing.mkv`)).toBeNull();
  });

  test.each([
    [{ offset: 2, length: 3 }, '234'],
    [{ offset: 8, length: 100 }, '89'],
    [{ offset: 50, length: 4 }, ''],
  ])('readBytes with %p returns %p', async (range, expected) => {
    expect(await readText(FILM, range)).toBe(expected);
  });

  test('readBytes reads at an offset beyond 32 bits', async () => {
    const offset = 2 ** 32 + 5;
    // Truncating makes a sparse file, which takes no disk space.
    fs.truncateSync(getHostPath(FILM), offset);
    fs.appendFileSync(getHostPath(FILM), 'end');
    expect(await readText(FILM, { offset, length: 64 })).toBe('end');
  });

  test('readBytes rejects for a missing file', async () => {
    await expect(readText(`${DRIVE}/Missing.mkv`, { offset: 0, length: 1 })).rejects.toMatchObject({
      code: 'ENOENT',
    });
  });

  test.each(UNUSUAL_NAMES)(
    'writeNewFile joins the chunks in a directory named %s',
    async (name) => {
      createDeviceDirectory(`${DRIVE}/${name}`);
      await storage.writeNewFile(`${DRIVE}/${name}`, 'New.zip', [
        Buffer.from('ab'),
        Buffer.from('c'),
      ]);
      expect(fs.readdirSync(getHostPath(`${DRIVE}/${name}`))).toEqual(['New.zip']);
      expect(fs.readFileSync(getHostPath(`${DRIVE}/${name}/New.zip`), 'utf8')).toBe('abc');
    },
  );

  test.each(['Film.mkv', 'FILM.MKV'])('writeNewFile refuses the taken name %s', async (name) => {
    await expect(storage.writeNewFile(DRIVE, name, [Buffer.from('x')])).rejects.toThrow('EEXIST');
    expect(fs.readdirSync(getHostPath(DRIVE))).toEqual(['Film.mkv']);
    expect(fs.readFileSync(getHostPath(FILM), 'utf8')).toBe('0123456789');
  });

  test('writeNewFile leaves no file when its chunks fail', async () => {
    const generateChunks = async function* () {
      yield Buffer.from('ab');
      throw new Error('The source failed');
    };
    await expect(storage.writeNewFile(DRIVE, 'New.zip', generateChunks())).rejects.toThrow(
      'The source failed',
    );
    expect(fs.readdirSync(getHostPath(DRIVE))).toEqual(['Film.mkv']);
  });

  test.each(UNUSUAL_NAMES)('a file in a directory named %s is listed and read', async (name) => {
    writeDeviceFile(`${DRIVE}/${name}/${name}`, 'data');
    const [entry] = await storage.listDirectory(`${DRIVE}/${name}`);
    expect(await readText(entry.location, { offset: 0, length: 4 })).toBe('data');
  });

  test.each(UNUSUAL_NAMES)('the URI of %s decodes to its path', (name) => {
    const { pathname } = new URL(storage.getUri(`${DRIVE}/${name}`));
    expect(decodeURIComponent(pathname)).toBe(`${DRIVE}/${name}`);
  });
});
