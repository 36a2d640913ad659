import { defineLabel, mapRange, toLittleEndian } from './assemble';
import { STATUS, STATUS_MARKER } from './romStatus';

const defineImmediate = (opcode) => (value) => [opcode, value];
const defineAbsolute = (opcode) => (address) => [opcode, ...toLittleEndian(address, 2)];
const defineLong = (opcode) => (address) => [opcode, ...toLittleEndian(address, 3)];
const defineBranch = (opcode) => (name) => (address, getLabelAddress) => [
  opcode,
  (getLabelAddress(name) - address - 2) & 0xff,
];

/** The NES's 6502, which the SNES's 65816 also is after a reset. */
export const cpu = {
  sei: () => [0x78],
  lsr: () => [0x4a],
  ldaImmediate: defineImmediate(0xa9),
  andImmediate: defineImmediate(0x29),
  eorImmediate: defineImmediate(0x49),
  lda: defineAbsolute(0xad),
  sta: defineAbsolute(0x8d),
  inc: defineAbsolute(0xee),
  rol: defineAbsolute(0x2e),
  bpl: defineBranch(0x10),
  bmi: defineBranch(0x30),
  bne: defineBranch(0xd0),
  jmp: (name) => (address, getLabelAddress) => defineAbsolute(0x4c)(getLabelAddress(name)),
  // 65816 only.
  ldaLong: defineLong(0xaf),
  staLong: defineLong(0x8f),
};

export const storeValue = (address, value) => [cpu.ldaImmediate(value), cpu.sta(address)];

// The status block is at address 0, so its offsets are also its addresses.

/** `loadBootCount` loads the battery save's boot count into the accumulator. */
export const initializeStatus = (loadBootCount) => [
  mapRange(STATUS.marker, (offset) => storeValue(offset, 0)),
  STATUS_MARKER.map((byte, index) => storeValue(STATUS.marker + index, byte)),
  loadBootCount,
  cpu.sta(STATUS.bootCount),
  cpu.inc(STATUS.bootCount),
];

export const countFrame = () => [
  cpu.inc(STATUS.frameCount + 1),
  cpu.bne('frameCounted'),
  cpu.inc(STATUS.frameCount),
  defineLabel('frameCounted'),
];

/** Shifts eight buttons from a serial controller register into a pad's status byte. */
export const readSerialPad = (register, portIndex) =>
  mapRange(8, () => [cpu.lda(register), cpu.lsr(), cpu.rol(STATUS.pads + portIndex)]);
