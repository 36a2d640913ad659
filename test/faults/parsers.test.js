import '../support/native/installNativeModules';

import fc from 'fast-check';
import { zipSync } from 'fflate';

import { readCountries, readStations, readTags } from '../../api/radioBrowserRecords';
import { listVolumes } from '../../device/storage/listVolumes';
import { inspectGameFile } from '../../services/games/library/inspectGameFile';
import { parseGameList } from '../../services/games/library/parseGameList';
import { findSidecarTracks } from '../../services/playback/findSidecarTracks';
import { formatGenreName } from '../../services/radio/selectGenres';
import { parseCueSheet, parsePlaylist, replaceCueReferences } from '../../utils/discSheets';
import { resolvePath } from '../../utils/filePaths';
import { parseNfo } from '../../utils/parseNfo';
import { parseRomName } from '../../utils/parseRomName';
import { parseSidecarName } from '../../utils/parseSidecarName';
import { parseSubtitles } from '../../utils/parseSubtitles';
import { parseAlbumDirectory, parseTrackName } from '../../utils/parseTrackPath';
import { addQuantities } from '../../utils/recipes/addQuantities';
import { findDurations } from '../../utils/recipes/findDurations';
import { getIngredientKeys, normalizeFoodName } from '../../utils/recipes/ingredientNames';
import { splitIntoSteps } from '../../utils/recipes/splitIntoSteps';
import { writeDeviceFile } from '../support/native/fakeDevice';

// Media paths and measures have their properties in test/utils/.

const PARAMETERS = { seed: 1, numRuns: 300 };
// Keys that every plain object has, and so finds in a lookup table.
const INHERITED_KEYS = ['constructor', '__proto__', 'toString', 'hasOwnProperty', 'valueOf'];
const SEPARATORS = [' ', ' ', '\n', '\r\n', '.', ',', '-', '/', '(', ')', '"', '\0', '\ud83c'];

/** Text made of a format's own `fragments`, which are separated by "|", and of noise. */
const createText = (fragments) =>
  fc
    .array(
      fc.oneof(
        { weight: 8, arbitrary: fc.constantFrom(...fragments.split('|')) },
        { weight: 4, arbitrary: fc.constantFrom(...SEPARATORS) },
        fc.constantFrom(...INHERITED_KEYS),
        fc.string({ unit: 'binary', maxLength: 3 }),
      ),
      { maxLength: 24, size: 'max' },
    )
    .map((items) => items.join(''));

const checkProperty = (...parameters) => fc.assert(fc.property(...parameters), PARAMETERS);
const checkAsyncProperty = (...parameters) =>
  fc.assert(fc.asyncProperty(...parameters), PARAMETERS);

const encodeText = (text) => Uint8Array.from(Buffer.from(text));
const isText = (value) => typeof value === 'string';
const isFilledText = (value) => isText(value) && value.trim() !== '';

const fileName = createText('Star|, The|(USA)|[!]|(Disc 2)|CD1|01| - |1999|_|poster|-fanart|en');
const sheet = createText('FILE |"a b.bin"|a.bin| BINARY|TRACK 01 MODE2/2352|#|..|\\|\t');
const recipeText = createText(
  'STEP 1|1|2/0|½|1,000|999999999999999999999| to |half an |hour| mins|g| + |Bake|eggs|:|\n\n',
);

describe('names', () => {
  test('a ROM name gives a title', () => {
    checkProperty(fileName, (name) => isFilledText(parseRomName(`A${name}`).title));
  });

  test('a track name gives a title', () => {
    checkProperty(fileName, (name) => isText(parseTrackName(`${name}.mp3`).title));
  });

  test('an album directory gives only text and numbers', () => {
    checkProperty(fc.array(fileName, { maxLength: 3 }), (names) =>
      Object.values(parseAlbumDirectory(names))
        .flat()
        .every((value) => value === null || isText(value) || Number.isFinite(value)),
    );
  });

  test('an image is a known kind of sidecar, or none', () => {
    checkProperty(fc.oneof(fileName, fc.constantFrom(...INHERITED_KEYS)), (name) =>
      [undefined, 'poster', 'backdrop', 'still'].includes(parseSidecarName(`${name}.jpg`)?.kind),
    );
  });

  test('a subtitle file gives at most one track', () => {
    checkProperty(fileName, (name) => {
      const files = [{ name: `Film.${name}.srt`, role: 'companion', directory: '', location: '/' }];
      return findSidecarTracks('Film.mkv', files).length <= 1;
    });
  });
});

describe('game files', () => {
  test('a rewritten cue sheet refers to the new path wherever it had a file', () => {
    checkProperty(sheet, (text) => {
      const { references } = parseCueSheet(replaceCueReferences(text, () => 'new $&.bin'));
      expect(references).toEqual(parseCueSheet(text).references.map(() => 'new $&.bin'));
    });
  });

  test('no path in a playlist leads out of the source', () => {
    checkProperty(sheet, (text) =>
      parsePlaylist(text).every((path) => !resolvePath('ps1/', path).split('/').includes('..')),
    );
  });

  test('a gamelist.xml gives only paths', () => {
    const xml = createText(
      '<game>|</game>|<game/>|<path>a</path>|<path>|</path>|<image>|</image>|&amp;|<constructor>',
    );
    checkProperty(xml, (text) =>
      parseGameList(`<gameList>${text}</gameList>`).flat().every(isText),
    );
  });

  const inspectBytes = (name, bytes) =>
    inspectGameFile(
      { readBytes: async (_, { offset, length }) => bytes.subarray(offset, offset + length) },
      { name, sizeBytes: bytes.length, directorySystem: 'snes' },
    );
  const FILE_TYPES = ['cartridge', 'disc', 'cue', 'playlist', 'gameList', 'other'];

  test('a zip file with damaged bytes, or cut short, is classified', async () => {
    const zip = zipSync(
      { 'a.sfc': new Uint8Array(500), 'b.txt': encodeText('b') },
      { mtime: 1e12 },
    );
    const damage = fc.array(fc.tuple(fc.nat(zip.length - 1), fc.nat(255)), { maxLength: 8 });

    await checkAsyncProperty(damage, fc.option(fc.nat(zip.length)), async (changes, length) => {
      const bytes = zip.slice(0, length ?? zip.length);
      changes.forEach(([index, value]) => bytes.fill(value, index, index + 1));
      expect(FILE_TYPES).toContain((await inspectBytes('a.zip', bytes)).type);
    });
  });

  test('any bytes under any extension are classified', async () => {
    const extension = fc.constantFrom(...'bin chd cue iso m3u pbp xml md'.split(' '));

    await checkAsyncProperty(extension, fc.uint8Array({ size: 'medium' }), async (name, bytes) => {
      expect(FILE_TYPES).toContain((await inspectBytes(`a.${name}`, bytes)).type);
    });
  });
});

describe('sidecar files', () => {
  test('an NFO gives only text, numbers and genres', () => {
    const xml = createText(
      '<title>|</title>|<year>|</year>|<genre>|</genre>|<runtime>|</runtime>|<uniqueid type="tmdb">|</uniqueid>|12|1999|&#0;|<![CDATA[|]]>|<a/>|<constructor>|</movie>',
    );
    checkProperty(xml, (text) =>
      Object.values(parseNfo(encodeText(`<movie>${text}`)))
        .flat()
        .every((value) => isText(value) || Number.isFinite(value)),
    );
  });

  test('subtitles give cues with text that end after they start', () => {
    const text = createText(
      'WEBVTT\n\n|1\n|00:00:01,000 --> 00:00:02,000\n|9:99.5 -> 0:01\n|00:00:03| --> |\n\n|<i>|{\\an8}|Hi',
    );
    checkProperty(text, (value) =>
      parseSubtitles(encodeText(value)).every(
        (cue) => isFilledText(cue.text) && cue.startMs >= 0 && cue.endMs > cue.startMs,
      ),
    );
  });
});

describe('recipes', () => {
  test('no step is blank', () => {
    checkProperty(recipeText, (text) => splitIntoSteps(text).every(isFilledText));
  });

  test('each duration is a positive whole number of seconds', () => {
    checkProperty(recipeText, (text) =>
      findDurations(text).every((durationSec) => Number.isInteger(durationSec) && durationSec > 0),
    );
  });

  test('no sum of quantities is an invalid number', () => {
    checkProperty(recipeText, recipeText, (first, second) => {
      expect(addQuantities(first, second)).not.toMatch(/NaN|Infinity|undefined|function/);
    });
  });

  test('an ingredient name gives text keys', () => {
    checkProperty(fc.oneof(recipeText, fc.constantFrom(...INHERITED_KEYS)), (name) =>
      [normalizeFoodName(name), ...Object.values(getIngredientKeys(name)).flat()].every(isText),
    );
  });
});

describe('station records', () => {
  const FIELDS = 'stationuuid name url url_resolved tags codec bitrate hls country iso_3166_1';
  const field = fc.oneof(
    fc.jsonValue({ maxDepth: 1 }),
    fc.constantFrom('http://radio.invalid/a', 'jazz', 'file:///a', ...INHERITED_KEYS),
  );
  const record = fc.record(Object.fromEntries(FIELDS.split(' ').map((name) => [name, field])));
  const records = fc.array(fc.oneof(record, field));

  test('each station has a name and a web address', () => {
    checkProperty(records, (values) =>
      readStations(values).every(
        ({ name, streamUrl }) => isFilledText(name) && streamUrl.startsWith('http'),
      ),
    );
  });

  test('each genre and each country has a name', () => {
    checkProperty(records, (values) =>
      [
        ...readTags(values).map(({ tag }) => formatGenreName(tag)),
        ...readCountries(values).map(({ name }) => name),
      ].every(isFilledText),
    );
  });
});

test('any mount table gives internal storage first', async () => {
  const table = createText(
    '/dev/fuse |/dev/block/vold/public:8,1 |/storage/|/mnt/media_rw/|emulated|A| vfat |\\040|\\',
  ).map((text) => text.replaceAll('\0', ''));

  await checkAsyncProperty(table, async (text) => {
    writeDeviceFile('/proc/mounts', text);
    expect((await listVolumes())[0].location).toBe('/storage/emulated/0');
  });
});
