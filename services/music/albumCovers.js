import {
  hasSavedCovers,
  listImageFiles,
  resetSavedCovers,
  saveCover,
} from '../../database/albumCoverRepository';
import { groupBy } from '../../utils/groupBy';
import { hashText } from '../../utils/hashText';
import { parseAlbumDirectory } from '../../utils/parseTrackPath';

export const COVER_DIRECTORY = 'cache/covers';
// Snug cannot scale a picture down, and a box has a few gigabytes of storage.
export const MAXIMUM_COVER_BYTES = 2 * 1024 * 1024;
// Covers must leave room for the database and for saved games.
const MINIMUM_FREE_BYTES = 300 * 1024 * 1024;

// In order of preference. Windows Media Player writes the last.
const COVER_NAME_PATTERNS = [/^(cover|folder|front|album)\.\w+$/i, /front|cover/i, /^albumart/i];
const OTHER_SIDE_PATTERN = /\b(back|inlay|inside|booklet)\b/i;

/** Returns `directory` and, if it is one disc of an album, the album's directory. */
const listCoverDirectories = (directory) => {
  const names = directory.split('/').filter(Boolean);
  const isDisc = parseAlbumDirectory(names).albumNames.length < names.length;
  return isDisc ? [directory, directory.slice(0, -names.at(-1).length - 1)] : [directory];
};

const findCoverFile = async (database, { sourceId, directory }) => {
  const files = await listImageFiles(database, sourceId, listCoverDirectories(directory));
  const images = files.filter(({ name }) => !OTHER_SIDE_PATTERN.test(name));
  const namedCovers = COVER_NAME_PATTERNS.flatMap((pattern) =>
    images.filter(({ name }) => pattern.test(name)),
  );
  return { namedFileId: namedCovers[0]?.id, onlyFileId: images.length === 1 ? images[0].id : null };
};

/** Returns `{ fileId }`, `{ path }`, or null when the cover has to wait. */
const findCover = async ({ appFiles, readCover }, track, { namedFileId, onlyFileId }) => {
  if (namedFileId && !track.isDirectoryShared) {
    return { fileId: namedFileId };
  }
  const bytes = await readCover(track);
  if (bytes === null || bytes?.length > MAXIMUM_COVER_BYTES) {
    return { fileId: namedFileId ?? onlyFileId };
  }
  if (bytes === undefined || (await appFiles.getFreeBytes()) < MINIMUM_FREE_BYTES) {
    return null;
  }
  // Images are cached by URI, so another picture needs another name.
  const path = `${COVER_DIRECTORY}/${hashText(track.albumId)}-${bytes.length}`;
  await appFiles.writeBytes(path, bytes);
  return { path };
};

/**
 * Saves the cover of the album of each of `tracks`, which are rows of listPendingCovers.
 * `context.readCover(track)` gives the picture in its tags, null without one, or undefined when the
 * file cannot be read. The cover then stays pending.
 */
export const updateCovers = async (context, tracks) => {
  const { database, signal } = context;
  // One directory can hold a thousand albums, and its images are listed once for all of them.
  const getDirectoryKey = ({ sourceId, directory }) => `${sourceId}/${directory}`;
  for (const directoryTracks of groupBy(tracks, getDirectoryKey)) {
    const coverFile = await findCoverFile(database, directoryTracks[0]);
    for (const track of directoryTracks) {
      if (signal.aborted) {
        return;
      }
      const cover = await findCover(context, track, coverFile);
      if (cover) {
        await saveCover(database, track.albumId, cover);
      }
    }
  }
};

/** Deletes the covers that were saved from tags. The next pass over the tags reads them again. */
export const clearCoverCache = async ({ database, appFiles }) => {
  await resetSavedCovers(database);
  await appFiles.remove(COVER_DIRECTORY);
};

/** Has the saved covers read again if their directory has been deleted. */
export const checkCoverCache = async ({ database, appFiles }) => {
  if ((await hasSavedCovers(database)) && !(await appFiles.exists(COVER_DIRECTORY))) {
    await resetSavedCovers(database);
  }
};
