import { assembleProgram, defineLabel, mapRange, toAscii, toLittleEndian } from './assemble';
import { countFrame, cpu, initializeStatus, readSerialPad, storeValue } from './mos6502';
import { STATUS } from './romStatus';

const BRIGHTNESS = 0x2100;
const PALETTE_ADDRESS = 0x2121;
const PALETTE_DATA = 0x2122;
const SERIAL_PORT_2 = 0x4017;
const AUTO_READ_ENABLE = 0x4200;
const MULTITAP_SELECT = 0x4201;
const VIDEO_STATUS = 0x4212;
// The automatic read's high bytes for pads 1, 2 and, through a multitap, 3.
const AUTO_READ_PADS = [0x4219, 0x421b, 0x421f];
const SAVE_RAM = 0x700000;
const PROGRAM_ORIGIN = 0x8000;
const ROM_SIZE = 128 * 1024;
const HEADER_OFFSET = 0x7fc0;
const CHECKSUM_OFFSET = 0x7fdc;
const RESET_VECTOR_OFFSET = 0x7ffc;

const PROGRAM = [
  cpu.sei(),
  initializeStatus(cpu.ldaLong(SAVE_RAM + STATUS.bootCount)),
  storeValue(BRIGHTNESS, 0x0f),
  storeValue(AUTO_READ_ENABLE, 1),

  defineLabel('frame'),
  storeValue(MULTITAP_SELECT, 0x80),
  defineLabel('waitForPicture'),
  cpu.lda(VIDEO_STATUS),
  cpu.bmi('waitForPicture'),
  defineLabel('waitForBlank'),
  cpu.lda(VIDEO_STATUS),
  cpu.bpl('waitForBlank'),
  defineLabel('waitForAutoRead'),
  cpu.lda(VIDEO_STATUS),
  cpu.andImmediate(1),
  cpu.bne('waitForAutoRead'),

  AUTO_READ_PADS.map((register, index) => [cpu.lda(register), cpu.sta(STATUS.pads + index)]),
  storeValue(MULTITAP_SELECT, 0),
  readSerialPad(SERIAL_PORT_2, 3),

  // The background colour follows port 1.
  storeValue(PALETTE_ADDRESS, 0),
  cpu.lda(STATUS.pads),
  cpu.eorImmediate(0x10),
  cpu.sta(PALETTE_DATA),
  storeValue(PALETTE_DATA, 0x5d),

  countFrame(),
  mapRange(STATUS.size, (offset) => [cpu.lda(offset), cpu.staLong(SAVE_RAM + offset)]),
  cpu.jmp('frame'),
];

/** Returns a LoROM image with 8 KB of battery RAM. */
export const buildSnesRom = () => {
  const rom = new Uint8Array(ROM_SIZE);
  rom.set(assembleProgram(PROGRAM_ORIGIN, PROGRAM).bytes);
  // Title, LoROM, ROM with RAM and battery, 128 KB, 8 KB, North America.
  rom.set([...toAscii('SNUG TEST'.padEnd(21)), 0x20, 0x02, 0x07, 0x03, 0x01], HEADER_OFFSET);
  rom.set(toLittleEndian(PROGRAM_ORIGIN, 2), RESET_VECTOR_OFFSET);

  // A checksum and its complement always add 0xff twice to the sum.
  const checksum = rom.reduce((sum, byte) => sum + byte, 2 * 0xff);
  rom.set([...toLittleEndian(~checksum, 2), ...toLittleEndian(checksum, 2)], CHECKSUM_OFFSET);
  return rom;
};
