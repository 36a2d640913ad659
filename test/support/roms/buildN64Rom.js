import { assembleProgram, defineLabel, mapRange, toAscii, toBigEndian } from './assemble';
import { createMips, REGISTERS } from './mips';
import { STATUS } from './romStatus';

const cpu = createMips(toBigEndian);
const { zero, t0, t1, t2 } = REGISTERS;

const INTERRUPT_STATUS = 0xa4300008;
const SERIAL_INTERRUPT = 0x02;
const VIDEO_INTERRUPT = 0x08;
const VIDEO_REGISTERS = 0xa4400000;
const VIDEO_CURRENT_LINE = 0xa4400010;
const SERIAL_RAM_ADDRESS = 0xa4800000;
const SERIAL_READ = 0xa4800004;
const SERIAL_WRITE = 0xa4800010;
const SERIAL_STATUS = 0xa4800018;
const PIF_RAM = 0x1fc007c0;

const STATUS_BLOCK = 0xa0001000;
const COMMAND_BLOCK = 0xa0002000;
const FRAME_BUFFER = 0xa0100000;
const FRAME_BUFFER_SIZE = 320 * 240 * 2;
// The console copies the boot code to this address and runs it. The whole program fits there.
const PROGRAM_OFFSET = 0x40;
const PROGRAM_ORIGIN = 0xa4000040;
const ROM_SIZE = 1024 * 1024 + 0x1000;

const toPhysical = (address) => address & 0x1fffffff;

// NTSC, 320 x 240, 16 bits a pixel.
const VIDEO_MODE = [
  0x320e,
  toPhysical(FRAME_BUFFER),
  320,
  2,
  0,
  0x03e52239,
  0x20d,
  0xc15,
  0x0c150c15,
  0x006c02ec,
  0x002501ff,
  0x000e0204,
  0x200,
  0x400,
];

// Commands for the PIF chip, which talks to the pads (channels 0-3) and the EEPROM (channel 4).
const END_OF_COMMANDS = 0xfe000000;
const READ_PADS = [...mapRange(4, () => [0xff010401, 0xffffffff]).flat(), END_OF_COMMANDS];
const READ_EEPROM = [0, 0x02080400, 0, 0, END_OF_COMMANDS];
const getEepromWrite = (block) => [0, 0x0a010500 | block, 0, 0, 0xfffe0000];
const EEPROM_DATA = COMMAND_BLOCK + 8;

const writeCommands = (words) =>
  words.map((value, index) => cpu.setWord(COMMAND_BLOCK + index * 4, value));

const transferCommands = (name, directionRegister) => [
  cpu.setWord(SERIAL_RAM_ADDRESS, toPhysical(COMMAND_BLOCK)),
  cpu.setWord(directionRegister, PIF_RAM),
  cpu.waitForBits(name, INTERRUPT_STATUS, SERIAL_INTERRUPT),
  cpu.storeWord(zero, SERIAL_STATUS),
];

const saveStatusBlock = (block) => [
  writeCommands(getEepromWrite(block)),
  mapRange(2, (index) => [
    cpu.loadWord(t0, STATUS_BLOCK + block * 8 + index * 4),
    cpu.storeWord(t0, EEPROM_DATA + index * 4),
  ]),
  cpu.call('runCommands'),
];

const PROGRAM = [
  VIDEO_MODE.map((value, index) => cpu.setWord(VIDEO_REGISTERS + index * 4, value)),
  writeCommands(READ_EEPROM),
  cpu.call('runCommands'),
  cpu.initializeStatus(STATUS_BLOCK, EEPROM_DATA + STATUS.bootCount),

  defineLabel('frame'),
  cpu.waitForBits('waitForBlank', INTERRUPT_STATUS, VIDEO_INTERRUPT),
  cpu.storeWord(zero, VIDEO_CURRENT_LINE),

  writeCommands(READ_PADS),
  cpu.call('runCommands'),
  mapRange(4, (index) =>
    cpu.copyByte(COMMAND_BLOCK + index * 8 + 4, STATUS_BLOCK + STATUS.pads + index),
  ),
  cpu.copyByte(COMMAND_BLOCK + 6, STATUS_BLOCK + STATUS.stickX),
  cpu.countFrame(STATUS_BLOCK),
  mapRange(2, saveStatusBlock),

  // The background colour follows port 1.
  cpu.loadByte(t0, STATUS_BLOCK + STATUS.pads),
  cpu.sll(t0, t0, 2),
  cpu.xori(t0, t0, 0xe355),
  cpu.sll(t1, t0, 16),
  cpu.or(t0, t0, t1),
  cpu.li(t1, FRAME_BUFFER),
  cpu.li(t2, FRAME_BUFFER + FRAME_BUFFER_SIZE),
  defineLabel('fill'),
  mapRange(8, (index) => cpu.sw(t0, t1, index * 4)),
  cpu.addiu(t1, t1, 32),
  cpu.bne(t1, t2, 'fill'),
  cpu.jump('frame'),

  defineLabel('runCommands'),
  cpu.setWord(COMMAND_BLOCK + 60, 1),
  transferCommands('waitForWrite', SERIAL_WRITE),
  transferCommands('waitForRead', SERIAL_READ),
  cpu.return(),
];

/** Returns a big-endian (.z64) image that saves to EEPROM. */
export const buildN64Rom = () => {
  const rom = new Uint8Array(ROM_SIZE);
  // Signature, clock rate and entry point.
  rom.set([0x80371240, 0x0f, 0x80000400].flatMap((value) => toBigEndian(value, 4)));
  rom.set(toAscii('SNUG TEST'.padEnd(20)), 0x20);
  rom.set(toAscii('NSGE'), 0x3b);
  rom.set(assembleProgram(PROGRAM_ORIGIN, PROGRAM).bytes, PROGRAM_OFFSET);
  return rom;
};
