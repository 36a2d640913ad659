import { listMissingIngredients, rankRecipes } from '../../utils/rankRecipes';
import { NAME_ALIASES } from '../../utils/recipes/ingredientVocabulary';
import { sortIngredientsByUse } from '../../utils/recipes/sortIngredientsByUse';

const createRecipe = (...names) => ({ ingredients: names.map((name) => ({ name })) });

const isMatch = (fridgeName, ingredientName) =>
  rankRecipes([fridgeName], [createRecipe(ingredientName)]).length === 1;

test.each([
  ['Egg', 'EGGS'],
  ['egg', 'Free-range eggs, beaten'],
  ['eggs', 'Egg Yolks'],
  ['tomato', 'Cherry Tomatoes'],
  ['bay leaf', 'Bay Leaves'],
  ['chili', 'Red Chillies'],
  ['gruyere', 'Gruyère Cheese'],
  ['chicken', 'Chicken Thighs'],
  ['chicken thighs', 'Chicken'],
  ['garlic', 'Garlic Clove'],
  ['butter', 'Unsalted Butter'],
  ['flour', 'All-Purpose Flour'],
  ['aubergine', 'Egg Plants'],
  ['scallion', 'Spring Onions'],
  ['ground beef', 'Lean Minced Beef'],
  ['shrimp', 'Raw King Prawns'],
  ['oil', 'Extra Virgin Olive Oil'],
  ['pasta', 'Spaghetti'],
  ['capsicum', 'Red Pepper'],
])('%s finds %s', (fridgeName, ingredientName) => {
  expect(isMatch(fridgeName, ingredientName)).toBe(true);
});

test.each([
  ['Egg', 'Egg Plants'],
  ['egg', 'Egg Noodles'],
  ['egg yolk', 'Eggs'],
  ['chicken', 'Chicken Stock'],
  ['chicken', 'Chicken Stock Cube'],
  ['chicken breast', 'Chicken Thighs'],
  ['beef', 'Beef Tomatoes'],
  ['butter', 'Peanut Butter'],
  ['butter', 'Butter Beans'],
  ['milk', 'Coconut Milk'],
  ['rice', 'Rice Vinegar'],
  ['cream', 'Cream of Tartar'],
  ['pepper', 'Red Pepper'],
  ['cloves', 'Garlic Clove'],
  ['oil', 'Boiling Water'],
  ['pea', 'Peanuts'],
  ['potato', 'Sweet Potatoes'],
  ['lime', 'Lime Leaves'],
  [' ', ''],
])('%j does not find %j', (fridgeName, ingredientName) => {
  expect(isMatch(fridgeName, ingredientName)).toBe(false);
});

test('every alias finds the name that it stands for', () => {
  expect([...NAME_ALIASES].filter(([alias, name]) => !isMatch(alias, name))).toEqual([]);
});

test('orders by most matches, then fewest missing, and omits recipes with no match', () => {
  const omelette = createRecipe('Eggs', 'Butter');
  const quiche = createRecipe('Eggs', 'Onion', 'Flour', 'Cream');
  const frittata = createRecipe('Eggs', 'Onions', 'Potatoes');

  expect(
    rankRecipes(['egg', 'onion'], [omelette, createRecipe('Bread'), quiche, frittata]),
  ).toEqual([
    { recipe: frittata, matchCount: 2, missingCount: 1 },
    { recipe: quiche, matchCount: 2, missingCount: 2 },
    { recipe: omelette, matchCount: 1, missingCount: 1 },
  ]);
});

test('a repeated ingredient counts once, in the fridge and in the recipe', () => {
  const recipe = createRecipe('Butter', 'Melted Butter', 'Sugar', 'sugar');

  expect(rankRecipes(['Butter', 'butter'], [recipe])).toEqual([
    { recipe, matchCount: 1, missingCount: 1 },
  ]);
});

test('the missing ingredients keep their repeats, so that no amount is lost', () => {
  expect(listMissingIngredients(['egg'], createRecipe('Sugar', 'Eggs', 'Sugar'))).toEqual([
    { name: 'Sugar' },
    { name: 'Sugar' },
  ]);
});

test('ingredient chips are ordered by use, with one chip for each name', () => {
  const recipes = [createRecipe('Eggs', 'Salt'), createRecipe('egg')];

  const chips = sortIngredientsByUse(['Saffron', 'Salt', 'Egg', 'Eggs'], recipes);

  expect(chips.map(({ name }) => name)).toEqual(['Egg', 'Salt', 'Saffron']);
});
