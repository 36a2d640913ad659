import { getItem, getNextEpisode, listTitleItems } from '../../database/mediaItemRepository';
import { listContinueWatching, listNextUp } from '../../database/playbackRepository';
import {
  countTitles,
  getTitle,
  listGenres,
  listRecentlyAdded,
  listTitleInitials,
  listTitles,
} from '../../database/titleRepository';
import { listWatchlist } from '../../database/watchlistRepository';
import { openTestDatabase } from '../support/openTestDatabase';

// These name subquery results, which have no index.
const SUBQUERY_PATTERN = /^SCAN (\(subquery|known|previous$)/;
const FILTERS = { genre: 'Drama', isUnwatchedOnly: true };
const PAGE = { offset: 0, limit: 60 };

const libraryReads = ['films', 'unmatched'].flatMap((category) => [
  [`countTitles of ${category}`, countTitles, [{ category, ...FILTERS }]],
  [`listTitleInitials of ${category}`, listTitleInitials, [{ category }]],
  [`listGenres of ${category}`, listGenres, [category]],
  ...['title', 'added', 'year'].map((sort) => [
    `listTitles of ${category} by ${sort}`,
    listTitles,
    [{ category, sort, ...FILTERS }, PAGE],
  ]),
]);

test.each([
  ...libraryReads,
  ['getTitle', getTitle, ['id']],
  ['getItem', getItem, ['id']],
  ['getNextEpisode', getNextEpisode, ['id']],
  ['listTitleItems', listTitleItems, ['id']],
  ['listRecentlyAdded', listRecentlyAdded, []],
  ['listContinueWatching', listContinueWatching, []],
  ['listNextUp', listNextUp, []],
  ['listWatchlist', listWatchlist, []],
])('%s reads every table through an index', async (_name, read, readArguments) => {
  const database = await openTestDatabase();
  const spies = [jest.spyOn(database, 'getAll'), jest.spyOn(database, 'getFirst')];
  await read(database, ...readArguments);
  const [[sql, parameters]] = spies.flatMap((spy) => spy.mock.calls);
  const plan = await database.getAll(`EXPLAIN QUERY PLAN ${sql}`, parameters);
  await database.close();

  const unindexedSteps = plan
    .map((step) => step.detail)
    .filter(
      (detail) => /^SCAN (?!.*INDEX)|AUTOMATIC/.test(detail) && !SUBQUERY_PATTERN.test(detail),
    );
  expect(unindexedSteps).toEqual([]);
});
