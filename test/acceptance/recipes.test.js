import { screen, waitFor } from '@testing-library/react-native';

import {
  addRecipeToList,
  addServings,
  listGroceryLabels,
  openRecipe,
  startRecipes,
} from '../support/recipeActions';
import { setUpApp } from '../support/setUpApp';
import { press, pressBack } from '../support/userActions';

const startApp = setUpApp();

test('acceptance 10: 200g of flour for 4 servings shows as 300g for 6', async () => {
  await startApp();
  await press('Recipes');
  await openRecipe('Apple and Almond Tart');
  expect(screen.getByText('4 servings')).toBeOnTheScreen();
  expect(screen.getByLabelText('Flour · 200g')).toBeOnTheScreen();

  await addServings(2);

  expect(screen.getByText('6 servings')).toBeOnTheScreen();
  expect(screen.getByLabelText('Flour · 300g')).toHaveTextContent('Flour300g');
});

test('acceptance 11: two recipes give one onion row each, Clear checked removes one, and the fridge stays empty', async () => {
  const listOnionLabels = () => listGroceryLabels().filter((label) => label.startsWith('Onion'));
  await startRecipes(startApp, ['Shakshuka', 'Butter Bean Bake']);
  await addRecipeToList('Shakshuka');
  await addRecipeToList('Butter Bean Bake', { extraServingCount: 4 });

  await press(/^Grocery List/);
  await waitFor(() => expect(listOnionLabels()).toEqual(['Onion · 1', 'Onion · 2']));

  await press('Onion · 1');
  await screen.findByRole('checkbox', { checked: true });
  await press('Clear checked');
  await waitFor(() => expect(listOnionLabels()).toEqual(['Onion · 2']));

  await pressBack();
  await press('Fridge Match');
  expect(await screen.findByText('What’s in your fridge?')).toBeOnTheScreen();
});
