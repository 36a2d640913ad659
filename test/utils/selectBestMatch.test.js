import { selectBestMatch } from '../../utils/selectBestMatch';

const createCandidates = (...rows) =>
  rows.map(([title, year, voteCount = 100, originalTitle = title], id) => ({
    id,
    title,
    originalTitle,
    year,
    voteCount,
  }));

const selectIndex = (title, year, ...rows) =>
  selectBestMatch({ title, year }, createCandidates(...rows))?.id ?? null;

test.each([
  ['Amelie', 'Amélie'],
  ['Ame\u0301lie', 'Amélie'],
  ['Oceans Eleven', 'Ocean’s Eleven'],
  ['Mission Impossible', 'Mission: Impossible'],
  ['WALL-E', 'WALL·E'],
  ['Spiderman', 'Spider-Man'],
  ['ET', 'E.T.'],
  ['Matrix', 'The Matrix'],
  ['Matrix, The', 'The Matrix'],
  ['Fast and Furious', 'Fast & Furious'],
  ['Rocky 2', 'Rocky II'],
  ['The Godfather 2', 'The Godfather Part II'],
  ['12 Monkeys', 'Twelve Monkeys'],
  ['Alien 3', 'Alien³'],
  ['БРАТ', 'Брат'],
  ['君の名は', '君の名は。'],
])('"%s" matches "%s"', (title, candidateTitle) => {
  expect(selectIndex(title, 2000, [candidateTitle, 2000])).toBe(0);
});

test.each([
  ['Face', 'Face/Off'],
  ['Rocky', 'Rocky II'],
  ['Rocky 2', 'Rocky III'],
  ['Alien', 'Aliens'],
  ['Drop 01', 'The Last Drop'],
  ['Брат', 'Брат 2'],
  ['七人の侍', '用心棒'],
  ['???', '!!!'],
])('"%s" does not match "%s"', (title, candidateTitle) => {
  expect(selectIndex(title, 2000, [candidateTitle, 2000])).toBeNull();
});

test('an original title matches', () => {
  expect(selectIndex('七人の侍', 1954, ['Seven Samurai', 1954, 100, '七人の侍'])).toBe(0);
});

test('the exact title wins over a better-known longer one', () => {
  expect(selectIndex('Face', 1997, ['Face/Off', 1997, 5000], ['Face', 1997, 40])).toBe(1);
});

test('the title with the same article wins', () => {
  expect(selectIndex('The Host', 2013, ['Host', 2013, 900], ['The Host', 2013, 90])).toBe(1);
});

test('the year tells a remake from its original', () => {
  expect(selectIndex('White Noise', 2022, ['White Noise', 2019, 900], ['White Noise', 2022])).toBe(
    1,
  );
});

test('the exact year wins over an adjacent one', () => {
  expect(selectIndex('Drift', 2010, ['Drift', 2011, 900], ['Drift', 2010])).toBe(1);
});

test.each([
  [2009, 0],
  [2011, 0],
  [2012, null],
  [null, null],
])('for a file of 2010, a candidate of %s gives index %s', (year, expectedIndex) => {
  expect(selectIndex('Drift', 2010, ['Drift', year])).toBe(expectedIndex);
});

test('without a year, a well-known title wins over an obscure namesake', () => {
  expect(selectIndex('Heat', null, ['Heat', 1972, 30], ['Heat', 1995, 7000])).toBe(1);
});

test('without a year, a film and its remake give no match', () => {
  expect(selectIndex('Dune', null, ['Dune', 2021, 9000], ['Dune', 1984, 3000])).toBeNull();
});

test('two equally known titles of one year give no match', () => {
  expect(selectIndex('Home', 2015, ['Home', 2015, 12], ['Home', 2015, 10])).toBeNull();
});

test('no candidates give no match', () => {
  expect(selectIndex('Home', 2015)).toBeNull();
});
