// Fills whole rows of two, three and four cards. Beyond it, tags are mostly places and networks.
const GENRE_COUNT = 60;

// Tags are free text. These popular ones name a language, a place, an owner or nothing at all, or
// repeat a genre that is more popular.
const NON_GENRE_TAGS = new Set([
  'brazilian',
  'college radio',
  'commercial',
  'community',
  'community radio',
  'dance & electronic',
  'entertainment',
  'entretenimiento',
  'español',
  'fm',
  'full service',
  'information',
  'latino',
  'local',
  'local news',
  'local radio',
  'mainstream',
  'mix',
  'music',
  'música',
  'música en español',
  'news talk',
  'noticias',
  'popular',
  'public radio',
  'radio',
  'regional',
  'regional radio',
  'variety',
  'webradio',
]);

const SPECIAL_NAMES = new Map([
  ['rnb', 'R&B'],
  ['edm', 'EDM'],
]);

/** Turns a tag such as "hip hop" into "Hip Hop". */
export const formatGenreName = (tag) =>
  SPECIAL_NAMES.get(tag) ?? tag.replace(/(^|\s)\S/g, (initial) => initial.toUpperCase());

/** `tags` are `{ tag, stationCount }`, most used first. */
export const selectGenres = (tags) =>
  tags.filter(({ tag }) => !NON_GENRE_TAGS.has(tag)).slice(0, GENRE_COUNT);
