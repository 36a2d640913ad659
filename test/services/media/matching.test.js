import { waitFor } from '@testing-library/react-native';
import i18next from 'i18next';

import { DAY_MS } from '../../../services/media/runMatching';
import { setUpMetadata } from '../../support/setUpMetadata';

const app = setUpMetadata();

const FILM = 'Low.Orbit.2010.mkv';
const EPISODES = ['Night Ferry S01E01.mkv', 'Night Ferry S01E02.mkv', 'Night Ferry S02E01.mkv'];
const MANY_FILMS = Array.from({ length: 30 }, (_, index) => `Unknown Film (${1970 + index}).mkv`);

const matchFiles = async (files) => {
  await app.saveKey();
  app.takeApiPaths();
  await app.scanFiles(files);
  return app.getFirstTitle();
};

const advanceDays = (dayCount) => {
  const getRealTime = Date.now;
  jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + dayCount * DAY_MS);
};

const switchToGerman = async () => {
  i18next.addResource('de', 'translation', 'common.back', 'Zurück');
  await i18next.changeLanguage('de');
  await app.media.waitForMatching();
};

describe('a match', () => {
  test('gives a film its text', async () => {
    expect(await matchFiles(['low.orbit.2010.mkv'])).toMatchObject({
      matchStatus: 'matched',
      title: 'Low Orbit',
      overview: expect.stringContaining('space station'),
      genres: ['Science Fiction', 'Thriller'],
      durationSec: 126 * 60,
    });
  });

  test('saves the poster and the backdrop as app files', async () => {
    const { posterPath, backdropPath } = await matchFiles([FILM]);

    expect(await app.adapters.appFiles.exists(posterPath)).toBe(true);
    expect(await app.adapters.appFiles.exists(backdropPath)).toBe(true);
  });

  test('downloads smaller images on a low-memory device', async () => {
    app.adapters.display.isLowMemory = true;
    await matchFiles([FILM]);

    expect(app.requestedUrls.join().match(/\bw\d+/g)).toEqual(['w342', 'w780']);
  });

  test('gives each episode its name, overview and still', async () => {
    await matchFiles(EPISODES);

    expect((await app.listEpisodes())[2]).toMatchObject({
      episodeTitle: 'Spring Tide',
      overview: expect.stringContaining('new owners'),
      stillPath: expect.stringMatching(/^cache\//),
    });
  });

  test('of a show takes one search, and one call for each season', async () => {
    await matchFiles(EPISODES);

    expect(app.takeApiPaths()).toEqual([
      '/search/tv',
      '/tv/201',
      '/tv/201/season/1',
      '/tv/201/season/2',
    ]);
  });

  test('is extended to a new episode with one call', async () => {
    await matchFiles(EPISODES);
    app.takeApiPaths();
    await app.scanFiles(['Night Ferry S02E02.mkv']);

    expect(app.takeApiPaths()).toEqual(['/tv/201/season/2']);
  });

  test('is found when the file’s year is one off', async () => {
    expect(await matchFiles(['Low.Orbit.2011.mkv'])).toMatchObject({ year: 2010 });
  });

  test('follows the country in a show’s name', async () => {
    const show = { type: 'tv', title: 'The Depot', seasons: [] };
    app.fakes.tmdb.addTitles([
      { ...show, id: 1, country: 'US', date: '2005-01-01', voteCount: 9000 },
      { ...show, id: 2, country: 'GB', date: '2001-01-01', voteCount: 90 },
    ]);

    expect(await matchFiles(['The Depot (UK) S01E01.mkv'])).toMatchObject({ year: 2001 });
  });

  test('is not made between a home video and an obscure film', async () => {
    app.fakes.tmdb.addTitles([{ id: 1, type: 'movie', title: 'Birthday', voteCount: 2 }]);

    expect(await matchFiles(['Birthday.mp4'])).toMatchObject({ matchStatus: 'unmatched' });
  });

  test.each([
    ['a TMDB id in the file name', { 'Untitled {tmdb-105}.mkv': 9e8 }],
    ['an IMDb id in the directory name', { 'Untitled [imdbid-tt99000105]/Untitled.mkv': 9e8 }],
    ['a link in an NFO', { 'Untitled.mkv': 9e8, 'Untitled.nfo': 'imdb.com/title/tt99000105/' }],
  ])('follows %s without a search', async (_description, files) => {
    expect(await matchFiles(files)).toMatchObject({ title: 'Low Orbit' });
    expect(app.takeApiPaths()).not.toContain('/search/movie');
  });

  test('is corrected by an NFO that is added later', async () => {
    await matchFiles([FILM]);
    await app.scanFiles({ 'Low.Orbit.2010.nfo': 'https://www.themoviedb.org/movie/109' });

    expect(await app.getFirstTitle()).toMatchObject({ title: 'Glasswing' });
  });
});

describe('requests', () => {
  test('are not made without a key', async () => {
    await app.scanFiles([FILM]);

    expect(app.requestedUrls).toEqual([]);
  });

  test('are not repeated by a rescan of matched titles', async () => {
    await matchFiles([FILM, ...EPISODES]);
    app.takeApiPaths();
    await app.scanFiles();

    expect(app.requestedUrls).toEqual([]);
  });

  test('for a title without a result are not repeated at launch', async () => {
    await matchFiles(['Unknown.2001.mkv']);
    app.takeApiPaths();
    await app.restart();

    expect(app.takeApiPaths()).toEqual([]);
  });

  test('for a title without a result are repeated by the user’s rescan', async () => {
    await matchFiles(['Unknown.2001.mkv']);
    app.fakes.tmdb.addTitles([{ id: 1, type: 'movie', title: 'Unknown', date: '2001-05-05' }]);
    await app.scanFiles();

    expect(await app.getFirstTitle()).toMatchObject({ matchStatus: 'matched' });
  });

  test('wait while offline, and start when the connection returns', async () => {
    await app.saveKey();
    app.takeApiPaths();
    app.adapters.network.setConnected(false);
    await app.scanFiles([FILM]);
    expect(app.takeApiPaths()).toEqual([]);

    app.adapters.network.setConnected(true);
    await app.media.waitForMatching();
    expect(await app.getFirstTitle()).toMatchObject({ matchStatus: 'matched' });
  });

  test.each([401, 429, 503])('stop after a few replies with status %d', async (status) => {
    await app.saveKey();
    app.fakes.tmdb.setFailure({ status });
    await app.scanFiles(MANY_FILMS);

    expect(app.takeApiPaths().length).toBeLessThan(10);
  });

  test('resume by themselves after a 429', async () => {
    app.fakes.tmdb.setFailure({
      status: 429,
      headers: { 'Retry-After': '1' },
      pathPattern: /search/,
    });
    expect(await matchFiles([FILM])).toMatchObject({ matchStatus: 'unmatched' });

    app.fakes.tmdb.setFailure(null);
    await waitFor(async () => expect((await app.getFirstTitle()).matchStatus).toBe('matched'));
  });

  test('that are rejected tell the user to check the key', async () => {
    await app.saveKey();
    app.fakes.tmdb.setFailure({ status: 401 });
    await app.scanFiles([FILM]);

    expect(app.toastStore.getState().toast.text).toMatch(/TMDB rejected your key/);
  });

  test('that failed in an outage are made again by the next rescan', async () => {
    app.fakes.tmdb.setFailure({ status: 503, pathPattern: /search/ });
    expect(await matchFiles([FILM])).toMatchObject({ matchStatus: 'unmatched' });

    app.fakes.tmdb.setFailure(null);
    await app.scanFiles();
    expect(await app.getFirstTitle()).toMatchObject({ matchStatus: 'matched' });
  });

  test('continue after a restart where they stopped', async () => {
    app.fakes.tmdb.setFailure({ status: 503, pathPattern: /season\/2/ });
    await matchFiles(EPISODES);
    app.takeApiPaths();
    app.fakes.tmdb.setFailure(null);
    await app.restart();

    expect([...new Set(app.takeApiPaths())]).toEqual(['/tv/201/season/2']);
  });

  test('report how many titles remain', async () => {
    const counts = new Set();
    await app.scanFiles([FILM, ...EPISODES]);
    app.media.progressStore.subscribe(({ remainingCount }) => counts.add(remainingCount));
    await app.saveKey();

    expect([...counts]).toEqual([2, 1, 0]);
  });
});

describe('in another language', () => {
  test('matched titles are fetched again', async () => {
    const translations = { de: { title: 'Der Fluss', overview: 'Ein Fluss.' } };
    app.fakes.tmdb.addTitles([
      { id: 1, type: 'movie', title: 'The River', date: '2001-01-01', translations },
    ]);
    await matchFiles(['The River (2001).mkv']);
    await switchToGerman();

    expect(await app.getFirstTitle()).toMatchObject(translations.de);
  });

  test('a file with the English title of a foreign film is matched', async () => {
    const translations = { de: { title: 'Der Fluss', overview: 'Ein Fluss.' } };
    const film = { id: 1, type: 'movie', date: '2001-01-01', translations };
    app.fakes.tmdb.addTitles([{ ...film, title: 'The River', originalTitle: '川' }]);
    await switchToGerman();

    expect(await matchFiles(['The River (2001).mkv'])).toMatchObject(translations.de);
  });

  test('a search without results is not repeated in English', async () => {
    await switchToGerman();
    await matchFiles(['Unknown.mkv']);

    expect(app.takeApiPaths()).toEqual(['/search/movie']);
  });

  test('untranslated text falls back to English', async () => {
    await switchToGerman();
    const show = await matchFiles(EPISODES);

    expect(show.overview).toMatch(/^Every night/);
    expect((await app.listEpisodes())[0]).toMatchObject({
      episodeTitle: 'The Manifest',
      overview: expect.stringMatching(/^On her first crossing/),
    });
  });
});

describe('images', () => {
  const isPosterSaved = async () =>
    app.adapters.appFiles.exists((await app.getFirstTitle()).posterPath ?? 'no poster');

  test('that failed leave the text, and are downloaded by the next run', async () => {
    app.fakes.tmdb.setFailure({ status: 503, pathPattern: /image\.tmdb/ });
    expect(await matchFiles([FILM])).toMatchObject({ matchStatus: 'matched', posterPath: null });

    app.fakes.tmdb.setFailure(null);
    await app.restart();
    expect(await isPosterSaved()).toBe(true);
  });

  test('that TMDB no longer has are not requested again', async () => {
    app.fakes.tmdb.setFailure({ status: 404, pathPattern: /image\.tmdb/ });
    await matchFiles([FILM]);
    app.takeApiPaths();
    await app.restart();

    expect(app.requestedUrls).toEqual([]);
  });

  test('that were deleted come back at the next launch', async () => {
    await matchFiles([FILM]);
    await app.adapters.appFiles.remove('cache');
    await app.restart();

    expect(await isPosterSaved()).toBe(true);
  });

  test('come back after resetImages, without an API request', async () => {
    await matchFiles([FILM]);
    app.takeApiPaths();
    await app.adapters.appFiles.remove('cache');
    await app.media.resetImages();
    await app.media.waitForMatching();

    expect(await isPosterSaved()).toBe(true);
    expect(app.takeApiPaths()).toEqual([]);
  });
});

describe('TMDB’s six-month limit', () => {
  const restartAfterDays = async (dayCount) => {
    app.takeApiPaths();
    advanceDays(dayCount);
    await app.restart();
  };

  test.each([
    [149, []],
    [151, ['/movie/105']],
  ])('after %d days, the requests are %j', async (dayCount, expectedPaths) => {
    await matchFiles([FILM]);
    await restartAfterDays(dayCount);

    expect([...new Set(app.takeApiPaths())]).toEqual(expectedPaths);
  });

  test('keeps text that cannot be refreshed for 179 days', async () => {
    const { overview } = await matchFiles([FILM]);
    app.fakes.tmdb.setFailure({ status: 503 });
    await restartAfterDays(179);

    expect(await app.getFirstTitle()).toMatchObject({ overview });
  });

  test('drops text and images after 180 days, without a key or network, and keeps the match', async () => {
    await matchFiles(EPISODES);
    await app.media.keys.clearKey();
    app.adapters.network.setConnected(false);
    await restartAfterDays(181);

    expect(await app.getFirstTitle()).toMatchObject({
      matchStatus: 'matched',
      overview: '',
      genres: [],
      posterPath: null,
    });
    expect((await app.listEpisodes())[0]).toMatchObject({ episodeTitle: null, stillPath: null });
    expect(await app.adapters.appFiles.getSizeBytes('cache')).toBe(0);
  });

  test('does not apply to local text and images', async () => {
    await matchFiles({
      [FILM]: 9e8,
      'poster.jpg': 'image',
      'movie.nfo': '<movie><plot>Our own plot</plot></movie>',
    });
    await app.media.keys.clearKey();
    await restartAfterDays(181);

    expect(await app.getFirstTitle()).toMatchObject({
      overview: 'Our own plot',
      posterPath: `${app.drive.location}/poster.jpg`,
    });
  });
});

describe('precedence', () => {
  const LOCAL_FILES = {
    [FILM]: 9e8,
    'poster.jpg': 'image',
    'movie.nfo': '<movie><title>Low Orbit</title><plot>Our own plot</plot></movie>',
  };

  const setMatch = async (candidate) => {
    await app.media.setMatch((await app.getFirstTitle()).id, candidate);
    await app.media.waitForMatching();
  };

  test('local files win over an automatic match, which fills the gaps', async () => {
    expect(await matchFiles(LOCAL_FILES)).toMatchObject({
      overview: 'Our own plot',
      posterPath: `${app.drive.location}/poster.jpg`,
      backdropPath: expect.stringMatching(/^cache\//),
    });
  });

  test('a manual match wins over local files', async () => {
    await matchFiles(LOCAL_FILES);
    await setMatch({ type: 'film', id: 109 });

    expect(await app.getFirstTitle()).toMatchObject({
      title: 'Glasswing',
      posterPath: expect.stringMatching(/^cache\//),
    });
  });

  test('a manual match survives a rescan that finds an id', async () => {
    await matchFiles([FILM]);
    await setMatch({ type: 'film', id: 109 });
    await app.scanFiles({ 'movie.nfo': 'themoviedb.org/movie/101' });

    expect(await app.getFirstTitle()).toMatchObject({ title: 'Glasswing', matchStatus: 'manual' });
  });

  test('a manual match follows a renamed file', async () => {
    await matchFiles([FILM]);
    await setMatch({ type: 'film', id: 109 });
    await app.drive.moveFile(FILM, 'Copper.Line.2004.mkv');
    await app.scanFiles();

    expect(await app.getFirstTitle()).toMatchObject({ title: 'Glasswing', matchStatus: 'manual' });
  });

  test('a manual match applies to every episode of a show', async () => {
    await matchFiles(EPISODES);
    await setMatch({ type: 'show', id: 202 });

    const episodeTitles = (await app.listEpisodes()).map((item) => item.episodeTitle);
    expect(episodeTitles).toEqual(['First Light', 'The Keeper', null]);
  });

  test('a manual match that cannot be fetched changes nothing', async () => {
    const film = await matchFiles([FILM]);
    app.fakes.tmdb.setFailure({ status: 503 });

    await expect(setMatch({ type: 'film', id: 109 })).rejects.toThrow(/unreachable/);
    expect(await app.getFirstTitle()).toEqual(film);
  });

  test('a cleared match stays cleared after a rescan', async () => {
    const { id } = await matchFiles(['low.orbit.2011.mkv']);
    await app.media.clearMatch(id);
    await app.scanFiles();

    expect(await app.getFirstTitle()).toMatchObject({ year: 2011, overview: '', posterPath: null });
  });
});
