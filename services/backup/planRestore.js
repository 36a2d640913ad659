import { readUserRecords } from '../../database/backup/backupRepository';
import { listScannedFilmIds } from '../../database/backup/mediaRecords';
import { normalizeFoodName } from '../../utils/recipes/ingredientNames';
import { getSaveDirectory } from '../games/saves/saveFiles';
import { addChecksums } from './checksums';
import { listTitleIds, pairFilmIds, replaceFilmIds, selectMediaChanges } from './mergeMedia';
import { selectSaveChanges } from './mergeSaves';

const selectMissing = (records, deviceRecords, getKey) => {
  const deviceKeys = new Set(deviceRecords.map(getKey));
  return records.filter((record) => !deviceKeys.has(getKey(record)));
};

// The list adds up the amounts of one ingredient, so restoring it again would double them.
const selectGroceries = (items, deviceItems) =>
  selectMissing(
    selectMissing(items, deviceItems, ({ id }) => id),
    deviceItems,
    ({ sourceMealId, name }) => `${sourceMealId}:${normalizeFoodName(name)}`,
  );

const planMedia = async (database, backup, device) => {
  const newIdsById = pairFilmIds(listTitleIds(backup), await listScannedFilmIds(database));
  const changes = selectMediaChanges(replaceFilmIds(backup, newIdsById), device);
  const titleIds = new Set(listTitleIds(changes));
  return { ...changes, titles: backup.titles.filter(({ id }) => titleIds.has(id)) };
};

/** After a damaged database was set aside, in-game saves remain on disk without their records. */
const listUnrecordedSaves = (backup, device) =>
  selectMissing(backup.batterySaves, device.batterySaves, ({ gameId }) => gameId).flatMap(
    ({ gameId }) =>
      ['a', 'b'].map((name) => ({
        gameId,
        filePath: `${getSaveDirectory(gameId)}/battery/${name}/game.srm`,
        savedAt: Date.now(),
      })),
  );

const planSaves = async (appFiles, backup, device) =>
  selectSaveChanges(backup, {
    batterySaves: await addChecksums(appFiles, device.batterySaves),
    earlierSaves: await addChecksums(appFiles, device.earlierSaves),
    states: await addChecksums(appFiles, device.states),
    unrecordedSaves: await addChecksums(appFiles, listUnrecordedSaves(backup, device)),
  });

/** Returns the records that restoring `backup` would write. Changes nothing. */
export const planRestore = async ({ database, appFiles }, backup) => {
  const device = await readUserRecords(database);
  return {
    ...(await planMedia(database, backup, device)),
    ...(await planSaves(appFiles, backup, device)),
    groceries: selectGroceries(backup.groceries, device.groceries),
    fridge: selectMissing(backup.fridge, device.fridge, (name) => name),
    recipes: selectMissing(backup.recipes, device.recipes, ({ mealId }) => mealId),
    stations: selectMissing(backup.stations, device.stations, ({ uuid }) => uuid),
    gameSettings: selectMissing(backup.gameSettings, device.gameSettings, ({ gameId }) => gameId),
  };
};
