import { readFile, rm } from 'node:fs/promises';

import { readUserRecords } from '../../database/backup/backupRepository';
import { addFridgeIngredient } from '../../database/fridgeRepository';
import { updateGameSettings } from '../../database/gameSettingsRepository';
import { addGroceryItems } from '../../database/groceryRepository';
import { listTitleItems } from '../../database/mediaItemRepository';
import { savePosition, setWatched } from '../../database/playbackRepository';
import { saveMatch } from '../../database/providerMetadataRepository';
import { saveFavourite, saveRecipes } from '../../database/recipeRepository';
import { addFavouriteStation } from '../../database/stationRepository';
import { setInWatchlist } from '../../database/watchlistRepository';
import { restoreBackup } from '../../services/backup/restoreBackup';
import { writeBackup } from '../../services/backup/writeBackup';
import { createServices } from '../../services/createServices';
import { copyBatterySave, writeBatterySave } from '../../services/games/saves/batterySaves';
import { writeSaveState } from '../../services/games/saves/saveStates';
import { createTestDevice } from './createTestDevice';

export const GAME_ID = 'snes:star garden/usa:1a2b';
export const FIXTURE_PATH = `${__dirname}/../fixtures/backup-format-1.zip`;

export const VIDEO_FILES = [
  'Films/Salt Harbour (1994).mkv',
  'Films/Glasswing (2014).mkv',
  'Home/Été [#1] 🎬.mp4',
  'Shows/Night Ferry S01E01.mkv',
  'Shows/Night Ferry S01E02.mkv',
];

export const findTitleId = async (database, pattern) =>
  (await database.getFirst('SELECT id FROM titles WHERE is_present AND title LIKE ?', [pattern]))
    .id;

export const saveState = (saveStorage, slot, text) =>
  writeSaveState(saveStorage, {
    gameId: GAME_ID,
    slot,
    core: { name: 'snes9x', version: '4.2.3' },
    bytes: Buffer.from(text),
    thumbnail: Buffer.from(`picture of ${text}`),
  });

export const saveInGame = (saveStorage, text) =>
  writeBatterySave(saveStorage, GAME_ID, Buffer.from(text));

const storeMediaData = async (database) => {
  const [filmId, otherFilmId, clipId, showId] = await Promise.all(
    ['Salt%', 'Glass%', 'Été%', 'Night%'].map((pattern) => findTitleId(database, pattern)),
  );
  const [firstEpisode] = await listTitleItems(database, showId);
  await savePosition(database, { itemId: filmId, positionSec: 1200, durationSec: 6000 });
  await savePosition(database, { itemId: clipId, positionSec: 300, durationSec: 900 });
  await setWatched(database, [firstEpisode.id], true);
  for (const titleId of [showId, clipId, otherFilmId]) {
    await setInWatchlist(database, titleId, true);
  }
  const record = { id: 603, type: 'film', title: 'Salt Harbour', overview: 'Text from TMDB' };
  await saveMatch(database, filmId, { record, language: 'en', isManual: true });
};

const storeLists = async (database) => {
  const recipe = {
    mealId: '52772',
    name: 'Leek pie',
    category: 'Vegetarian',
    area: 'Wales',
    thumbUrl: 'https://www.themealdb.com/images/media/meals/pie.jpg',
    baseServings: 4,
    ingredients: [{ name: 'Leeks', measure: '3' }],
    instructions: 'Bake for 30 minutes.',
  };
  await saveRecipes(database, [recipe]);
  await saveFavourite(database, { mealId: recipe.mealId, isFavourite: true });
  await addGroceryItems(database, { entries: [{ name: 'Leeks', quantityText: '3' }], recipe });
  await addFridgeIngredient(database, 'Butter');
  await addFavouriteStation(database, {
    uuid: 'station-1',
    name: 'Harbour FM',
    streamUrl: 'http://radio.example/live',
    isHls: false,
    tags: ['jazz'],
    codec: 'MP3',
    bitrate: 128,
    country: 'Wales',
  });
};

/** Stores one record or more of every kind. The database must hold VIDEO_FILES. */
export const storeUserData = async (saveStorage) => {
  await storeMediaData(saveStorage.database);
  await storeLists(saveStorage.database);
  await updateGameSettings(saveStorage.database, GAME_ID, { scaling: 'smooth' });
  await saveInGame(saveStorage, 'world 1');
  await copyBatterySave(saveStorage, GAME_ID);
  await saveInGame(saveStorage, 'world 2');
  await saveState(saveStorage, 1, 'castle');
};

/** Returns the user's records, with the text of each save's files in place of their paths. */
const readUserData = async ({ database, appFiles }) => {
  const records = await readUserRecords(database);
  const readText = async (path) => path && Buffer.from(await appFiles.readBytes(path)).toString();
  const readSaves = (saves) =>
    Promise.all(
      saves.map(async ({ filePath, thumbPath, ...save }) => ({
        ...save,
        text: await readText(filePath),
        thumbnail: await readText(thumbPath),
      })),
    );
  return {
    ...records,
    batterySaves: await readSaves(records.batterySaves),
    earlierSaves: await readSaves(records.earlierSaves),
    states: await readSaves(records.states),
  };
};

/** Call once in a test file. Returns `install()`, which resolves to a fresh installation of Snug. */
export const setUpBackup = () => {
  const disposers = [];

  afterEach(async () => {
    jest.restoreAllMocks();
    await Promise.all(disposers.splice(0).map((dispose) => dispose()));
  });

  return async () => {
    const device = await createTestDevice({ files: VIDEO_FILES });
    const services = await createServices(device.adapters);
    disposers.push(() => services.stop().then(device.dispose));
    const { drive } = device;

    const snug = {
      ...device.adapters,
      database: services.database,
      drive,
      services,
      readUserData: () => readUserData(snug),
      scanDrive: async () => {
        const { location } = drive;
        const source = await services.sources.addSource({ kind: 'video', location, label: 'USB' });
        await services.sources.scanSource(source.id);
      },
      /** Resolves to the bytes of a new backup. */
      backUp: async () => {
        const { name } = await writeBackup(snug, drive.location);
        const bytes = await readFile(drive.getHostPath(name));
        await rm(drive.getHostPath(name));
        return bytes;
      },
      /** `content` is bytes, text or a size in bytes. Resolves to the file's location. */
      receiveFile: async (content) => {
        await drive.writeFiles({ 'backup.zip': content });
        return `${drive.location}/backup.zip`;
      },
      restore: async (content) => restoreBackup(snug, await snug.receiveFile(content)),
    };
    return snug;
  };
};

/** Resolves to an installation with a scanned drive and every kind of record. */
export const installWithUserData = async (install) => {
  const snug = await install();
  await snug.scanDrive();
  await storeUserData(snug);
  return snug;
};
