import { listInitials } from './listInitials';
import { HAS_UNWATCHED_ITEM, HOME_ROW_LIMIT, selectTitles } from './mediaQueries';

export { MEDIA_TABLES } from './mediaQueries';

const CONDITIONS_BY_CATEGORY = {
  films: "titles.type = 'film'",
  shows: "titles.type = 'show'",
  unmatched: 'titles.match_id IS NULL',
};

const ORDERS_BY_SORT = {
  title: 'titles.sort_title, titles.row_id',
  added: 'titles.added_at DESC, titles.sort_title, titles.row_id',
  year: 'titles.year DESC, titles.sort_title, titles.row_id',
};

const HAS_GENRE = 'EXISTS (SELECT 1 FROM title_genres WHERE title_id = titles.id AND genre = ?)';

const buildFilter = ({ category, genre, isUnwatchedOnly }) => ({
  condition: [
    'titles.is_present',
    CONDITIONS_BY_CATEGORY[category],
    ...(genre ? [HAS_GENRE] : []),
    ...(isUnwatchedOnly ? [HAS_UNWATCHED_ITEM] : []),
  ].join(' AND '),
  parameters: genre ? [genre] : [],
});

/** Pages on the index alone, so that the rows before `offset` cost no joins. */
const selectTitlePage = (database, { condition, parameters, order, offset, limit }) =>
  selectTitles(database, {
    clauses: `WHERE titles.row_id IN (
      SELECT row_id FROM titles WHERE ${condition} ORDER BY ${order} LIMIT ? OFFSET ?
    ) ORDER BY ${order}`,
    parameters: [...parameters, limit, offset],
  });

export const countTitles = async (database, query) => {
  const { condition, parameters } = buildFilter(query);
  const { titleCount } = await database.getFirst(
    `SELECT count(*) AS titleCount FROM titles WHERE ${condition}`,
    parameters,
  );
  return titleCount;
};

export const listTitles = (database, query, { offset, limit }) =>
  selectTitlePage(database, {
    ...buildFilter(query),
    order: ORDERS_BY_SORT[query.sort ?? 'title'],
    offset,
    limit,
  });

/** Returns each initial with the offset of its first title when `query` is sorted by title. */
export const listTitleInitials = (database, query) => {
  const { condition, parameters } = buildFilter(query);
  return listInitials(database, { from: `titles WHERE ${condition}`, parameters });
};

export const listGenres = async (database, category) => {
  const rows = await database.getAll(
    `SELECT genre FROM (SELECT DISTINCT genre FROM title_genres) AS known WHERE EXISTS (
       SELECT 1 FROM title_genres CROSS JOIN titles ON titles.id = title_genres.title_id
       WHERE title_genres.genre = known.genre AND ${buildFilter({ category }).condition}
     ) ORDER BY genre`,
  );
  return rows.map((row) => row.genre);
};

export const getTitle = async (database, id) => {
  const [title] = await selectTitles(database, {
    clauses: 'WHERE titles.id = ?',
    parameters: [id],
  });
  if (!title) {
    return null;
  }
  const entry = await database.getFirst('SELECT 1 FROM watchlist_entries WHERE title_id = ?', [id]);
  return { ...title, isInWatchlist: entry !== null };
};

export const listRecentlyAdded = (database) =>
  selectTitlePage(database, {
    condition: 'titles.is_present',
    parameters: [],
    order: ORDERS_BY_SORT.added,
    offset: 0,
    limit: HOME_ROW_LIMIT,
  });
