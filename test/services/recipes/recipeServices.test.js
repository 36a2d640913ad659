import { addGroceryItems } from '../../../database/groceryRepository';
import { countRecipes, listRecipes, saveFavourite } from '../../../database/recipeRepository';
import { createRecipeServices } from '../../../services/recipes/createRecipeServices';
import { createMeal } from '../../fakes/mealDb/inventedMeals';
import { createTestDevice } from '../../support/createTestDevice';
import { openTestDatabase } from '../../support/openTestDatabase';

const DAY_MS = 24 * 60 * 60 * 1000;

let device;
let database;
let services;
let mealDb;

const createServicesWithKey = (mealDbApiKey) =>
  createRecipeServices({
    adapters: { ...device.adapters, buildSettings: { mealDbApiKey } },
    database,
  });

const findMeal = (name) => mealDb.meals.find(({ strMeal }) => strMeal === name);

const listNames = async (filter = {}) =>
  (await listRecipes(database, filter, { offset: 0, limit: 100 })).map(({ name }) => name);

const syncAfterDays = (dayCount) => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + dayCount * DAY_MS);
  device.requestedUrls.length = 0;
  return services.catalog.syncRecipes();
};

const overrideLetter = (letter, respond) =>
  mealDb.setOverride((request, response, next) =>
    request.query.f === letter ? respond(response) : next(),
  );

beforeEach(async () => {
  device = await createTestDevice();
  database = await openTestDatabase();
  services = createServicesWithKey(device.adapters.buildSettings.mealDbApiKey);
  mealDb = device.fakes.mealDb;
});

afterEach(async () => {
  jest.restoreAllMocks();
  await services.stop();
  await database.close();
  await device.dispose();
});

describe('sync', () => {
  test('the first sync caches every recipe with 26 letter requests and one ingredient request', async () => {
    await services.catalog.syncRecipes();

    expect(await countRecipes(database)).toBe(mealDb.meals.length);
    expect(device.requestedUrls).toHaveLength(27);
  });

  test.each([
    [6, 0],
    [8, 27],
    [-1, 27],
  ])('%i days after a sync, the next makes %i requests', async (dayCount, expectedCount) => {
    await services.catalog.syncRecipes();

    await syncAfterDays(dayCount);

    expect(device.requestedUrls).toHaveLength(expectedCount);
  });

  test.each([
    ['status 500', true, (response) => response.sendStatus(500)],
    ['an HTML page with status 200', true, (response) => response.send('<html>Sign in</html>')],
    ['null meals', false, (response) => response.json({ meals: null })],
    ['a string for meals', false, (response) => response.json({ meals: 'no data found' })],
    ['malformed meals', false, (response) => response.json({ meals: [null, 7, { idMeal: 1 }] })],
  ])('a letter that answers %s loses nothing (failure: %s)', async (_, isFailure, respond) => {
    await services.catalog.syncRecipes();
    overrideLetter('s', respond);

    await syncAfterDays(8);

    expect(await countRecipes(database)).toBe(mealDb.meals.length);
    expect(services.catalog.store.getState().error !== null).toBe(isFailure);
  });

  test('the sync after a failure requests only the failed letter', async () => {
    overrideLetter('s', (response) => response.sendStatus(500));
    await services.catalog.syncRecipes();
    mealDb.setOverride(null);

    await syncAfterDays(0);

    expect(device.requestedUrls).toEqual([
      'https://www.themealdb.com/api/json/v1/1/search.php?f=s',
    ]);
  });

  test('an update of a recipe keeps it a favourite', async () => {
    await services.catalog.syncRecipes();
    const meal = findMeal('Shakshuka');
    await saveFavourite(database, { mealId: meal.idMeal, isFavourite: true });
    mealDb.meals.push({ ...meal, strMeal: 'Shakshouka' });

    await syncAfterDays(8);

    expect(await listNames({ isFavouriteOnly: true })).toEqual(['Shakshouka']);
  });

  test('a rejected key appears nowhere in the error', async () => {
    services = createServicesWithKey('9876501');

    await services.catalog.syncRecipes();

    const { error } = services.catalog.store.getState();
    expect(error.message).toContain('404');
    expect(require('node:util').inspect(error, { depth: null })).not.toContain('9876501');
  });
});

describe('requests between syncs', () => {
  test.each([{ searchText: 'kebab' }, { category: 'Side' }, { area: 'Norway' }])(
    'the filter %j caches a recipe that is newer than the sync',
    async (filter) => {
      await services.catalog.syncRecipes();
      mealDb.meals.push(createMeal({ name: 'Kebab' }, 101));

      await services.catalog.fetchMatchingRecipes(filter);

      expect(await listNames(filter)).toContain('Kebab');
    },
  );

  test('an uncached recipe is looked up by its id', async () => {
    const recipe = await services.catalog.loadRecipe(findMeal('Shakshuka').idMeal);

    expect(recipe).toMatchObject({ name: 'Shakshuka', area: 'Tunisia', baseServings: 4 });
    expect(recipe.ingredients).toHaveLength(5);
  });

  test('an image on another host is dropped', async () => {
    const meal = { ...createMeal({ name: 'Kebab' }, 101), strMealThumb: 'https://other.invalid/a' };
    mealDb.meals.push(meal);

    expect((await services.catalog.loadRecipe(meal.idMeal)).thumbUrl).toBeNull();
  });
});

test.each([
  ['SHAKSHÚKA', ['Shakshuka']],
  ['lemon', ['Chicken with Lemon and Thyme', 'Lemon Posset']],
  ['mint pea', ['Pea and Mint Soup']],
  ['%', []],
  ["' OR 1=1 --", []],
])('the search text %j finds %j', async (searchText, expectedNames) => {
  await services.catalog.syncRecipes();

  expect(await listNames({ searchText })).toEqual(expectedNames);
});

describe('images', () => {
  test('an image is downloaded once', async () => {
    const url = findMeal('Shakshuka').strMealThumb;

    await services.images.loadImage(url);
    const path = await services.images.loadImage(url);

    expect(await device.adapters.appFiles.exists(path)).toBe(true);
    expect(device.requestedUrls).toEqual([url]);
  });

  test('an image that is no longer shown is not requested', async () => {
    const controller = new AbortController();
    const loading = services.images.loadImage(
      findMeal('Shakshuka').strMealThumb,
      controller.signal,
    );

    controller.abort();

    await expect(loading).rejects.toThrow('cancelled');
    expect(device.requestedUrls).toEqual([]);
  });
});

describe('clearCache', () => {
  beforeEach(() => services.catalog.syncRecipes());

  test('keeps only the recipes that a favourite, the grocery list or a timer refers to', async () => {
    await saveFavourite(database, { mealId: findMeal('Island Salad').idMeal, isFavourite: true });
    await addGroceryItems(database, {
      entries: [{ name: 'Lemons', quantityText: '2' }],
      recipe: { mealId: findMeal('Lemon Posset').idMeal, name: 'Lemon Posset' },
    });
    const mealId = findMeal('Shakshuka').idMeal;
    await services.timers.startTimer({ label: 'Shakshuka', durationSec: 60, mealId });

    await services.clearCache();

    expect(await listNames()).toEqual(['Island Salad', 'Lemon Posset', 'Shakshuka']);
  });

  test('deletes the images of the deleted recipes only', async () => {
    const keptPath = await services.images.loadImage(findMeal('Island Salad').strMealThumb);
    const deletedPath = await services.images.loadImage(findMeal('Shakshuka').strMealThumb);
    await saveFavourite(database, { mealId: findMeal('Island Salad').idMeal, isFavourite: true });

    await services.clearCache();

    expect(await device.adapters.appFiles.exists(keptPath)).toBe(true);
    expect(await device.adapters.appFiles.exists(deletedPath)).toBe(false);
  });

  test('lets the next sync refill the cache', async () => {
    await services.clearCache();

    await services.catalog.syncRecipes();

    expect(await countRecipes(database)).toBe(mealDb.meals.length);
  });
});
