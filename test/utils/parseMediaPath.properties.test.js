import fc from 'fast-check';

import { isIgnoredMediaFile } from '../../utils/isIgnoredMediaFile';
import { parseMediaPath } from '../../utils/parseMediaPath';

const CURRENT_YEAR = 2027;
const PARAMETERS = { seed: 1, numRuns: 2000 };
const FRAGMENTS = [
  ...' . - _ ( ) [ ] { } Tower the US x 1 05 205 2019 2019-07-04 S01 E02 1x02 CD1 part'.split(' '),
  ...'Season Episode Specials сезон 第3話 720p FRENCH Cut www ita sample trailer Extras'.split(' '),
  ' ',
  ' - ',
];

const createText = (fragments) =>
  fc.array(fc.constantFrom(...fragments), { maxLength: 14 }).map((items) => items.join(''));
const name = createText(FRAGMENTS);
const path = fc
  .oneof(createText([...FRAGMENTS, '/', '/']), fc.string({ unit: 'binary' }))
  .map((text) => `${text}.mkv`);

const checkProperty = (...args) => fc.assert(fc.property(...args), PARAMETERS);

describe('any media path', () => {
  test('has a title', () => {
    checkProperty(path, (value) => {
      expect(parseMediaPath(value, CURRENT_YEAR).title.trim()).not.toBe('');
    });
  });

  test('has a season and an episode exactly when it is an episode', () => {
    checkProperty(path, (value) => {
      const { kind, season, episode } = parseMediaPath(value, CURRENT_YEAR);
      const expected = kind === 'episode' ? expect.any(Number) : null;
      expect([season, episode]).toEqual([expected, expected]);
    });
  });

  test('has no year outside 1900 to the current year', () => {
    checkProperty(name, fc.integer({ min: 1000, max: 2999 }), (prefix, number) => {
      const { year } = parseMediaPath(`${prefix} ${number}.mkv`, CURRENT_YEAR);
      expect(year === null || (year >= 1900 && year <= CURRENT_YEAR)).toBe(true);
    });
  });

  test('is an episode if its name contains SxxEyy', () => {
    checkProperty(name, name, (prefix, suffix) => {
      expect(parseMediaPath(`${prefix}S03E07${suffix}.mkv`, CURRENT_YEAR).kind).toBe('episode');
    });
  });

  test('is classified as ignored or listed without an error', () => {
    checkProperty(path, fc.option(fc.nat()), (value, sizeBytes) => {
      expect(typeof isIgnoredMediaFile(value, sizeBytes)).toBe('boolean');
    });
  });
});
