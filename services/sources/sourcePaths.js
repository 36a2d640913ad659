import { composeAccents } from '../../utils/titleKeys';

// Android's own provider names a picked directory "<volume>:<path>". Other providers are opaque.
const STORAGE_TREE_PATTERN = /^content:\/\/com\.android\.externalstorage\.documents\/tree\/([^/]+)/;
const MOUNT_POINT_PATTERN = /^\/storage\/(emulated\/\d+|[^/]+)/;

export const isPickedLocation = (location) => location.startsWith('content://');

/** Returns one spelling, ending in a slash, for a directory that was browsed to or picked. */
export const getCanonicalPath = (location) => {
  const treeId = STORAGE_TREE_PATTERN.exec(location)?.[1];
  const path = treeId
    ? `/storage/${decodeURIComponent(treeId)
        .replace(/^primary:/, 'emulated/0:')
        .replace(':', '/')}`
    : location;
  return composeAccents(path.replace(/\/?$/, '/'));
};

/** Returns the directory of `inner` relative to `outer`, or null if it is not within `outer`. */
export const getNestedDirectory = (outer, inner) => {
  const outerPath = getCanonicalPath(outer.path);
  const innerPath = getCanonicalPath(inner.path);
  return outer.kind === inner.kind && innerPath.startsWith(outerPath)
    ? innerPath.slice(outerPath.length)
    : null;
};

export const areOverlapping = (first, second) =>
  getNestedDirectory(first, second) !== null || getNestedDirectory(second, first) !== null;

/** Returns the names of the directories from a source's volume down to the source itself. */
export const getSourceDirectoryNames = (source) => {
  const path = getCanonicalPath(source.path);
  return isPickedLocation(path)
    ? [source.label]
    : path.replace(MOUNT_POINT_PATTERN, '').split('/').filter(Boolean);
};
