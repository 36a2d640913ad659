import fc from 'fast-check';
import iconv from 'iconv-lite';

import { parseSubtitles } from '../../utils/parseSubtitles';

const parseText = (text, encoding = 'utf-8', options = {}) =>
  parseSubtitles(new Uint8Array(iconv.encode(text, encoding, options)));

const createSrt = (text) => `1\n00:00:01,000 --> 00:00:02,500\n${text}\n`;

const SRT =
  '1\n00:00:01,000 --> 00:00:02,500\nOne\nline two\n\n2\n00:01:03,040 --> 00:01:04,000\n1984\n';
const CUES = [
  { startMs: 1000, endMs: 2500, text: 'One\nline two' },
  { startMs: 63_040, endMs: 64_000, text: '1984' },
];

test.each([
  ['LF', SRT],
  ['CRLF', SRT.replaceAll('\n', '\r\n')],
  ['CR', SRT.replaceAll('\n', '\r')],
  ['CR CR LF', SRT.replaceAll('\n', '\r\r\n')],
  ['double spacing', SRT.replaceAll('\n', '\n\n')],
  ['no blank lines', SRT.replace('\n\n', '\n')],
  ['no final line break', SRT.trimEnd()],
  ['NUL padding', `${SRT}\0\0\0\0`],
  ['padded lines', SRT.replaceAll('\n', ' \t\n ')],
  ['no cue numbers', SRT.replace(/^\d\n/gm, '')],
  ['full stops in times', SRT.replaceAll(',', '.')],
  ['short fractions', SRT.replace(',500', ',5').replace(',040', ',04')],
  ['no spaces around the arrow', SRT.replaceAll(' --> ', '-->')],
  ['coordinates', SRT.replace(',500', ',500 X1:40 X2:600 Y1:20 Y2:50')],
  ['cues out of order', SRT.split('\n\n').reverse().join('\n\n')],
  ['an empty cue', `0\n00:00:00,000 --> 00:00:01,000\n\n${SRT}`],
])('SubRip with %s gives the same cues', (_variant, text) => {
  expect(parseText(text)).toEqual(CUES);
});

test('WebVTT gives the same cues, without its header, notes, styles, identifiers and settings', () => {
  const text = [
    'WEBVTT - Title\nKind: captions',
    'STYLE\n::cue { color: red }',
    'opening\n00:01.000 --> 00:02.500 line:0 align:start\n<v Ann>One\n<c.loud>line</c> <00:02.000>two',
    'NOTE checked\nby hand',
    '00:01:03.040 --> 00:01:04.000\n1984',
  ].join('\n\n');
  expect(parseText(text)).toEqual(CUES);
});

test.each([
  ['utf-8', 'Привет 你好 ♪', {}],
  ['utf-8', 'Café', { addBOM: true }],
  ['utf-16le', 'Привет', { addBOM: true }],
  ['utf-16be', 'Привет', { addBOM: true }],
  ['windows-1251', 'Привет, мир!', {}],
  ['windows-1252', 'Café', {}],
  ['windows-1252', '“Déjà vu” – it’s €5…', {}],
  ['windows-1250', 'Příliš žluťoučký kůň', {}],
  ['windows-1253', 'Καλημέρα κόσμε', {}],
  ['koi8-r', 'Привет, как дела?', {}],
])('one cue in %s reads as "%s"', (encoding, text, options) => {
  expect(parseText(createSrt(text), encoding, options)[0].text).toBe(text);
});

test.each([
  ['<i>Hi</i> <FONT color="#ff0">you</FONT>', 'Hi you'],
  ['{\\an8}{i}Top{/i}', 'Top'],
  ['One<br>two\\Nthree', 'One\ntwo\nthree'],
  ['Tom &amp; Jerry&#39;s caf&eacute;', "Tom & Jerry's café"],
  ['&lt;i&gt; is a tag', '<i> is a tag'],
  ['1 < 2 and 3 > 2, I <3 R&D {really}', '1 < 2 and 3 > 2, I <3 R&D {really}'],
])('the text %s becomes %j', (markup, text) => {
  expect(parseText(createSrt(markup))[0].text).toBe(text);
});

test('arbitrary bytes give no cues', () => {
  fc.assert(
    fc.property(fc.uint8Array({ maxLength: 200 }), (bytes) => {
      expect(parseSubtitles(bytes)).toEqual([]);
    }),
  );
});
