import { selectByHash } from '../../utils/selectByHash';

const ITEMS = [0, 1, 2, 3, 4, 5, 6, 7];
const SEEDS = Array.from({ length: 2000 }, (_, index) => `Episode ${index}`);

test('spreads similar seeds evenly over the items', () => {
  const selections = SEEDS.map((seed) => selectByHash(ITEMS, seed, 'scene'));
  const counts = ITEMS.map((item) => selections.filter((selection) => selection === item).length);

  expect(Math.min(...counts)).toBeGreaterThan((0.8 * SEEDS.length) / ITEMS.length);
});

test('selects independently for different salts', () => {
  const pairs = SEEDS.map(
    (seed) => `${selectByHash(ITEMS, seed, 'scene')},${selectByHash(ITEMS, seed, 'palette')}`,
  );

  expect(new Set(pairs).size).toBe(ITEMS.length ** 2);
});
