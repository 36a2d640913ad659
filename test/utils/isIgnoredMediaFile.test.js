import { isIgnoredMediaFile } from '../../utils/isIgnoredMediaFile';

const SMALL_BYTES = 20 * 1024 * 1024;
const LARGE_BYTES = 900 * 1024 * 1024;

const classifyBySize = (path) => ({
  small: isIgnoredMediaFile(path, SMALL_BYTES),
  unknown: isIgnoredMediaFile(path, null),
  large: isIgnoredMediaFile(path, LARGE_BYTES),
});
const expectIgnored = (path) =>
  expect(classifyBySize(path)).toEqual({ small: true, unknown: true, large: true });
const expectListed = (path) =>
  expect(classifyBySize(path)).toEqual({ small: false, unknown: false, large: false });

describe('isIgnoredMediaFile', () => {
  test.each(['a.mp4', 'a.mkv', 'a.avi', 'a.MOV', 'a.M4v'])('lists the video %s', expectListed);

  test.each(['Film.srt', 'Film.mkv.part', 'Film.wmv', 'mkv'])(
    'ignores the non-video %s',
    expectIgnored,
  );

  test.each([
    '._Film.2019.mkv',
    'Films/.trashed-1700000000-Film.mkv',
    '$RECYCLE.BIN/S-1-5-21/Film.mkv',
    'Films/@eaDir/Film.mkv/Preview.mp4',
  ])('ignores the hidden or system file %s', expectIgnored);

  test.each([
    'Film (2019)/sample.mkv',
    'Film.2019.720p.x264-GRP.Sample.mkv',
    'Film (2019)-trailer.mp4',
    'Film.2019.Trailer.2.1080p.mp4',
    'Film (2019) - Behind the Scenes.mkv',
    'Film (2019)/Meet the Cast-interview.mkv',
    'Film (2019)/Stunts-featurette.mkv',
  ])('ignores the extra %s by its name', expectIgnored);

  test.each([
    'Film.2019.720p/Sample/grp-film.mkv',
    'Film/Featurettes/Stunts.mkv',
    'Film (2019)/Interviews/Cast.mkv',
    'Show/Extras/Bloopers.mkv',
    'Show/Season 1/Extras/S01E01 Commentary.mkv',
    'Extras (2005)/Extras/Outtakes.mkv',
  ])('ignores the extra %s by its directory', expectIgnored);

  test.each([
    'Show - S01E02 - Free Sample.mkv',
    'Show.S01E02.The.Trailer.720p.mkv',
    'Extras/Season 1/Extras.S01E01.mkv',
    'TV/Extras/Season 1/01.mkv',
    'Trailer Park Boys/Trailer.Park.Boys.S01E01.mkv',
    'Trailer Park Boys.mkv',
    'The Interview (2014)/The Interview.mkv',
    'The Sample (2019).mkv',
    'The Long Trailer 1954.mkv',
    'the-big-short.mkv',
    'Film.2019.720p.x264-scene.mkv',
    'Shorts/Paper Tower (2019).mkv',
    '...And Winter (1979).mkv',
  ])('lists the real title %s', expectListed);

  test.each([
    'name.s01e01-sample.mkv',
    'name.s01e01.sample.mkv',
    'sample-grp.mkv',
    'Tower - Trailer.mp4',
  ])('ignores the probable extra %s unless it is large', (path) => {
    expect(classifyBySize(path)).toEqual({ small: true, unknown: true, large: false });
  });

  test.each(['The Long Trailer.mkv', 'Show - S01E02 - Sample.mkv'])(
    'lists the probable title %s unless it is small',
    (path) => {
      expect(classifyBySize(path)).toEqual({ small: true, unknown: false, large: false });
    },
  );
});
