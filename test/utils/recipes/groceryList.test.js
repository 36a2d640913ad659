import { addQuantities } from '../../../utils/recipes/addQuantities';
import {
  combineAcrossSources,
  formatSections,
  mergeItems,
  splitIntoPages,
} from '../../../utils/recipes/groceryList';

const createItem = (name, quantityText, fields) => ({
  id: name + quantityText,
  name,
  quantityText,
  sourceMealId: null,
  sourceName: null,
  isChecked: false,
  ...fields,
});

test.each([
  ['1 tbsp', '2 Tablespoons', '3 Tablespoons'],
  ['1 clove', '2 cloves', '3 cloves'],
  ['0,5 kg', '1 kg', '1.5 kg'],
  ['1kg', '5g', '1005g'],
  ['½', '1', '1.5'],
  ['1 chopped', '2 finely sliced', '3'],
  ['1 clove crushed', '1 clove crushed', '2 clove crushed'],
  ['1 large', '2 small', '1 large + 2 small'],
  ['2 tbsp', '50g', '2 tbsp + 50g'],
  ['2 tbsp + 50g', '25g', '2 tbsp + 75g'],
  ['1 T', '1 t', '1 T + 1 t'],
  ['2 x 400g', '2 x 400g', '2 x 400g + 2 x 400g'],
  ['2%', '2%', '2% + 2%'],
  ['Pinch', 'Pinch', 'Pinch + Pinch'],
  ['To taste', 'to taste', 'To taste'],
  ['', '2', '2'],
])('%j and %j add up to %j', (first, second, expectedText) => {
  expect(addQuantities(first, second)).toBe(expectedText);
});

test('merging into a checked item unchecks it', () => {
  const items = [createItem('Eggs', '2', { isChecked: true }), createItem('egg', '1')];

  expect(mergeItems(items)).toMatchObject([{ name: 'Eggs', quantityText: '3', isChecked: false }]);
});

test('the combined view leaves a checked amount out of what remains to buy', () => {
  const items = [
    createItem('Onion', '1', { sourceMealId: '1', isChecked: true }),
    createItem('Onion', '2', { sourceMealId: '2' }),
    createItem('Onions', '4'),
  ];

  expect(formatSections(combineAcrossSources(items, 'Manual'))).toBe('- Onion: 6');
});

test('pages hold every line whole and in order', () => {
  const lines = Array.from({ length: 200 }, (_, index) => `- Crème fraîche ${index}: 200ml`);

  const pages = splitIntoPages(lines.join('\n'));

  expect(Math.max(...pages.map((page) => page.length))).toBeLessThanOrEqual(500);
  expect(pages.flatMap((page) => page.split('\n'))).toEqual(lines);
});
