import { ROUTES } from '../../../../navigation/routeNames';
import { EMPTY, ISOLATED, LIBRARY, listScenes, OFFLINE } from './listScenes';
import {
  failProviders,
  openRoute,
  press,
  stallProviders,
  waitForControl,
  waitForText,
} from './steps';

const recipes = openRoute(ROUTES.recipesBrowse);
const recipe = [recipes, ...press(/^Apple and Almond Tart/)];

export const RECIPE_SCENES = [
  ...listScenes(EMPTY, {
    'fridge-empty': [openRoute(ROUTES.fridgeMatch), waitForControl('Add ingredients')],
    'grocery-empty': [openRoute(ROUTES.groceryList), waitForText('Your list is empty')],
  }),
  ...listScenes(LIBRARY, {
    recipes: [recipes, waitForControl(/^Apple and Almond Tart/)],
    'recipes-dialog': [recipes, press('Cuisine'), waitForControl('All cuisines')],
    recipe: [recipe, waitForControl('More servings')],
    'cook-mode': [recipe, press('Start cooking'), waitForControl('Next step')],
    fridge: [openRoute(ROUTES.fridgeMatch), waitForControl(/^Add missing to list/)],
    'fridge-dialog': [
      openRoute(ROUTES.fridgeMatch),
      press('Add ingredients'),
      waitForText('Butter'),
    ],
    'grocery-long-text': [openRoute(ROUTES.groceryList), waitForControl('Delete Flour')],
    'grocery-dialog': [openRoute(ROUTES.groceryList), press('Edit Flour'), waitForControl('Save')],
  }),
  ...listScenes(OFFLINE, {
    'recipes-offline': [recipes, waitForText(/offline/i)],
  }),
  ...listScenes(ISOLATED, {
    'cook-mode-timer-dialog': [
      recipe,
      press('Start cooking', 'Start 30 min timer', /^Timer: /),
      waitForControl('Cancel timer'),
    ],
    'recipes-loading': [stallProviders(), recipes, waitForControl('Fridge Match')],
    'recipes-error': [failProviders(), recipes, waitForControl('Retry')],
  }),
];
