import { MAXIMUM_SHEET_REFERENCES, planDiscFiles } from '../../../webview/core/planDiscFiles';

/** `contents` maps each file name to its text, the game first. */
const planFiles = (contents) =>
  planDiscFiles(
    Object.entries(contents).map(([name, text]) => ({ name, uri: name, sizeBytes: text.length })),
    async ({ name }) => contents[name],
  );

const listMounts = (entries) =>
  entries.filter(({ file }) => file).map(({ path, file }) => [path, file.name]);

test.each([
  ['another letter case', 'FILE "CAFÉ 1.BIN" BINARY'],
  ['an old absolute path', 'FILE "D:\\Rips\\Café 1.bin" BINARY'],
  ['a legacy code page', '  file "Caf\ufffd 1.bin" BINARY'],
  ['decomposed accents', 'FILE "Cafe\u0301 1.bin" BINARY'],
])('a cue sheet finds a track named with %s', async (_, line) => {
  const entries = await planFiles({
    'Game.cue': `${line}\r\n`,
    'Café 2.bin': '',
    'Café 1.bin': '',
  });

  expect(entries[0].text).toBe('FILE "Café 1.bin" BINARY\n');
  expect(listMounts(entries)).toEqual([['Café 1.bin', 'Café 1.bin']]);
});

test('a cue sheet finds a track that was renamed with it', async () => {
  const entries = await planFiles({ 'New.cue': 'FILE old.bin BINARY', 'New.bin': '' });

  expect(listMounts(entries)).toEqual([['New.bin', 'New.bin']]);
});

test('a cue sheet finds a track whose name has a non-breaking space', async () => {
  const entries = await planFiles({ 'Game.cue': 'FILE "A\u00a0B.bin" BINARY', 'A\u00a0B.bin': '' });

  expect(listMounts(entries)).toEqual([['A\u00a0B.bin', 'A\u00a0B.bin']]);
});

test('a missing track is named', async () => {
  const sheet = 'FILE "Game.bin" BINARY\nFILE "Track 2.bin" BINARY';

  await expect(planFiles({ 'Game.cue': sheet, 'Game.bin': '' })).rejects.toMatchObject({
    code: 'missingDiscFile',
    values: { sheetName: 'Game.cue', fileName: 'Track 2.bin' },
  });
});

test('a track whose name in a legacy code page fits two files is reported as missing', async () => {
  const contents = { 'Game.cue': 'FILE "\ufffd.bin" BINARY', '上.bin': '', '下.bin': '' };

  await expect(planFiles(contents)).rejects.toMatchObject({ code: 'missingDiscFile' });
});

test('discs in separate directories may use the same track name', async () => {
  const entries = await planFiles({
    'Game.m3u': './One/disc.cue|First\nTwo\\disc.cue',
    'One/disc.cue': 'FILE "track.bin" BINARY',
    'One/track.bin': '',
    'Two/disc.cue': 'FILE "track.bin" BINARY',
    'Two/track.bin': '',
  });

  expect(entries[0].text).toBe('disc1/disc.cue\ndisc2/disc.cue\n');
  expect(listMounts(entries)).toEqual([
    ['disc1/track.bin', 'One/track.bin'],
    ['disc2/track.bin', 'Two/track.bin'],
  ]);
});

test('subchannel data goes beside its image', async () => {
  const entries = await planFiles({ 'Game.chd': '', 'GAME.SBI': '' });

  expect(listMounts(entries)).toEqual([
    ['Game.chd', 'Game.chd'],
    ['Game.sbi', 'GAME.SBI'],
  ]);
});

const repeatPastLimit = (line) => `${line}\n`.repeat(MAXIMUM_SHEET_REFERENCES + 1);

test.each([
  ['a cue sheet with 100 files', { 'Game.cue': repeatPastLimit('FILE a'), a: '' }, 'invalidRom'],
  ['a playlist with 100 discs', { 'Game.m3u': repeatPastLimit('a'), a: '' }, 'invalidRom'],
  ['an empty playlist', { 'Game.m3u': '#EXTM3U' }, 'invalidRom'],
  ['a cue sheet without a file', { 'Game.cue': 'REM nothing' }, 'invalidRom'],
  ['an oversized sheet', { 'Game.cue': 'x'.repeat(2 ** 21) }, 'fileTooLarge'],
  ['a zipped disc', { 'Game.zip': '' }, 'zippedDisc'],
])('%s is refused', async (_, contents, code) => {
  await expect(planFiles(contents)).rejects.toMatchObject({ code });
});

test('resolving 99 tracks reads each file name a few times, not once for each track', async () => {
  const trackNames = Array.from({ length: MAXIMUM_SHEET_REFERENCES }, (_, index) => `${index}.bin`);
  const sheet = trackNames.map((name) => `FILE "D:\\Rips\\${name}" BINARY`).join('\n');
  const getName = jest.fn((name) => name);
  const files = ['Game.cue', ...trackNames].map((name) =>
    Object.defineProperty({ sizeBytes: 1 }, 'name', { get: () => getName(name) }),
  );

  await planDiscFiles(files, async () => sheet);

  expect(getName.mock.calls.length).toBeLessThan(10 * files.length);
});
