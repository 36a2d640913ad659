import {
  BLOCK_SIZE_BYTES,
  createRangeReader,
  MAXIMUM_CACHED_BLOCKS,
} from '../../../webview/core/createRangeReader';

const FILE = { uri: 'file:///disc.bin', sizeBytes: 100 * BLOCK_SIZE_BYTES + 10 };

const getBytes = (uri, { offset, length }) =>
  new Uint8Array(length).map((_, index) => (offset + index) % 251);

const createReader = () => {
  const readRangeSync = jest.fn(getBytes);
  const read = createRangeReader({
    readRangeSync,
    readRange: async (...args) => getBytes(...args),
  });
  const readAt = (position, length = 1) => {
    const target = new Uint8Array(length);
    return target.subarray(0, read(FILE, target, position));
  };
  return { readAt, readRangeSync };
};

test('a read may span blocks', () => {
  const range = { offset: BLOCK_SIZE_BYTES - 2, length: 4 };

  expect(createReader().readAt(range.offset, range.length)).toEqual(getBytes(FILE.uri, range));
});

test('a read stops at the end of the file', () => {
  expect(createReader().readAt(FILE.sizeBytes - 3, 100)).toHaveLength(3);
});

test('the next block is read ahead, so reaching it does not block', async () => {
  const { readAt, readRangeSync } = createReader();
  readAt(0);
  await new Promise(setImmediate);

  readAt(BLOCK_SIZE_BYTES);

  expect(readRangeSync).toHaveBeenCalledTimes(1);
});

test('the cache drops its least recently used block', () => {
  const { readAt, readRangeSync } = createReader();
  for (let index = 0; index <= MAXIMUM_CACHED_BLOCKS; index += 1) readAt(index * BLOCK_SIZE_BYTES);
  readRangeSync.mockClear();

  readAt(BLOCK_SIZE_BYTES);
  readAt(0);

  expect(readRangeSync.mock.calls).toEqual([[FILE.uri, { offset: 0, length: BLOCK_SIZE_BYTES }]]);
});

test('a short response is an error and not game data', () => {
  const { readAt, readRangeSync } = createReader();
  readRangeSync.mockReturnValue(new Uint8Array(5));

  expect(() => readAt(0)).toThrow('Read 5 of');
});
