import express from 'express';

import { TEST_TMDB_ACCESS_TOKEN, TEST_TMDB_API_KEY } from '../../dev/tmdbKeys';
import { getComparableTitle } from '../../utils/titleKeys';
import FIXTURE_TITLES from '../fixtures/tmdbTitles.json';
import { CONFIGURATION, ERRORS_BY_STATUS, toDetails, toSearchRow, toSeason } from './tmdbReplies';

const PAGE_SIZE = 20;

const sendError = (response, status) => response.status(status).json(ERRORS_BY_STATUS[status]);

const requireCredential = (request, response, next) =>
  request.query.api_key === TEST_TMDB_API_KEY ||
  request.get('authorization') === `Bearer ${TEST_TMDB_ACCESS_TOKEN}`
    ? next()
    : sendError(response, 401);

const matchesSearch = (entry, { query, year, first_air_date_year: firstAirYear }) => {
  const names = getComparableTitle(`${entry.title} ${entry.originalTitle ?? ''}`);
  const words = getComparableTitle(query).split(' ');
  const searchYear = (entry.type === 'movie' ? year : firstAirYear) ?? '';
  return words.every((word) => names.includes(word)) && (entry.date ?? '').startsWith(searchYear);
};

const createApiRouter = (listEntries) => {
  const findEntry = (type, id) => listEntries(type).find((entry) => String(entry.id) === id);

  return express
    .Router()
    .use(requireCredential)
    .get('/configuration', (_request, response) => response.json(CONFIGURATION))
    .get('/search/:type', ({ params, query }, response) => {
      const entries = listEntries(params.type).filter((entry) => matchesSearch(entry, query));
      response.json({
        page: 1,
        results: entries.slice(0, PAGE_SIZE).map((entry) => toSearchRow(entry, query.language)),
        total_pages: Math.ceil(entries.length / PAGE_SIZE),
        total_results: entries.length,
      });
    })
    .get('/find/:imdbId', ({ params, query }, response) => {
      const listRows = (type) =>
        listEntries(type)
          .filter((entry) => query.external_source === 'imdb_id' && entry.imdbId === params.imdbId)
          .map((entry) => toSearchRow(entry, query.language));
      response.json({
        movie_results: listRows('movie'),
        tv_results: listRows('tv'),
        tv_episode_results: [],
        tv_season_results: [],
        person_results: [],
      });
    })
    .get('/:type/:id', ({ params, query }, response, next) => {
      const entry = findEntry(params.type, params.id);
      return entry ? response.json(toDetails(entry, query.language)) : next();
    })
    .get('/tv/:id/season/:season', ({ params, query }, response, next) => {
      const entry = findEntry('tv', params.id);
      const season = Number(params.season);
      return entry?.seasons[season - 1]
        ? response.json(toSeason(entry, season, query.language))
        : next();
    })
    .use((_request, response) => sendError(response, 404));
};

const createImageRouter = (getEntry) =>
  express.Router().get('/:size/:kind-:artwork-:id.jpg', async ({ params }, response) => {
    const { size, kind, artwork, id } = params;
    const entry = getEntry(Number(id));
    if (!entry || !CONFIGURATION.images[`${kind}_sizes`]?.includes(size)) {
      return response.sendStatus(404);
    }
    // Most tests request no image, and need not load sharp.
    const { renderPoster, renderScene } = require('./renderFilmArt');
    const width = Number(size.slice(1));
    const image =
      kind === 'poster' ? renderPoster(artwork, entry.title, width) : renderScene(artwork, width);
    return response.type('jpg').send(await image);
  });

/**
 * TMDB's API and image host. `addTitles` takes entries like the fixture's. After
 * `setFailure({ status, headers, pathPattern })`, matching requests fail until `setFailure(null)`.
 */
export const createTmdbFake = () => {
  const entries = [...FIXTURE_TITLES];
  let failure = null;

  const applyFailure = (request, response, next) =>
    failure && (failure.pathPattern ?? /./).test(request.originalUrl)
      ? sendError(response.set(failure.headers ?? {}), failure.status)
      : next();
  const listEntries = (type) => entries.filter((entry) => entry.type === type);
  const getEntry = (id) => entries.find((entry) => entry.id === id);

  return {
    router: express
      .Router()
      .use('/api.themoviedb.org/3', applyFailure, createApiRouter(listEntries))
      .use('/image.tmdb.org/t/p', applyFailure, createImageRouter(getEntry)),
    addTitles: (newEntries) => entries.push(...newEntries),
    setFailure: (newFailure) => {
      failure = newFailure;
    },
  };
};
