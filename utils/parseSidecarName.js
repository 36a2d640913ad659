import { splitMediaPath } from './mediaPath/splitMediaPath';

const IMAGE_EXTENSIONS = new Set(['jpg', 'jpeg', 'png', 'webp']);
const DIRECTORY_NFO_STEMS = new Set(['movie', 'tvshow']);
const KINDS_BY_DIRECTORY_IMAGE_STEM = new Map([
  ['poster', 'poster'],
  ['folder', 'poster'],
  ['cover', 'poster'],
  ['fanart', 'backdrop'],
  ['backdrop', 'backdrop'],
]);
const KINDS_BY_SUFFIX = { poster: 'poster', fanart: 'backdrop', thumb: 'still' };
const SUFFIX_PATTERN = /^(.+)-(poster|fanart|thumb)$/;

/** Returns the part of a video's `name` that its sidecar files repeat. */
export const getVideoStem = (name) => splitMediaPath(name).stem.toLowerCase();

/**
 * Returns `{ kind, videoStem }` for an NFO or image file, and null for any other. `kind` is 'nfo',
 * 'poster', 'backdrop' or 'still'. `videoStem` is null for a file that describes its directory.
 */
export const parseSidecarName = (name) => {
  const { stem, extension } = splitMediaPath(name.toLowerCase());
  if (extension === 'nfo') {
    return { kind: 'nfo', videoStem: DIRECTORY_NFO_STEMS.has(stem) ? null : stem };
  }
  if (!IMAGE_EXTENSIONS.has(extension)) {
    return null;
  }
  if (KINDS_BY_DIRECTORY_IMAGE_STEM.has(stem)) {
    return { kind: KINDS_BY_DIRECTORY_IMAGE_STEM.get(stem), videoStem: null };
  }
  const [, videoStem = stem, suffix = 'poster'] = SUFFIX_PATTERN.exec(stem) ?? [];
  return { kind: KINDS_BY_SUFFIX[suffix], videoStem };
};
