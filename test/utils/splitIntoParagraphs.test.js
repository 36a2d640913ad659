import { splitIntoParagraphs } from '../../utils/splitIntoParagraphs';

test.each([
  ['at line breaks', 'One.\n\nTwo.', ['One.', 'Two.']],
  ['at the last sentence that fits', 'One. Two. Three four.', ['One. Two.', 'Three four.']],
  ['a long sentence after a comma', 'one, two three', ['one,', 'two three']],
  ['a long sentence between words', 'alpha beta gamma', ['alpha beta', 'gamma']],
  [
    'text without spaces at the limit',
    '一二三四五六七八九十一二三',
    ['一二三四五六七八九十一二', '三'],
  ],
])('splits %s', (_name, text, expected) => {
  expect(splitIntoParagraphs(text, 12)).toEqual(expected);
});
