import { ROUTES } from '../../../../navigation/routeNames';
import { createMeal } from '../../../fakes/mealDb/inventedMeals';
import { EMPTY, ISOLATED, LIBRARY, listScenes, OFFLINE } from './listScenes';
import {
  failProviders,
  fillField,
  openRoute,
  press,
  pressKey,
  resetToHome,
  runByLayout,
  stallProviders,
  waitForControl,
  waitForText,
} from './steps';
import { startRecipeTimer } from './timerSteps';

const LONG_MEAL = createMeal(
  {
    name: 'Slow-Braised Shoulder of Lamb with Preserved Lemon, Green Olives and Saffron Couscous',
    category: 'Miscellaneous',
    country: 'Saint Vincent and the Grenadines',
    ingredients: [
      'Bone-in shoulder of lamb, trimmed of excess fat: 2.5kg/5lb 8oz cut into 5cm pieces',
      'Preserved lemons: 2, rinsed, with the pulp removed and the rind finely sliced',
      'Saffron: A generous pinch',
      'Onions: 3 large',
      'Green olives: 150g',
    ],
    steps: [
      'Brown the lamb in batches for 8 minutes, until it is deeply coloured on every side, then soften the onions in the same pan for 12 minutes, return the meat with the saffron, the preserved lemons and the green olives, cover it with water and leave it to simmer very gently for 2 hours 30 minutes.',
      'Serve.',
    ],
  },
  100,
);
const LONG_MEAL_PARAMS = { mealId: LONG_MEAL.idMeal };

const serveLongMeal = (page) =>
  page.route('**/lookup.php*', (route) => route.fulfill({ json: { meals: [LONG_MEAL] } }));

const closeSheet = runByLayout({ tv: [pressKey('Escape')], phone: press('Close') });
const groceryList = openRoute(ROUTES.groceryList);
const addGroceryItem = [groceryList, press('Add item')];
const recipes = openRoute(ROUTES.recipesBrowse);
const recipe = [recipes, ...press(/^Apple and Almond Tart/)];

export const RECIPE_SCENES = [
  ...listScenes(EMPTY, {
    'fridge-empty': [openRoute(ROUTES.fridgeMatch), waitForControl('Add ingredients')],
    'grocery-empty': [groceryList, waitForText('Your list is empty')],
    'grocery-error-dialog': [addGroceryItem, press('Save'), waitForText('Type the item’s name.')],
  }),
  ...listScenes(LIBRARY, {
    recipes: [recipes, waitForControl(/^Apple and Almond Tart/)],
    'recipes-dialog': [recipes, press('Cuisine'), waitForControl('All cuisines')],
    'recipes-no-results': [
      recipes,
      fillField('Search dishes or ingredients', 'xylophone'),
      waitForText('No recipes found'),
    ],
    'recipes-no-favourites': [recipes, press('Favourites'), waitForText('No favourites yet')],
    recipe: [recipe, waitForControl('More servings')],
    'recipe-dialog': [
      recipe,
      runByLayout({ tv: press('Add to Grocery List'), phone: press('Add to list') }),
      waitForControl('Add again'),
    ],
    'cook-mode': [recipe, press('Start cooking'), waitForControl('Next step')],
    'cook-mode-dialog': [recipe, press('Start cooking', 'Ingredients'), waitForText('Salt')],
    fridge: [openRoute(ROUTES.fridgeMatch), waitForControl(/^Add missing to list/)],
    'fridge-dialog': [
      openRoute(ROUTES.fridgeMatch),
      press('Add ingredients'),
      waitForText('Butter'),
    ],
    'grocery-long-text': [groceryList, waitForControl('Delete Flour')],
    'grocery-combined': [groceryList, press('Combined'), waitForText('Apple and Almond Tart')],
    // A phone opens Android's share sheet instead.
    'grocery-qr-dialog': [
      groceryList,
      waitForControl('Delete Flour'),
      runByLayout({ tv: [press('Send to phone'), waitForText(/^Scan it/)] }),
    ],
    'grocery-dialog': [groceryList, press('Edit Flour'), waitForControl('Save')],
  }),
  ...listScenes(
    { ...EMPTY, exitSteps: press('Discard') },
    {
      'grocery-discard-dialog': [
        addGroceryItem,
        fillField(/^Item/, 'Candles'),
        closeSheet,
        waitForControl('Discard'),
      ],
    },
  ),
  ...listScenes(
    { ...ISOLATED, hasControls: false },
    {
      'recipe-loading': [
        stallProviders(),
        openRoute(ROUTES.recipeDetail, LONG_MEAL_PARAMS),
        (page) => page.getByLabel('Loading').waitFor(),
      ],
    },
  ),
  ...listScenes(OFFLINE, {
    'recipes-offline': [recipes, waitForText(/offline/i)],
  }),
  ...listScenes(ISOLATED, {
    'cook-mode-timer-dialog': [
      startRecipeTimer(),
      press(/^Timer: /),
      waitForControl('Cancel timer'),
    ],
    'cook-mode-last-step': [recipe, press(/^Step 4: /), waitForControl('Finish')],
    'cook-mode-long-text': [
      serveLongMeal,
      openRoute(ROUTES.cookMode, LONG_MEAL_PARAMS),
      waitForControl('Next step'),
    ],
    'recipe-long-text': [
      serveLongMeal,
      openRoute(ROUTES.recipeDetail, LONG_MEAL_PARAMS),
      waitForControl('More servings'),
    ],
    'recipe-error': [
      failProviders(),
      openRoute(ROUTES.recipeDetail, LONG_MEAL_PARAMS),
      waitForControl('Retry'),
    ],
    'recipes-favourites': [
      recipe,
      press('Favourite'),
      waitForControl('Remove from favourites'),
      resetToHome(),
      recipes,
      press('Favourites'),
      waitForText('1 recipe'),
    ],
    'fridge-no-matches': [
      openRoute(ROUTES.fridgeMatch),
      press('Add ingredients'),
      fillField('Search ingredients', 'Durian'),
      press('Add “Durian”'),
      closeSheet,
      waitForText('No recipes use these'),
    ],
    'recipes-loading': [stallProviders(), recipes, waitForControl('Fridge Match')],
    'recipes-error': [failProviders(), recipes, waitForControl('Retry')],
  }),
];
