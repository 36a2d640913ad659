import { hasAllPrefixes, parseSearchText } from '../utils/searchTerms';
import { IS_GAME_PRESENT, listGamesByIds } from './gameRepository';
import { selectItems, selectTitles } from './mediaQueries';
import { IS_ALBUM_PRESENT, listAlbumsByIds } from './musicQueries';
import { listRecipesByIds } from './recipeRepository';
import { qualifyTerms, ROWIDS_PER_LENGTH, SEARCH_KINDS } from './searchIndex';
import { LISTED_VALUES } from './shownMetadata';
import { listFavouriteStations } from './stationRepository';
import { listTracks } from './trackRepository';

/** The most results of one kind: two screens of posters. Typing more is quicker than scrolling. */
export const GROUP_LIMIT = 12;

// Lower is better. An inexact match has the index of its list in `prefixLists` as its rank.
const EXACT_RANK = -1;

const selectByIds = (select, table) => (database, ids) =>
  select(database, {
    clauses: `WHERE ${table}.id IN ${LISTED_VALUES}`,
    parameters: [JSON.stringify(ids)],
  });

// `load(database, ids)` returns the records that each area's own screens show, in any order.
const LOADERS_BY_KIND = {
  film: { idKey: 'id', load: selectByIds(selectTitles, 'titles') },
  show: { idKey: 'id', load: selectByIds(selectTitles, 'titles') },
  episode: { idKey: 'id', load: selectByIds(selectItems, 'media_items') },
  game: { idKey: 'id', load: listGamesByIds },
  album: { idKey: 'id', load: listAlbumsByIds },
  track: { idKey: 'id', load: listTracks },
  recipe: { idKey: 'mealId', load: listRecipesByIds },
  station: { idKey: 'uuid', load: listFavouriteStations },
};

// Games and albums have no is_present column for a trigger to watch, so they stay in the index.
const IS_ENTRY_PRESENT = `CASE entry.kind
  WHEN 'game' THEN (SELECT ${IS_GAME_PRESENT} FROM games WHERE id = entry.item_id)
  WHEN 'album' THEN (SELECT ${IS_ALBUM_PRESENT} FROM albums WHERE id = entry.item_id)
  ELSE true END`;

// The parameter is a JSON array of [rank, FTS5 expression].
const MATCHES_QUERY = `
  SELECT kind, item_id AS id, value ->> 0 AS rank, index_rowid / ${ROWIDS_PER_LENGTH} AS titleLength
  FROM json_each(?) CROSS JOIN search_entries ON search_entries.id IN (
    SELECT entry.id FROM search_index(value ->> 1)
    CROSS JOIN search_entries AS entry ON entry.id = search_index.rowid % ${ROWIDS_PER_LENGTH}
    WHERE ${IS_ENTRY_PRESENT} ORDER BY search_index.rowid LIMIT ${GROUP_LIMIT}
  )`;

const buildExpression = (prefixes) => prefixes.map((prefix) => `"${prefix}"*`).join(' ');

const findIndexedMatches = (database, { prefixLists }) => {
  const expressions = prefixLists.flatMap((prefixes, rank) =>
    SEARCH_KINDS.map((kind) => [rank, buildExpression(qualifyTerms(kind, prefixes))]),
  );
  return database.getAll(MATCHES_QUERY, [JSON.stringify(expressions)]);
};

const findBundledMatches = (bundledEntries, { prefixLists }) =>
  prefixLists.flatMap((prefixes, rank) =>
    bundledEntries
      .filter(({ terms }) => hasAllPrefixes(terms, prefixes))
      .map((entry) => ({ ...entry, id: entry.record.id, rank })),
  );

const compareMatches = (first, second) =>
  first.rank - second.rank || first.titleLength - second.titleLength;

/** Returns a group for each kind that has a match, with its best matches in order. */
const groupMatches = (matches, query) => {
  const matchesByKind = new Map(SEARCH_KINDS.map((kind) => [kind, new Map()]));
  for (const match of matches.sort(compareMatches)) {
    const matchesById = matchesByKind.get(match.kind);
    if (matchesById.size < GROUP_LIMIT && !matchesById.has(match.id)) {
      matchesById.set(match.id, match);
    }
  }

  const getGroupRank = ({ matches: [{ rank, titleLength }] }) =>
    rank === 0 && titleLength === query.titleLength ? EXACT_RANK : rank;

  return [...matchesByKind]
    .filter(([, matchesById]) => matchesById.size > 0)
    .map(([kind, matchesById]) => ({ kind, matches: [...matchesById.values()] }))
    .sort((first, second) => getGroupRank(first) - getGroupRank(second));
};

const loadGroup = async (database, { kind, matches }) => {
  const { idKey, load } = LOADERS_BY_KIND[kind];
  const ids = matches.filter(({ record }) => !record).map(({ id }) => id);
  const storedRecords = ids.length > 0 ? await load(database, ids) : [];
  const recordsById = new Map(storedRecords.map((record) => [record[idKey], record]));
  // A scan can remove an item between the two queries.
  const records = matches.map(({ id, record }) => record ?? recordsById.get(id)).filter(Boolean);
  return { kind, records };
};

/**
 * Returns `{ kind, records }` for each kind with a match for `text`, best first. `bundledEntries`
 * are the items that have no title in the database: `{ kind, record, ...createSearchEntry() }`.
 * It only reads the index, so the caller updates that first.
 */
export const searchLibrary = async (database, text, bundledEntries = []) => {
  const query = parseSearchText(text);
  if (!query) {
    return [];
  }
  const matches = [
    ...(await findIndexedMatches(database, query)),
    ...findBundledMatches(bundledEntries, query),
  ];
  const groups = await Promise.all(
    groupMatches(matches, query).map((group) => loadGroup(database, group)),
  );
  return groups.filter(({ records }) => records.length > 0);
};
