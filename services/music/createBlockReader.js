// The tags of most files fit in one block, and each read is a native call.
const BLOCK_SIZE_BYTES = 32 * 1024;

/**
 * Serves a parser's many small reads of one file from a few cached blocks. `readError` keeps a
 * failure of the drive, which a parser may swallow or report as a damaged file.
 */
export const createBlockReader = (storage, { location, sizeBytes }) => {
  const blocksByOffset = new Map();

  const loadBlock = async (offset) => {
    const length = Math.min(BLOCK_SIZE_BYTES, sizeBytes - offset);
    try {
      const block = await storage.readBytes(location, { offset, length });
      if (block.length < length) {
        throw new Error(`Read ${block.length} of ${length} bytes at ${offset} in ${location}`);
      }
      blocksByOffset.set(offset, block);
    } catch (error) {
      reader.readError = error;
      throw error;
    }
  };

  const reader = {
    readError: null,

    /**
     * Returns the bytes from `start` to `end`, or null if more than `limitBytes` of the file would
     * have been read by then. Blocks within one of `skippedRanges` are left as zeros.
     */
    readRange: async (start, end, { limitBytes, skippedRanges = [] }) => {
      const bytes = new Uint8Array(end - start);
      const firstOffset = start - (start % BLOCK_SIZE_BYTES);
      for (
        let offset = firstOffset;
        offset < Math.min(end, sizeBytes);
        offset += BLOCK_SIZE_BYTES
      ) {
        const blockEnd = offset + BLOCK_SIZE_BYTES;
        if (skippedRanges.some((range) => range.start <= offset && blockEnd <= range.end)) {
          continue;
        }
        if (!blocksByOffset.has(offset)) {
          if ((blocksByOffset.size + 1) * BLOCK_SIZE_BYTES > limitBytes) {
            return null;
          }
          await loadBlock(offset);
        }
        const part = blocksByOffset.get(offset).subarray(Math.max(0, start - offset), end - offset);
        bytes.set(part, Math.max(0, offset - start));
      }
      return bytes;
    },
  };
  return reader;
};
