const API_KEY_PATTERN = /\b[0-9a-f]{32}\b/i;
// A token is a JWT. The upper bounds keep the search linear in text that is not one.
const ACCESS_TOKEN_PATTERN = /\beyJ[\w-]{1,200}\.[\w-]{1,1000}\.[\w-]{1,200}/;
// Copying from a web page adds zero-width characters, and an email wraps long lines.
const INVISIBLE_PATTERN = /[\s\u200b-\u200f\u2060]/g;

const findCredential = (text) =>
  API_KEY_PATTERN.exec(text)?.[0].toLowerCase() ?? ACCESS_TOKEN_PATTERN.exec(text)?.[0];

/** Returns the API key or read access token in typed or saved `text`, or null. */
export const extractTmdbKey = (text) => {
  const joinedText = text.replace(INVISIBLE_PATTERN, '');
  const joinedKey = findCredential(joinedText);
  return joinedKey?.length === joinedText.length ? joinedKey : (findCredential(text) ?? null);
};

/** TMDB refuses either credential when it is sent in the other's way. */
export const getTmdbAuthentication = (key) =>
  key.includes('.')
    ? { params: {}, headers: { Authorization: `Bearer ${key}` } }
    : { params: { api_key: key }, headers: {} };
