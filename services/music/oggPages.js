const CAPTURE_PATTERN = 0x4f676753; // "OggS"
const HEADER_SIZE_BYTES = 27;
const MAXIMUM_SEGMENT_COUNT = 255;
const MAXIMUM_PAGE_BYTES = HEADER_SIZE_BYTES + MAXIMUM_SEGMENT_COUNT * 256;
// Opus counts samples at this rate, whatever the rate of its input was.
const OPUS_SAMPLE_RATE_HZ = 48_000;

/** The samples up to the end of the page at `offset`; at most 0 for headers, null for no page. */
const getSampleCount = (view, offset) =>
  view.getUint32(offset) === CAPTURE_PATTERN
    ? view.getInt32(offset + 10, true) * 2 ** 32 + view.getUint32(offset + 6, true)
    : null;

/** Returns the offset of the first audio page. The pages before it hold the tags and pictures. */
export const findOggAudioOffset = async (readRange) => {
  let offset = 0;
  for (;;) {
    const page = await readRange(offset, offset + HEADER_SIZE_BYTES + MAXIMUM_SEGMENT_COUNT);
    const sampleCount = page && getSampleCount(new DataView(page.buffer), 0);
    if (sampleCount === null || sampleCount > 0) {
      return offset;
    }
    const headerEnd = HEADER_SIZE_BYTES + page[HEADER_SIZE_BYTES - 1];
    const segmentSizes = page.subarray(HEADER_SIZE_BYTES, headerEnd);
    offset += segmentSizes.reduce((total, size) => total + size, headerEnd);
  }
};

/** Takes the length from the last page. music-metadata would read audio pages as well. */
export const readOggDuration = async (readRange, sizeBytes, { codec, sampleRate }) => {
  const tail = await readRange(Math.max(0, sizeBytes - MAXIMUM_PAGE_BYTES), sizeBytes);
  const view = tail && new DataView(tail.buffer);
  for (let offset = (tail?.length ?? 0) - HEADER_SIZE_BYTES; offset >= 0; offset -= 1) {
    const sampleCount = getSampleCount(view, offset);
    if (sampleCount > 0) {
      return sampleCount / (codec === 'Opus' ? OPUS_SAMPLE_RATE_HZ : sampleRate);
    }
  }
  return undefined;
};
