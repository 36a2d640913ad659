import PQueue from 'p-queue';

import { updateSearchIndex } from '../../database/searchIndex';

export const QUIET_INTERVAL_MS = 2000;
// Matching a large library writes several times a second for hours.
export const MAXIMUM_DELAY_MS = 30_000;

// Not `games`, which each launch of a game writes. Only a scan or a restore changes a game's title,
// and both write other tables of this list too.
const WATCHED_TABLES = [
  'source_files',
  'titles',
  'media_items',
  'tracks',
  'albums',
  'recipes',
  'favourite_stations',
];

/** Updates the search index in the background, so that a search rarely waits. See docs/search.md. */
export const createSearchIndexer = ({ database, scanStore }) => {
  const updateQueue = new PQueue({ concurrency: 1 });
  let timeout = null;
  let deadlineMs = null;
  let unsubscribe = null;
  let isStopped = false;

  const isScanning = () => Object.keys(scanStore.getState().fileCountsBySourceId).length > 0;

  const cancelScheduledUpdate = () => {
    clearTimeout(timeout);
    deadlineMs = null;
  };

  const updateInBackground = async () => {
    const shouldStop = () => isStopped || isScanning();
    cancelScheduledUpdate();
    if (!shouldStop()) {
      // The entries stay stale, so the next search meets the same error and shows it.
      await Promise.allSettled([updateQueue.add(() => updateSearchIndex(database, shouldStop))]);
    }
    if (isScanning()) {
      scheduleUpdate();
    }
  };

  const scheduleUpdate = () => {
    clearTimeout(timeout);
    if (!isStopped) {
      deadlineMs ??= Date.now() + MAXIMUM_DELAY_MS;
      timeout = setTimeout(
        updateInBackground,
        Math.min(QUIET_INTERVAL_MS, deadlineMs - Date.now()),
      );
    }
  };

  return {
    /** Resolves once everything that was written before the call is indexed, even during a scan. */
    updateIndex: () => {
      cancelScheduledUpdate();
      return updateQueue.add(() => updateSearchIndex(database, () => isStopped));
    },
    start: () => {
      unsubscribe ??= database.subscribe((tables) => {
        if (tables.some((table) => WATCHED_TABLES.includes(table))) {
          scheduleUpdate();
        }
      });
      // The last run may have ended with stale entries.
      scheduleUpdate();
    },
    stop: () => {
      isStopped = true;
      unsubscribe?.();
      cancelScheduledUpdate();
      return updateQueue.onIdle();
    },
  };
};
