import { zipSync } from 'fflate';

import { unzipCartridge } from '../../../webview/core/loadCartridge';

const ROM = new Uint8Array(2048).fill(7);
const unzipRom = (bytes) => unzipCartridge('Game.zip', bytes, ['sfc']);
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

  expect(unzipRom(zip)).toEqual({ name: 'Game.SFC', bytes: ROM });
});

test('only the largest of several entries with one name is extracted', () => {
  const zip = Buffer.from(zipSync({ 'Game.sfc': ROM, 'Copy.sfc': new Uint8Array(10) }));
  const renamedZip = Buffer.from(zip.toString('latin1').replaceAll('Copy', 'Game'), 'latin1');

  expect(unzipRom(new Uint8Array(renamedZip)).bytes).toEqual(ROM);
});

test('a zip with no ROM of the system is refused', () => {
  expect(() => unzipRom(zipSync({ 'Game.nes': ROM }))).toThrow(INVALID_ZIP);
});

test('a truncated zip is refused', () => {
  expect(() => unzipRom(zipSync({ 'Game.sfc': ROM }).subarray(0, 60))).toThrow(INVALID_ZIP);
});
