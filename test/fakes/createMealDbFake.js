import express from 'express';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { getComparableTitle } from '../../utils/titleKeys';
import { drawDish } from './mealDb/drawDish';
import { INVENTED_MEALS } from './mealDb/inventedMeals';

const HOST = '/www.themealdb.com';
const SEARCH_RESULT_LIMIT = 25;
const ERROR_PAGE = '<!DOCTYPE html><html><body><h1>Not Found</h1></body></html>';

const loadMeals = () =>
  process.env.SNUG_MEALS_FILE
    ? JSON.parse(readFileSync(process.env.SNUG_MEALS_FILE, 'utf8')).meals
    : [...INVENTED_MEALS];

const listIngredientNames = (meal) =>
  Object.entries(meal)
    .filter(([field, name]) => field.startsWith('strIngredient') && name?.trim())
    .map(([, name]) => name);

/**
 * TheMealDB with invented recipes, or with the dump in SNUG_MEALS_FILE. A test can change `meals`,
 * and `setOverride(handler)` answers API requests first; the handler may call `next`.
 */
export const createMealDbFake = () => {
  const meals = loadMeals();
  const router = express.Router();
  let override = null;

  const endpoints = {
    'search.php': ({ f, s = '' }) =>
      f
        ? meals.filter(({ strMeal }) => getComparableTitle(strMeal).startsWith(f))
        : meals
            .filter(({ strMeal }) => strMeal.toLowerCase().includes(s.toLowerCase()))
            .slice(0, SEARCH_RESULT_LIMIT),
    'lookup.php': ({ i }) =>
      /^\d+$/.test(i) ? meals.filter(({ idMeal }) => idMeal === i) : 'Invalid ID',
    'filter.php': ({ c, a }) =>
      meals
        .filter(({ strCategory, strArea }) => (c ? strCategory === c : strArea === a))
        .map(({ idMeal, strMeal, strMealThumb }) => ({ idMeal, strMeal, strMealThumb })),
    'list.php': () =>
      [...new Set(meals.flatMap(listIngredientNames))].map((strIngredient, index) => ({
        idIngredient: String(index + 1),
        strIngredient,
        strDescription: null,
        strType: null,
      })),
  };

  router.use(`${HOST}/api`, (request, response, next) =>
    override ? override(request, response, next) : next(),
  );
  Object.entries(endpoints).forEach(([endpoint, findMeals]) =>
    router.get(`${HOST}/api/json/v1/1/${endpoint}`, (request, response) => {
      const result = findMeals(request.query);
      response.json({ meals: result.length > 0 ? result : null });
    }),
  );
  router.get(`${HOST}/images/media/meals/:fileName`, async (request, response) =>
    response.type('jpeg').send(await drawDish(path.parse(request.params.fileName).name)),
  );
  router.use(HOST, (_request, response) => response.status(404).send(ERROR_PAGE));

  return {
    router,
    meals,
    setOverride: (handler) => {
      override = handler;
    },
  };
};
