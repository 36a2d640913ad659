import { isHiddenName, isIgnoredDirectory } from './isIgnoredDirectory';

const VIDEO_PATTERN = /\.(mp4|mkv|avi|mov|m4v)$/i;

/** Returns true if the file at `relativePath` is not a film or an episode. */
export const isIgnoredMediaFile = (relativePath, sizeBytes) => {
  const directoryNames = relativePath.split('/');
  const fileName = directoryNames.pop();
  return (
    !VIDEO_PATTERN.test(fileName) ||
    isHiddenName(fileName) ||
    directoryNames.some(isIgnoredDirectory) ||
    /(^|\S-)(sample|trailer)\.\w+$/i.test(fileName)
  );
};
