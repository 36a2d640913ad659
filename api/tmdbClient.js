import { TmdbError } from './tmdbError';
import { listRows, toEpisodeRecord, toTitleRecord } from './tmdbRecords';

const FALLBACK_LANGUAGE = 'en-US';

// A film's `year` matches any of its release dates, but a show's would match any episode's.
const ENDPOINTS = {
  film: { resource: 'movie', yearParameter: 'year', findField: 'movie_results' },
  show: { resource: 'tv', yearParameter: 'first_air_date_year', findField: 'tv_results' },
};

/**
 * TMDB's calls with one `key` and `language`, over `request` from createTmdbTransport. A `type` is
 * 'film' or 'show'. `signal` cancels every call.
 */
export const createTmdbClient = (request, { key, language, signal }) => {
  /** A reply without `expectedField` is a proxy's, and must not count as "no results". */
  const getBody = async (path, expectedField, params) => {
    const body = await request(path, { language, ...params }, { key, signal });
    if (body && body[expectedField] === undefined) {
      throw new TmdbError('unreachable');
    }
    return body;
  };

  const isEnglish = language.startsWith('en');

  // TMDB leaves untranslated text empty.
  const lacksTranslation = (record) => !isEnglish && record.overview === '';

  const fetchSearchResults = async (type, { title, year }, params) => {
    const { resource, yearParameter } = ENDPOINTS[type];
    const body = await getBody(`/search/${resource}`, 'results', {
      query: title,
      [yearParameter]: year ?? undefined,
      ...params,
    });
    return listRows(body?.results).map((row) => toTitleRecord(type, row));
  };

  const fetchTitle = async (type, id, params) => {
    const body = await getBody(`/${ENDPOINTS[type].resource}/${id}`, 'id', params);
    return body && toTitleRecord(type, body);
  };

  const fetchEpisodes = async (showId, season, params) => {
    const body = await getBody(`/tv/${showId}/season/${season}`, 'episodes', params);
    return listRows(body?.episodes).map(toEpisodeRecord);
  };

  return {
    isEnglish,

    /** Rejects unless TMDB accepts the key. */
    checkKey: () => getBody('/configuration', 'images'),

    /** `query` is `{ title, year }`, with an optional `year`. */
    searchTitles: (type, query) => fetchSearchResults(type, query),

    searchTitlesInEnglish: (type, query) =>
      fetchSearchResults(type, query, { language: FALLBACK_LANGUAGE }),

    /** Returns TMDB's id for `imdbId`, or null. */
    findIdByImdbId: async (type, imdbId) => {
      const { findField } = ENDPOINTS[type];
      const body = await getBody(`/find/${imdbId}`, findField, { external_source: 'imdb_id' });
      return listRows(body?.[findField])[0]?.id ?? null;
    },

    /** Returns a title's details, or null for an unknown `id`. */
    getTitle: async (type, id) => {
      const record = await fetchTitle(type, id);
      if (!record || !lacksTranslation(record)) {
        return record;
      }
      const english = await fetchTitle(type, id, { language: FALLBACK_LANGUAGE });
      return { ...record, overview: english?.overview ?? '' };
    },

    /** Returns the episodes of a season, and none for an unknown one. */
    listEpisodes: async (showId, season) => {
      const records = await fetchEpisodes(showId, season);
      if (!records.some(lacksTranslation)) {
        return records;
      }
      const englishRecords = await fetchEpisodes(showId, season, { language: FALLBACK_LANGUAGE });
      return records.map((record) => {
        const english = englishRecords.find(({ episode }) => episode === record.episode) ?? record;
        return {
          ...record,
          title: record.title || english.title,
          overview: record.overview || english.overview,
        };
      });
    },
  };
};
