import { ROUTES } from '../../navigation/routeNames';

export const RECIPES_SCREENS = [
  {
    name: ROUTES.recipesBrowse,
    getComponent: () => require('./browse/RecipesBrowseScreen').default,
  },
  { name: ROUTES.recipeDetail, getComponent: () => require('./detail/RecipeDetailScreen').default },
  { name: ROUTES.cookMode, getComponent: () => require('./cook/CookModeScreen').default },
  { name: ROUTES.fridgeMatch, getComponent: () => require('./fridge/FridgeMatchScreen').default },
  { name: ROUTES.groceryList, getComponent: () => require('./grocery/GroceryListScreen').default },
];
