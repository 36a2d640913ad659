import fc from 'fast-check';

import { scaleMeasure } from '../../utils/scaleMeasure';

const PROPERTY_OPTIONS = { seed: 5, numRuns: 300 };

const DOUBLED_BY_KIND = {
  'a fraction': { '1/2 tsp': '1 tsp', '⅞ cup': '1.75 cup', '1⁄3': '0.67', '¹⁄₈': '0.25' },
  'a mixed number': {
    '1 1/4 cups': '2.5 cups',
    '1½kg': '3kg',
    '2-1/2 cups': '5 cups',
    '1-⅓ cups': '2.67 cups',
    '1 and 1/8 cup': '2.25 cup',
  },
  'a decimal': { '.5 cup': '1 cup', '1,5 kg': '3 kg', '1,250 kg': '2.5 kg', '0,125 l': '0.25 l' },
  'a thousands separator': { '1,250 g': '2500 g', '1.500 ml': '3000 ml', '1 000 g': '2000 g' },
  'a range': {
    '2-3 tbsp': '4-6 tbsp',
    '2 – 3': '4 – 6',
    '1/2 to 1 tsp': '1 to 2 tsp',
    '2 or 3': '4 or 6',
    '100g-150g': '200g-300g',
    '1-1½': '2-3',
    '400-500g pack': '800-1000g pack',
  },
  'a second unit': {
    '175g/6oz': '350g/12oz',
    '400g can (14oz)': '800g can (28oz)',
    '650g/1lb 7 oz': '1300g/2lb 14 oz',
    '8 ounces (230 grams)': '16 ounces (460 grams)',
    '4 (650g)': '8 (1300g)',
    '1 (about 200g)': '2 (about 400g)',
    '1 cup plus 2 tbsp': '2 cup plus 4 tbsp',
  },
  'a number that does not lead': {
    'Juice of 1': 'Juice of 2',
    '70% cocoa, 100g': '70% cocoa, 200g',
  },
  'a number word': {
    Half: '1',
    'Zest of one': 'Zest of 2',
    'half a cup': '1 cup',
    'one and a half cups': '3 cups',
  },
  'a count but not its pack size': {
    '2 x 400g/14oz tins': '4 x 400g/14oz tins',
    '3 400g Cans': '6 400g Cans',
    '1 (400g) tin': '2 (400g) tin',
    '2 cans (400g)': '4 cans (400g)',
    '1 – 14-ounce can': '2 – 14-ounce can',
    '2 - 400g tins': '4 - 400g tins',
    '4 fillets (150g each)': '8 fillets (150g each)',
  },
  'an amount but not a size, temperature, time or percentage': {
    '2kg cut into 3cm cubes': '4kg cut into 3cm cubes',
    '1 large (2-inch) piece': '2 large (2-inch) piece',
    '250ml (40°C)': '500ml (40°C)',
    '1 cup (105-115F)': '2 cup (105-115F)',
    '200g (70%)': '400g (70%)',
    '1 lb 80/20': '2 lb 80/20',
    '1 tbsp, soaked 10 minutes': '2 tbsp, soaked 10 minutes',
  },
};

describe.each(Object.entries(DOUBLED_BY_KIND))('scales %s', (_, expectedTexts) => {
  test.each(Object.entries(expectedTexts))('%s doubles to %s', (measure, text) => {
    expect(scaleMeasure(measure, 2)).toEqual({ text, hasQuantity: true });
  });
});

test.each(['', 'Pinch', 'To taste', '3rd', 'cut in half', 'cut into 2-3cm cubes', '180C', '2%'])(
  '%j has no quantity and is unchanged',
  (measure) => {
    expect(scaleMeasure(measure, 2)).toEqual({ text: measure, hasQuantity: false });
  },
);

test.each([
  ['1/8 teaspoon', 2, '0.06 teaspoon', 'mealie#7074'],
  ['0.2 tbsp', 12, '0.6 tbsp', 'mealie#3830'],
  ['1.5kg', 8, '3kg', 'mealie#2506'],
  ['0.67 cup', 6, '1.01 cup', 'half up'],
])('%s at %i servings is %s (%s)', (measure, servings, expectedText) => {
  expect(scaleMeasure(measure, servings / 4).text).toBe(expectedText);
});

describe('properties', () => {
  const servings = fc.integer({ min: 1, max: 24 });
  const anyMeasure = fc.string({
    unit: fc.constantFrom(...'0123456789½⅓/⁄.,-– ()x%', 'g', ' cup', 'half', ' to ', '🥕'),
  });

  test('factor 1 leaves any text unchanged', () => {
    fc.assert(
      fc.property(anyMeasure, (measure) => scaleMeasure(measure, 1).text === measure),
      PROPERTY_OPTIONS,
    );
  });

  test('no text scales to an invalid number', () => {
    fc.assert(
      fc.property(anyMeasure, servings, (measure, count) => {
        expect(scaleMeasure(measure, count / 4).text).not.toMatch(/NaN|Infinity|undefined/);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('an amount is multiplied and rounded half up, with a decimal point or comma', () => {
    const hundredths = fc.integer({ min: 1, max: 99_999 });
    fc.assert(
      fc.property(hundredths, fc.constantFrom('.', ','), servings, (amount, separator, count) => {
        fc.pre(count !== 4);
        const measure = `${(amount / 100).toFixed(2).replace('.', separator)} kg`;
        const expectedHundredths = Math.floor((amount * count + 2) / 4);
        expect(scaleMeasure(measure, count / 4).text).toBe(`${expectedHundredths / 100} kg`);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
