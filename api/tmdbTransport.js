import PQueue from 'p-queue';

import { getTmdbAuthentication } from './tmdbCredentials';
import { TmdbError } from './tmdbError';

const API_URL = 'https://api.themoviedb.org/3';
const TIMEOUT_MS = 8000;
// TMDB allows about 40 a second for each address, which a whole household shares.
const MAXIMUM_REQUESTS_PER_SECOND = 4;
// For a 429 without a Retry-After header in seconds.
const DEFAULT_RETRY_DELAY_SEC = 10;

const getRetryTime = ({ headers }) =>
  Date.now() + 1000 * (Number(headers['retry-after']) || DEFAULT_RETRY_DELAY_SEC);

/**
 * Returns `request(path, params, { key, signal })`, which resolves to the reply's body, or to null
 * for TMDB's 404, and rejects with a TmdbError. All of its calls share one rate limit.
 */
export const createTmdbTransport = (
  http,
  { requestsPerSecond = MAXIMUM_REQUESTS_PER_SECOND } = {},
) => {
  // Without `strict`, two adjacent intervals allow twice the limit within one second.
  const queue = new PQueue({ interval: 1000, intervalCap: requestsPerSecond, strict: true });
  let retryAt = 0;

  const sendRequest = (path, params, { key, signal }) => {
    const authentication = getTmdbAuthentication(key);
    return http
      .get(API_URL + path, {
        params: { ...params, ...authentication.params },
        headers: authentication.headers,
        timeout: TIMEOUT_MS,
        validateStatus: null,
        signal,
      })
      .catch(() => {
        throw new TmdbError('unreachable');
      });
  };

  const readResponse = (response) => {
    if (response.status === 429) {
      retryAt = getRetryTime(response);
      throw new TmdbError('rateLimited', { retryAt });
    }
    if (response.status === 401) {
      throw new TmdbError('rejected');
    }
    // A captive portal or a proxy answers with a page or with its own JSON, whatever the status.
    // Each of TMDB's error bodies has a `status_code`.
    const isJson = typeof response.data === 'object' && response.data !== null;
    if (isJson && response.status === 404 && response.data.status_code) {
      return null;
    }
    if (!isJson || response.status !== 200) {
      throw new TmdbError('unreachable');
    }
    return response.data;
  };

  return (path, params, options) =>
    queue.add(async () => {
      if (Date.now() < retryAt) {
        throw new TmdbError('rateLimited', { retryAt });
      }
      return readResponse(await sendRequest(path, params, options));
    });
};
