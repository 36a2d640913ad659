import { GAME_SYSTEMS } from '../../../utils/gameSystems';
import { isHiddenName, isIgnoredDirectory } from '../../../utils/isIgnoredDirectory';
import { CORES } from '../page/cores';

// A browser may add a suffix such as " (1)" to a download.
const CORE_NAME_PATTERN = /^(\w+?)(-thread)?(-legacy)?-wasm\b.*\.data$/;
const CORE_FILE_PATTERN = /\.(data|so|so\.zip)$/i;
const CORE_NAMES = Object.keys(CORES);
// Reaches "<release>/data/cores/" and "<package>/package/", without searching a whole drive.
const MAXIMUM_DEPTH = 3;
const MAXIMUM_DIRECTORY_COUNT = 200;

/** Android cores count too, so that choosing one leads to an explanation. */
export const isCoreFileName = (name) => CORE_FILE_PATTERN.test(name) && !isHiddenName(name);

/** Returns the core files in the directory at `location` and its nearest subdirectories. */
export const findCoreFiles = async (storage, location) => {
  const files = [];
  const directories = [{ location, depth: 0 }];
  for (let index = 0; index < Math.min(directories.length, MAXIMUM_DIRECTORY_COUNT); index += 1) {
    const { depth, ...directory } = directories[index];
    for (const entry of await storage.listDirectory(directory.location).catch(() => [])) {
      if (!entry.isDirectory && isCoreFileName(entry.name)) {
        files.push(entry);
      } else if (entry.isDirectory && depth < MAXIMUM_DEPTH && !isIgnoredDirectory(entry.name)) {
        directories.push({ location: entry.location, depth: depth + 1 });
      }
    }
  }
  return files;
};

const describeBuild = (file) => {
  const [, coreName, thread, legacy] = CORE_NAME_PATTERN.exec(file.name.toLowerCase()) ?? [];
  const coreIndex = CORE_NAMES.indexOf(coreName);
  return {
    file,
    system: coreIndex >= 0 ? CORES[coreName].system : null,
    coreIndex,
    isThreaded: Boolean(thread),
    isLegacy: Boolean(legacy),
  };
};

/**
 * Returns the best of `files` for each system: the legacy build of its recommended core. A threaded
 * build, or a file for no system, is chosen only as a last resort, so that its import names the cause.
 */
export const selectCoreFiles = (files) => {
  const builds = files
    .map(describeBuild)
    .sort(
      (first, second) =>
        first.isThreaded - second.isThreaded ||
        second.isLegacy - first.isLegacy ||
        first.coreIndex - second.coreIndex,
    );
  const selectedFiles = GAME_SYSTEMS.map(
    ({ id }) => builds.find(({ system }) => system === id)?.file,
  ).filter(Boolean);
  return selectedFiles.length > 0 ? selectedFiles : files.slice(0, 1);
};
