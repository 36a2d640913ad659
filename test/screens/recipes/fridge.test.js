import { screen, waitFor } from '@testing-library/react-native';

import { addFridgeIngredient } from '../../../database/fridgeRepository';
import { createMeal } from '../../fakes/mealDb/inventedMeals';
import { listGroceryLabels, startRecipes } from '../../support/recipeActions';
import { setUpApp } from '../../support/setUpApp';
import {
  findControl,
  listControlLabels,
  press,
  pressBack,
  typeText,
} from '../../support/userActions';

const startApp = setUpApp();
const NAMES = ['Shakshuka', 'Weekend Pancakes', 'Roast Aubergine with Yoghurt'];

const openFridge = async (fridgeNames) => {
  const device = await startRecipes(startApp, NAMES, {
    prepare: ({ services }) =>
      Promise.all(fridgeNames.map((name) => addFridgeIngredient(services.database, name))),
  });
  await press('Fridge Match');
  return device;
};

test('a chosen ingredient is still in the fridge after a restart', async () => {
  const { restart } = await openFridge([]);
  await press('Add ingredients');
  await press('Eggs');
  await screen.findByText('2 recipes');

  await restart();
  await press('Recipes');
  await press('Fridge Match');

  expect(await findControl('Remove Eggs')).toBeOnTheScreen();
});

test('one press puts the missing ingredients, and no others, on the list', async () => {
  await openFridge(['Egg', 'Onions', 'Tomatoes']);
  await screen.findByText('Missing 2: Red Pepper, Smoked Paprika');

  await press('Add missing to list for Shakshuka');
  await press('On your list');

  await waitFor(() =>
    expect(listGroceryLabels()).toEqual(['Red Pepper · 1', 'Smoked Paprika · 2 tsp']),
  );
});

test('an ingredient that no recipe has shows "No recipes use these"', async () => {
  await openFridge([]);

  await press('Add ingredients');
  await typeText('Search ingredients', 'Durian');
  await press('Add “Durian”');
  await pressBack();

  expect(await screen.findByText('No recipes use these')).toBeOnTheScreen();
});

test('the chips keep their order when a sync adds recipes', async () => {
  let releaseSync;
  const release = new Promise((resolve) => {
    releaseSync = resolve;
  });
  await startRecipes(startApp, ['Shakshuka'], {
    prepare: async ({ device, services }) => {
      const { meals, setOverride } = device.fakes.mealDb;
      meals.push(createMeal({ name: 'Rice', ingredients: ['Smoked Paprika: 1', 'Rice: 1'] }, 101));
      await services.database.writeStatement([], 'DELETE FROM recipe_syncs', []);
      setOverride((_request, _response, next) => release.then(next));
    },
  });
  await press('Fridge Match');
  await press('Add ingredients');
  await findControl('Eggs');

  releaseSync();

  await findControl('Rice');
  expect(listControlLabels(/^(Eggs|Smoked Paprika|Rice)$/)).toEqual([
    'Eggs',
    'Smoked Paprika',
    'Rice',
  ]);
});

test('matching makes no API request', async () => {
  const { requestedUrls } = await openFridge([]);
  await press('Add ingredients');
  requestedUrls.length = 0;

  await press('Eggs');
  await screen.findByText('2 recipes');

  expect(requestedUrls.filter((url) => url.includes('/api/'))).toEqual([]);
});
