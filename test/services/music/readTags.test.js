import { readFileSync } from 'node:fs';
import path from 'node:path';

import { readEmbeddedCover, readTags } from '../../../services/music/readTags';
import { buildId3Tag, buildMp3, buildMpegAudio } from '../../support/buildMp3';

const LIMIT_BYTES = 256 * 1024;
const EXTENSIONS = ['mp3', 'flac', 'm4a', 'ogg', 'opus', 'wav'];
const FIXTURE_TAGS = { title: '夜の散歩 🌙', artist: 'Тихий двор', album: 'Καλή νύχτα' };

const readFixture = (name) => readFileSync(path.join(__dirname, '../../fixtures/music', name));

/** Returns a storage that holds `bytes` and counts what is read, and the file to ask it for. */
const createFile = (bytes, name = 'track.mp3') => {
  const storage = {
    readByteCount: 0,
    getFileInfo: async () => ({ sizeBytes: bytes.length }),
    readBytes: async (_location, { offset, length }) => {
      storage.readByteCount += length;
      return new Uint8Array(bytes.subarray(offset, offset + length));
    },
  };
  return [storage, { name, location: `/${name}`, sizeBytes: bytes.length }];
};

// Expo's TextDecoder, which Hermes uses, knows only UTF-8.
const { TextDecoder: OriginalTextDecoder } = globalThis;
beforeAll(() => {
  globalThis.TextDecoder = class extends OriginalTextDecoder {
    constructor(label = 'utf-8', options) {
      if (!/^utf-?8$/i.test(label)) {
        throw new RangeError(`Unknown encoding: ${label}`);
      }
      super(label, options);
    }
  };
});
afterAll(() => {
  globalThis.TextDecoder = OriginalTextDecoder;
});

describe.each(EXTENSIONS)('a file ending in .%s', (extension) => {
  const name = `tagged.${extension}`;
  const bytes = readFixture(name);

  test('gives its non-Latin tags', async () => {
    expect(await readTags(...createFile(bytes, name))).toMatchObject({
      ...FIXTURE_TAGS,
      year: 2021,
      trackNumber: 3,
    });
  });

  test('gives its length', async () => {
    expect((await readTags(...createFile(bytes, name))).durationSec).toBeCloseTo(1, 0);
  });

  test.each([0, 3, 40, 200])('does not fail when cut off after %d bytes', async (length) => {
    await expect(readTags(...createFile(bytes.subarray(0, length), name))).resolves.toBeDefined();
  });

  test('is not read past the limit when it holds only zeros', async () => {
    const [storage, file] = createFile(Buffer.alloc(5_000_000), name);

    expect((await readTags(storage, file)).title).toBeUndefined();
    expect(storage.readByteCount).toBeLessThanOrEqual(LIMIT_BYTES);
  });

  test.each([12, 2000])('is not read past the limit when zeros follow byte %d', async (length) => {
    const [storage, file] = createFile(Buffer.concat([bytes.subarray(0, length)], 5_000_000), name);

    await readTags(storage, file);

    expect(storage.readByteCount).toBeLessThanOrEqual(LIMIT_BYTES);
  });

  test('gives its tags under the wrong extension', async () => {
    const wrongName = extension === 'mp3' ? 'track.m4a' : 'track.mp3';
    expect(await readTags(...createFile(bytes, wrongName))).toMatchObject(FIXTURE_TAGS);
  });
});

test.each(['mp3', 'flac', 'm4a'])('the cover of a .%s file is its picture', async (extension) => {
  const name = `tagged.${extension}`;
  const cover = await readEmbeddedCover(...createFile(readFixture(name), name));
  expect(Buffer.from(cover)).toEqual(readFixture('cover.jpg'));
});

test('an MP3 file with only an ID3v1 tag gives that tag', async () => {
  const fields = ['Café', 'Old Band', 'Old Album'].map((text) => text.padEnd(30, '\0')).join('');
  const tag = Buffer.from(`TAG${fields}1998${'\0'.repeat(29)}\x07\xff`, 'latin1');

  expect(await readTags(...createFile(Buffer.concat([buildMpegAudio(500), tag])))).toMatchObject({
    title: 'Café',
    artist: 'Old Band',
    album: 'Old Album',
    year: 1998,
    trackNumber: 7,
  });
});

test('tags after a large cover are read without the cover or the audio', async () => {
  const cover = Buffer.alloc(3_000_000, 1);
  const [storage, file] = createFile(buildMp3({ cover, title: 'Zebra' }, 10_000));

  const tags = await readTags(storage, file);

  expect(tags.title).toBe('Zebra');
  expect(Math.round(tags.durationSec)).toBe(261);
  expect(storage.readByteCount).toBeLessThanOrEqual(LIMIT_BYTES);
});

test('a WAV file gives an ID3 tag that holds a large cover', async () => {
  const tag = buildId3Tag({ cover: Buffer.alloc(600_000, 1), albumArtist: 'Boats' });
  const chunkHeader = Buffer.concat([Buffer.from('id3 ')], 8);
  chunkHeader.writeUInt32LE(tag.length, 4);
  const bytes = Buffer.concat([readFixture('tagged.wav'), chunkHeader, tag]);
  bytes.writeUInt32LE(bytes.length - 8, 4);

  expect((await readTags(...createFile(bytes, 'track.wav'))).albumArtist).toBe('Boats');
});

test('a tag before damaged audio is kept', async () => {
  const bytes = Buffer.concat([buildId3Tag({ title: 'Zebra' }), Buffer.alloc(5_000_000)]);
  expect((await readTags(...createFile(bytes))).title).toBe('Zebra');
});

test('blank tags count as missing', async () => {
  const tags = await readTags(...createFile(buildMp3({ title: '  ', track: 0, album: ' A ' })));
  expect(tags).toMatchObject({ title: undefined, trackNumber: undefined, album: 'A' });
});

test('a file under a picked directory, whose size is unknown, gives its tags', async () => {
  const [storage, file] = createFile(buildMp3({ title: 'Zebra' }));
  expect((await readTags(storage, { ...file, sizeBytes: null })).title).toBe('Zebra');
});

test('a drive that fails after the first block rejects the read', async () => {
  const [storage, file] = createFile(buildMp3({ title: 'Zebra' }, 1000));
  const readBytes = (location, range) =>
    range.offset > 0 ? Promise.reject(new Error('EIO')) : storage.readBytes(location, range);

  await expect(readTags({ readBytes }, file)).rejects.toThrow('EIO');
});
