import {
  deleteSaveStateRecord,
  getSaveState,
  recordSaveState,
} from '../../../database/saveStateRepository';
import { getSaveDirectory, replaceSave } from './saveFiles';

const getSlotDirectory = (gameId, slot) => `${getSaveDirectory(gameId)}/slot-${slot}`;

/** `core` is `{ name, version }`. `thumbnail` may be null. A failure keeps the slot's old state. */
export const writeSaveState = async (
  { database, appFiles },
  { gameId, slot, core, bytes, thumbnail },
) =>
  replaceSave(appFiles, {
    directory: getSlotDirectory(gameId, slot),
    currentPath: (await getSaveState(database, gameId, slot))?.filePath,
    write: async (directory) => {
      const filePath = `${directory}/game.state`;
      // Images are cached by URI, so each thumbnail needs a new name.
      const thumbPath = thumbnail && `${directory}/${Date.now()}.png`;
      await appFiles.writeBytes(filePath, bytes);
      if (thumbnail) await appFiles.writeBytes(thumbPath, thumbnail);
      await recordSaveState(database, { gameId, slot, filePath, thumbPath, core });
    },
  });

export const deleteSaveState = async ({ database, appFiles }, gameId, slot) => {
  await deleteSaveStateRecord(database, gameId, slot);
  await appFiles.remove(getSlotDirectory(gameId, slot));
};
