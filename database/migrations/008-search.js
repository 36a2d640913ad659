/** The first of `columns` is the title. `kind` is SQL, in which `row` stands for the changed row. */
const createTriggers = ({ table, kind, id, columns }) => {
  const markStale = (row) => `
    INSERT INTO search_entries (kind, item_id) VALUES (${kind.replace('row', row)}, ${row}.${id})
    ON CONFLICT DO UPDATE SET is_stale = 1;`;
  const listValues = (row) => columns.map((column) => `${row}.${column}`).join(', ');

  return `
    CREATE TRIGGER index_inserted_${table} AFTER INSERT ON ${table}
    WHEN new.${columns[0]} IS NOT NULL BEGIN ${markStale('new')} END;

    CREATE TRIGGER index_updated_${table} AFTER UPDATE OF ${columns.join(', ')} ON ${table}
    WHEN (${listValues('new')}) IS NOT (${listValues('old')}) BEGIN ${markStale('new')} END;

    CREATE TRIGGER index_deleted_${table} AFTER DELETE ON ${table} BEGIN ${markStale('old')} END;

    INSERT INTO search_entries (kind, item_id)
    SELECT ${kind}, ${id} FROM ${table} AS row WHERE ${columns[0]} IS NOT NULL;
  `;
};

const INDEXED_TABLES = [
  { table: 'titles', kind: 'row.type', id: 'id', columns: ['title', 'parsed_title', 'is_present'] },
  { table: 'media_items', kind: "'episode'", id: 'id', columns: ['episode_title', 'is_present'] },
  { table: 'games', kind: "'game'", id: 'id', columns: ['title'] },
  { table: 'albums', kind: "'album'", id: 'id', columns: ['title', 'artist'] },
  { table: 'tracks', kind: "'track'", id: 'file_id', columns: ['title', 'artist', 'is_present'] },
  { table: 'recipes', kind: "'recipe'", id: 'meal_id', columns: ['name', 'area', 'category'] },
  { table: 'favourite_stations', kind: "'station'", id: 'uuid', columns: ['name'] },
];

/** The full-text index. Triggers only mark entries; searchIndex.js indexes them. See docs/search.md. */
export const SEARCH_MIGRATION = `
  CREATE TABLE search_entries (
    id INTEGER PRIMARY KEY,
    kind TEXT NOT NULL,
    item_id TEXT NOT NULL,
    is_stale INTEGER NOT NULL DEFAULT 1,
    -- Its row in search_index; null until it is first indexed.
    index_rowid INTEGER,
    UNIQUE (kind, item_id)
  );
  CREATE INDEX stale_search_entries ON search_entries (id) WHERE is_stale;

  -- utils/searchTerms.js normalises the terms, so the tokenizer only has to split at spaces.
  -- Each term starts with a digit for its kind, so the prefix lengths cover one to four letters.
  CREATE VIRTUAL TABLE search_index USING fts5 (
    terms, content = '', contentless_delete = 1, detail = none, prefix = '2 3 4 5',
    tokenize = "ascii tokenchars '^'"
  );

  ${INDEXED_TABLES.map(createTriggers).join('')}
`;
