import { writeUserRecords } from '../../database/backup/backupRepository';
import { getSaveDirectory, replaceSave } from '../games/saves/saveFiles';
import { throwIfCancelled } from './backupErrors';
import { countRecords } from './countRecords';
import { planRestore } from './planRestore';
import { readBackup } from './readBackup';

/** Says what `restoreBackup` would do now, and changes nothing. */
export const previewRestore = async (context, location, { signal } = {}) => {
  const { records } = await readBackup(context, location, signal);
  const changes = await planRestore(context, records);
  throwIfCancelled(signal);
  return {
    createdAt: records.createdAt,
    backupCounts: countRecords(records),
    changeCounts: countRecords(changes),
    replacedStateCount: changes.states.filter(({ currentPath }) => currentPath).length,
  };
};

/** Describes each new in-game save and state for `replaceSave`. Writing one fills in its paths. */
const listReplacements = ({ batterySaves, states }, extractFile) => [
  ...batterySaves.map((save) => ({
    directory: `${getSaveDirectory(save.gameId)}/battery`,
    currentPath: save.currentPath,
    writeFiles: async (directory) => {
      save.filePath = await extractFile(save.sha256, `${directory}/game.srm`);
    },
  })),
  ...states.map((state) => ({
    directory: `${getSaveDirectory(state.gameId)}/slot-${state.slot}`,
    currentPath: state.currentPath,
    writeFiles: async (directory) => {
      state.filePath = await extractFile(state.sha256, `${directory}/game.state`);
      state.thumbPath =
        state.thumbSha256 &&
        (await extractFile(state.thumbSha256, `${directory}/${state.savedAt}.png`));
    },
  })),
];

const writeEarlierSaves = async (appFiles, earlierSaves, extractFile) => {
  for (const { sha256, sourcePath, filePath } of earlierSaves) {
    await (sourcePath
      ? appFiles.writeBytes(filePath, await appFiles.readBytes(sourcePath))
      : extractFile(sha256, filePath));
  }
};

/** A copy of the device's own save stays if its original, which had no record, has gone. */
const removeEarlierSaves = async (appFiles, earlierSaves) => {
  for (const { sourcePath, filePath } of earlierSaves) {
    if (!sourcePath || (await appFiles.exists(sourcePath))) {
      await appFiles.remove(filePath);
    }
  }
};

/**
 * Merges the backup at `location` into the device. Files go where no record points, and one
 * transaction then records them all, so a failure or a killed process changes nothing. Returns
 * the number of restored records of each kind.
 */
export const restoreBackup = async (context, location, { signal, onProgress } = {}) => {
  const { appFiles, database } = context;
  const { records, readFile } = await readBackup(context, location, signal);
  const changes = await planRestore(context, records);

  const extractFile = async (sha256, path) => {
    throwIfCancelled(signal);
    await appFiles.writeBytes(path, await readFile(sha256));
    return path;
  };

  // Each replacement encloses the later ones and the transaction, so no old save is removed before
  // the commit, and a failure removes every new one.
  const replacements = listReplacements(changes, extractFile);
  const replaceFrom = async (index) => {
    if (index === replacements.length) {
      throwIfCancelled(signal);
      await writeUserRecords(database, changes);
      return;
    }
    onProgress?.(index / replacements.length);
    const { directory, currentPath, writeFiles } = replacements[index];
    const write = (newDirectory) => writeFiles(newDirectory).then(() => replaceFrom(index + 1));
    await replaceSave(appFiles, { directory, currentPath, write });
  };

  try {
    await writeEarlierSaves(appFiles, changes.earlierSaves, extractFile);
    await replaceFrom(0);
  } catch (error) {
    await removeEarlierSaves(appFiles, changes.earlierSaves).catch(console.warn);
    throw error;
  }
  return countRecords(changes);
};
