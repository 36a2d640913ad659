import { defineLabel, mapRange } from './assemble';
import { STATUS, STATUS_MARKER } from './romStatus';

export const REGISTERS = { zero: 0, at: 1, a0: 4, a1: 5, a2: 6, t0: 8, t1: 9, t2: 10, ra: 31 };
const { zero, at, t0, t1, ra } = REGISTERS;

/**
 * Returns a MIPS instruction set for the N64 (`toBytes` is toBigEndian) or the PS1
 * (toLittleEndian). Each load and branch is followed by a no-op for its delay slot.
 */
export const createMips = (toBytes) => {
  const encodeWord = (value) => toBytes(value, 4);
  const nop = encodeWord(0);
  const encodeInstruction = (opcode, source, target, value) =>
    encodeWord((opcode << 26) | (source << 21) | (target << 16) | (value & 0xffff));
  const defineArithmetic = (opcode) => (target, source, value) =>
    encodeInstruction(opcode, source, target, value);
  const defineBranch = (opcode) => (first, second, name) => [
    (address, getLabelAddress) =>
      encodeInstruction(opcode, first, second, (getLabelAddress(name) - address - 4) / 4),
    nop,
  ];
  const defineAccess = (opcode) => (register, base, offset) => [
    encodeInstruction(opcode, base, register, offset),
    nop,
  ];
  const lui = (target, value) => encodeInstruction(0x0f, zero, target, value);
  // The offset is signed, so the upper half is rounded to the nearest.
  const defineAbsoluteAccess = (opcode) => (register, address) => [
    lui(at, (address + 0x8000) >>> 16),
    defineAccess(opcode)(register, at, address),
  ];

  const cpu = {
    addiu: defineArithmetic(0x09),
    andi: defineArithmetic(0x0c),
    ori: defineArithmetic(0x0d),
    xori: defineArithmetic(0x0e),
    sll: (target, source, count) => encodeWord((source << 16) | (target << 11) | (count << 6)),
    or: (target, first, second) =>
      encodeWord((first << 21) | (second << 16) | (target << 11) | 0x25),
    beq: defineBranch(0x04),
    bne: defineBranch(0x05),
    lbu: defineAccess(0x24),
    sb: defineAccess(0x28),
    sw: defineAccess(0x2b),
    loadByte: defineAbsoluteAccess(0x24),
    loadWord: defineAbsoluteAccess(0x23),
    storeByte: defineAbsoluteAccess(0x28),
    storeHalf: defineAbsoluteAccess(0x29),
    storeWord: defineAbsoluteAccess(0x2b),
    li: (target, value) => [lui(target, value >>> 16), cpu.ori(target, target, value)],
    jump: (name) => cpu.beq(zero, zero, name),
    call: (name) => [
      (address, getLabelAddress) =>
        encodeWord((0x03 << 26) | ((getLabelAddress(name) >>> 2) & 0x3ffffff)),
      nop,
    ],
    return: () => [encodeWord((ra << 21) | 0x08), nop],
  };

  // These macros overwrite t0 and t1.
  const setByte = (address, value) => [cpu.ori(t0, zero, value), cpu.storeByte(t0, address)];
  const incrementByte = (address) => [
    cpu.loadByte(t0, address),
    cpu.addiu(t0, t0, 1),
    cpu.storeByte(t0, address),
  ];
  const copyByte = (source, target) => [cpu.loadByte(t0, source), cpu.storeByte(t0, target)];

  return {
    ...cpu,
    setByte,
    copyByte,
    setHalf: (address, value) => [cpu.ori(t0, zero, value), cpu.storeHalf(t0, address)],
    setWord: (address, value) => [cpu.li(t0, value), cpu.storeWord(t0, address)],
    /** Loops, under the label `name`, until the word at `address` has a bit of `mask` set. */
    waitForBits: (name, address, mask) => [
      defineLabel(name),
      cpu.loadWord(t0, address),
      cpu.andi(t0, t0, mask),
      cpu.beq(t0, zero, name),
    ],
    initializeStatus: (status, savedBootCountAddress) => [
      mapRange(STATUS.marker, (offset) => cpu.storeByte(zero, status + offset)),
      STATUS_MARKER.map((byte, index) => setByte(status + STATUS.marker + index, byte)),
      copyByte(savedBootCountAddress, status + STATUS.bootCount),
      incrementByte(status + STATUS.bootCount),
    ],
    countFrame: (status) => [
      incrementByte(status + STATUS.frameCount + 1),
      cpu.andi(t1, t0, 0xff),
      cpu.bne(t1, zero, 'frameCounted'),
      incrementByte(status + STATUS.frameCount),
      defineLabel('frameCounted'),
    ],
  };
};
