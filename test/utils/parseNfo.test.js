import iconv from 'iconv-lite';

import { parseNfo } from '../../utils/parseNfo';

const parseText = (text, encoding = 'utf-8', options) =>
  parseNfo(new Uint8Array(iconv.encode(text, encoding, options)));

const FRENCH_PLOT =
  'Un été à la mer, où une jeune fille découvre le café de son père et la vérité.';
const RUSSIAN_PLOT = 'Молодой человек возвращается в родной город и узнаёт правду о своей семье.';

test('reads the fields of a film', () => {
  const nfo = `<?xml version="1.0" encoding="UTF-8"?>
    <movie>
      <title>007 &amp; Caf&#233;</title><year>2019</year><runtime>95</runtime>
      <plot><![CDATA[A <quiet> story.]]></plot>
      <genre>Drama / Crime</genre><genre>Comedy</genre>
      <uniqueid type="imdb">tt0000123</uniqueid><uniqueid type="tmdb" default="true">45</uniqueid>
      <actor><name>Someone</name><tmdbid>999</tmdbid></actor>
    </movie>`;

  expect(parseText(nfo)).toEqual({
    type: 'film',
    title: '007 & Café',
    year: 2019,
    overview: 'A <quiet> story.',
    genres: ['Drama', 'Crime', 'Comedy'],
    runtimeSec: 5700,
    tmdbId: '45',
    imdbId: 'tt0000123',
  });
});

test('does not take a show’s numeric <id>, which is TheTVDB’s', () => {
  expect(parseText('<tvshow><id>81189</id><year>0</year></tvshow>')).toEqual({ type: 'show' });
});

test('reads the first episode of a double episode', () => {
  const createEpisode = (title) => `<episodedetails><title>${title}</title></episodedetails>\n`;

  expect(parseText(createEpisode('One') + createEpisode('Two')).title).toBe('One');
});

test.each([
  ['https://www.themoviedb.org/tv/1396-a-show\r\n', { tmdbId: '1396', tmdbType: 'show' }],
  ['https://m.imdb.com/de/title/tt12345678/?ref_=x', { imdbId: 'tt12345678' }],
  ['<movie></movie>\nhttp://imdb.com/title/tt0000123', { type: 'film', imdbId: 'tt0000123' }],
  ['imdb.com/title/tt0000001 imdb.com/title/tt0000002', {}],
])('reads the links in %j', (text, expectedFields) => {
  expect(parseText(text)).toEqual(expectedFields);
});

test('takes only the link from a release group’s ASCII art', () => {
  const art = '▄▄█▓▒░ <GRP> ░▒▓█▄▄\r\n║ Title: Film ║ http://www.imdb.com/title/tt0000123/ ║\r\n';

  expect(parseText(art, 'cp437')).toEqual({ imdbId: 'tt0000123' });
});

test.each([
  ['utf-8', false, FRENCH_PLOT],
  ['utf-8', true, RUSSIAN_PLOT],
  ['utf-16le', true, RUSSIAN_PLOT],
  ['utf-16be', true, FRENCH_PLOT],
  ['windows-1252', false, FRENCH_PLOT],
  ['windows-1251', false, RUSSIAN_PLOT],
])('reads %s (byte order mark: %s)', (encoding, addBOM, plot) => {
  const nfo = `<movie>\r\n<plot>${plot}</plot>\r\n</movie>`;

  expect(parseText(nfo, encoding, { addBOM }).overview).toBe(plot);
});

test('keeps an unescaped ampersand', () => {
  expect(parseText('<movie><title>Salt & Pepper</title></movie>').title).toBe('Salt & Pepper');
});

test('does not expand a file’s own entities', () => {
  const nfo = '<!DOCTYPE movie [<!ENTITY own "text">]><movie><title>&own;</title></movie>';

  expect(parseText(nfo).title).toBe('&own;');
});

test.each(['', '\0\0\0', '<movie><title', '<movie><!-- ', `<movie>${'<a>'.repeat(5000)}`])(
  'broken file %# gives no title',
  (text) => {
    expect(parseText(text).title).toBeUndefined();
  },
);
