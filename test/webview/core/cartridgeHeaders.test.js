import { isPlausibleGenesisRom, isPlausibleSnesRom } from '../../../webview/core/cartridgeHeaders';
import { buildGenesisRom, buildSnesRom } from '../../support/roms';

const WEB_PAGE = Buffer.from('<html>Not found</html>'.repeat(5000));
const BLANK_FILE = new Uint8Array(128 * 1024);

const addCopierHeader = (rom) => Buffer.concat([new Uint8Array(512), rom]);

test.each([
  ['a plain image', buildSnesRom(), true],
  ['an image with a copier header', addCopierHeader(buildSnesRom()), true],
  ['a HiROM image', Buffer.concat([new Uint8Array(0x8000), buildSnesRom()]), true],
  ['a saved web page', WEB_PAGE, false],
  ['a blank file', BLANK_FILE, false],
])('SNES: %s', (_, bytes, expected) => {
  expect(isPlausibleSnesRom(bytes)).toBe(expected);
});

test.each([
  ['a plain image', buildGenesisRom(), true],
  ['an unlicensed image with no signature', buildGenesisRom().fill(0, 0x100, 0x200), true],
  ['a byte-swapped image', Buffer.from(buildGenesisRom()).swap16().fill(0, 0, 8), true],
  ['a saved web page', WEB_PAGE, false],
  ['a blank file', BLANK_FILE, false],
])('Genesis: %s', (_, bytes, expected) => {
  expect(isPlausibleGenesisRom(bytes)).toBe(expected);
});
