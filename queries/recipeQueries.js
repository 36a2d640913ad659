import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from 'zustand';

import { useIsScreenActive } from '../context/ScreenContext';
import { useServices } from '../context/ServicesContext';
import {
  countRecipes,
  listAreas,
  listCategories,
  listRecipes,
  RECIPE_TABLES,
  saveFavourite,
  saveServings,
  saveStepIndex,
} from '../database/recipeRepository';
import { useIsConnected } from '../hooks/useIsConnected';
import { splitIntoSteps } from '../utils/recipes/splitIntoSteps';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';
import { usePagedRow } from './usePagedRow';

const IMAGE_QUERY_KEY = 'recipeImage';
// A path is cheap to look up again, and the file may have been deleted since.
const IMAGE_PATH_LIFETIME_MS = 60_000;

// `filter` is { searchText, category, area, isFavouriteOnly }.

export const useRecipeCount = (filter) =>
  useDatabaseQuery({
    key: ['recipeCount', filter],
    tables: RECIPE_TABLES,
    load: (database) => countRecipes(database, filter),
  });

export const useRecipeAtIndex = (filter, index) =>
  usePagedRow({
    key: ['recipes', filter],
    tables: RECIPE_TABLES,
    loadPage: (database, page) => listRecipes(database, filter, page),
    index,
  });

export const useRecipeCategories = () =>
  useDatabaseQuery({ key: ['recipeCategories'], tables: ['recipes'], load: listCategories });

export const useRecipeAreas = () =>
  useDatabaseQuery({ key: ['recipeAreas'], tables: ['recipes'], load: listAreas });

/** The data is the recipe with its `steps`, or null when it is neither cached nor available. */
export const useRecipe = (mealId) => {
  const { catalog } = useServices().recipes;
  return useDatabaseQuery({
    key: ['recipe', mealId],
    // A lookup that finds nothing writes to `recipes`, so following that table would repeat it.
    tables: ['recipe_states'],
    load: async () => {
      const recipe = await catalog.loadRecipe(mealId);
      return recipe && { ...recipe, steps: splitIntoSteps(recipe.instructions) };
    },
    gcTime: 0,
  });
};

export const useSaveFavourite = () => useDatabaseMutation(saveFavourite);

export const useSaveServings = () => useDatabaseMutation(saveServings);

export const useSaveStepIndex = () => useDatabaseMutation(saveStepIndex);

/** Returns Artwork props for `recipe`, or undefined while its image loads. */
export const useRecipeArtwork = (recipe) => {
  const { images } = useServices().recipes;
  const url = recipe?.thumbUrl;
  const { data: image, isFetched } = useQuery({
    queryKey: [IMAGE_QUERY_KEY, url],
    queryFn: ({ signal }) => images.loadImage(url, signal),
    enabled: Boolean(url),
    gcTime: IMAGE_PATH_LIFETIME_MS,
  });
  const isLoading = !recipe || (Boolean(url) && !isFetched);
  return isLoading ? undefined : { image, motif: 'recipe', seed: recipe.name };
};

/**
 * Keeps the cache filled while the enclosing screen is shown, and asks the provider for `filter`.
 * Returns `{ isSyncing, hasSynced, isOffline, error, retry }`.
 */
export const useRecipeProvider = ({ searchText, category, area } = {}) => {
  const { catalog } = useServices().recipes;
  const queryClient = useQueryClient();
  const { isSyncing, hasSynced, error } = useStore(catalog.store);
  const isConnected = useIsConnected();
  const canRequest = useIsScreenActive() && isConnected;

  const retry = () => {
    catalog.syncRecipes();
    queryClient.refetchQueries({
      queryKey: [IMAGE_QUERY_KEY],
      type: 'active',
      predicate: ({ state }) => state.status === 'error',
    });
  };
  const retryInEffect = useEffectEvent(retry);

  useEffect(() => {
    if (canRequest) {
      retryInEffect();
    }
  }, [canRequest]);

  const fetchInEffect = useEffectEvent((filter) => {
    if (canRequest && !error) {
      catalog.fetchMatchingRecipes(filter);
    }
  });
  useEffect(() => {
    fetchInEffect({ searchText, category, area });
  }, [searchText, category, area]);

  return { isSyncing, hasSynced, isOffline: !isConnected, error, retry };
};
