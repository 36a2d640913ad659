import { getEpisodeNumber } from './labelledNumbers';

// A larger jump after a hyphen is a title or a resolution, as in "S01E01-720".
const MAXIMUM_EPISODE_SPAN = 12;
const JOINED_EPISODE_PATTERN = /[ex](\d{1,4})(?:v\d)?$/;
const REPEATED_MARKER_PATTERN = /^(?:s?\d{1,4})?(?:[ex]p?\d{1,4}(?:v\d)?)+$/;
const RANGE_WORDS = new Set(['and', 'to', '&', '+']);

const getJoinedEpisode = (text) => {
  const match = JOINED_EPISODE_PATTERN.exec(text);
  return match && Number(match[1]);
};

const getFurtherEpisode = (token) => {
  if (token === undefined || !token.hasDigit) {
    return null;
  }
  if (REPEATED_MARKER_PATTERN.test(token.word)) {
    return getJoinedEpisode(token.word);
  }
  return token.separator === '-' ? getEpisodeNumber(token) : null;
};

/**
 * Returns the marker of an episode, extended over the further episodes of a multi-episode file:
 * "E01E02", "E01-02", "E01-E02", "1x01 - 1x02". `start` is the marker's offset in the name,
 * `endIndex` the index of the token after it, and `suffix` the unread end of its last token.
 */
export const createEpisodeMarker = (tokens, { start, endIndex, season, episode, suffix = '' }) => {
  let lastEpisode = Math.max(episode, (suffix && getJoinedEpisode(suffix)) || 0);
  let nextIndex = endIndex;
  while (nextIndex < tokens.length) {
    const index = RANGE_WORDS.has(tokens[nextIndex].word) ? nextIndex + 1 : nextIndex;
    const furtherEpisode = getFurtherEpisode(tokens[index]);
    if (furtherEpisode <= lastEpisode || furtherEpisode > lastEpisode + MAXIMUM_EPISODE_SPAN) {
      break;
    }
    lastEpisode = furtherEpisode;
    nextIndex = index + 1;
  }
  return {
    start,
    endIndex: nextIndex,
    season,
    episode,
    lastEpisode: lastEpisode > episode ? lastEpisode : null,
  };
};
