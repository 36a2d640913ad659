import { buildGenesisRom } from './buildGenesisRom';
import { buildN64Rom } from './buildN64Rom';
import { buildNesRom } from './buildNesRom';
import { buildCueSheet, buildPs1Disc } from './buildPs1Disc';
import { buildSnesRom } from './buildSnesRom';

export { buildChd, buildPbp } from './discContainers';
export { parseRomStatus } from './romStatus';
export { buildCueSheet, buildGenesisRom, buildN64Rom, buildNesRom, buildPs1Disc, buildSnesRom };

const NINTENDO_DIRECTION_BITS = { up: 0x08, down: 0x04, left: 0x02, right: 0x01 };

/**
 * A test game for each system. `buildFiles(title)` returns an object of file name to content, the
 * file to launch first. `directionBits` are the D-pad's bits in the status block's pad bytes.
 */
export const TEST_GAMES = {
  nes: {
    buildFiles: (title) => ({ [`${title}.nes`]: buildNesRom() }),
    directionBits: NINTENDO_DIRECTION_BITS,
  },
  snes: {
    buildFiles: (title) => ({ [`${title}.sfc`]: buildSnesRom() }),
    directionBits: NINTENDO_DIRECTION_BITS,
  },
  genesis: {
    buildFiles: (title) => ({ [`${title}.md`]: buildGenesisRom() }),
    directionBits: { up: 0x01, down: 0x02, left: 0x04, right: 0x08 },
  },
  n64: {
    buildFiles: (title) => ({ [`${title}.z64`]: buildN64Rom() }),
    directionBits: NINTENDO_DIRECTION_BITS,
  },
  ps1: {
    buildFiles: (title) => ({
      [`${title}.cue`]: buildCueSheet(`${title}.bin`),
      [`${title}.bin`]: buildPs1Disc(),
    }),
    directionBits: { up: 0x10, down: 0x40, left: 0x80, right: 0x20 },
  },
};
