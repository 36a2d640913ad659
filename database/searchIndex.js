import { createSearchEntry } from '../utils/searchTerms';

// Each batch holds the JavaScript thread and the write queue only briefly.
const BATCH_SIZE = 250;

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
  FROM search_entries WHERE is_stale LIMIT ${BATCH_SIZE}`;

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

/** Resolves to the number of entries that it indexed. */
const indexBatch = async (transaction) => {
  const entries = await transaction.getAll(STALE_ENTRIES_QUERY, []);
  const parameters = [JSON.stringify(entries.map(createIndexRow))];
  for (const sql of INDEXING_STATEMENTS) {
    await transaction.run(sql, parameters);
  }
  return entries.length;
};

/** Indexes every entry that a trigger has marked. An interrupted run resumes at the next call. */
export const updateSearchIndex = async (database) => {
  if (!(await database.getFirst('SELECT 1 FROM search_entries WHERE is_stale', []))) {
    return;
  }
  let fullBatchCount = 0;
  while ((await database.write(['search_index'], indexBatch)) === BATCH_SIZE) {
    fullBatchCount += 1;
  }
  // Each batch leaves a segment, and a query has to look in every segment.
  if (fullBatchCount > 1) {
    await database.write(['search_index'], (transaction) =>
      transaction.execute("INSERT INTO search_index (search_index) VALUES ('optimize')"),
    );
  }
};
