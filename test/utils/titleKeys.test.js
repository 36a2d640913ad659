import { getComparableTitle, getSortTitle } from '../../utils/titleKeys';

test.each([
  ['Amélie', 'AME\u0301LIE'],
  ["Ocean's Eleven", 'Oceans Eleven'],
  ['Spider-Man: Home', 'spider man home'],
  ['Straße', 'Strasse'],
])('%s compares equal to %s', (first, second) => {
  expect(getComparableTitle(first)).toBe(getComparableTitle(second));
});

test('titles made only of punctuation stay different', () => {
  expect(getComparableTitle('!!!')).not.toBe(getComparableTitle('+'));
});

test.each([
  ['Rocky 2', 'Rocky 10'],
  ['The Abyss', 'Brazil'],
  ['Zulu', 'Ёлки'],
  ['apple', 'Banana'],
  ['Ørnen', 'Paris'],
])('%s sorts before %s', (first, second) => {
  expect(getSortTitle(first) < getSortTitle(second)).toBe(true);
});

test.each([
  ['1917', '#'],
  ['★', '#'],
  ['(Untitled)', 'u'],
  ['The', 't'],
  ['Die Hard', 'd'],
  ['Йода', 'й'],
  ['기생충', '기'],
])('the sort key of %s starts with %s', (title, expectedInitial) => {
  expect(getSortTitle(title)[0]).toBe(expectedInitial);
});
