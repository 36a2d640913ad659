import { UserFacingError } from '../utils/UserFacingError';

const MESSAGE_KEYS = {
  rejected: 'tmdb.rejected',
  rateLimited: 'tmdb.rateLimited',
  unreachable: 'tmdb.unreachable',
  keyUnreadable: 'tmdb.keyUnreadable',
  notFound: 'tmdb.notFound',
};

/**
 * A failed TMDB request. `reason` is a key of MESSAGE_KEYS. It never has a `cause`, because an
 * axios error holds the request's URL and headers, and therefore the user's key.
 */
export class TmdbError extends UserFacingError {
  constructor(reason, { retryAt } = {}) {
    super(`A TMDB request failed with reason "${reason}"`, { messageKey: MESSAGE_KEYS[reason] });
    this.name = 'TmdbError';
    this.reason = reason;
    this.retryAt = retryAt;
  }
}
