import { createSearchEntry } from '../utils/searchTerms';

// Each batch holds the JavaScript thread and the write queue only briefly.
export const INDEX_BATCH_SIZE = 100;
const MERGE_BATCH_PAGE_COUNT = 50;
// FTS5 merges some segments by itself, which is enough after a small update.
const MINIMUM_BATCH_COUNT_TO_MERGE = 10;

const TITLE_TEXTS = 'json_array(title, parsed_title) FROM titles WHERE id = item_id AND is_present';

// The title, then other text that finds the item. The triggers of 008-search.js watch these columns.
const TEXTS_BY_KIND = {
  film: TITLE_TEXTS,
  show: TITLE_TEXTS,
  episode: 'json_array(episode_title) FROM media_items WHERE id = item_id AND is_present',
  game: 'json_array(title) FROM games WHERE id = item_id',
  album: 'json_array(title, artist) FROM albums WHERE id = item_id',
  track: 'json_array(title, artist) FROM tracks WHERE file_id = item_id AND is_present',
  recipe: 'json_array(name, area, category) FROM recipes WHERE meal_id = item_id',
  station: 'json_array(name) FROM favourite_stations WHERE uuid = item_id',
};

/** The order is stored in the index, and is the order of groups that match equally well. */
export const SEARCH_KINDS = Object.keys(TEXTS_BY_KIND);

// A rowid of search_index is made of the title's length and the entry's id. FTS5 returns rows by
// rowid, so the shortest titles come first and a query stops at its limit.
export const ROWIDS_PER_LENGTH = 2 ** 32;
// Keeps a rowid within the integers that JavaScript holds exactly.
const MAXIMUM_TITLE_LENGTH = 1000;

/** Gives each kind its own terms, so that a query for one kind reads no other kind's rows. */
export const qualifyTerms = (kind, terms) => {
  const kindIndex = SEARCH_KINDS.indexOf(kind);
  return terms.map((term) => `${kindIndex}${term}`);
};

const TEXT_CASES = SEARCH_KINDS.map(
  (kind) => `WHEN '${kind}' THEN (SELECT ${TEXTS_BY_KIND[kind]})`,
);
const STALE_ENTRIES_QUERY = `SELECT id, kind, CASE kind ${TEXT_CASES.join(' ')} END AS texts
  FROM search_entries WHERE is_stale AND id <= ? LIMIT ${INDEX_BATCH_SIZE}`;

/** Returns `[entryId, rowid, terms]`, or only the id when the item is gone or has no title. */
const createIndexRow = ({ id, kind, texts }) => {
  const [title, ...otherTexts] = JSON.parse(texts) ?? [];
  if (!title) {
    return [id];
  }
  const { terms, titleLength } = createSearchEntry(title, ...otherTexts);
  const rowid = Math.min(titleLength, MAXIMUM_TITLE_LENGTH) * ROWIDS_PER_LENGTH + id;
  return [id, rowid, qualifyTerms(kind, terms).join(' ')];
};

const INDEXING_STATEMENTS = [
  `DELETE FROM search_index WHERE rowid IN (
     SELECT index_rowid FROM json_each(?) CROSS JOIN search_entries AS entry
     ON entry.id = value ->> 0
   )`,
  // FTS5 starts a new segment whenever a rowid is lower than the one before.
  `INSERT INTO search_index (rowid, terms)
   SELECT value ->> 1, value ->> 2 FROM json_each(?) WHERE value ->> 1 IS NOT NULL ORDER BY 1`,
  `UPDATE search_entries SET index_rowid = value ->> 1, is_stale = 0
   FROM json_each(?) WHERE search_entries.id = value ->> 0`,
  `DELETE FROM search_entries
   WHERE id IN (SELECT value ->> 0 FROM json_each(?) WHERE value ->> 1 IS NULL)`,
];

/** Resolves to whether the batch was full, so that more entries may be stale. */
const indexBatch = (database, lastEntryId) =>
  database.write(['search_index'], async (transaction) => {
    const entries = await transaction.getAll(STALE_ENTRIES_QUERY, [lastEntryId]);
    const parameters = [JSON.stringify(entries.map(createIndexRow))];
    for (const sql of INDEXING_STATEMENTS) {
      await transaction.run(sql, parameters);
    }
    return entries.length === INDEX_BATCH_SIZE;
  });

const countChanges = async (transaction) =>
  (await transaction.getFirst('SELECT total_changes() AS changeCount', [])).changeCount;

/** Resolves to whether FTS5 had work to do, which it reports only by changing two rows or more. */
const mergeBatch = (database, pageCount) =>
  database.write(['search_index'], async (transaction) => {
    const earlierChangeCount = await countChanges(transaction);
    await transaction.run("INSERT INTO search_index (search_index, rank) VALUES ('merge', ?)", [
      pageCount,
    ]);
    return (await countChanges(transaction)) - earlierChangeCount >= 2;
  });

/** FTS5's `optimize` in short writes. A negative page count starts a merge of all segments. */
const mergeSegments = async (database, shouldStop) => {
  let pageCount = -MERGE_BATCH_PAGE_COUNT;
  while (!shouldStop() && (await mergeBatch(database, pageCount))) {
    pageCount = MERGE_BATCH_PAGE_COUNT;
  }
};

/**
 * Indexes the entries that triggers have marked, until `shouldStop()`. The next call resumes an
 * interrupted one. Entries added during the call wait too, so that a scan cannot prolong it.
 */
export const updateSearchIndex = async (database, shouldStop = () => false) => {
  const { lastEntryId } = await database.getFirst(
    'SELECT max(id) AS lastEntryId FROM search_entries WHERE is_stale',
    [],
  );
  if (lastEntryId === null) {
    return;
  }
  let fullBatchCount = 0;
  while (!shouldStop() && (await indexBatch(database, lastEntryId))) {
    fullBatchCount += 1;
  }
  // Each batch leaves a segment, and a query has to look in every segment.
  if (fullBatchCount >= MINIMUM_BATCH_COUNT_TO_MERGE) {
    await mergeSegments(database, shouldStop);
  }
};
