import { readFile } from 'node:fs/promises';

import { expect } from '@playwright/test';
import { strToU8, zipSync } from 'fflate';

import { describeFile, getCoreArchivePath } from '../support/gamePage/createGameLibrary';
import { test } from '../support/gamePage/fixtures';

const extractArchive = async (player, coreName, variant) =>
  player.client.extractCore({ file: await describeFile(getCoreArchivePath(coreName, variant)) });

const disableWebGl2 = (page) =>
  page.evaluate(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function getContextWithoutWebGl2(type, options) {
      return type === 'webgl2' ? null : getContext.call(this, type, options);
    };
  });

test('reports what the WebView can do', async ({ player }) => {
  expect(await player.client.probeCapabilities()).toEqual({
    webViewVersion: expect.any(Number),
    hasWebAssembly: true,
    hasSimd: true,
    hasWebGl: true,
    hasWebGl2: true,
    hasRangeReads: true,
    hasGamepadApi: true,
  });
});

test('identifies a core by its content, whatever its file name', async ({ player }) => {
  const file = await describeFile(getCoreArchivePath('snes9x', ''), 'download (1).bin');

  const core = await player.client.extractCore({ file });

  expect(core).toMatchObject({ name: 'snes9x', system: 'snes', version: '2.0.2' });
  expect(WebAssembly.validate(core.wasm)).toBe(true);
});

test('names the file to use in place of a threaded build', async ({ player }) => {
  await expect(extractArchive(player, 'fceumm', '-thread')).rejects.toMatchObject({
    code: 'threadedCore',
    values: { fileName: 'fceumm-legacy-wasm.data' },
  });
});

test('names the legacy build on a device without WebGL 2', async ({ player }) => {
  await disableWebGl2(player.page);

  await expect(extractArchive(player, 'fceumm', '')).rejects.toMatchObject({
    code: 'coreNeedsWebGl2',
    values: { fileName: 'fceumm-legacy-wasm.data' },
  });
});

test('refuses a core that needs SIMD on a WebView without it', async ({ player }) => {
  await player.page.evaluate(() => {
    WebAssembly.validate = () => false;
  });

  await expect(extractArchive(player, 'pcsx_rearmed')).rejects.toMatchObject({
    code: 'unsupportedWebView',
    values: { feature: 'WebAssembly SIMD' },
  });
});

const readArchive = () => readFile(getCoreArchivePath('fceumm'));

const BAD_FILES = [
  ['an Android library', 'androidCore', () => strToU8('\x7fELF library')],
  ['a zipped Android library', 'androidCore', () => zipSync({ 'core.so': strToU8('library') })],
  ['a truncated download', 'corruptArchive', async () => (await readArchive()).subarray(0, 9e5)],
  ['damaged bytes', 'corruptArchive', async () => (await readArchive()).fill(0, 5e5, 5e5 + 64)],
  ['an empty file', 'corruptArchive', () => ''],
  ['a saved web page', 'notACore', () => '<!doctype html><title>Not found</title>'],
  ['another archive', 'notACore', () => zipSync({ 'notes.txt': strToU8('notes') })],
  [
    'an archive bomb',
    'fileTooLarge',
    () => zipSync({ zeros: new Uint8Array(5.1e7) }, { level: 1 }),
  ],
];

for (const [description, code, createContent] of BAD_FILES) {
  test(`rejects ${description} as ${code}`, async ({ player, library }) => {
    const [file] = await library.writeFiles({ 'core-wasm.data': await createContent() });

    await expect(player.client.extractCore({ file })).rejects.toMatchObject({ code });
  });
}

test('blocks a request to a server', async ({ player }) => {
  const requestUrls = [];
  await player.page.route('http://**', (route) => {
    requestUrls.push(route.request().url());
    return route.fulfill({ headers: { 'Access-Control-Allow-Origin': '*' } });
  });

  const outcome = await player.page.evaluate(() =>
    fetch('http://snug.test/').then(
      () => 'answered',
      () => 'blocked',
    ),
  );

  expect({ outcome, requestUrls }).toEqual({ outcome: 'blocked', requestUrls: [] });
});
