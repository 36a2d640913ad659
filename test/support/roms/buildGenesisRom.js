import { assembleProgram, defineLabel, mapRange, toAscii, toBigEndian } from './assemble';
import { STATUS, STATUS_MARKER } from './romStatus';

const encodeWord = (value) => toBigEndian(value, 2);
const encodeLong = (value) => toBigEndian(value, 4);
const defineBranch = (opcode) => (name) => (address, getLabelAddress) => [
  ...encodeWord(opcode),
  ...encodeWord(getLabelAddress(name) - address - 2),
];

// The 68000 instructions that the program needs, with absolute addresses and register d0.
const cpu = {
  storeByte: (address, value) => [encodeWord(0x13fc), encodeWord(value), encodeLong(address)],
  storeWord: (address, value) => [encodeWord(0x33fc), encodeWord(value), encodeLong(address)],
  storeLong: (address, value) => [encodeWord(0x23fc), encodeLong(value), encodeLong(address)],
  copyByte: (source, target) => [encodeWord(0x13f9), encodeLong(source), encodeLong(target)],
  incrementByte: (address) => [encodeWord(0x5239), encodeLong(address)],
  incrementWord: (address) => [encodeWord(0x5279), encodeLong(address)],
  testBit: (address, bit) => [encodeWord(0x0839), encodeWord(bit), encodeLong(address)],
  loadD0Byte: (address) => [encodeWord(0x1039), encodeLong(address)],
  storeD0Byte: (address) => [encodeWord(0x13c0), encodeLong(address)],
  storeD0Word: (address) => [encodeWord(0x33c0), encodeLong(address)],
  andD0: (value) => [encodeWord(0x0240), encodeWord(value)],
  xorD0: (value) => [encodeWord(0x0a40), encodeWord(value)],
  shiftD0Left: (count) => encodeWord(0xe148 | (count << 9)),
  bra: defineBranch(0x6000),
  bne: defineBranch(0x6600),
  beq: defineBranch(0x6700),
};

const PORT_A_DATA = 0xa10003;
const PORT_B_DATA = 0xa10005;
const PORT_A_CONTROL = 0xa10009;
const PORT_B_CONTROL = 0xa1000b;
const VDP_DATA = 0xc00000;
const VDP_CONTROL = 0xc00004;
const VERTICAL_BLANK_BIT = 3;
const WRITE_PALETTE_COMMAND = 0xc0000000;
const SAVE_RAM = 0x200000;
const WORK_RAM = 0xff0000;
const PROGRAM_ORIGIN = 0x200;
const ROM_SIZE = 128 * 1024;

// A 4-WayPlay routes the pad that port B selects to port A. Its six buttons are active low.
const readPad = (portIndex) => [
  cpu.storeByte(PORT_B_DATA, 0x0c | (portIndex << 4)),
  cpu.storeByte(PORT_A_DATA, 0x40),
  cpu.loadD0Byte(PORT_A_DATA),
  cpu.andD0(0x3f),
  cpu.xorD0(0x3f),
  cpu.storeD0Byte(WORK_RAM + STATUS.pads + portIndex),
];

const PROGRAM = [
  mapRange(STATUS.marker, (offset) => cpu.storeByte(WORK_RAM + offset, 0)),
  STATUS_MARKER.map((byte, index) => cpu.storeByte(WORK_RAM + STATUS.marker + index, byte)),
  cpu.copyByte(SAVE_RAM + STATUS.bootCount, WORK_RAM + STATUS.bootCount),
  cpu.incrementByte(WORK_RAM + STATUS.bootCount),
  // Full colour, display on, 320 pixels wide.
  [0x8004, 0x8144, 0x8c81].map((register) => cpu.storeWord(VDP_CONTROL, register)),
  cpu.storeByte(PORT_A_CONTROL, 0x40),
  cpu.storeByte(PORT_B_CONTROL, 0x7f),

  defineLabel('frame'),
  cpu.testBit(VDP_CONTROL + 1, VERTICAL_BLANK_BIT),
  cpu.bne('frame'),
  defineLabel('waitForBlank'),
  cpu.testBit(VDP_CONTROL + 1, VERTICAL_BLANK_BIT),
  cpu.beq('waitForBlank'),

  // Port 1 is read last, so that d0 holds it for the background colour.
  [3, 2, 1, 0].map(readPad),
  cpu.shiftD0Left(2),
  cpu.xorD0(0x0682),
  cpu.storeLong(VDP_CONTROL, WRITE_PALETTE_COMMAND),
  cpu.storeD0Word(VDP_DATA),

  cpu.incrementWord(WORK_RAM + STATUS.frameCount),
  mapRange(STATUS.size, (offset) => cpu.copyByte(WORK_RAM + offset, SAVE_RAM + offset)),
  cpu.bra('frame'),
];

/** Returns a Genesis image with battery RAM. */
export const buildGenesisRom = () => {
  const rom = new Uint8Array(ROM_SIZE);
  const initialStackPointer = 0xfffe00;
  rom.set([...encodeLong(initialStackPointer), ...encodeLong(PROGRAM_ORIGIN)]);
  rom.set(toAscii('SEGA GENESIS'.padEnd(0x20) + 'SNUG TEST'.padEnd(0x70) + 'J'), 0x100);
  rom.set(encodeLong(ROM_SIZE - 1), 0x1a4);
  rom.set(
    [...toAscii('RA'), 0xe0, 0x20, ...encodeLong(SAVE_RAM), ...encodeLong(SAVE_RAM + 0xffff)],
    0x1b0,
  );
  rom.set(toAscii('U'), 0x1f0);
  rom.set(assembleProgram(PROGRAM_ORIGIN, PROGRAM).bytes, PROGRAM_ORIGIN);
  return rom;
};
