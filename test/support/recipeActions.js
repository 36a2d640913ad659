import { screen } from '@testing-library/react-native';

import { findControl, press, pressBack } from './userActions';

/** Launches the app on Recipes Browse, with only the invented recipes called `names`. */
export const startRecipes = async (startApp, names, { layout, prepare } = {}) => {
  const device = await startApp({
    layout,
    prepare: async (context) => {
      const { meals } = context.device.fakes.mealDb;
      meals.splice(0, meals.length, ...meals.filter(({ strMeal }) => names.includes(strMeal)));
      await context.services.recipes.catalog.syncRecipes();
      await prepare?.(context);
    },
  });
  await press('Recipes');
  return device;
};

export const openRecipe = async (name) => {
  await press(new RegExp(`^${name} · `));
  await findControl('More servings');
};

export const addServings = async (servingCount) => {
  for (let index = 0; index < servingCount; index += 1) {
    await press('More servings');
  }
};

/** On a TV, adds the recipe `name` to the grocery list and returns to Recipes Browse. */
export const addRecipeToList = async (name, { extraServingCount = 0 } = {}) => {
  await openRecipe(name);
  await addServings(extraServingCount);
  await press('Add to Grocery List');
  await screen.findByText(/^Added to your list/);
  await pressBack();
};

export const listGroceryLabels = () =>
  screen.queryAllByRole('checkbox').map(({ props }) => props.accessibilityLabel);
