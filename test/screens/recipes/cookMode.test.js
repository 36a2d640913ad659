import { screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';

import { openRecipe, startRecipes } from '../../support/recipeActions';
import { setUpApp } from '../../support/setUpApp';
import { findControl, press, queryControl } from '../../support/userActions';

jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const startApp = setUpApp();

const startCooking = async () => {
  const device = await startRecipes(startApp, ['Shakshuka']);
  await openRecipe('Shakshuka');
  await press('Start cooking');
  await screen.findByText('Step 1 of 4');
  return device;
};

test('cook mode keeps the screen awake, and Recipe Detail does not', async () => {
  useKeepAwake.mockClear();
  await startRecipes(startApp, ['Shakshuka']);
  await openRecipe('Shakshuka');
  expect(useKeepAwake).not.toHaveBeenCalled();

  await press('Start cooking');
  await screen.findByText('Step 1 of 4');

  expect(useKeepAwake).toHaveBeenCalled();
});

test('the step is remembered after a restart', async () => {
  const { restart } = await startCooking();
  await press('Next step');
  await screen.findByText('Step 2 of 4');

  await restart();
  await press('Recipes');
  await openRecipe('Shakshuka');
  await press('Resume at step 2');

  expect(await screen.findByText('Step 2 of 4')).toBeOnTheScreen();
});

test('Finish forgets the step', async () => {
  await startRecipes(startApp, ['Shakshuka']);
  await openRecipe('Shakshuka');
  await press(/^Step 4: /);

  await press('Finish');

  expect(await findControl('Start cooking')).toBeOnTheScreen();
});

test('timers of two steps run together', async () => {
  await startCooking();

  await press('Next step');
  await press('Start 10 min timer');
  await press('Next step');
  await press('Start 6 min timer');

  expect(await findControl('Timer: Shakshuka · Step 3 · 6 min')).toBeOnTheScreen();
  expect(await findControl('Timer: Shakshuka · Step 2 · 10 min')).toBeOnTheScreen();
});

test('a finished timer covers the screen until it is dismissed', async () => {
  await startCooking();
  await press('Next step');
  await press('Start 10 min timer');
  await findControl(/^Timer: /);

  const getRealTime = Date.now;
  const clock = jest.spyOn(Date, 'now').mockImplementation(() => getRealTime() + 600_000);
  await screen.findByText('Time’s up');
  expect(queryControl('Previous')).toBeNull();

  await press('Done');
  expect(await findControl('Previous')).toBeOnTheScreen();
  clock.mockRestore();
});
