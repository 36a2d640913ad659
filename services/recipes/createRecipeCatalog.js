import PQueue from 'p-queue';
import { createStore } from 'zustand';

import { createMealDbClient } from '../../api/mealDbClient';
import {
  listSyncedResources,
  recordSync,
  saveProviderIngredients,
} from '../../database/recipeCacheRepository';
import { getRecipe, listUncachedMealIds, saveRecipes } from '../../database/recipeRepository';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const INGREDIENTS_RESOURCE = 'ingredients';
const SYNC_INTERVAL_MS = 7 * 24 * 60 * 60 * 1000;
// The provider publishes no rate limit, so Snug stays modest.
const MAXIMUM_CONCURRENT_REQUEST_COUNT = 3;
// A filter finds the few recipes that are newer than the last sync, and each costs a lookup.
const MAXIMUM_LOOKUP_COUNT = 10;
// What the user waits for goes ahead of the sync.
const USER_PRIORITY = 1;

/**
 * Copies TheMealDB into SQLite. A failed request does not reject: `store` holds `isSyncing`,
 * `hasSynced` and the latest `error`, which lasts until the next sync.
 */
export const createRecipeCatalog = ({ adapters, database }) => {
  const store = createStore(() => ({ isSyncing: false, hasSynced: false, error: null }));
  const queue = new PQueue({ concurrency: MAXIMUM_CONCURRENT_REQUEST_COUNT });
  const stopController = new AbortController();
  const { signal } = stopController;
  const client = createMealDbClient({
    http: adapters.http,
    apiKey: adapters.buildSettings.mealDbApiKey,
    signal,
  });
  let runningSync = null;

  const runTask = (task, priority = 0) =>
    queue
      .add(() => (signal.aborted ? undefined : task()), { priority })
      .catch((error) => store.setState({ error }));

  const syncResource = async (resource) => {
    if (resource === INGREDIENTS_RESOURCE) {
      await saveProviderIngredients(database, await client.listIngredientNames());
    } else {
      await saveRecipes(database, await client.listRecipesByLetter(resource));
    }
    await recordSync(database, resource);
  };

  const syncDueResources = async () => {
    store.setState({ isSyncing: true, error: null });
    const syncedResources = await runTask(() =>
      listSyncedResources(database, Date.now() - SYNC_INTERVAL_MS),
    );
    await Promise.all(
      [...LETTERS, INGREDIENTS_RESOURCE]
        .filter((resource) => !syncedResources?.includes(resource))
        .map((resource) => runTask(() => syncResource(resource))),
    );
    runningSync = null;
    store.setState({ isSyncing: false, hasSynced: true });
  };

  const lookUpUncached = async (mealIds) => {
    const uncachedIds = await listUncachedMealIds(database, mealIds);
    for (const mealId of uncachedIds.slice(0, MAXIMUM_LOOKUP_COUNT)) {
      await saveRecipes(database, await client.lookUpRecipe(mealId));
    }
  };

  const fetchFilterResults = async ({ searchText, category, area }) => {
    if (searchText) {
      await saveRecipes(database, await client.searchRecipes(searchText));
    } else if (runningSync === null && category) {
      await lookUpUncached(await client.listMealIdsByCategory(category));
    } else if (runningSync === null && area) {
      await lookUpUncached(await client.listMealIdsByArea(area));
    }
  };

  return {
    store,
    /** Fetches each letter, and the ingredient list, that is missing or more than a week old. */
    syncRecipes: () => {
      runningSync ??= syncDueResources();
      return runningSync;
    },
    /** Adds what the provider has for `{ searchText, category, area }` to the cache. */
    fetchMatchingRecipes: (filter) => runTask(() => fetchFilterResults(filter), USER_PRIORITY),
    /** Resolves to the recipe, which is fetched if it is not cached, or else to null. */
    loadRecipe: async (mealId) => {
      const cachedRecipe = await getRecipe(database, mealId);
      if (cachedRecipe) {
        return cachedRecipe;
      }
      await runTask(() => lookUpUncached([mealId]), USER_PRIORITY);
      return signal.aborted ? null : getRecipe(database, mealId);
    },
    stop: () => {
      stopController.abort();
      return queue.onIdle();
    },
  };
};
