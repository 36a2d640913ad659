// Turns an entry of test/fixtures/tmdbTitles.json into TMDB's replies. An entry may also have
// `translations`, such as { de: { title, overview } }.

const STILL_SCENES = ['waves', 'lighthouse', 'skyline', 'island', 'cabin'];
const PALETTE_COUNT = 8;

const isEnglish = (language = 'en-US') => language.startsWith('en');

// TMDB falls back to the original title, and to no overview.
const translate = (entry, language) =>
  isEnglish(language)
    ? entry
    : { title: entry.title, overview: '', ...entry.translations?.[language] };

export const toSearchRow = (entry, language) => {
  const { title, overview = '' } = translate(entry, language);
  const originalTitle = entry.originalTitle ?? entry.title;
  const date = entry.date ?? '';
  return {
    id: entry.id,
    overview,
    poster_path: entry.artwork ? `/poster-${entry.artwork}-${entry.id}.jpg` : null,
    backdrop_path: entry.artwork ? `/backdrop-${entry.artwork}-${entry.id}.jpg` : null,
    vote_count: entry.voteCount ?? 0,
    ...(entry.type === 'movie'
      ? { title, original_title: originalTitle, release_date: date }
      : {
          name: title,
          original_name: originalTitle,
          first_air_date: date,
          origin_country: [entry.country ?? 'US'],
        }),
  };
};

export const toDetails = (entry, language) => ({
  ...toSearchRow(entry, language),
  genres: (entry.genres ?? []).map((name, id) => ({ id, name })),
  ...(entry.type === 'movie'
    ? { runtime: entry.runtime ?? 0, imdb_id: entry.imdbId ?? null }
    : {
        episode_run_time: [],
        seasons: entry.seasons.map((episodes, index) => ({
          season_number: index + 1,
          name: `Season ${index + 1}`,
          episode_count: episodes.length,
        })),
      }),
});

const getStillPath = (entry, season, index) => {
  const scene = STILL_SCENES[index % STILL_SCENES.length];
  const palette = (entry.id + season * 3 + index) % PALETTE_COUNT;
  return `/still-${scene}${palette}-${entry.id}.jpg`;
};

export const toSeason = (entry, season, language) => ({
  season_number: season,
  episodes: entry.seasons[season - 1].map(({ name, overview = '' }, index) => ({
    episode_number: index + 1,
    name: isEnglish(language) ? name : `Episode ${index + 1}`,
    overview: isEnglish(language) ? overview : '',
    air_date: entry.date,
    runtime: entry.runtime ?? null,
    still_path: entry.artwork ? getStillPath(entry, season, index) : null,
  })),
});

const createError = (code, message) => ({
  success: false,
  status_code: code,
  status_message: message,
});

export const ERRORS_BY_STATUS = {
  401: createError(7, 'Invalid API key: You must be granted a valid key.'),
  404: createError(34, 'The resource you requested could not be found.'),
  429: createError(25, 'Your request count (46) is over the allowed limit of 40.'),
  503: createError(9, 'Service offline: This service is temporarily offline, try again later.'),
};

export const CONFIGURATION = {
  images: {
    secure_base_url: 'https://image.tmdb.org/t/p/',
    poster_sizes: ['w92', 'w154', 'w185', 'w342', 'w500', 'w780', 'original'],
    backdrop_sizes: ['w300', 'w780', 'w1280', 'original'],
    still_sizes: ['w92', 'w185', 'w300', 'original'],
  },
  change_keys: [],
};
