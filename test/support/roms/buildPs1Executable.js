import { assembleProgram, defineLabel, mapRange, toAscii, toLittleEndian } from './assemble';
import { createMips, REGISTERS } from './mips';
import { STATUS } from './romStatus';

const cpu = createMips(toLittleEndian);
const { zero, a0, a1, a2, t0, t1 } = REGISTERS;

const SERIAL_DATA = 0x1f801040;
const SERIAL_MODE = 0x1f801048;
const SERIAL_CONTROL = 0x1f80104a;
const SERIAL_BAUD = 0x1f80104e;
const INTERRUPT_STATUS = 0x1f801070;
const INTERRUPT_MASK = 0x1f801074;
const GPU_DRAW = 0x1f801810;
const GPU_CONTROL = 0x1f801814;

const PROGRAM_ORIGIN = 0x80010000;
const STATUS_BLOCK = 0x80020000;
const REPLY = 0x80020100;
// Each request has its own zero-filled buffer.
const PAD_REQUEST = 0x80020200;
const CARD_READ_REQUEST = 0x80020300;
const CARD_WRITE_REQUEST = 0x80020400;
const HEADER_SIZE = 2048;

const CARD_SECTOR = 0x40;
const CARD_READ_DATA_OFFSET = 10;
const CARD_WRITE_DATA_OFFSET = 6;
const MULTITAP_ID = 0x80;

const writeRequest = (address, bytes) =>
  bytes.map((byte, index) => (byte ? cpu.setByte(address + index, byte) : []));

const exchangeBytes = (request, byteCount) => [
  cpu.li(a0, request),
  cpu.li(a2, request + byteCount),
  cpu.call('exchange'),
];

// Buttons are active low.
const storePad = (replyOffset, portIndex) => [
  cpu.loadByte(t0, REPLY + replyOffset),
  cpu.xori(t0, t0, 0xff),
  cpu.storeByte(t0, STATUS_BLOCK + STATUS.pads + portIndex),
];

const PROGRAM = [
  cpu.setWord(INTERRUPT_MASK, 0),
  // Reset, 320 x 240, display on.
  [0, 0x08000001, 0x03000000].map((command) => cpu.setWord(GPU_CONTROL, command)),
  cpu.setHalf(SERIAL_MODE, 0x0d),
  cpu.setHalf(SERIAL_BAUD, 0x88),
  // The third byte asks a multitap for all four pads, which answer in eight bytes each.
  writeRequest(PAD_REQUEST, [1, 0x42, 1, ...mapRange(4, () => [0x42, ...Array(7).fill(0)]).flat()]),
  writeRequest(CARD_READ_REQUEST, [0x81, 0x52, 0, 0, 0, CARD_SECTOR]),
  writeRequest(CARD_WRITE_REQUEST, [0x81, 0x57, 0, 0, 0, CARD_SECTOR]),
  exchangeBytes(CARD_READ_REQUEST, 140),
  cpu.initializeStatus(STATUS_BLOCK, REPLY + CARD_READ_DATA_OFFSET + STATUS.bootCount),

  defineLabel('frame'),
  cpu.waitForBits('waitForBlank', INTERRUPT_STATUS, 1),
  cpu.storeWord(zero, INTERRUPT_STATUS),

  exchangeBytes(PAD_REQUEST, 35),
  storePad(3, 0),
  cpu.loadByte(t0, REPLY + 1),
  cpu.ori(t1, zero, MULTITAP_ID),
  cpu.bne(t0, t1, 'padsRead'),
  mapRange(4, (index) => storePad(5 + index * 8, index)),
  defineLabel('padsRead'),

  // The background colour follows port 1.
  cpu.loadByte(t0, STATUS_BLOCK + STATUS.pads),
  cpu.li(t1, 0x02b08000),
  cpu.or(t0, t0, t1),
  cpu.storeWord(t0, GPU_DRAW),
  cpu.setWord(GPU_DRAW, 0),
  cpu.setWord(GPU_DRAW, (240 << 16) | 320),
  // A white square, whose edges show how the picture is scaled.
  [0x02ffffff, (88 << 16) | 128, (64 << 16) | 64].map((value) => cpu.setWord(GPU_DRAW, value)),

  cpu.countFrame(STATUS_BLOCK),
  mapRange(STATUS.size, (offset) =>
    cpu.copyByte(STATUS_BLOCK + offset, CARD_WRITE_REQUEST + CARD_WRITE_DATA_OFFSET + offset),
  ),
  exchangeBytes(CARD_WRITE_REQUEST, 138),
  cpu.jump('frame'),

  // Sends the bytes from a0 up to a2 to the first slot, and stores each answer in REPLY.
  defineLabel('exchange'),
  cpu.setHalf(SERIAL_CONTROL, 0x1003),
  cpu.li(a1, REPLY),
  defineLabel('nextByte'),
  cpu.lbu(t0, a0, 0),
  cpu.storeByte(t0, SERIAL_DATA),
  cpu.ori(t1, zero, 100),
  defineLabel('delay'),
  cpu.addiu(t1, t1, -1),
  cpu.bne(t1, zero, 'delay'),
  cpu.loadByte(t0, SERIAL_DATA),
  cpu.sb(t0, a1, 0),
  cpu.addiu(a0, a0, 1),
  cpu.addiu(a1, a1, 1),
  cpu.bne(a0, a2, 'nextByte'),
  cpu.setHalf(SERIAL_CONTROL, 0),
  cpu.return(),
];

/** Returns a PS-X EXE that saves to the memory card. */
export const buildPs1Executable = () => {
  const { bytes } = assembleProgram(PROGRAM_ORIGIN, PROGRAM);
  const programSize = Math.ceil(bytes.length / HEADER_SIZE) * HEADER_SIZE;
  const executable = new Uint8Array(HEADER_SIZE + programSize);
  executable.set(toAscii('PS-X EXE'));
  // Entry point, global pointer, load address and size.
  const fields = [PROGRAM_ORIGIN, 0, PROGRAM_ORIGIN, programSize];
  executable.set(
    fields.flatMap((value) => toLittleEndian(value, 4)),
    0x10,
  );
  executable.set(bytes, HEADER_SIZE);
  return executable;
};
