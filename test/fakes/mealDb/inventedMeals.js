import recipes from './recipes.json';

const SLOT_COUNT = 20;
const FIRST_MEAL_ID = 60001;

// The provider's instructions come in each of these styles.
const STEP_FORMATS = [
  (step) => step,
  (step, number) => `step ${number}\r\n${step}`,
  (step, number) => `${number}. ${step}`,
  (step) => `▢\r\n${step}`,
];

const getImageName = (name) => name.toLowerCase().replace(/\W/g, '');

/** Returns a meal in the provider's shape. Each of `ingredients` is "name: measure". */
export const createMeal = (
  { name, category = 'Side', country = 'Norway', ingredients = [], steps = [] },
  index,
) => ({
  idMeal: String(FIRST_MEAL_ID + index),
  strMeal: name,
  strCategory: category,
  strArea: index % 4 === 0 ? null : country,
  strCountry: country,
  strInstructions: steps
    .map((step, stepIndex) => STEP_FORMATS[index % STEP_FORMATS.length](step, stepIndex + 1))
    .join('\r\n\r\n'),
  strMealThumb: `https://www.themealdb.com/images/media/meals/${getImageName(name)}.jpg`,
  ...Object.fromEntries(
    Array.from({ length: SLOT_COUNT }).flatMap((_, slotIndex) => {
      const emptySlot = slotIndex % 2 === 0 ? ['', ' '] : [null, null];
      const [ingredient, measure] = ingredients[slotIndex]?.split(': ') ?? emptySlot;
      return [
        [`strIngredient${slotIndex + 1}`, ingredient],
        [`strMeasure${slotIndex + 1}`, measure],
      ];
    }),
  ),
});

export const INVENTED_MEALS = recipes.map(createMeal);

/** A dish is its base colour, then its toppings. */
export const DISHES_BY_IMAGE_NAME = new Map(
  recipes.map(({ name, dish }) => [getImageName(name), dish.split(' ')]),
);
