import { strToU8, zipSync } from 'fflate';
import { randomBytes } from 'node:crypto';

import { buildGenesisRom, buildN64Rom, buildNesRom, buildSnesRom } from '../../../support/roms';
import { setUpGameLibrary } from '../../../support/setUpGameLibrary';

const library = setUpGameLibrary();

const listSystems = async (files) => (await library.scanGames(files)).map(({ system }) => system);
const listIds = async (files) => (await library.scanGames(files)).map(({ id }) => id);
const changeRom = (rom) => rom.map((byte, index) => (index === 100 ? byte ^ 1 : byte));

describe('the system', () => {
  test.each([
    ['A.NES', buildNesRom(), 'nes'],
    ['A.smc', buildSnesRom(), 'snes'],
    ['A.md', buildGenesisRom(), 'genesis'],
    ['A.bin', buildGenesisRom(), 'genesis'],
    ['A.bin', buildN64Rom(), 'n64'],
    ['snes/A.z64', buildN64Rom(), 'n64'],
    ['Sega - Mega Drive - Genesis/Unlicensed.bin', 4096, 'genesis'],
    ['A.zip', zipSync({ 'README.md': strToU8('# A'), 'A.bin': buildGenesisRom() }), 'genesis'],
    ['A.zip', zipSync({ 'A.sfc': buildSnesRom() }, { level: 0 }), 'snes'],
    ['Super Nintendo/Damaged.zip', 'PK', 'snes'],
  ])('of %s (case %#) is found', async (path, content, system) => {
    expect(await listSystems({ [path]: content })).toEqual([system]);
  });

  test.each([
    ['genesis/README.md', '# Games'],
    ['genesis/notes.md', `${'.'.repeat(256)}SEGA games to finish`],
    ['genesis/bios_CD_U.bin', buildGenesisRom()],
    ['genesis/[BIOS] Mega-CD (Europe).md', buildGenesisRom()],
    ['psx/SCPH1001.BIN', 512 * 1024],
    ['firmware.bin', 4096],
    ['linux.iso', 100_000],
    ['._A.sfc', 4096],
    ['Empty.sfc', ''],
    ['photos.zip', zipSync({ 'a.jpg': strToU8('image') })],
    ['mame/arcade.zip', zipSync({ 'chip.bin': new Uint8Array(4096) })],
  ])('is absent for %s, which is no game', async (path, content) => {
    expect(await library.scanGames({ [path]: content })).toEqual([]);
  });
});

test('a large zip file is identified from a few kilobytes', async () => {
  const readBytes = jest.spyOn(library.storage, 'readBytes');
  const rom = new Uint8Array(randomBytes(2_000_000).map((byte) => byte % 16));

  expect(await listSystems({ 'A.zip': zipSync({ 'A.sfc': rom }) })).toEqual(['snes']);
  expect(readBytes.mock.calls.reduce((sum, [, { length }]) => sum + length, 0)).toBeLessThan(
    10_000,
  );
});

test('a rescan reads no unchanged file', async () => {
  await library.scanGames({ 'A.nes': buildNesRom() });
  const readBytes = jest.spyOn(library.storage, 'readBytes');

  expect(await library.scanGames()).toHaveLength(1);
  expect(readBytes).not.toHaveBeenCalled();
});

test('a file that could not be read is added by the next scan', async () => {
  jest.spyOn(library.storage, 'readBytes').mockRejectedValueOnce(new Error('EIO'));

  expect(await library.scanGames({ 'A.nes': buildNesRom() })).toEqual([]);
  expect(await library.scanGames()).toHaveLength(1);
});

test('a deleted game leaves the library', async () => {
  await library.scanGames({ 'A.nes': buildNesRom(), 'B.nes': buildNesRom() });
  await library.drive.removeFile('A.nes');

  expect(await library.scanGames()).toMatchObject([{ title: 'B' }]);
});

describe('the id, on which saves are keyed,', () => {
  test('is the same in every installation and release', async () => {
    expect(await listIds({ 'Acorn, The (USA) [!].sfc': 4096 })).toEqual([
      'snes:the acorn/usa:1nl7il4',
    ]);
  });

  test('is shared by a copy in another directory and by a zipped copy', async () => {
    const files = {
      'A (USA).sfc': buildSnesRom(),
      'Favourites/A (USA).sfc': buildSnesRom(),
      'A (USA).zip': zipSync({ 'A (USA).sfc': buildSnesRom() }),
    };
    expect(await listIds(files)).toHaveLength(1);
  });

  test.each([
    ['regions', { 'A (USA).nes': buildNesRom(), 'A (Europe).nes': buildNesRom() }],
    ['revisions', { 'A (USA).nes': buildNesRom(), 'A (USA) (Rev 1).nes': buildNesRom() }],
    ['region directories', { 'USA/A.nes': buildNesRom(), 'Japan/A.nes': buildNesRom() }],
    ['contents', { 'Old/A.nes': buildNesRom(), 'New/A.nes': changeRom(buildNesRom()) }],
  ])('differs between %s', async (_difference, files) => {
    expect(await listIds(files)).toHaveLength(2);
  });

  test('survives a rename, which changes the title', async () => {
    const [id] = await listIds({ 'acrn.nes': buildNesRom() });
    await library.drive.moveFile('acrn.nes', 'nes/Acorn (USA).nes');

    expect(await library.scanGames()).toMatchObject([{ id, title: 'Acorn', edition: 'USA' }]);
  });

  test('changes when the file is replaced by other content', async () => {
    const oldIds = await listIds({ 'A.nes': buildNesRom() });
    const newIds = await listIds({ 'A.nes': changeRom(buildNesRom()) });

    expect(newIds).toEqual([expect.not.stringMatching(oldIds[0])]);
  });
});

test('a listing without sizes, as the system picker gives, yields the same games', async () => {
  await library.drive.writeFiles({ 'Browsed/A.nes': buildNesRom(), 'Picked/A.nes': buildNesRom() });
  const source = await library.scanLocation(`${library.drive.location}/Browsed`, 'games');
  const { listDirectory } = library.storage;
  library.storage.listDirectory = async (location) =>
    (await listDirectory(location)).map((entry) => ({
      ...entry,
      sizeBytes: null,
      modifiedMs: null,
    }));
  const [{ id }] = await library.listGames();
  await library.service.removeSource(source.id);
  await library.scanLocation(`${library.drive.location}/Picked`, 'games');

  expect(await library.listGames()).toMatchObject([{ id, sourceLabel: 'Picked' }]);
});
