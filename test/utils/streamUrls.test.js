import fc from 'fast-check';

import { hasUnsupportedFormat, isWebUrl } from '../../utils/streamUrls';

const FRAGMENTS = 'http|HTTPS|file|content|:|://|/|radio.invalid|.m3u8|.pls|.mp3|?|#| |\n'.split(
  '|',
);

const checkProperty = (...parameters) =>
  fc.assert(fc.property(...parameters), { seed: 1, numRuns: 300 });

const text = fc
  .array(fc.oneof({ weight: 8, arbitrary: fc.constantFrom(...FRAGMENTS) }, fc.string()))
  .map((parts) => parts.join(''));

test.each([
  ['http://radio.invalid/live', true],
  ['HTTPS://radio.invalid:8000/;', true],
  ['http:///sdcard/one.mp3', false],
  ['rtsp://radio.invalid/live', false],
])('whether %s is a web address is %s', (url, expected) => {
  expect(isWebUrl(url)).toBe(expected);
});

test('no address with another scheme is a web address', () => {
  const scheme = fc.constantFrom('file:', 'content:', 'asset:', 'data:', '/');
  checkProperty(scheme, text, (prefix, rest) => !isWebUrl(prefix + rest));
});

test.each([
  ['live.m3u8', true, false],
  ['live', true, true],
  ['live.mp3', false, false],
  ['live.PLS', false, true],
])('whether the path %s with isHls %s is unsupported is %s', (urlPath, isHls, expected) => {
  const streamUrl = `http://radio.invalid/${urlPath}`;
  expect(hasUnsupportedFormat({ streamUrl, isHls })).toBe(expected);
});

test('a query or a fragment does not change the format', () => {
  const separator = fc.constantFrom('?', '#');
  checkProperty(text, separator, text, fc.boolean(), (streamUrl, prefix, suffix, isHls) => {
    expect(hasUnsupportedFormat({ streamUrl: streamUrl + prefix + suffix, isHls })).toBe(
      hasUnsupportedFormat({ streamUrl, isHls }),
    );
  });
});
