import { rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import { expect } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';

import { getBackgroundColor, test } from '../support/gamePage/fixtures';
import {
  buildChd,
  buildCueSheet,
  buildGenesisRom,
  buildPbp,
  buildPs1Disc,
  TEST_GAMES,
} from '../support/roms';

const ignoreRangeHeaders = (page) =>
  page.evaluate(() => {
    XMLHttpRequest.prototype.setRequestHeader = () => undefined;
  });

const writeTwoDiscGame = (library) =>
  library.writeFiles({
    'Saga.m3u': 'One.bin\nTwo.bin',
    'One.bin': buildPs1Disc(),
    'Two.bin': buildPs1Disc(),
  });

test('reports a bad ROM and never shows the menu of RetroArch', async ({ player, library }) => {
  const files = await library.writeFiles({ 'Broken.nes': 'This is not a game.' });

  await expect(player.startCore('fceumm', { files })).rejects.toMatchObject({
    code: 'invalidRom',
    values: { fileName: 'Broken.nes' },
  });
  const color = await getBackgroundColor(await player.page.screenshot());
  expect(color).toEqual({ red: 0, green: 0, blue: 0 });
});

for (const [coreName, name] of [
  ['snes9x', 'Broken.sfc'],
  ['genesis_plus_gx', 'Broken.md'],
  ['parallel_n64', 'Broken.z64'],
  ['mupen64plus_next', 'Broken.z64'],
  ['pcsx_rearmed', 'Broken.chd'],
]) {
  test(`reports a bad ROM on ${coreName}`, async ({ player, library }) => {
    const files = await library.writeFiles({ [name]: 'This is not a game.'.repeat(500) });

    await expect(player.startCore(coreName, { files })).rejects.toMatchObject({
      code: 'invalidRom',
    });
  });
}

test('names a ROM whose drive is removed', async ({ player, library }) => {
  const files = await library.writeFiles(TEST_GAMES.nes.buildFiles('Gone'));
  await rm(fileURLToPath(files[0].uri));

  await expect(player.startCore('fceumm', { files })).rejects.toMatchObject({
    code: 'fileUnreadable',
    values: { fileName: 'Gone.nes' },
  });
});

test('asks for the core again when its files are missing', async ({ player, library }) => {
  const core = await library.getCore('fceumm');
  const game = { core: { ...core, wasmUri: `${core.wasmUri}.missing` } };

  await expect(player.startCore('fceumm', { game })).rejects.toMatchObject({
    code: 'coreUnreadable',
  });
});

test('does not start without a battery save that it was given', async ({ player, library }) => {
  const batterySaveUri = `${await library.storeBytes('')}.missing`;

  await expect(player.startCore('fceumm', { batterySaveUri })).rejects.toMatchObject({
    code: 'batterySaveUnreadable',
  });
});

test('plays a zipped cartridge with special characters in its name', async ({
  player,
  library,
}) => {
  const zip = zipSync({
    'README.md': strToU8('Notes'),
    'Game/Café #1 100% (USA) [!].MD': buildGenesisRom(),
  });
  const files = await library.writeFiles({ 'Café #1 100% (USA) [!].ZIP': zip });

  await player.runTestGame('genesis_plus_gx', { files });

  expect(await player.countGameFrames()).toBeGreaterThan(0);
});

for (const [name, wrapDisc] of [
  ['Test.chd', buildChd],
  ['EBOOT.PBP', buildPbp],
]) {
  test(`plays the disc ${name}`, async ({ player, library }) => {
    const files = await library.writeFiles({ [name]: wrapDisc(buildPs1Disc()) });

    await player.runTestGame('pcsx_rearmed', { files });

    expect(await player.countGameFrames()).toBeGreaterThan(0);
  });
}

test('names a disc whose drive is removed during the game', async ({ player, library }) => {
  const files = await writeTwoDiscGame(library);
  await player.runTestGame('pcsx_rearmed', { files });
  await rm(fileURLToPath(files[2].uri));

  await player.client.swapDisc({ discIndex: 1 });

  expect(player.getEvents('error')).toMatchObject([
    { error: { code: 'fileUnreadable', values: { fileName: 'Two.bin' } } },
  ]);
});

test('swaps the discs of a playlist saved on Windows', async ({ player, library }) => {
  const files = await library.writeFiles({
    'Saga.m3u': '\ufeff#EXTM3U\r\ndiscs\\saga (disc 1).cue\r\ndiscs\\Saga (Disc 2).cue\r\n',
    'Discs/Saga (Disc 1).cue': buildCueSheet('C:\\Rips\\SAGA (DISC 1).BIN'),
    'Discs/Saga (Disc 1).bin': buildPs1Disc(),
    ...TEST_GAMES.ps1.buildFiles('Discs/Saga (Disc 2)'),
  });

  expect(await player.runTestGame('pcsx_rearmed', { files })).toMatchObject({
    discCount: 2,
    discIndex: 0,
  });
  expect(await player.client.swapDisc({ discIndex: 1 })).toEqual({ discIndex: 1 });
});

test('continues on the disc that a state was saved on', async ({ player, openPlayer, library }) => {
  const files = await writeTwoDiscGame(library);
  await player.runTestGame('pcsx_rearmed', { files });
  await player.client.swapDisc({ discIndex: 1 });
  const stateUri = await library.storeBytes((await player.client.saveState()).bytes);
  await player.page.close();

  const result = await (await openPlayer()).runTestGame('pcsx_rearmed', { files, stateUri });

  expect(result).toMatchObject({ discIndex: 1, isStateRejected: false });
});

test('reads a disc image only in ranges', async ({ player }) => {
  const ranges = [];
  player.page.on('request', (request) => {
    if (request.url().endsWith('Test.bin')) ranges.push(request.headers().range);
  });

  await player.runTestGame('pcsx_rearmed');

  expect(ranges).not.toEqual([]);
  expect(ranges).not.toContain(undefined);
});

test('loads a small disc whole where ranges do not work', async ({ player }) => {
  await ignoreRangeHeaders(player.page);

  await player.runTestGame('pcsx_rearmed');

  expect(await player.countGameFrames()).toBeGreaterThan(0);
});

test('refuses a disc too large for memory where ranges do not work', async ({
  player,
  library,
}) => {
  await ignoreRangeHeaders(player.page);
  const [file] = await library.writeFiles({ 'Large.bin': buildPs1Disc() });

  await expect(
    player.startCore('pcsx_rearmed', { files: [{ ...file, sizeBytes: 2 ** 40 }] }),
  ).rejects.toMatchObject({ code: 'notEnoughMemory' });
});
