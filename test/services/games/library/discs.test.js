import iconv from 'iconv-lite';
import { Buffer } from 'node:buffer';

import { buildCueSheet, buildPs1Disc } from '../../../support/roms';
import { setUpGameLibrary } from '../../../support/setUpGameLibrary';

const library = setUpGameLibrary();

const CHD = 'MComprHD';
const DISC = buildPs1Disc();

const buildDisc = (directory, name) => ({
  [`${directory}${name}.cue`]: buildCueSheet(`${name}.bin`),
  [`${directory}${name}.bin`]: DISC,
});

const buildPbp = (signature) => {
  const header = Buffer.alloc(40);
  header.writeUInt32LE(header.length, 36);
  return Buffer.concat([header, Buffer.from(signature)]);
};

/** Resolves to the file names of each game. */
const scanFileNames = async (files) =>
  Promise.all((await library.scanGames(files)).map(library.listFileNames));

test('a cue sheet, its tracks and its subchannel file are one game', async () => {
  const files = {
    'Tide.cue': `${buildCueSheet('Tide (Track 1).bin')}FILE "Tide (Track 2).bin" BINARY\n`,
    'Tide (Track 1).bin': DISC,
    'Tide (Track 2).bin': 2352,
    'Tide.sbi': 'SBI',
  };
  expect(await scanFileNames(files)).toEqual([Object.keys(files)]);
});

test.each([
  ['letter case', buildCueSheet('CAFÉ.BIN')],
  ['directory', buildCueSheet('C:\\Rips\\Café.bin')],
  ['line ending', buildCueSheet('Café.bin').replace(/\r?\n/g, '\r')],
  ['colour, copied from a terminal,', `\x1b[32m${buildCueSheet('Café.bin')}\x1b[0m`],
  ['code page', iconv.encode(buildCueSheet('Café.bin'), 'cp850')],
  ['Unicode encoding', iconv.encode(buildCueSheet('Café.bin'), 'utf-16')],
])('a cue sheet with another %s finds its track', async (_difference, sheet) => {
  expect(await scanFileNames({ 'Tide.cue': sheet, 'Café.bin': DISC })).toEqual([
    ['Tide.cue', 'Café.bin'],
  ]);
});

test.each([
  ['sheet', 'High\u00a0Tide.bin', 'High Tide.bin'],
  ['file name', 'High Tide.bin', 'High\u00a0Tide.bin'],
])('a non-breaking space in the %s matches a space', async (_side, reference, trackName) => {
  expect(await scanFileNames({ 'Tide.cue': buildCueSheet(reference), [trackName]: DISC })).toEqual([
    ['Tide.cue', trackName],
  ]);
});

test('a cue sheet that was renamed with its track finds it', async () => {
  const files = { 'Tide.cue': buildCueSheet('SLUS.bin'), 'Tide.bin': DISC };
  expect(await scanFileNames(files)).toEqual([['Tide.cue', 'Tide.bin']]);
});

test.each([
  ['Tide.bin', DISC],
  ['Tide.chd', CHD],
  ['Tide/EBOOT.PBP', buildPbp('PSISOIMG')],
  ['Tide.iso', Buffer.concat([Buffer.alloc(16 * 2048 + 8), Buffer.from('PLAYSTATION')])],
])('%s is a PS1 game', async (path, content) => {
  expect(await library.scanGames({ [path]: content })).toMatchObject([
    { system: 'ps1', title: 'Tide' },
  ]);
});

test.each([
  ['Album.cue', 'FILE "Album.flac" WAVE\n  TRACK 01 AUDIO\n'],
  ['Mix.m3u', 'Song.mp3\n'],
  ['dreamcast/Tide.chd', CHD],
  ['Homebrew/EBOOT.PBP', buildPbp('PSP data')],
])('%s is not a PS1 game', async (path, content) => {
  expect(await library.scanGames({ [path]: content })).toEqual([]);
});

test('a playlist and the discs that it lists are one game', async () => {
  const files = {
    'psx/Tide.m3u': '#EXTM3U\r\n.\\discs\\ONE.cue|First\r\nDiscs/Two.chd\r\n',
    ...buildDisc('psx/Discs/', 'One'),
    'psx/Discs/Two.chd': CHD,
  };
  expect(await scanFileNames(files)).toEqual([
    ['Tide.m3u', 'Discs/One.cue', 'Discs/One.bin', 'Discs/Two.chd'],
  ]);
});

test('numbered discs in directories of their own are one game', async () => {
  const [game, ...others] = await library.scanGames({
    ...buildDisc('Tide (Disc 2)/', 'Tide (USA) (Disc 2) (Claire)'),
    ...buildDisc('Tide (Disc 1)/', 'Tide (USA) (Disc 1) (Leon)'),
  });

  expect(others).toEqual([]);
  expect(await library.listFiles(game)).toMatchObject([
    { name: 'Tide (USA) (Disc 1) (Leon).cue', discNumber: 1 },
    { name: 'Tide (USA) (Disc 1) (Leon).bin', discNumber: null },
    { name: '../Tide (Disc 2)/Tide (USA) (Disc 2) (Claire).cue', discNumber: 2 },
    { name: '../Tide (Disc 2)/Tide (USA) (Disc 2) (Claire).bin', discNumber: null },
  ]);
});

test.each([
  ['regions', (number) => [`A (Europe) (Disc ${number}).chd`, `A (USA) (Disc ${number}).chd`]],
  ['revisions', (number) => [`A (U) (Disc ${number}).chd`, `A (U) (Disc ${number}) (Rev 1).chd`]],
])('the discs of two %s are not mixed', async (_difference, listNames) => {
  const [firstDiscs, secondDiscs] = [1, 2].map(listNames);
  const files = Object.fromEntries([...firstDiscs, ...secondDiscs].map((name) => [name, CHD]));

  expect(await scanFileNames(files)).toEqual([
    [firstDiscs[0], secondDiscs[0]],
    [firstDiscs[1], secondDiscs[1]],
  ]);
});

test('a game keeps its id when it gains a playlist', async () => {
  const [{ id }] = await library.scanGames({
    'A (U) (Disc 1).chd': CHD,
    'A (U) (Disc 2).chd': CHD,
  });
  const games = await library.scanGames({ 'A.m3u': 'A (U) (Disc 1).chd\nA (U) (Disc 2).chd' });

  expect(games).toMatchObject([{ id }]);
  expect((await library.listFileNames(games[0]))[0]).toBe('A.m3u');
});

test('a game keeps its id when it is converted to .chd', async () => {
  const [{ id }] = await library.scanGames(buildDisc('Old/', 'Tide (USA)'));
  await library.drive.removeFile('Old');

  expect(id).toBe('ps1:tide/usa');
  expect(await library.scanGames({ 'Tide (USA).chd': CHD })).toMatchObject([{ id }]);
});

test('a game keeps its id when it is renamed', async () => {
  const [{ id }] = await library.scanGames({ 'td.chd': CHD });
  await library.drive.moveFile('td.chd', 'Tide (USA).chd');

  expect(await library.scanGames()).toMatchObject([{ id, title: 'Tide' }]);
});

test('the discs return as games when their playlist is deleted', async () => {
  await library.scanGames({ 'Both.m3u': 'A.chd\nB.chd', 'A.chd': CHD, 'B.chd': CHD });
  await library.drive.removeFile('Both.m3u');

  expect(await scanFileNames({})).toEqual([['A.chd'], ['B.chd']]);
});

test('a directory of more discs than one batch gives one game for each', async () => {
  const entries = Array.from({ length: 120 }, (_, index) => [
    [`Game ${index}.cue`, buildCueSheet(`Game ${index}.bin`)],
    [`Game ${index}.bin`, 2352],
  ]);
  const fileNames = await scanFileNames(Object.fromEntries(entries.flat()));

  expect(fileNames).toEqual(entries.map((files) => files.map(([name]) => name)));
});
