import { findDurations } from '../../../utils/recipes/findDurations';
import { listMentionedIngredients } from '../../../utils/recipes/ingredientNames';
import { splitIntoSteps } from '../../../utils/recipes/splitIntoSteps';

describe('splitIntoSteps', () => {
  test.each([
    'step 1\r\nChop.\r\n\r\nSTEP 2\r\nFry.',
    '1. Chop.\n02.Fry.',
    '* Chop.\n**Fry**.',
    '1)\tChop.\r2) Fry.',
    '1\r\nChop.\r\n2 Fry.',
    'Instructions\n▢\nChop.\n\u200b\n▢ Fry.',
  ])('removes the numbering and marks of %j', (instructions) => {
    expect(splitIntoSteps(instructions)).toEqual(['Chop.', 'Fry.']);
  });

  test.each(['2 eggs go in last.', '1.5 litres is enough.', '1 Cup of water goes in.'])(
    'keeps the amount that starts %j',
    (step) => {
      expect(splitIntoSteps(step)).toEqual([step]);
    },
  );

  test('joins a heading to the step after it', () => {
    expect(splitIntoSteps('STEP 1 - Sauce\nMelt the butter.')).toEqual(['Sauce\nMelt the butter.']);
  });

  test('splits a long paragraph between sentences', () => {
    const sentence = `Stir ${'and stir '.repeat(20)}again.`;

    expect(splitIntoSteps(`${sentence} ${sentence}`)).toEqual([sentence, sentence]);
  });
});

test.each([
  ['Simmer for 10 minutes.', [600]],
  ['Bake 35–40 mins at 180C.', [2100]],
  ['Cook for 1 hr 30 mins.', [5400]],
  ['Cook for 1½ hours.', [5400]],
  ['Cook for 45 minutes to 1 hour.', [2700]],
  ['Leave for half an hour.', [1800]],
  ['Leave for an hour and a half.', [5400]],
  ['Fry for two minutes, turn, fry 2 more minutes, then rest 30 seconds.', [120, 30]],
  ['Add 2 minced cloves and cook for a few minutes.', []],
])('findDurations(%j) is %j', (step, expectedDurationsSec) => {
  expect(findDurations(step)).toEqual(expectedDurationsSec);
});

test('a step mentions an ingredient by its general name', () => {
  const ingredients = [{ name: 'Chicken Thighs' }, { name: 'Olive Oil' }, { name: 'Eggs' }];

  expect(listMentionedIngredients('Boil the chicken.', ingredients)).toEqual([ingredients[0]]);
});
