import { parseMediaPath } from '../../utils/parseMediaPath';

const CURRENT_YEAR = 2027;

const expectEpisode = (path, fields) =>
  expect(parseMediaPath(path, CURRENT_YEAR)).toMatchObject({ kind: 'episode', ...fields });

describe('parseMediaPath for episodes', () => {
  test.each([
    'Night.Signal.S02E05.720p.HDTV.x264-GRP.mkv',
    'Night Signal s2e5.mkv',
    'Night SignalS02E05.mkv',
    'Night Signal [S02E05].mkv',
    'Night.Signal.S02.E05.mkv',
    'Night Signal - 2x05.avi',
    'Night Signal 2 x 05.avi',
    'Night Signal Season 2 Episode 5.mkv',
    'Night Signal Season 2 S02E05.mkv',
    'Night Signal 2. Staffel Folge 5.mkv',
    'Night Signal Temporada 2 Cap.205.mkv',
    'Night.Signal.2.Sezon.5.Bolum.2021.mkv',
    'Night Signal 2-й сезон 5-я серия.mkv',
    'Night Signal Сезон 2 Серия 5.mkv',
    'Night Signal 第二季第5集.mp4',
    'Night Signal 시즌2 5화.mp4',
    '[Group] Night Signal 2nd Season - 05v2 [1080p].mkv',
    'Night.Signal.205.hdtv-grp.mp4',
  ])('reads the show, season and episode from the name %s', (path) => {
    expectEpisode(path, { title: 'Night Signal', season: 2, episode: 5 });
  });

  test.each([
    'TV/Night Signal/S02E05.mkv',
    'Night Signal/Season 2/05 - The 39 Towers.mkv',
    'Night Signal/Season 2/05 - The Lost Episode 9.mkv',
    'Night Signal/Season 02/205.mkv',
    'Night Signal/Season Two/2-05 Pilot.mkv',
    'Night Signal/Staffel 2/Folge 5.mkv',
    'Night Signal/2ª Temporada/Night Signal 05.mkv',
    'Night Signal/S02/Disc 1/E05.mkv',
    'Night Signal/Season 2/ns.s02e05.mkv',
    'Night Signal/Season 9/S02E05.mkv',
    'Night Signal S02/5. Pilot.mkv',
    'Night.Signal.S02E05.720p-GRP/xQ11s7E0X7GT.mkv',
    'Night.Signal.S02E01-E10.720p/05.mkv',
    'Night.Signal.S02E05.720p-GRP/c48db7d2aeb040e8.mkv',
  ])('completes %s from its directories', (path) => {
    expectEpisode(path, { title: 'Night Signal', season: 2, episode: 5 });
  });

  test.each([
    ['[Group] Signal 100 - 05 (1080p) [ABCD1234].mkv', 'Signal 100', 5],
    ['[Group] Signal - 1071 [1080p].mkv', 'Signal', 1071],
    ['[Group][Signal][12][1080p].mp4', 'Signal', 12],
    ['Signal/Episode 3.mkv', 'Signal', 3],
  ])('lists %s, which has no season, in season 1', (path, title, episode) => {
    expectEpisode(path, { title, season: 1, episode });
  });

  test('lists a Specials directory as season 0', () => {
    expectEpisode('Signal/Specials/01 - Winter.mkv', { title: 'Signal', season: 0, episode: 1 });
  });

  test.each([
    'Signal.2020.03.15.Guest.720p.mkv',
    'Signal - 2020-03-15 - Guest.mkv',
    'Signal/Season 2020/2020-03-15.mkv',
  ])('numbers %s by its air date', (path) => {
    expectEpisode(path, { title: 'Signal', season: 2020, episode: 315 });
  });

  test.each([
    ['Signal S04E11-12.mkv', 12],
    ['Signal S04E11E12E13.mkv', 13],
    ['Signal S04E11-E13.mkv', 13],
    ['Signal - 4x11 - 4x12.mkv', 12],
    ['Signal S04E11 and S04E12.mkv', 12],
    ['Signal S04E11-720.mkv', null],
    ['Signal S04E11 - 12 Towers.mkv', null],
  ])('reads the last episode of %s', (path, lastEpisode) => {
    expectEpisode(path, { season: 4, episode: 11, lastEpisode });
  });

  test.each([
    ['Signal.S01E02.Quiet.River.German.720p.mkv', 'Quiet River'],
    ['Signal - S01E02-E03 - Quiet River [WEBDL-1080p]-GRP.mkv', 'Quiet River'],
    ['Signal - S01E02 - Quiet River (1).mkv', 'Quiet River (1)'],
    ['Signal - S01E02 - 1984.mkv', '1984'],
    ['Signal.S01E02.PROPER.720p.mkv', null],
  ])('reads the episode title of %s', (path, episodeTitle) => {
    expectEpisode(path, { year: null, episodeTitle });
  });

  test.each([
    ['Signal.2005.S01E02.mkv', 'Signal', 2005],
    ['Signal (2005) {tvdb-1999}/Season 1/Signal - S01E02.mkv', 'Signal', 2005],
    ['Signal (2005)/Signal.S01.720p/Signal.S01E02.mkv', 'Signal', 2005],
    ['Signal/Season 1 (2005)/Signal - S01E02.mkv', 'Signal', null],
    ['Signal 1999 (1975)/Signal 1999 S01E02.mkv', 'Signal 1999', 1975],
    ['Harbour 1910 S01E02.mkv', 'Harbour 1910', null],
  ])("reads the show's year of %s", (path, title, year) => {
    expectEpisode(path, { title, year });
  });

  test.each([
    ['4-1-1.S01E05.mkv', '4-1-1'],
    ['1953.S01E05.mkv', '1953'],
    ['48 - Winter - S01E05.mkv', '48 - Winter'],
    ['The 200/Season 1/The 200 05.mkv', 'The 200'],
    ['R.I.V.E.R.S01E05.mkv', 'R.I.V.E.R.'],
  ])("keeps the numbers and dots in the show's title of %s", (path, title) => {
    expectEpisode(path, { title, season: 1, episode: 5 });
  });

  test.each([
    ['The Tower (US) (2005) - S01E01.mkv', 'The Tower', 'US'],
    ['the.tower.uk.s01e01.mkv', 'the tower', 'UK'],
    ['ALL.OF.US.S01E01.mkv', 'ALL OF US', null],
    ['Find Us S01E01.mkv', 'Find Us', null],
  ])('separates the country from the title of %s', (path, title, country) => {
    expectEpisode(path, { title, country });
  });

  test('gives the episodes of a directory one title when nothing names the show', () => {
    expectEpisode('Season 1/S01E02 - Pilot.mkv', { title: 'Season 1' });
  });
});
