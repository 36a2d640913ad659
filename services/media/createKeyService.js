import { extractTmdbKey } from '../../api/tmdbCredentials';
import { TmdbError } from '../../api/tmdbError';
import { UserFacingError } from '../../utils/UserFacingError';

const SECURE_STORE_KEY = 'tmdbKey';
// Room for a note around the key. The rest of a longer file is not read.
const MAXIMUM_KEY_FILE_SIZE_BYTES = 16_000;
// Enough to tell two keys apart.
const VISIBLE_CHARACTER_COUNT = 4;

/** The user's TMDB key. `checkKey(key)` rejects unless TMDB accepts it. */
export const createKeyService = ({ adapters: { secureStore, storage }, checkKey, onChange }) => {
  const getKey = () => secureStore.getItem(SECURE_STORE_KEY);

  /** For actions that a screen offers only once it has read a key. */
  const requireKey = async () => {
    const key = await getKey();
    if (!key) {
      throw new TmdbError('keyUnreadable');
    }
    return key;
  };

  /** Saves the key in `text` if TMDB accepts it. Text that is not a key is never sent. */
  const saveKey = async (text) => {
    const key = extractTmdbKey(text);
    if (!key) {
      throw new TmdbError('rejected');
    }
    await checkKey(key);
    await secureStore.setItem(SECURE_STORE_KEY, key);
    onChange();
  };

  return {
    getKey,
    requireKey,
    saveKey,

    /** Returns the end of the saved key, or null if there is none. */
    getKeySuffix: async () => (await getKey())?.slice(-VISIBLE_CHARACTER_COUNT) ?? null,

    testSavedKey: async () => saveKey(await requireKey()),

    importKeyFile: async ({ location, name }) => {
      const bytes = await storage.readBytes(location, {
        offset: 0,
        length: MAXIMUM_KEY_FILE_SIZE_BYTES,
      });
      const key = extractTmdbKey(require('../../utils/decodeText').decodeText(bytes));
      if (!key) {
        throw new UserFacingError('The chosen file holds no TMDB key', {
          messageKey: 'keys.noKeyInFile',
          values: { name },
        });
      }
      await saveKey(key);
    },

    clearKey: async () => {
      await secureStore.removeItem(SECURE_STORE_KEY);
      onChange();
    },
  };
};
