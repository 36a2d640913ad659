// About 0.4 s of a double-speed CD. A read costs nearly the same at any size up to this.
export const BLOCK_SIZE_BYTES = 128 * 1024;
// 8 MB for all of a game's images.
export const MAXIMUM_CACHED_BLOCKS = 64;
// Discs are mostly read in order, and a block that is not cached stalls a frame.
const READ_AHEAD_BLOCKS = 3;

/**
 * Returns `read(file, target, position)`, which fills `target` from a cache of blocks and returns
 * the byte count. `readRange` and `readRangeSync` take a URI and `{ offset, length }`.
 */
export const createRangeReader = ({ readRange, readRangeSync }) => {
  const blocks = new Map();
  const pendingKeys = new Set();

  const getKey = (file, blockIndex) => `${blockIndex} ${file.uri}`;

  const getRange = (file, blockIndex) => {
    const offset = blockIndex * BLOCK_SIZE_BYTES;
    return { offset, length: Math.min(BLOCK_SIZE_BYTES, file.sizeBytes - offset) };
  };

  // A Map iterates in insertion order, so its first key is the least recently used.
  const storeBlock = (key, bytes) => {
    blocks.delete(key);
    blocks.set(key, bytes);
    if (blocks.size > MAXIMUM_CACHED_BLOCKS) blocks.delete(blocks.keys().next().value);
  };

  const prefetchBlock = async (file, blockIndex) => {
    const key = getKey(file, blockIndex);
    const range = getRange(file, blockIndex);
    if (range.length <= 0 || blocks.has(key) || pendingKeys.has(key)) return;
    pendingKeys.add(key);
    // If this fails, the synchronous read of the block reports it.
    const bytes = await readRange(file.uri, range).catch(() => null);
    pendingKeys.delete(key);
    if (bytes?.length === range.length) storeBlock(key, bytes);
  };

  const getBlock = (file, blockIndex) => {
    const key = getKey(file, blockIndex);
    const range = getRange(file, blockIndex);
    const bytes = blocks.get(key) ?? readRangeSync(file.uri, range);
    if (bytes.length !== range.length) {
      throw new Error(`Read ${bytes.length} of ${range.length} bytes at offset ${range.offset}`);
    }
    storeBlock(key, bytes);
    for (let step = 1; step <= READ_AHEAD_BLOCKS; step += 1) prefetchBlock(file, blockIndex + step);
    return bytes;
  };

  return (file, target, position) => {
    const byteCount = Math.max(0, Math.min(target.length, file.sizeBytes - position));
    let copiedBytes = 0;
    while (copiedBytes < byteCount) {
      const offset = position + copiedBytes;
      const start = offset % BLOCK_SIZE_BYTES;
      const block = getBlock(file, Math.floor(offset / BLOCK_SIZE_BYTES));
      const part = block.subarray(start, start + byteCount - copiedBytes);
      target.set(part, copiedBytes);
      copiedBytes += part.length;
    }
    return byteCount;
  };
};
