import { parseMediaPath } from '../../utils/parseMediaPath';

const CURRENT_YEAR = 2027;

const expectFilm = (path, title, year) =>
  expect(parseMediaPath(path, CURRENT_YEAR)).toMatchObject({ kind: 'film', title, year });

describe('parseMediaPath for films', () => {
  test('returns null for every absent value', () => {
    expect(parseMediaPath('Film.Name.2019.mkv', CURRENT_YEAR)).toEqual({
      kind: 'film',
      title: 'Film Name',
      year: 2019,
      country: null,
      season: null,
      episode: null,
      lastEpisode: null,
      episodeTitle: null,
      part: null,
    });
  });

  test.each([
    ['Paper Tower (2019).mkv', 'Paper Tower', 2019],
    ['Paper Tower [2019].mkv', 'Paper Tower', 2019],
    ['Paper Tower - 2019.mkv', 'Paper Tower', 2019],
    ['paper_tower_2019.mp4', 'paper tower', 2019],
    ['PAPER.TOWER.2019.MKV', 'PAPER TOWER', 2019],
    ['Paper+Tower+2019.mp4', 'Paper Tower', 2019],
    ['Paper%20Tower%202019.mp4', 'Paper Tower', 2019],
    ['Tower2019.mkv', 'Tower', 2019],
    ['Paper Tower [1080p] (2019).mkv', 'Paper Tower', 2019],
    ['1961 Paper Tower.mkv', 'Paper Tower', 1961],
    ['2010 - Paper Tower.mkv', 'Paper Tower', 2010],
    ['[2010] Paper Tower.mkv', 'Paper Tower', 2010],
  ])('reads the title and year of %s', expectFilm);

  test.each([
    ['Tower 1899.mkv', 'Tower 1899', null],
    ['Tower 1900.mkv', 'Tower', 1900],
    ['Tower 2027.mkv', 'Tower', 2027],
    ['Tower 2028.mkv', 'Tower 2028', null],
  ])('takes a year only from 1900 to the current year in %s', expectFilm);

  test.each([
    ['Blade Runner 2049.HDRip.avi', 'Blade Runner 2049', null],
    ['2012.2009.mkv', '2012', 2009],
    ['Wonder Woman 1984 (2020).mkv', 'Wonder Woman 1984', 2020],
    ['1945.mkv', '1945', null],
    ['2004 A River Story.mkv', '2004 A River Story', null],
    ['12.Quiet.Towers.1957.mkv', '12 Quiet Towers', 1957],
    ['40-40 (2011).mkv', '40-40', 2011],
    ['Signal.2.0.2008.mkv', 'Signal 2.0', 2008],
    ['Paper Tower Part 2 (2011).mkv', 'Paper Tower Part 2', 2011],
  ])('keeps the number in the title of %s', expectFilm);

  test.each([
    ['Paper.Tower.1080p.BluRay.x264-GRP.mkv', 'Paper Tower', null],
    ['Paper.Tower.German.DL.WEB-DL.mkv', 'Paper Tower', null],
    ['Paper.Tower.LiMiTED.2019.DVDRip.avi', 'Paper Tower', 2019],
    ["Paper Tower Director's Cut (1999).mkv", 'Paper Tower', 1999],
    ['Paper.Tower.1979.Directors.Cut.2003.mkv', 'Paper Tower', 1979],
    ['Paper Tower (Tour de papier) (1999).mkv', 'Paper Tower', 1999],
    ['Paper Tower {tmdb-1999}.mkv', 'Paper Tower', null],
    ['Paper.Tower.2160p.BT.2020.mkv', 'Paper Tower', null],
  ])('removes the tags of %s', expectFilm);

  test.each([
    ["Amber's.Web.720p.mkv", "Amber's Web", null],
    ['The.French.Orchard.1971.mkv', 'The French Orchard', 1971],
    ['The.Quiet.German.2006.mkv', 'The Quiet German', 2006],
    ['The.Italian.720p.mkv', 'The Italian', null],
    ['The Ultimate Cut (2004).mkv', 'The Ultimate Cut', 2004],
    ['Spa.Night.2020.mkv', 'Spa Night', 2020],
  ])('keeps the tag-like word in the title of %s', expectFilm);

  test.each([
    ['[Group] Paper Tower (2019).mkv', 'Paper Tower', 2019],
    ['[Group][Paper Tower (2019)][1080p].mkv', 'Paper Tower', 2019],
    ['www.example.com - Paper Tower (2019).mkv', 'Paper Tower', 2019],
    ['grp-the.tower.2019.720p.mkv', 'the tower', 2019],
    ['ITA - Paper Tower 2019.mkv', 'Paper Tower', 2019],
    ['03 - Paper Tower (2019).mkv', 'Paper Tower', 2019],
    ['12. Paper Tower (2019).mkv', 'Paper Tower', 2019],
  ])('removes the prefix of %s', expectFilm);

  test.each([
    ['R.I.V.E.R.2017.mkv', 'R.I.V.E.R.', 2017],
    ['N.Y.Harbour.1997.mkv', 'N.Y. Harbour', 1997],
    ['Dr. Amber (1962).mkv', 'Dr. Amber', 1962],
    ['(90) Winter Nights (2009).mkv', '(90) Winter Nights', 2009],
    ['We Are (Not) Here (2007).mkv', 'We Are (Not) Here', 2007],
    ['[CUT] 2 (2009).mkv', 'CUT 2', 2009],
  ])('reads the punctuated title of %s', expectFilm);

  test.each([
    ['Тихая.река.1973.BDRip.avi', 'Тихая река', 1973],
    ['冬の塔（2001）.mkv', '冬の塔', 2001],
    ['النهر 1976.mp4', 'النهر', 1976],
    ['Rivie\u0300re (2001).mkv', 'Rivi\u00e8re', 2001],
  ])('reads the non-ASCII title of %s', expectFilm);

  test.each([
    ['IMG_2019.MOV', 'IMG 2019', null],
    ['DSCF2019.MOV', 'DSCF2019', null],
    ['VID_20190704_123456.mp4', 'VID 20190704 123456', null],
    ['Birthday 2019-07-04.mp4', 'Birthday 2019-07-04', null],
    ['Ink/Drop 01.mp4', 'Drop 01', null],
  ])('keeps the whole name of the home video %s', expectFilm);

  test.each([
    ['Rivière (1998)/Riviere.720p.mkv', 'Riviere', 1998],
    ['Paper Tower (1998)/movie.mkv', 'Paper Tower', 1998],
    ['Paper.Tower.1998.DVDRip-GRP/grp-pt.avi', 'Paper Tower', 1998],
    ['Paper.Tower.1998.720p-GRP/grp-paper.tower.1998.mkv', 'Paper Tower', 1998],
    ['Winter 1984 (2020)/Winter 1984.mkv', 'Winter 1984', 2020],
  ])('completes %s from its directory', expectFilm);

  test.each([
    ['Holiday 2019/Beach.mp4', 'Beach', null],
    ['Tower Trilogy (2001)/Paper Tower (2005).mkv', 'Paper Tower', 2005],
    ['Tower.Collection.1080p/winter.mkv', 'winter', null],
    ['Films/movie.mkv', 'movie', null],
  ])('takes nothing from the unrelated directory of %s', expectFilm);

  test.each([
    ['Rainy Season 2 (2008)/Rainy Season 2 (2008).mkv', 'Rainy Season 2', 2008],
    ['Rainy.Season.2006.720p.DD5.1.mkv', 'Rainy Season', 2006],
    ['Sky Saga Episode 4 A Tower.mkv', 'Sky Saga Episode 4 A Tower', null],
    ['Sky Saga Episode 1 (1999).mkv', 'Sky Saga Episode 1', 1999],
    ['12x12 (2018).mkv', '12x12', 2018],
    ['Paper Tower 1920x800.mkv', 'Paper Tower', null],
    ['Tower - 13 (1995).mkv', 'Tower - 13', 1995],
    ['Tower.2020.DD5.1x264-GRP.mkv', 'Tower', 2020],
    ['Room.451.HDTV.mkv', 'Room 451', null],
  ])('does not mistake %s for an episode', expectFilm);

  test.each([
    ['Tower.CD2.avi', 2],
    ['Tower (1984) Disc 2.avi', 2],
    ['Tower (1984) - part2.avi', 2],
    ['Tower (1984) - Part 2.avi', 2],
    ['Tower (1984)/CD2/Tower.avi', 2],
    ['Tower.1984.DVD9.avi', null],
  ])('reads the part of %s', (path, part) => {
    expect(parseMediaPath(path, CURRENT_YEAR)).toMatchObject({ title: 'Tower', part });
  });
});
