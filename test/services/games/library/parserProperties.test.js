import fc from 'fast-check';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { Buffer } from 'node:buffer';

import { selectCoreFiles } from '../../../../services/games/cores/selectCoreFiles';
import { readGameList } from '../../../../services/games/library/parseGameList';
import { listZipEntries, readZipEntryStart } from '../../../../services/games/library/readZip';
import { GAME_SYSTEMS, getDirectorySystem, OTHER_SYSTEM } from '../../../../utils/gameSystems';

// Sheets, ROM names and file inspection have their properties in test/faults/parsers.test.js.

const SAMPLE_BYTES = 4096;

const checkProperty = (...parameters) =>
  fc.assert(fc.asyncProperty(...parameters), { seed: 1, numRuns: 100 });

const createReader = (bytes) =>
  jest.fn(async (offset, length) => Buffer.from(bytes.subarray(offset, offset + length)));

const createText = (fragments) =>
  fc
    .array(fc.oneof(fc.constantFrom(...fragments.split('|')), fc.string({ unit: 'binary' })))
    .map((items) => items.join(''));

describe('zip files', () => {
  const content = fc
    .tuple(fc.uint8Array(), fc.nat(2000))
    .map(([bytes, repeatCount]) => Buffer.concat(Array(repeatCount).fill(bytes)));
  const contentsByName = fc.dictionary(fc.stringMatching(/^[a-zé ]{1,12}\.sfc$/), content, {
    minKeys: 1,
    maxKeys: 3,
  });
  const buildZip = (contents, level) => zipSync(contents, { level, mtime: 1e12 });

  const damagedZip = fc
    .tuple(
      contentsByName,
      fc.constantFrom(0, 6),
      fc.array(fc.tuple(fc.integer({ min: -150, max: 60 }), fc.nat(255)), { minLength: 1 }),
    )
    .map(([contents, level, changes]) => {
      const zip = buildZip(contents, level);
      // The headers are at the two ends of the file.
      changes.forEach(([offset, value]) => zip.subarray(offset).fill(value, 0, 1));
      return zip;
    });

  const readSamples = async (read, sizeBytes) => {
    const samples = {};
    for (const entry of await listZipEntries(read, sizeBytes)) {
      samples[entry.name] = await readZipEntryStart(read, entry, SAMPLE_BYTES);
    }
    return samples;
  };

  test('each entry gives its name and the start of its content', () =>
    checkProperty(contentsByName, fc.constantFrom(0, 6), async (contents, level) => {
      const zip = buildZip(contents, level);
      const toHex = ([name, bytes]) => [name, bytes.toString('hex', 0, SAMPLE_BYTES)];

      const samples = await readSamples(createReader(zip), zip.length);

      expect(Object.entries(samples).map(toHex)).toEqual(Object.entries(contents).map(toHex));
    }));

  test('a damaged file gives no sample that is longer than requested', () =>
    checkProperty(damagedZip, async (zip) => {
      const samples = await readSamples(createReader(zip), zip.length);

      expect(Object.values(samples).filter(({ length }) => length > SAMPLE_BYTES)).toEqual([]);
    }));

  test('no length in a damaged file causes a read of more than 128 kB', () =>
    checkProperty(damagedZip, async (zip) => {
      const read = createReader(zip);

      await readSamples(read, zip.length);

      expect(Math.max(...read.mock.calls.map(([, length]) => length))).toBeLessThan(128 * 1024);
    }));
});

describe('gamelist.xml', () => {
  const path = fc.stringMatching(/^[a-zéゼ]{1,12}\.png$/);
  const entries = fc.array(fc.tuple(path, path, fc.nat(5000)));
  const buildEntry = ([romPath, imagePath, descriptionLength]) =>
    `<game><path>${romPath}</path><desc>${'ゼ'.repeat(descriptionLength)}</desc><image>${imagePath}</image></game>`;
  const readBytes = (bytes) => readGameList(createReader(bytes), bytes.length);

  test('every game is read, wherever a chunk ends', () =>
    checkProperty(entries, fc.constantFrom('utf-8', 'utf-16'), async (games, encoding) => {
      const text = `<gameList>${games.map(buildEntry).join('\n')}</gameList>`;

      expect(await readBytes(iconv.encode(text, encoding))).toEqual(
        games.map((game) => game.slice(0, 2)),
      );
    }));

  test('a damaged entry costs no other game', () =>
    checkProperty(
      createText('<path>|</path>|<![CDATA[|<!--|&#0;|<|"|<__proto__>'),
      async (text) => {
        const xml = `<game>${text}</game>${buildEntry(['a.sfc', 'a.png', 0])}`;

        expect((await readBytes(Buffer.from(xml))).at(-1)).toEqual(['a.sfc', 'a.png']);
      },
    ));
});

test('any directory names give a system, another console or nothing', () =>
  checkProperty(fc.array(createText('snes|ps|2|Mega Drive| |constructor')), async (names) => {
    const results = [...GAME_SYSTEMS.map(({ id }) => id), OTHER_SYSTEM, null];

    expect(results).toContain(getDirectorySystem(names));
  }));

test('at least one of any core files is selected', () =>
  checkProperty(
    fc.array(createText('snes9x|constructor|-thread|-legacy|-wasm|.data'), { minLength: 1 }),
    async (names) => {
      expect(selectCoreFiles(names.map((name) => ({ name })))).not.toHaveLength(0);
    },
  ));
