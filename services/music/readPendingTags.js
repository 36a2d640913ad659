import { listDirectoryPendingCovers, listPendingCovers } from '../../database/albumCoverRepository';
import {
  countPendingTracks,
  listAlbumCandidates,
  listPendingTracks,
  MUSIC_SCAN_TABLES,
  saveAlbums,
  saveTags,
} from '../../database/musicScanRepository';
import { checkCoverCache, updateCovers } from './albumCovers';
import { describeTaggedTrack } from './describeTrack';
import { groupAlbums, MAXIMUM_ALBUM_TRACK_COUNT } from './groupAlbums';

// Each batch is one transaction, and makes the open screen query again.
const BATCH_TRACK_COUNT = 32;
// Includes every track of an album that one batch turns into a collection.
const GROUP_LIMIT = MAXIMUM_ALBUM_TRACK_COUNT + BATCH_TRACK_COUNT;

// music-metadata is large, so it loads with the first file.
const loadTagReader = () => require('./readTags');

// The file stays pending, since its drive may only have been pulled out.
const ignoreReadError = () => undefined;

const saveTracks = (database, tracks) =>
  database.write(MUSIC_SCAN_TABLES, async (transaction) => {
    await saveTags(transaction, tracks);
    const candidates = await listAlbumCandidates(transaction, tracks, GROUP_LIMIT);
    const previousAlbumIds = [...new Set(candidates.map((track) => track.albumId))];
    await saveAlbums(transaction, groupAlbums(candidates), previousAlbumIds);
  });

/** One file at a time, so that a hard disk does not seek between them. */
const readBatch = async ({ database, storage, signal }, files) => {
  const tracks = [];
  for (const file of files) {
    if (signal.aborted) {
      break;
    }
    const tags = await loadTagReader().readTags(storage, file).catch(ignoreReadError);
    if (tags) {
      const { fileId, directoryId } = file;
      tracks.push({ ...describeTaggedTrack(file, tags), fileId, directoryId });
    }
  }
  if (tracks.length > 0) {
    await saveTracks(database, tracks);
  }
};

/** A directory that continues in `nextFiles` waits, since its albums may still change. */
const listFinishedDirectoryIds = (files, nextFiles) => {
  const directoryIds = new Set(files.map((file) => file.directoryId));
  nextFiles.forEach((file) => directoryIds.delete(file.directoryId));
  return [...directoryIds];
};

/**
 * Reads the pending tags and covers of reachable tracks, until `signal` aborts. A file that cannot
 * be read stays pending for the next call. Reports `onProgress({ readCount, totalCount })`.
 */
export const readPendingTags = async (context, onProgress) => {
  const { database, storage, signal } = context;
  const readCover = (track) =>
    loadTagReader().readEmbeddedCover(storage, track).catch(ignoreReadError);
  const coverContext = { ...context, readCover };

  await checkCoverCache(context);
  let totalCount = await countPendingTracks(database, 0);
  let readCount = 0;
  let previousFiles = [];
  while (!signal.aborted) {
    const afterFileId = previousFiles.at(-1)?.fileId ?? 0;
    const files = await listPendingTracks(database, afterFileId, BATCH_TRACK_COUNT);
    if (files.length === 0) {
      await updateCovers(coverContext, await listPendingCovers(database));
      return;
    }
    const directoryIds = listFinishedDirectoryIds(previousFiles, files);
    await updateCovers(coverContext, await listDirectoryPendingCovers(database, directoryIds));

    // A scan that is still running adds tracks.
    totalCount = Math.max(totalCount, readCount + files.length);
    if (readCount === 0) {
      onProgress({ readCount, totalCount });
    }
    await readBatch(context, files);
    readCount += files.length;
    onProgress({ readCount, totalCount });
    previousFiles = files;
  }
};
