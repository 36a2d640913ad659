// The SNES and Genesis cores run any file, to a black screen. These checks are loose on purpose,
// because unlicensed and fan-made games often have wrong titles and checksums.

const COPIER_HEADER_SIZE = 512;
// The high byte of the reset vector in LoROM, HiROM and ExHiROM images.
const SNES_RESET_VECTOR_OFFSETS = [0x7ffd, 0xfffd, 0x40fffd];
const SNES_ROM_HIGH_BYTE = 0x80;
const GENESIS_HEADER_OFFSET = 0x100;
const GENESIS_HEADER_END = 0x200;

const hasCopierHeader = (bytes) => bytes.length % 1024 === COPIER_HEADER_SIZE;

/** Whether the image has a reset vector that points into ROM. */
export const isPlausibleSnesRom = (bytes) => {
  const start = hasCopierHeader(bytes) ? COPIER_HEADER_SIZE : 0;
  return SNES_RESET_VECTOR_OFFSETS.some((offset) => bytes[start + offset] >= SNES_ROM_HIGH_BYTE);
};

/** Whether the image is interleaved (.smd), is signed in either byte order, or starts inside itself. */
export const isPlausibleGenesisRom = (bytes) => {
  if (bytes.length <= GENESIS_HEADER_END) return false;
  const header = String.fromCharCode(...bytes.subarray(GENESIS_HEADER_OFFSET, GENESIS_HEADER_END));
  const entryPoint = (bytes[5] << 16) | (bytes[6] << 8) | bytes[7];
  const hasEntryPoint = entryPoint > 0 && entryPoint % 2 === 0 && entryPoint < bytes.length;
  return hasCopierHeader(bytes) || /SEGA|ESAG/.test(header) || hasEntryPoint;
};
