import { listPendingCovers } from '../../database/albumCoverRepository';
import {
  countPendingTracks,
  listAlbumCandidates,
  listPendingTracks,
  MUSIC_SCAN_TABLES,
  saveAlbums,
  saveTags,
} from '../../database/musicScanRepository';
import { checkCoverCache, updateCover } from './albumCovers';
import { describeTaggedTrack } from './describeTrack';
import { groupAlbums } from './groupAlbums';

// Each batch is one transaction, and makes the open screen query again.
const BATCH_TRACK_COUNT = 32;

// music-metadata is large, so it loads with the first file.
const loadTagReader = () => require('./readTags');

// The file stays pending, since its drive may only have been pulled out.
const ignoreReadError = () => undefined;

const saveTracks = (database, tracks) =>
  database.write(MUSIC_SCAN_TABLES, async (transaction) => {
    await saveTags(transaction, tracks);
    const candidates = await listAlbumCandidates(transaction, tracks);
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

/**
 * Reads the pending tags and covers of reachable tracks, until `signal` aborts. A file that cannot
 * be read stays pending for the next call. Reports `onProgress({ readCount, totalCount })`.
 */
export const readPendingTags = async (context, onProgress) => {
  const { database, storage, signal } = context;
  const readCover = (track) =>
    loadTagReader().readEmbeddedCover(storage, track).catch(ignoreReadError);

  // An album whose cover stays pending is tried once in a call, not after every batch.
  const deferredAlbumIds = new Set();
  const updateCovers = async (afterFileId) => {
    for (const track of await listPendingCovers(database, afterFileId)) {
      const isSkipped = signal.aborted || deferredAlbumIds.has(track.albumId);
      if (!isSkipped && !(await updateCover(context, track, readCover))) {
        deferredAlbumIds.add(track.albumId);
      }
    }
  };

  await checkCoverCache(context);
  let totalCount = await countPendingTracks(database, 0);
  let readCount = 0;
  let lastFileId = 0;
  while (!signal.aborted) {
    const files = await listPendingTracks(database, lastFileId, BATCH_TRACK_COUNT);
    if (files.length === 0) {
      await updateCovers(Number.MAX_SAFE_INTEGER);
      return;
    }
    // A scan that is still running adds tracks.
    totalCount = Math.max(totalCount, readCount + files.length);
    if (readCount === 0) {
      onProgress({ readCount, totalCount });
    }
    await readBatch(context, files);
    readCount += files.length;
    onProgress({ readCount, totalCount });
    lastFileId = files.at(-1).fileId;
    await updateCovers(lastFileId);
  }
};
