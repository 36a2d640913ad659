import { getCueText } from '../../../services/playback/getCueText';

const CUES = [
  { startMs: 1000, endMs: 9000, text: 'Sign' },
  { startMs: 2000, endMs: 3000, text: 'Hello' },
  { startMs: 10_000, endMs: 11_000, text: 'Goodbye' },
];

test.each([
  [999, ''],
  [1000, 'Sign'],
  [2500, 'Sign\nHello'],
  [3000, 'Sign'],
  [10_999, 'Goodbye'],
  [11_000, ''],
])('at %d ms the text is %j', (timeMs, text) => {
  expect(getCueText(CUES, timeMs)).toBe(text);
});
