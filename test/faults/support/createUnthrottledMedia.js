import { createTmdbTransport } from '../../../api/tmdbTransport';
import { createMediaServices } from '../../../services/media/createMediaServices';

/** The media services of `services`, again, without TMDB's rate limit. */
export const createUnthrottledMedia = (adapters, { database, toastStore }) =>
  createMediaServices({
    adapters,
    database,
    toastStore,
    requestTmdb: createTmdbTransport(adapters.http, { requestsPerSecond: 10_000 }),
  });
