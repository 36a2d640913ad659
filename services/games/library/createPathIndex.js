import { replaceNonBreakingSpaces } from '../../../utils/discSheets';
import { getFileName, resolvePath } from '../../../utils/filePaths';
import { composeAccents } from '../../../utils/titleKeys';

const getPathKey = (path) => replaceNonBreakingSpaces(composeAccents(path)).toLowerCase();

// A sheet in a legacy code page can be too short for its encoding to be detected.
const getAsciiKey = (pathKey) => pathKey.replace(/[^ -~]/g, '');

/** Finds the file of one source that a cue sheet, a playlist or a gamelist.xml refers to. */
export const createPathIndex = () => {
  const filesByKey = new Map();
  const filesByAsciiKey = new Map();

  return {
    addFile: (file) => {
      const key = getPathKey(file.directory + file.name);
      const asciiKey = getAsciiKey(key);
      filesByKey.set(key, file);
      if (asciiKey !== key) {
        // Two names that differ only outside ASCII are ambiguous, so neither is matched.
        filesByAsciiKey.set(asciiKey, filesByAsciiKey.has(asciiKey) ? undefined : file);
      }
    },

    /** Ignores letter case and slash direction, and a directory that belongs to another computer. */
    findFile: (directory, reference) => {
      const path = resolvePath(directory, reference);
      const key = getPathKey(path);
      const siblingKey = getPathKey(directory + getFileName(path));
      return (
        filesByKey.get(key) ??
        filesByKey.get(siblingKey) ??
        filesByAsciiKey.get(getAsciiKey(key)) ??
        filesByAsciiKey.get(getAsciiKey(siblingKey))
      );
    },
  };
};
