import { assembleProgram, defineLabel, mapRange, toAscii, toLittleEndian } from './assemble';
import { countFrame, cpu, initializeStatus, readSerialPad, storeValue } from './mos6502';
import { STATUS } from './romStatus';

const PPU_STATUS = 0x2002;
const PPU_ADDRESS = 0x2006;
const PPU_DATA = 0x2007;
const PAD_1 = 0x4016;
const PAD_2 = 0x4017;
const SAVE_RAM = 0x6000;
const PROGRAM_ORIGIN = 0xc000;
const PROGRAM_SIZE = 0x4000;
const GRAPHICS_SIZE = 0x2000;
const SKY_BLUE = 0x21;

const setPpuAddress = (highByte) => [storeValue(PPU_ADDRESS, highByte), storeValue(PPU_ADDRESS, 0)];

const PROGRAM = [
  cpu.sei(),
  initializeStatus(cpu.lda(SAVE_RAM + STATUS.bootCount)),

  defineLabel('frame'),
  cpu.lda(PPU_STATUS),
  cpu.bpl('frame'),

  // The background colour follows port 1.
  setPpuAddress(0x3f),
  cpu.lda(STATUS.pads),
  cpu.andImmediate(0x0f),
  cpu.eorImmediate(SKY_BLUE),
  cpu.sta(PPU_DATA),
  setPpuAddress(0),

  // A Four Score sends pads 3 and 4 after pads 1 and 2.
  storeValue(PAD_1, 1),
  storeValue(PAD_1, 0),
  [PAD_1, PAD_2, PAD_1, PAD_2].map(readSerialPad),

  countFrame(),
  mapRange(STATUS.size, (offset) => [cpu.lda(offset), cpu.sta(SAVE_RAM + offset)]),
  cpu.jmp('frame'),
];

/** Returns an iNES file: mapper 0, with a battery. */
export const buildNesRom = () => {
  const header = [...toAscii('NES\x1a'), 1, 1, 0x02, ...Array(9).fill(0)];
  const rom = new Uint8Array(header.length + PROGRAM_SIZE + GRAPHICS_SIZE);
  rom.set(header);
  rom.set(assembleProgram(PROGRAM_ORIGIN, PROGRAM).bytes, header.length);
  const resetVectorOffset = header.length + PROGRAM_SIZE - 4;
  rom.set(toLittleEndian(PROGRAM_ORIGIN, 2), resetVectorOffset);
  return rom;
};
