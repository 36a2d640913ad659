import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { prepareGameFiles } from '../../../../services/games/session/prepareGameFiles';
import { setUpAppFiles } from '../../../support/setUpAppFiles';

const createAppFiles = setUpAppFiles();

/** `contents` maps each content:// location to its text. */
const createAdapters = (contents) => {
  const appFiles = createAppFiles();
  appFiles.copyFromStorage = jest.fn((location, path) =>
    appFiles.writeBytes(path, contents[location]),
  );
  const storage = {
    getUri: (location) => location,
    getFileInfo: async (location) =>
      location in contents ? { sizeBytes: contents[location].length, modifiedMs: 1 } : null,
  };
  return { appFiles, storage };
};

const createFile = (name, discNumber = null) => ({
  name,
  location: `content://${name}`,
  discNumber,
});
const prepare = (adapters, ...files) => prepareGameFiles(adapters, files, () => {});
const readUri = ({ uri }) => readFile(fileURLToPath(uri), 'utf8');

test('a content:// file is copied to a file:// URI under its own name', async () => {
  const [file] = await prepare(createAdapters({ 'content://a.sfc': 'rom' }), createFile('a.sfc'));

  expect(file).toMatchObject({ name: 'a.sfc', sizeBytes: 3 });
  expect(await readUri(file)).toBe('rom');
});

test('a second launch reuses the copy', async () => {
  const adapters = createAdapters({ 'content://a.sfc': 'rom' });

  await prepare(adapters, createFile('a.sfc'));
  await prepare(adapters, createFile('a.sfc'));

  expect(adapters.appFiles.copyFromStorage).toHaveBeenCalledTimes(1);
});

test('a changed file replaces its copy', async () => {
  const contents = { 'content://a.sfc': 'rom' };
  const adapters = createAdapters(contents);
  await prepare(adapters, createFile('a.sfc'));

  contents['content://a.sfc'] = 'patched rom';
  const [file] = await prepare(adapters, createFile('a.sfc'));

  expect(await readUri(file)).toBe('patched rom');
  expect(await adapters.appFiles.listPaths()).toHaveLength(1);
});

test('nothing is copied without enough free space', async () => {
  const adapters = createAdapters({ 'content://a.sfc': 'rom' });
  adapters.appFiles.getFreeBytes = async () => 60 * 1024 * 1024;

  await expect(prepare(adapters, createFile('a.sfc'))).rejects.toMatchObject({
    messageKey: 'gamePlayer.errors.noSpaceToCopy',
    values: { megabytes: 5 },
  });
  expect(adapters.appFiles.copyFromStorage).not.toHaveBeenCalled();
});

test('a missing launch file is named', async () => {
  await expect(prepare(createAdapters({}), createFile('a.sfc'))).rejects.toMatchObject({
    code: 'fileUnreadable',
    values: { fileName: 'a.sfc' },
  });
});

test('numbered discs get a playlist in disc order', async () => {
  const adapters = createAdapters({ 'content://#é2.chd': 'two', 'content://#é1.chd': 'one' });

  const [playlist] = await prepare(adapters, createFile('#é2.chd', 2), createFile('#é1.chd', 1));

  expect(await readUri(playlist)).toBe('./#é1.chd\n./#é2.chd\n');
});
