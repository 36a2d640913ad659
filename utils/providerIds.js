const NAME_TMDB_PATTERN = /[{[]tmdb(?:id)?[-= ](\d{1,9})[}\]]/i;
const NAME_IMDB_PATTERN = /[{[]imdb(?:id)?[-= ](tt\d{7,9})[}\]]/i;
const LINK_TMDB_PATTERN = /themoviedb\.org\/((?:movie|tv)\/\d{1,9})/gi;
const LINK_IMDB_PATTERN = /imdb\.[a-z.]{2,6}\/(?:[a-z]{2}\/)?title\/(tt\d{7,9})/gi;

/** Returns `{ tmdbId, imdbId }` from a name such as "Film (2019) {tmdb-123}". */
export const parseNameIds = (name) => ({
  tmdbId: NAME_TMDB_PATTERN.exec(name)?.[1],
  imdbId: NAME_IMDB_PATTERN.exec(name)?.[1].toLowerCase(),
});

/** Links to several titles, such as a list of recent releases, identify none. */
const findOnlyLink = (text, pattern) => {
  const links = new Set(Array.from(text.matchAll(pattern), (match) => match[1].toLowerCase()));
  return links.size === 1 ? [...links][0] : undefined;
};

/** Returns `{ tmdbId, tmdbType, imdbId }` from the TMDB and IMDb addresses in `text`. */
export const parseLinkIds = (text) => {
  const [resource, tmdbId] = findOnlyLink(text, LINK_TMDB_PATTERN)?.split('/') ?? [];
  return {
    tmdbId,
    tmdbType: { movie: 'film', tv: 'show' }[resource],
    imdbId: findOnlyLink(text, LINK_IMDB_PATTERN),
  };
};
