import i18next from 'i18next';

import { createTmdbClient } from '../../api/tmdbClient';
import { TmdbError } from '../../api/tmdbError';
import { createTmdbTransport } from '../../api/tmdbTransport';
import { getMatchState, requeueUnmatchedTitles } from '../../database/matchRepository';
import { adoptRestoredFilms } from '../backup/adoptRestoredFilms';
import { applySidecars } from './applySidecars';
import { createImageCache } from './createImageCache';
import { createKeyService } from './createKeyService';
import { createMatcher } from './createMatcher';
import { createVideoScanHandler } from './createVideoScanHandler';
import { DAY_MS } from './runMatching';
import { searchFilmsAndShows } from './searchFilmsAndShows';
import { replaceMatch } from './updateTitleText';

/** Scanning, the TMDB key, matching and Fix Match. See docs/metadata.md. */
export const createMediaServices = ({
  adapters,
  database,
  toastStore,
  requestTmdb = createTmdbTransport(adapters.http),
}) => {
  const { network } = adapters;
  const imageCache = createImageCache({ adapters, database });
  let removeTriggers = null;
  let isStopped = false;

  const createClient = (key, signal) =>
    createTmdbClient(requestTmdb, { key, language: i18next.resolvedLanguage, signal });

  const connectToTmdb = async (signal) => {
    const key = await keys.getKey();
    return key && { tmdb: createClient(key, signal), language: i18next.resolvedLanguage };
  };

  const matcher = createMatcher({ database, network, imageCache, toastStore, connectToTmdb });
  const keys = createKeyService({
    adapters,
    checkKey: (key) => createClient(key).checkKey(),
    onChange: matcher.restart,
  });

  const onScanCompleted = (context) =>
    matcher.runExclusively(async () => {
      await adoptRestoredFilms(database);
      await applySidecars(context);
      // Otherwise every launch would send TMDB the name of each home video again.
      if (!context.isAutomatic) {
        await requeueUnmatchedTitles(database, context.source.id);
      }
    });

  const saveManualMatch = (titleId, match) =>
    matcher.runExclusively(async () => {
      const title = await getMatchState(database, titleId);
      await replaceMatch({ database, imageCache }, title, { ...match, isManual: true });
    });

  const addTriggers = () => {
    const unsubscribeFromNetwork = network.subscribe(matcher.restart);
    i18next.on('languageChanged', matcher.restart);
    // A TV box can keep Snug open for months, and metadata still has to expire.
    const dailyInterval = setInterval(matcher.restart, DAY_MS);
    return () => {
      unsubscribeFromNetwork();
      i18next.off('languageChanged', matcher.restart);
      clearInterval(dailyInterval);
    };
  };

  return {
    scanHandler: createVideoScanHandler({ onScanCompleted }),
    keys,
    progressStore: matcher.progressStore,
    runWithMatchingPaused: matcher.runExclusively,
    waitForMatching: matcher.waitUntilIdle,
    downloadThumbnail: imageCache.downloadThumbnail,

    searchTitles: async (text, signal) =>
      searchFilmsAndShows(createClient(await keys.requireKey(), signal), text),

    /** Matches a film or a whole show to a result of `searchTitles`. A failure changes nothing. */
    setMatch: async (titleId, { type, id }) => {
      const record = await createClient(await keys.requireKey()).getTitle(type, id);
      if (!record) {
        throw new TmdbError('notFound');
      }
      await saveManualMatch(titleId, { record, language: i18next.resolvedLanguage });
    },

    clearMatch: (titleId) => saveManualMatch(titleId, { record: null }),

    /** Deletes the downloaded images that remain, and downloads all of them again in the background. */
    resetImages: () => matcher.runExclusively(imageCache.removeAllImages),

    start: async () => {
      if (!isStopped) {
        removeTriggers ??= addTriggers();
        await matcher.runExclusively(imageCache.removeThumbnails);
      }
    },

    stop: () => {
      isStopped = true;
      removeTriggers?.();
      return matcher.stop();
    },
  };
};
