import iconv from 'iconv-lite';

import { decodeText } from '../../utils/decodeText';

const ENGLISH_PROSE = 'And then the ship sailed into the harbour in the morning.\n'.repeat(500);

test.each([
  ['utf-8', 'English with one late accent', `${ENGLISH_PROSE}The café.\n${ENGLISH_PROSE}`],
  ['windows-1252', 'English with one late accent', `${ENGLISH_PROSE}The café.\n${ENGLISH_PROSE}`],
  ['utf-8', 'Russian', 'Я жду тебя на пристани.\n'.repeat(500)],
  ['windows-1251', 'Russian', 'Я жду тебя на пристани.\n'.repeat(500)],
  ['shift_jis', 'Japanese', 'これは港の物語です。明日また会いましょう。\n'.repeat(500)],
  ['gb18030', 'Chinese', '我们明天在港口见面，这是一个好地方。\n'.repeat(500)],
  ['utf-16', 'English', ENGLISH_PROSE],
  ['utf-8', 'no text', ''],
])('a file in %s with %s is decoded', (encoding, _content, text) => {
  expect(decodeText(new Uint8Array(iconv.encode(text, encoding)))).toBe(text);
});
