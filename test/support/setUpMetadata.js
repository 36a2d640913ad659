import '../../locales/initializeTranslations';

import i18next from 'i18next';

import { createTmdbTransport } from '../../api/tmdbTransport';
import { listTitleItems } from '../../database/mediaItemRepository';
import { openDatabase } from '../../database/openDatabase';
import { listTitles } from '../../database/titleRepository';
import { TEST_TMDB_API_KEY } from '../../dev/tmdbKeys';
import { createMediaServices } from '../../services/media/createMediaServices';
import { createSourceService } from '../../services/sources/createSourceService';
import { createToastStore } from '../../stores/createToastStore';
import { createTestDevice } from './createTestDevice';

const ALL_ROWS = { offset: 0, limit: 1000 };

/**
 * Gives each test of the calling file a test device with the media and source services running,
 * without screens or the rate limit. Each action resolves once matching is idle.
 */
export const setUpMetadata = () => {
  let sources;

  const launch = async () => {
    const { adapters } = app;
    const database = await openDatabase(adapters.database);
    const toastStore = createToastStore();
    const requestTmdb = createTmdbTransport(adapters.http, { requestsPerSecond: 10_000 });
    const media = createMediaServices({ adapters, database, toastStore, requestTmdb });
    const handlers = { video: media.scanHandler };
    sources = createSourceService({ database, storage: adapters.storage, handlers });
    Object.assign(app, { database, media, toastStore });
    await Promise.all([sources.scanAllSources(), media.start()]);
    await media.waitForMatching();
  };

  const quit = async () => {
    await sources.stop();
    await app.media.stop();
    await app.database.close();
  };

  const app = {
    restart: () => quit().then(launch),
    saveKey: () => app.media.keys.saveKey(TEST_TMDB_API_KEY).then(app.media.waitForMatching),

    /** Writes `files` to the drive, and scans it as the user's Rescan does. */
    scanFiles: async (files = []) => {
      await app.drive.writeFiles(files);
      const { location } = app.drive;
      const source = await sources.addSource({ kind: 'video', location, label: 'USB' });
      await sources.scanSource(source.id);
      await app.media.waitForMatching();
    },

    listTitles: async () => [
      ...(await listTitles(app.database, { category: 'films' }, ALL_ROWS)),
      ...(await listTitles(app.database, { category: 'shows' }, ALL_ROWS)),
    ],
    getFirstTitle: async () => (await app.listTitles())[0],
    listEpisodes: async () => listTitleItems(app.database, (await app.getFirstTitle()).id),

    /** Returns the API paths that were requested since the previous call. */
    takeApiPaths: () =>
      app.requestedUrls
        .splice(0)
        .map((url) => /api\.themoviedb\.org\/3([^?]+)/.exec(url)?.[1])
        .filter(Boolean),
  };

  beforeEach(async () => {
    Object.assign(app, await createTestDevice());
    await launch();
  });

  afterEach(async () => {
    jest.restoreAllMocks();
    await quit();
    await app.dispose();
    await i18next.changeLanguage('en');
  });

  return app;
};
