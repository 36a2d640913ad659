const IMAGE_BASE_URL = 'https://image.tmdb.org/t/p/';
// A path becomes part of a URL and of a file name.
const IMAGE_PATH_PATTERN = /^\/[\w-]+\.\w+$/;

// A decoded 1280 px backdrop takes 3.7 MB, and a 780 px one 1.4 MB.
const IMAGE_SIZES = { thumbnail: 'w92', poster: 'w500', backdrop: 'w1280', still: 'w300' };
const LOW_MEMORY_IMAGE_SIZES = { ...IMAGE_SIZES, poster: 'w342', backdrop: 'w780' };

/** `kind` is a key of IMAGE_SIZES, and `source` is an image path from a record. */
export const getTmdbImageUrl = (kind, source, { isLowMemory }) =>
  IMAGE_BASE_URL + (isLowMemory ? LOW_MEMORY_IMAGE_SIZES : IMAGE_SIZES)[kind] + source;

export const listRows = (rows) => (rows ?? []).filter(Boolean);

const toImageSource = (path) => (IMAGE_PATH_PATTERN.test(path) ? path : null);
const toSeconds = (minutes) => (minutes > 0 ? minutes * 60 : null);

/** Converts a row of a search, or the details, of a 'film' or a 'show'. */
export const toTitleRecord = (type, row) => ({
  id: row.id,
  type,
  title: row.title ?? row.name ?? '',
  originalTitle: row.original_title ?? row.original_name ?? '',
  year: parseInt(row.release_date ?? row.first_air_date, 10) || null,
  voteCount: row.vote_count ?? 0,
  countries: row.origin_country ?? [],
  overview: row.overview ?? '',
  genres: listRows(row.genres).flatMap((genre) => genre.name ?? []),
  runtimeSec: toSeconds(row.runtime ?? row.episode_run_time?.[0]),
  posterSource: toImageSource(row.poster_path),
  backdropSource: toImageSource(row.backdrop_path),
});

// TMDB names an untranslated episode "Episode 3", "Folge 3" and so on.
const isPlaceholderName = (name, episode) => /^\S+ (\d+)$/.exec(name)?.[1] === String(episode);

export const toEpisodeRecord = (row) => ({
  episode: row.episode_number,
  title: isPlaceholderName(row.name, row.episode_number) ? '' : (row.name ?? ''),
  overview: row.overview ?? '',
  runtimeSec: toSeconds(row.runtime),
  stillSource: toImageSource(row.still_path),
});
