import {
  deleteBatterySaveCopyRecord,
  getBatterySave,
  listBatterySaveCopies,
  recordBatterySave,
  recordBatterySaveCopy,
} from '../../../database/batterySaveRepository';
import { getSaveDirectory, replaceSave } from './saveFiles';

// With one copy, a second load would replace the save that the first load rolled back.
export const MAXIMUM_COPY_COUNT = 10;

/** Returns `{ filePath, savedAt }`, or null when the game has no in-game save on disk. */
export const findBatterySave = async ({ database, appFiles }, gameId) => {
  const batterySave = await getBatterySave(database, gameId);
  return batterySave && (await appFiles.exists(batterySave.filePath)) ? batterySave : null;
};

/** A failure keeps the old save. */
export const writeBatterySave = async ({ database, appFiles }, gameId, bytes) =>
  replaceSave(appFiles, {
    directory: `${getSaveDirectory(gameId)}/battery`,
    currentPath: (await getBatterySave(database, gameId))?.filePath,
    write: async (directory) => {
      const filePath = `${directory}/game.srm`;
      await appFiles.writeBytes(filePath, bytes);
      await recordBatterySave(database, gameId, filePath);
    },
  });

/** Keeps a copy of the in-game save, if there is one. Equal saves share one copy. */
export const copyBatterySave = async (saveStorage, gameId) => {
  const { database, appFiles } = saveStorage;
  const batterySave = await findBatterySave(saveStorage, gameId);
  if (!batterySave) return;

  const sha256 = await appFiles.computeSha256(batterySave.filePath);
  const filePath = `${getSaveDirectory(gameId)}/battery-copies/${sha256}.srm`;
  await appFiles.writeBytes(filePath, await appFiles.readBytes(batterySave.filePath));
  await recordBatterySaveCopy(database, gameId, { filePath, savedAt: batterySave.savedAt });

  const copies = await listBatterySaveCopies(database, gameId);
  for (const copy of copies.slice(MAXIMUM_COPY_COUNT)) {
    await deleteBatterySaveCopyRecord(database, gameId, copy.filePath);
    await appFiles.remove(copy.filePath);
  }
};

/** Makes `copy` the in-game save. The save that it replaces becomes a copy. */
export const restoreBatterySaveCopy = async (saveStorage, gameId, copy) => {
  const bytes = await saveStorage.appFiles.readBytes(copy.filePath);
  await copyBatterySave(saveStorage, gameId);
  await writeBatterySave(saveStorage, gameId, bytes);
};
