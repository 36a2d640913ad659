import { readFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { inspectTagLayout } from '../../../services/music/inspectTagLayout';
import { findOggAudioOffset, readOggDuration } from '../../../services/music/oggPages';
import { readTags } from '../../../services/music/readTags';

const EXTENSIONS = ['mp3', 'flac', 'm4a', 'ogg', 'opus', 'wav'];
// A WAV chunk has the shortest header of the structures that the parsers step over.
const MINIMUM_STEP_BYTES = 8;
// The read of the signature, and the one past the end of the file.
const FIXED_READ_COUNT = 2;
// Sizes and counts are in this much of each fixture.
const HEADER_SIZE_BYTES = 400;

const checkProperty = (...parameters) =>
  fc.assert(fc.asyncProperty(...parameters), { seed: 1, numRuns: 200 });

const encodeLatin1 = (text) => Buffer.from(text, 'latin1');

/** Files that start with one of `signatures`, and continue with `fragments` and noise. */
const createFileArbitrary = (signatures, fragments) => {
  const noise = fc.uint8Array({ maxLength: 8 });
  const part = fc.oneof(fc.constantFrom(...fragments).map(encodeLatin1), noise);
  return fc
    .tuple(fc.constantFrom(...signatures).map(encodeLatin1), fc.array(part, { size: 'medium' }))
    .map(([signature, parts]) => Buffer.concat([signature, ...parts]));
};

/** Like the block reader's function, it returns zeros past the end of `bytes`. */
const createRangeReader = (bytes) =>
  jest.fn(async (start, end) => {
    const range = new Uint8Array(end - start);
    range.set(bytes.subarray(start, end));
    return range;
  });

const expectLinearReadCount = (readRange, bytes) =>
  expect(readRange.mock.calls.length).toBeLessThanOrEqual(
    bytes.length / MINIMUM_STEP_BYTES + FIXED_READ_COUNT,
  );

describe('ID3 and WAV layouts', () => {
  const file = createFileArbitrary(
    ['ID3\x03\0\0\0\0\x01\0', 'ID3\x04\0\0\x7f\x7f\x7f\x7f', 'ID3', 'RIFF\0\0\0\0WAVE', ''],
    ['APIC\0\0\0\0\0\0', 'APIC\xff\xff\xff\xff\0\0', 'TIT2\0\0\0\0\0\0', 'fmt \x01\0\0\0', 'id3 '],
  );

  test('picture ranges are ascending and do not overlap', () =>
    checkProperty(file, async (bytes) => {
      const { pictureRanges } = await inspectTagLayout(createRangeReader(bytes));
      const offsets = pictureRanges.flatMap(({ start, end }) => [start, end]);
      expect(offsets).toEqual(offsets.toSorted((first, second) => first - second));
    }));

  test('the number of reads is linear in the size of the file', () =>
    checkProperty(file, async (bytes) => {
      const readRange = createRangeReader(bytes);
      await inspectTagLayout(readRange);
      expectLinearReadCount(readRange, bytes);
    }));
});

describe('Ogg pages', () => {
  const EMPTY_HEADER_PAGE = 'OggS'.padEnd(27, '\0');
  const file = createFileArbitrary(
    [EMPTY_HEADER_PAGE, 'OggS', ''],
    [EMPTY_HEADER_PAGE, 'OggS\0\0\x01\0\0\0\0\0\0\0', `OggS\0\0${'\xff'.repeat(8)}`, '\xff\xff'],
  );

  test('the number of reads is linear in the size of the file', () =>
    checkProperty(file, async (bytes) => {
      const readRange = createRangeReader(bytes);
      await findOggAudioOffset(readRange);
      expectLinearReadCount(readRange, bytes);
    }));

  test('a duration is positive or unknown', () =>
    checkProperty(file, async (bytes) => {
      const readRange = createRangeReader(bytes);
      const durationSec = await readOggDuration(readRange, bytes.length, { codec: 'Opus' });
      return durationSec === undefined || durationSec > 0;
    }));
});

test.each(EXTENSIONS)('a damaged .%s file gives only text and positive numbers', (extension) => {
  const name = `tagged.${extension}`;
  const fixture = readFileSync(path.join(__dirname, '../../fixtures/music', name));
  const byte = fc.oneof(fc.constantFrom(0, 0x7f, 0xff), fc.nat(0xff));
  const changes = fc.array(fc.tuple(fc.nat(HEADER_SIZE_BYTES), byte), { maxLength: 6 });

  return checkProperty(changes, fc.option(fc.nat(fixture.length)), async (edits, cutLength) => {
    const bytes = Uint8Array.from(fixture.subarray(0, cutLength ?? fixture.length));
    edits.forEach(([index, value]) => bytes.fill(value, index, index + 1));
    const readBytes = async (_location, { offset, length }) => bytes.slice(offset, offset + length);

    const tags = await readTags({ readBytes }, { name, location: name, sizeBytes: bytes.length });

    return Object.values(tags).every(
      (value) => value === undefined || (typeof value === 'string' ? value !== '' : value > 0),
    );
  });
});
