const HEADER_SIZE_BYTES = 10;
const RIFF_HEADER_SIZE_BYTES = 12;
const CHUNK_HEADER_SIZE_BYTES = 8;
// With unsynchronisation or an extended header, frame sizes are not offsets in the file.
const LAYOUT_FLAGS = 0xc0;
const FRAME_ID_PATTERN = /^[A-Z0-9]{4}$/;

const decodeAscii = (bytes) => String.fromCharCode(...bytes);

const decodeSize = (bytes, base) => bytes.reduce((size, byte) => size * base + (byte % base), 0);

const findId3Pictures = async (readRange, version, tagEnd) => {
  const ranges = [];
  for (let offset = HEADER_SIZE_BYTES; offset < tagEnd;) {
    const start = offset + HEADER_SIZE_BYTES;
    const frameHeader = await readRange(offset, start);
    const frameId = frameHeader ? decodeAscii(frameHeader.subarray(0, 4)) : '';
    if (!FRAME_ID_PATTERN.test(frameId)) {
      break;
    }
    offset = start + decodeSize(frameHeader.subarray(4, 8), version === 3 ? 256 : 128);
    if (frameId === 'APIC') {
      ranges.push({ start, end: Math.min(offset, tagEnd) });
    }
  }
  return ranges;
};

/** Returns the size of the chunk in which a WAV file keeps an ID3 tag, or 0. */
const findWaveId3Size = async (readRange) => {
  let offset = RIFF_HEADER_SIZE_BYTES;
  for (;;) {
    const header = await readRange(offset, offset + CHUNK_HEADER_SIZE_BYTES);
    const size = header ? new DataView(header.buffer).getUint32(4, true) : 0;
    if (size === 0 || decodeAscii(header.subarray(0, 3)).toUpperCase() === 'ID3') {
      return size;
    }
    offset += CHUNK_HEADER_SIZE_BYTES + size + (size % 2);
  }
};

/**
 * In some formats music-metadata asks for pictures even with `skipCovers`. Returns the most that
 * they can add to a read as `pictureBytes`, and as `pictureRanges` the ones that can be left out.
 */
export const inspectTagLayout = async (readRange) => {
  const header = await readRange(0, HEADER_SIZE_BYTES);
  const signature = decodeAscii(header.subarray(0, 4));
  if (!signature.startsWith('ID3')) {
    const pictureBytes = signature === 'RIFF' ? await findWaveId3Size(readRange) : 0;
    return { isOgg: signature === 'OggS', pictureBytes, pictureRanges: [] };
  }
  const [version, , flags] = header.subarray(3);
  const tagEnd = HEADER_SIZE_BYTES + decodeSize(header.subarray(6), 128);
  const canSkipFrames = version >= 3 && !(flags & LAYOUT_FLAGS);
  const pictureRanges = canSkipFrames ? await findId3Pictures(readRange, version, tagEnd) : [];
  return { isOgg: false, pictureBytes: pictureRanges.length > 0 ? 0 : tagEnd, pictureRanges };
};
