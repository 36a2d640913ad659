import { isHiddenName, isIgnoredDirectory } from './isIgnoredDirectory';
import { isExtraName, isInExtrasDirectory, LATEST_YEAR } from './mediaPath/extras';
import { splitMediaPath } from './mediaPath/splitMediaPath';
import { parseMediaPath } from './parseMediaPath';

const VIDEO_EXTENSIONS = new Set(['mp4', 'mkv', 'avi', 'mov', 'm4v']);

const getShowTitle = (relativePath) => {
  const { kind, title } = parseMediaPath(relativePath, LATEST_YEAR);
  return kind === 'episode' ? title : null;
};

/**
 * Returns true if the file at `relativePath` does not belong in the library: it is not a supported
 * video, is hidden or in a system directory, or is a sample, trailer or extra. `sizeBytes` may be
 * null; it decides only where the name is ambiguous.
 */
export const isIgnoredMediaFile = (relativePath, sizeBytes = null) => {
  const { directoryNames, fileName, stem, extension } = splitMediaPath(relativePath);
  return (
    !VIDEO_EXTENSIONS.has(extension) ||
    isHiddenName(fileName) ||
    directoryNames.some(isIgnoredDirectory) ||
    isInExtrasDirectory(directoryNames, () => getShowTitle(relativePath)) ||
    isExtraName(stem, sizeBytes)
  );
};
