import { savePosition, setWatched } from '../../database/playbackRepository';
import {
  hasTimeFitCandidates,
  listFittingAlbums,
  listFittingEpisodes,
  listFittingFilms,
} from '../../database/timeFitRepository';
import { createVideoScanHandler } from '../../services/media/createVideoScanHandler';
import { createMusicScanHandler } from '../../services/music/createMusicScanHandler';
import { setUpLibrary } from '../support/setUpLibrary';

const AVAILABLE_SEC = 2400;

const library = setUpLibrary(() => ({
  video: createVideoScanHandler(),
  music: createMusicScanHandler(),
}));

const runSql = (sql, parameters = []) => library.database.writeStatement([], sql, parameters);

const disconnectDrive = () => runSql("UPDATE sources SET status = 'unreachable'");

const listTitles = async (list) =>
  (await list(library.database, AVAILABLE_SEC)).map(({ title }) => title);

test('unstarted films alone offer nothing to fit', async () => {
  await library.scanFiles(['Low Orbit (2010).mkv']);
  expect(await hasTimeFitCandidates(library.database)).toBe(false);
});

describe('episodes', () => {
  let episodeIds;

  const setRuntime = (runtimeSec) => runSql('UPDATE media_items SET runtime_sec = ?', [runtimeSec]);
  const listEpisodeNumbers = async () =>
    (await listFittingEpisodes(library.database, AVAILABLE_SEC)).map(({ episode }) => episode);

  beforeEach(async () => {
    await library.scanFiles([1, 2, 3].map((episode) => `Night Ferry S01E0${episode}.mkv`));
    await setRuntime(AVAILABLE_SEC);
    episodeIds = (await library.listItems()).map(({ id }) => id);
  });

  test('a new show offers only its first episode', async () => {
    expect(await listEpisodeNumbers()).toEqual([1]);
  });

  test('a show offers the episode after the one watched last', async () => {
    await setWatched(library.database, [episodeIds[1]], true);
    expect(await listEpisodeNumbers()).toEqual([3]);
  });

  test('a later episode does not replace a next one that is too long', async () => {
    await runSql('UPDATE media_items SET runtime_sec = 2401 WHERE episode = 1');
    expect(await listEpisodeNumbers()).toEqual([]);
  });

  test('an unfinished episode fits by its remaining time', async () => {
    const progress = { itemId: episodeIds[1], positionSec: 1000, durationSec: 3000 };
    await savePosition(library.database, progress);
    expect(await listEpisodeNumbers()).toEqual([2]);
  });

  test('an episode finished after another was left unfinished decides what is next', async () => {
    const progress = { itemId: episodeIds[0], positionSec: 1000, durationSec: 3000 };
    await savePosition(library.database, progress);
    await setWatched(library.database, [episodeIds[1]], true);
    expect(await listEpisodeNumbers()).toEqual([3]);
  });

  test('an episode left unfinished after another was finished is offered', async () => {
    await setWatched(library.database, [episodeIds[1]], true);
    const progress = { itemId: episodeIds[0], positionSec: 1000, durationSec: 3000 };
    await savePosition(library.database, progress);
    expect(await listEpisodeNumbers()).toEqual([1]);
  });

  test('a show whose finale was watched offers its first unwatched episode', async () => {
    await setWatched(library.database, [episodeIds[0], episodeIds[2]], true);
    expect(await listEpisodeNumbers()).toEqual([2]);
  });

  test('a watched show offers nothing', async () => {
    await setWatched(library.database, episodeIds, true);
    expect(await listEpisodeNumbers()).toEqual([]);
  });

  test('an episode of unknown length is left out', async () => {
    await setRuntime(null);
    expect(await listEpisodeNumbers()).toEqual([]);
  });

  test('an episode on a missing drive is left out', async () => {
    await disconnectDrive();
    expect(await listEpisodeNumbers()).toEqual([]);
  });
});

test('unfinished films that fit are listed with the longest remainder first', async () => {
  const positionsSec = { Alpha: 5000, Beta: 3600, Gamma: 3599 };
  await library.scanFiles(Object.keys(positionsSec).map((title) => `${title} (2010).mkv`));
  for (const { id: itemId, title } of await library.listItems()) {
    const positionSec = positionsSec[title];
    await savePosition(library.database, { itemId, positionSec, durationSec: 6000 });
  }
  expect(await listTitles(listFittingFilms)).toEqual(['Beta', 'Alpha']);
});

describe('albums', () => {
  beforeEach(async () => {
    const trackCounts = { Brief: 1, Medium: 2, Long: 3 };
    const files = Object.entries(trackCounts).flatMap(([album, trackCount]) =>
      Array.from({ length: trackCount }, (_, index) => `Band/${album}/0${index + 1} Song.mp3`),
    );
    await library.scanFiles(files, 'music');
    await runSql('UPDATE tracks SET duration_sec = 1200');
  });

  test('those that fit are listed longest first', async () => {
    expect(await listTitles(listFittingAlbums)).toEqual(['Medium', 'Brief']);
  });

  test('one with a track of unknown length is left out', async () => {
    await runSql('UPDATE tracks SET duration_sec = NULL WHERE track_number = 2');
    expect(await listTitles(listFittingAlbums)).toEqual(['Brief']);
  });

  test('those on a missing drive are left out', async () => {
    await disconnectDrive();
    expect(await listTitles(listFittingAlbums)).toEqual([]);
  });
});
