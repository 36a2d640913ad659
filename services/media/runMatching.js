import { TmdbError } from '../../api/tmdbError';
import {
  getMatchState,
  listPendingTitleIds,
  listTitlesFetchedBefore,
} from '../../database/matchRepository';
import { dropProviderMetadata } from '../../database/providerMetadataRepository';
import { updateTitleText } from './updateTitleText';

export const DAY_MS = 24 * 60 * 60 * 1000;
// TMDB's terms allow its content to be kept for six months.
const REFRESH_AGE_MS = 150 * DAY_MS;
const EXPIRY_AGE_MS = 180 * DAY_MS;
// Enough to reach the rate limit while some titles wait for images.
const CONCURRENT_TITLE_COUNT = 3;
// This many failures in a row are an outage, and the remaining titles wait for the next run.
const MAXIMUM_CONSECUTIVE_FAILURE_COUNT = 4;

/** Deletes TMDB's text and images that are too old to keep. Needs no key and no network. */
export const dropExpiredMetadata = async ({ database, imageCache }) => {
  const titles = await listTitlesFetchedBefore(database, Date.now() - EXPIRY_AGE_MS);
  for (const title of titles) {
    await imageCache.removeTitleImages(title);
  }
  if (titles.length > 0) {
    await dropProviderMetadata(
      database,
      titles.map((title) => title.id),
    );
  }
};

/**
 * Updates each pending title once, and calls `onProgress(remainingCount)` as it goes. Resolves to
 * the error that ended the run early, or null.
 */
export const runMatching = async ({ database, imageCache, tmdb, language, signal, onProgress }) => {
  const staleBefore = Date.now() - REFRESH_AGE_MS;
  const context = { database, imageCache, tmdb, language, staleBefore };
  const pendingIds = await listPendingTitleIds(database, { staleBefore, language });
  let remainingCount = pendingIds.length;
  let textFailureCount = 0;
  // Images come from another host, and its outage must not hold up the text.
  let imageFailureCount = 0;
  let fatalError = null;

  const updateTitle = async (titleId) => {
    const title = await getMatchState(database, titleId);
    await updateTitleText(context, title);
    textFailureCount = 0;
    if (imageFailureCount < MAXIMUM_CONSECUTIVE_FAILURE_COUNT) {
      const hasSucceeded = await imageCache.downloadMissingImages(title, signal);
      imageFailureCount = hasSucceeded ? 0 : imageFailureCount + 1;
    }
  };

  const recordFailure = (error) => {
    textFailureCount += 1;
    const isTransient = error instanceof TmdbError && error.reason === 'unreachable';
    if (!isTransient || textFailureCount >= MAXIMUM_CONSECUTIVE_FAILURE_COUNT) {
      fatalError ??= error;
    }
  };

  const runWorker = async () => {
    while (pendingIds.length > 0 && !fatalError && !signal.aborted) {
      await updateTitle(pendingIds.shift()).catch(recordFailure);
      remainingCount -= 1;
      onProgress(remainingCount);
    }
  };

  onProgress(remainingCount);
  await Promise.all(Array.from({ length: CONCURRENT_TITLE_COUNT }, runWorker));
  return signal.aborted ? null : fatalError;
};
