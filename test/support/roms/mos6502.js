import { label, repeat, toLittleEndian } from './assemble';
import { STATUS, STATUS_MARKER } from './romStatus';

const immediate = (opcode) => (value) => [opcode, value];
const absolute = (opcode) => (address) => [opcode, ...toLittleEndian(address, 2)];
const long = (opcode) => (address) => [opcode, ...toLittleEndian(address, 3)];
const branch = (opcode) => (name) => (address, getLabelAddress) => [
  opcode,
  (getLabelAddress(name) - address - 2) & 0xff,
];

/** The NES's 6502, which the SNES's 65816 also is after a reset. */
export const cpu = {
  sei: () => [0x78],
  lsr: () => [0x4a],
  ldaImmediate: immediate(0xa9),
  andImmediate: immediate(0x29),
  eorImmediate: immediate(0x49),
  lda: absolute(0xad),
  sta: absolute(0x8d),
  inc: absolute(0xee),
  rol: absolute(0x2e),
  bpl: branch(0x10),
  bmi: branch(0x30),
  bne: branch(0xd0),
  jmp: (name) => (address, getLabelAddress) => absolute(0x4c)(getLabelAddress(name)),
  // 65816 only.
  ldaLong: long(0xaf),
  staLong: long(0x8f),
};

export const store = (address, value) => [cpu.ldaImmediate(value), cpu.sta(address)];

// The status block is at address 0, so its offsets are also its addresses.

/** `loadBootCount` loads the battery save's boot count into the accumulator. */
export const initializeStatus = (loadBootCount) => [
  repeat(STATUS.marker, (offset) => store(offset, 0)),
  STATUS_MARKER.map((byte, index) => store(STATUS.marker + index, byte)),
  loadBootCount,
  cpu.sta(STATUS.bootCount),
  cpu.inc(STATUS.bootCount),
];

export const countFrame = () => [
  cpu.inc(STATUS.frameCount + 1),
  cpu.bne('frameCounted'),
  cpu.inc(STATUS.frameCount),
  label('frameCounted'),
];

/** Shifts eight buttons from a serial controller register into a pad's status byte. */
export const readSerialPad = (register, portIndex) =>
  repeat(8, () => [cpu.lda(register), cpu.lsr(), cpu.rol(STATUS.pads + portIndex)]);
