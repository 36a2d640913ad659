import { act, screen, waitFor } from '@testing-library/react-native';

import { saveServings } from '../../../database/recipeRepository';
import { openRecipe, startRecipes } from '../../support/recipeActions';
import { setUpApp } from '../../support/setUpApp';
import {
  findControl,
  isDisabledOnTv,
  press,
  pressBack,
  queryControl,
  typeText,
} from '../../support/userActions';

const startApp = setUpApp();
const NAMES = ['Shakshuka', 'Island Salad', 'Butter Bean Bake'];
const SEARCH_LABEL = 'Search dishes or ingredients';

test('search finds a recipe by an ingredient', async () => {
  await startRecipes(startApp, NAMES);

  await typeText(SEARCH_LABEL, 'cucumbers');

  await screen.findByText('1 recipe');
  expect(await findControl(/^Island Salad/)).toBeOnTheScreen();
});

test('a category and a cuisine narrow the grid together', async () => {
  await startRecipes(startApp, NAMES);

  await press('Vegetarian');
  await press('Cuisine');
  await press('Greece');

  await screen.findByText('1 recipe');
  expect(await findControl(/^Butter Bean Bake/)).toBeOnTheScreen();
});

test('Favourites holds only the recipes that were favourited', async () => {
  await startRecipes(startApp, NAMES);
  await openRecipe('Shakshuka');
  await press('Favourite');
  await findControl('Remove from favourites');
  await pressBack();

  await press('Favourites');

  await screen.findByText('1 recipe');
  expect(await findControl('Shakshuka · Tunisia · Vegetarian · Favourite')).toBeOnTheScreen();
});

test('offline, search is disabled and a cached recipe opens with its saved image', async () => {
  const { adapters, restart } = await startRecipes(startApp, ['Shakshuka']);
  await screen.findByTestId('artwork-image');

  await act(async () => adapters.network.setConnected(false));
  await restart();
  await press('Recipes');

  await screen.findByText('You’re offline. Showing saved recipes.');
  expect(screen.getByLabelText(SEARCH_LABEL)).toBeDisabled();
  await openRecipe('Shakshuka');
  expect(await screen.findByTestId('artwork-image')).toBeOnTheScreen();
});

test('after a provider failure, Retry loads the recipes and removes the banner', async () => {
  const { fakes } = await startApp();
  fakes.mealDb.setOverride((_request, response) => response.status(503).send('<html></html>'));
  await press('Recipes');
  await screen.findByText('No saved recipes yet');
  await screen.findByText('TheMealDB isn’t answering. Showing saved recipes.');

  await waitFor(() => expect(isDisabledOnTv(queryControl('Retry'))).toBe(false));

  fakes.mealDb.setOverride(null);
  await press('Retry');

  await screen.findByText('24 recipes');
  expect(screen.getByLabelText(SEARCH_LABEL)).toBeEnabled();
  expect(queryControl('Retry')).toBeNull();
});

test('a sync that finds no recipe ends the loading state', async () => {
  await startRecipes(startApp, []);

  expect(await screen.findByText('No saved recipes yet')).toBeOnTheScreen();
});

test('only a measure with no amount and no advice of its own says "(adjust to taste)"', async () => {
  await startRecipes(startApp, ['Spaghetti with Slow Tomatoes']);

  await openRecipe('Spaghetti with Slow Tomatoes');

  expect(screen.getByLabelText('Basil · Handful · (adjust to taste)')).toBeOnTheScreen();
  expect(screen.getByLabelText('Parmesan · To serve')).toBeOnTheScreen();
});

test.each([
  [1, 'Fewer servings', '1 serving'],
  [24, 'More servings', '24 servings'],
])('the stepper stops at %i', async (servings, buttonLabel, expectedText) => {
  await startRecipes(startApp, ['Shakshuka'], {
    prepare: ({ device, services }) =>
      saveServings(services.database, { mealId: device.fakes.mealDb.meals[0].idMeal, servings }),
  });
  await openRecipe('Shakshuka');

  await press(buttonLabel);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});
