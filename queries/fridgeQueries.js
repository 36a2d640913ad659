import {
  addFridgeIngredient,
  FRIDGE_TABLES,
  listFridgeNames,
  removeFridgeIngredient,
} from '../database/fridgeRepository';
import { listProviderIngredients } from '../database/recipeCacheRepository';
import { listRecipesWithIngredients, RECIPE_TABLES } from '../database/recipeRepository';
import { sortIngredientsByUse } from '../utils/recipes/sortIngredientsByUse';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export const useFridgeNames = () =>
  useDatabaseQuery({ key: ['fridge'], tables: FRIDGE_TABLES, load: listFridgeNames });

export const useAddFridgeIngredient = () => useDatabaseMutation(addFridgeIngredient);

export const useRemoveFridgeIngredient = () => useDatabaseMutation(removeFridgeIngredient);

/** The data is `{ recipes, ingredients }`: all that is cached, with the most used ingredient first. */
export const useFridgeCatalog = () =>
  useDatabaseQuery({
    key: ['fridgeCatalog'],
    tables: [...RECIPE_TABLES, 'provider_ingredients'],
    load: async (database) => {
      const [recipes, providerNames] = await Promise.all([
        listRecipesWithIngredients(database),
        listProviderIngredients(database),
      ]);
      return { recipes, ingredients: sortIngredientsByUse(providerNames, recipes) };
    },
    // Comparing every ingredient with the previous result would cost more than ranking again.
    structuralSharing: false,
    gcTime: 0,
  });
