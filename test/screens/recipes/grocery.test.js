import { screen, waitFor } from '@testing-library/react-native';

import QrCode from '../../../components/QrCode';
import { addGroceryItems } from '../../../database/groceryRepository';
import {
  addRecipeToList,
  listGroceryLabels,
  openRecipe,
  startRecipes,
} from '../../support/recipeActions';
import { setUpApp } from '../../support/setUpApp';
import { findControl, press, pressBack, typeText } from '../../support/userActions';

const startApp = setUpApp();

const openList = async (entries, layout) => {
  const device = await startRecipes(startApp, [], {
    layout,
    prepare: ({ services }) => addGroceryItems(services.database, { entries }),
  });
  await press(/^Grocery List/);
  return device;
};

const RICE = { name: 'Rice', quantityText: '1 kg' };
const MILK = { name: 'Milk', quantityText: '' };

test('the list receives the scaled amount (mealie#1820)', async () => {
  await startRecipes(startApp, ['Weekend Pancakes']);

  await addRecipeToList('Weekend Pancakes', { extraServingCount: 2 });
  await press(/^Grocery List/);

  expect(await findControl('Flour · 300g')).toBeOnTheScreen();
});

test('butter listed as 6, 4 and 4 tablespoons is one row of 14 (TandoorRecipes#3401)', async () => {
  await startRecipes(startApp, ['Buttermilk Biscuits']);

  await addRecipeToList('Buttermilk Biscuits');
  await press(/^Grocery List/);

  await findControl(/^Butter · /);
  expect(listGroceryLabels().filter((label) => label.startsWith('Butter · '))).toEqual([
    'Butter · 14 tablespoons',
  ]);
});

test('an amount edited to "0,5 kg" is kept as typed (TandoorRecipes#4161)', async () => {
  await openList([RICE]);

  await press('Edit Rice');
  await typeText('Amount (optional)', '0,5 kg');
  await press('Save');

  expect(await findControl('Rice · 0,5 kg')).toBeOnTheScreen();
});

test('adding a recipe again asks first, then adds to its amounts', async () => {
  await startRecipes(startApp, ['Shakshuka']);
  await addRecipeToList('Shakshuka');
  await findControl('Grocery List · 5');
  await openRecipe('Shakshuka');

  await press('Add to Grocery List');
  await press('Add again');
  await pressBack();
  await press(/^Grocery List/);

  expect(await findControl('Eggs · 8')).toBeOnTheScreen();
});

test('Combined adds up an ingredient across recipes', async () => {
  await startRecipes(startApp, ['Shakshuka', 'Weekend Pancakes']);
  await addRecipeToList('Shakshuka');
  await addRecipeToList('Weekend Pancakes');
  await press(/^Grocery List/);

  await press('Combined');

  expect(await findControl('Eggs · 6')).toBeOnTheScreen();
});

test('Undo puts a deleted item back at its index', async () => {
  await openList([RICE, MILK]);
  await press('Delete Rice');
  await waitFor(() => expect(listGroceryLabels()).toEqual(['Milk']));

  await press('Undo');

  await waitFor(() => expect(listGroceryLabels()).toEqual(['Rice · 1 kg', 'Milk']));
});

test('an item without a name is refused beside its field', async () => {
  await openList([]);
  await press('Add item');

  await press('Save');

  expect(screen.getByText('Type the item’s name.')).toBeOnTheScreen();
});

test('Back asks before it discards typed text', async () => {
  await openList([]);
  await press('Add item');
  await typeText('Item', 'Candles');

  await pressBack();
  await press('Cancel');

  expect(screen.getByLabelText('Item')).toHaveDisplayValue('Candles');
});

test('a phone shares the list as plain text', async () => {
  const { adapters } = await openList([RICE, MILK], 'phone');
  await findControl('Milk');

  await press('Share list');

  await waitFor(() =>
    expect(adapters.sharing.shareText).toHaveBeenCalledWith('Added by you\n- Rice: 1 kg\n- Milk'),
  );
});

test('a TV pages a long list through several QR codes', async () => {
  await openList(Array.from({ length: 40 }, (_, index) => ({ ...RICE, name: `Rice ${index}` })));
  await findControl('Rice 0 · 1 kg');

  await press('Send to phone');
  expect(screen.UNSAFE_getByType(QrCode).props.text).toMatch(/^Added by you\n- Rice 0: 1 kg\n/);

  await press('Next code');
  expect(screen.UNSAFE_getByType(QrCode).props.text).toMatch(/- Rice 39: 1 kg$/);
});
