import { hashText } from '../../../utils/hashText';

const MAXIMUM_PREFIX_LENGTH = 60;

/** A game id can hold any character, so its directory is a readable prefix and a hash. */
export const getSaveDirectory = (gameId) => {
  const prefix = gameId.toLowerCase().replace(/[^a-z0-9]+/g, '-');
  return `saves/${prefix.slice(0, MAXIMUM_PREFIX_LENGTH)}-${hashText(gameId).toString(16)}`;
};

/**
 * Replaces the save under `directory`, whose recorded file is `currentPath`. `write(newDirectory)`
 * writes the files and then records them. A save alternates between two subdirectories, so the
 * recorded one is untouched until the record changes, and the next save clears what a killed
 * process left in the other.
 */
export const replaceSave = async (appFiles, { directory, currentPath, write }) => {
  const [first, second] = [`${directory}/a`, `${directory}/b`];
  const [newDirectory, oldDirectory] = currentPath?.startsWith(`${first}/`)
    ? [second, first]
    : [first, second];
  // A failed removal costs only space, until the next save.
  const removeUnused = (path) => appFiles.remove(path).catch(console.warn);

  await appFiles.remove(newDirectory);
  try {
    await write(newDirectory);
  } catch (error) {
    await removeUnused(newDirectory);
    throw error;
  }
  await removeUnused(oldDirectory);
};
