import '../../locales/initializeTranslations';

import * as fs from 'node:fs/promises';
import path from 'node:path';

import { listGames } from '../../database/gameRepository';
import { listTitleItems } from '../../database/mediaItemRepository';
import { MIGRATIONS } from '../../database/migrations';
import { listAlbums } from '../../database/musicQueries';
import { openDatabase } from '../../database/openDatabase';
import { savePosition } from '../../database/playbackRepository';
import { getSaveState } from '../../database/saveStateRepository';
import { listSources } from '../../database/sourceRepository';
import { listTitles } from '../../database/titleRepository';
import { listReachableTrackIds } from '../../database/trackRepository';
import { createNodeAppFiles } from '../../dev/standIns/createNodeAppFiles';
import { createNodeDatabase } from '../../dev/standIns/createNodeDatabase';
import { TEST_TMDB_API_KEY } from '../../dev/tmdbKeys';
import { createServices } from '../../services/createServices';
import { findBatterySave, writeBatterySave } from '../../services/games/saves/batterySaves';
import { writeSaveState } from '../../services/games/saves/saveStates';
import { loadTracks } from '../../services/music/loadTracks';
import { createTestDevice } from '../support/createTestDevice';
import { TEST_GAMES } from '../support/roms';
import { createUnthrottledMedia } from './support/createUnthrottledMedia';
import { injectKill } from './support/injectWriteFault';
import { scanDrive } from './support/scanDrive';

const ALL_ROWS = { offset: 0, limit: 100 };
const GAME_ID = 'original:tuck-in';

let device;

beforeEach(async () => {
  device = await createTestDevice();
});

afterEach(() => device.dispose());

/** The device's adapters, with their database and app files in `directory`. */
const createAdapters = (directory) => ({
  ...device.adapters,
  database: createNodeDatabase(path.join(directory, 'snug.db')),
  appFiles: createNodeAppFiles(path.join(directory, 'files'), device.adapters.storage),
});

const runProcess = async (adapters, task) => {
  const services = await createServices(adapters);
  const result = await task({ ...services, adapters, appFiles: adapters.appFiles });
  await services.stop();
  return result;
};

const listAppFiles = async (directory) =>
  (await fs.readdir(path.join(directory, 'files'), { recursive: true, withFileTypes: true }))
    .filter((entry) => entry.isFile())
    .map((entry) => path.extname(entry.name))
    .sort();

/**
 * Runs `prepare`, then `operate` once for each of its writes, killed at that write. Each time, the
 * next process must see a state that `checkInterrupted` accepts, and running `operate` again must
 * end in the state, and with the app files, of a run that nothing interrupted. Returns that state.
 */
const killAtEachWrite = async ({ prepare, operate, readState, checkInterrupted }) => {
  const preparedDirectory = path.join(device.directory, 'prepared');
  await fs.mkdir(path.join(preparedDirectory, 'files'), { recursive: true });
  await prepare(createAdapters(preparedDirectory));
  const results = [];

  for (let isKilled = true; isKilled;) {
    const directory = path.join(device.directory, `run-${results.length}`);
    await fs.cp(preparedDirectory, directory, { recursive: true });
    const adapters = createAdapters(directory);
    const fault = injectKill(adapters, results.length);
    isKilled = await Promise.race([
      fault.killed.then(() => true),
      runProcess(fault.adapters, operate).then(() => false),
    ]);
    await fault.release();

    const state = await runProcess(adapters, async (services) => {
      expect(await services.database.getAll('PRAGMA quick_check')).toEqual([{ quick_check: 'ok' }]);
      checkInterrupted(await readState(services));
      if (isKilled) await operate(services);
      return readState(services);
    });
    results.push({ state, files: await listAppFiles(directory) });
  }

  expect(results.length).toBeGreaterThan(2);
  expect(results).toEqual(results.map(() => results.at(-1)));
  return results.at(-1).state;
};

const listAllTitles = async (database) => [
  ...(await listTitles(database, { category: 'films' }, ALL_ROWS)),
  ...(await listTitles(database, { category: 'shows' }, ALL_ROWS)),
];

const listItems = async (database) => {
  const titles = await listAllTitles(database);
  return (await Promise.all(titles.map(({ id }) => listTitleItems(database, id)))).flat();
};

const saveFirstPosition = async (database, positionSec) => {
  const [{ id }] = await listItems(database);
  await savePosition(database, { itemId: id, positionSec, durationSec: 6000 });
};

const readPositions = async ({ database }) =>
  (await listItems(database)).map(({ title, positionSec }) => `${title} at ${positionSec}`);

const scanFiles = async (services, files, kind) => {
  await device.drive.writeFiles(files);
  await scanDrive(services, device.drive, kind);
};

const prepareWatchedFilm = (adapters) =>
  runProcess(adapters, async (services) => {
    await scanFiles(services, ['Low Orbit (2010).mkv'], 'video');
    await saveFirstPosition(services.database, 600);
  });

const scanAtLaunch = async ({ sources, media, music }) => {
  await sources.scanAllSources();
  await Promise.all([media.waitForMatching(), music.waitForTags()]);
};

test('a video scan keeps the position of a renamed film, and finds the new files', async () => {
  const state = await killAtEachWrite({
    prepare: async (adapters) => {
      await prepareWatchedFilm(adapters);
      await device.drive.moveFile('Low Orbit (2010).mkv', 'High Orbit (2011).mkv');
      await device.drive.writeFiles({
        'Ferry S01E01.mkv': 800_000_000,
        'Thaw (2001)/Thaw (2001).mkv': 700_000_000,
        'Thaw (2001)/movie.nfo': '<movie><title>The Long Thaw</title></movie>',
      });
    },
    operate: scanAtLaunch,
    readState: readPositions,
    checkInterrupted: (positions) => expect(positions.join()).toContain('Orbit at 600'),
  });

  expect(state).toEqual(['High Orbit at 600', 'The Long Thaw at 0', 'Ferry at 0']);
});

test('a game scan keeps the known games, and groups the new discs', async () => {
  const state = await killAtEachWrite({
    prepare: async (adapters) => {
      const files = TEST_GAMES.snes.buildFiles('Star Hop');
      await runProcess(adapters, (services) => scanFiles(services, files, 'games'));
      await device.drive.writeFiles({
        ...TEST_GAMES.ps1.buildFiles('Tide (Disc 1)'),
        ...TEST_GAMES.ps1.buildFiles('Tide (Disc 2)'),
        'Star Hop.png': 'image',
      });
    },
    operate: scanAtLaunch,
    readState: async ({ database }) =>
      (await listGames(database, null, ALL_ROWS)).map(({ title, boxArt }) => [title, !!boxArt]),
    checkInterrupted: (games) => expect(games.flat()).toContain('Star Hop'),
  });

  expect(state).toEqual([
    ['Star Hop', true],
    ['Tide', false],
  ]);
});

test('a music scan keeps the known tracks, and reads the tags and cover of the new one', async () => {
  const taggedFile = await fs.readFile(path.join(__dirname, '../fixtures/music/tagged.mp3'));

  const state = await killAtEachWrite({
    prepare: async (adapters) => {
      const files = { 'Shoreline/01 Ebb.mp3': 4096 };
      await runProcess(adapters, (services) => scanFiles(services, files, 'music'));
      await device.drive.writeFiles({ 'New/untitled.mp3': taggedFile });
    },
    operate: scanAtLaunch,
    readState: async ({ database }) => ({
      titles: (await loadTracks(database, await listReachableTrackIds(database))).map(
        ({ title }) => title,
      ),
      coverCount: (await listAlbums(database, ALL_ROWS)).filter(({ cover }) => cover).length,
    }),
    checkInterrupted: ({ titles }) => expect(titles).toContain('Ebb'),
  });

  expect(state.titles).toHaveLength(2);
  expect(state.titles).not.toContain('untitled');
  expect(state.coverCount).toBe(1);
});

describe('matching', () => {
  const runMedia = async (services, task) => {
    const media = createUnthrottledMedia(services.adapters, services);
    await task(media);
    await media.waitForMatching();
    await media.stop();
  };
  const matchTitles = (services) =>
    runMedia(services, (media) => media.keys.saveKey(TEST_TMDB_API_KEY));

  const readImages = async ({ database, appFiles }) =>
    Promise.all(
      (await listItems(database)).map(async ({ title, episodeTitle, posterPath, stillPath }) => {
        const paths = [posterPath, stillPath].filter(Boolean);
        return { title, episodeTitle, hasFiles: await Promise.all(paths.map(appFiles.exists)) };
      }),
    );
  const checkNoMissingImage = (items) =>
    expect(items.flatMap(({ hasFiles }) => hasFiles)).not.toContain(false);

  test('a show gets its text and images, and never refers to a missing image', async () => {
    const state = await killAtEachWrite({
      prepare: (adapters) =>
        runProcess(adapters, (services) =>
          scanFiles(services, ['night.ferry.s01e01.mkv'], 'video'),
        ),
      operate: matchTitles,
      readState: readImages,
      checkInterrupted: checkNoMissingImage,
    });

    expect(state).toEqual([
      { title: 'Night Ferry', episodeTitle: expect.any(String), hasFiles: [true, true] },
    ]);
  });

  test('Fix Match never leaves a film that refers to a deleted poster', async () => {
    const state = await killAtEachWrite({
      prepare: (adapters) =>
        prepareWatchedFilm(adapters).then(() => runProcess(adapters, matchTitles)),
      operate: (services) =>
        runMedia(services, async (media) => {
          const [{ id }] = await listAllTitles(services.database);
          await media.setMatch(id, (await media.searchTitles('Glasswing'))[0]);
        }),
      readState: readImages,
      checkInterrupted: checkNoMissingImage,
    });

    expect(state).toMatchObject([{ title: 'Glasswing', hasFiles: [true] }]);
  });
});

test('a position save leaves the old position or the new one', async () => {
  const state = await killAtEachWrite({
    prepare: prepareWatchedFilm,
    operate: ({ database }) => saveFirstPosition(database, 1200),
    readState: readPositions,
    checkInterrupted: ([position]) => expect(position).toMatch(/^Low Orbit at (600|1200)$/),
  });

  expect(state).toEqual(['Low Orbit at 1200']);
});

test('a game save leaves a whole in-game save, and a state with its own thumbnail', async () => {
  const saveGame = async (services, text) => {
    const bytes = Buffer.from(text);
    const core = { name: 'snug', version: '1' };
    await writeBatterySave(services, GAME_ID, bytes);
    await writeSaveState(services, { gameId: GAME_ID, slot: 1, core, bytes, thumbnail: bytes });
  };

  const state = await killAtEachWrite({
    prepare: (adapters) => runProcess(adapters, (services) => saveGame(services, 'old')),
    operate: (services) => saveGame(services, 'new'),
    readState: async (services) => {
      const batterySave = await findBatterySave(services, GAME_ID);
      const { filePath, thumbPath } = await getSaveState(services.database, GAME_ID, 1);
      const paths = [batterySave.filePath, filePath, thumbPath];
      const files = await Promise.all(paths.map(services.appFiles.readBytes));
      return files.map((bytes) => Buffer.from(bytes).toString()).join();
    },
    checkInterrupted: (texts) =>
      expect(['old,old,old', 'new,old,old', 'new,new,new']).toContain(texts),
  });

  expect(state).toBe('new,new,new');
});

test('a migration keeps the earlier rows, and the next launch completes the schema', async () => {
  const state = await killAtEachWrite({
    prepare: async (adapters) => {
      const database = await openDatabase(adapters.database, MIGRATIONS.slice(0, 1));
      await database.write([], (transaction) =>
        transaction.run(
          "INSERT INTO sources (id, kind, path, label) VALUES ('1', 'video', '/films', 'USB')",
        ),
      );
      await database.close();
    },
    // Opening the database is what migrates it.
    operate: async () => {},
    readState: async ({ database }) => ({
      ...(await database.getFirst('PRAGMA user_version')),
      schema: await database.getAll('SELECT sql FROM sqlite_schema'),
      labels: (await listSources(database)).map(({ label }) => label),
    }),
    checkInterrupted: ({ labels }) => expect(labels).toEqual(['USB']),
  });

  expect(state.user_version).toBe(MIGRATIONS.length);
});
