import { Buffer } from 'node:buffer';

import { toAscii } from './assemble';

/**
 * Every test ROM keeps this block in work RAM and copies it to its battery save each frame, so a
 * test can watch the game through the page's own protocol. These are the fields' offsets.
 */
export const STATUS = { bootCount: 0, pads: 1, stickX: 5, frameCount: 6, marker: 8, size: 12 };
export const STATUS_MARKER = toAscii('SNUG');

/** Returns the status block in a test ROM's battery save, or null before its first frame. */
export const parseRomStatus = (batterySave) => {
  const bytes = Buffer.from(batterySave);
  const start = bytes.indexOf(Buffer.from(STATUS_MARKER)) - STATUS.marker;
  if (start < 0) return null;
  return {
    bootCount: bytes[start + STATUS.bootCount],
    pads: [...bytes.subarray(start + STATUS.pads, start + STATUS.pads + 4)],
    stickX: bytes.readInt8(start + STATUS.stickX),
    frameCount: bytes.readUInt16BE(start + STATUS.frameCount),
  };
};
