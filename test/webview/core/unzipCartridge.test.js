import { zipSync } from 'fflate';

import { unzipCartridge } from '../../../webview/core/loadCartridge';

const ROM = new Uint8Array(2048).fill(7);
const unzip = (bytes) => () => unzipCartridge('Game.zip', bytes, ['sfc']);
const INVALID_ZIP = expect.objectContaining({
  code: 'invalidZip',
  values: { fileName: 'Game.zip' },
});

test('the ROM is found among the other files of a zip made on a Mac', () => {
  const zip = zipSync({
    '__MACOSX/._Game.SFC': new Uint8Array(200),
    'Manual.pdf': new Uint8Array(9000),
    'Game.SFC': ROM,
  });

  expect(unzip(zip)()).toEqual({ name: 'Game.SFC', bytes: ROM });
});

test('a zip with no ROM of the system is refused', () => {
  expect(unzip(zipSync({ 'Game.nes': ROM }))).toThrow(INVALID_ZIP);
});

test('a zip cut short is refused', () => {
  expect(unzip(zipSync({ 'Game.sfc': ROM }).subarray(0, 60))).toThrow(INVALID_ZIP);
});
