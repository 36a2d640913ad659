import { extractTmdbKey } from '../../api/tmdbCredentials';
import { TEST_TMDB_ACCESS_TOKEN as TOKEN, TEST_TMDB_API_KEY as KEY } from '../../dev/tmdbKeys';

test.each([
  ['stray whitespace', ` ${KEY}\u200b\r\n`, KEY],
  ['spaces between groups', KEY.replace(/(.{8})/g, '$1 '), KEY],
  ['capitals', KEY.toUpperCase(), KEY],
  ['a note around it', `TMDB API key: "${KEY}"\nAdded in May`, KEY],
  ['a wrapped token', `${TOKEN.slice(0, 30)}\r\n${TOKEN.slice(30)}\n`, TOKEN],
  ['a token in a header', `Authorization: Bearer ${TOKEN}`, TOKEN],
])('finds the key in text with %s', (_description, text, expectedKey) => {
  expect(extractTmdbKey(text)).toBe(expectedKey);
});

test.each(['', 'my password', KEY.slice(1), `${KEY}0`])('finds no key in %j', (text) => {
  expect(extractTmdbKey(text)).toBeNull();
});
