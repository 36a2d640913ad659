import { serializeRows } from './serializeRows';

/** The tables that reads of source files depend on. */
export const SOURCE_FILE_TABLES = ['source_files'];

const FILE_COLUMNS = `source_files.id, directory, name, relative_path AS relativePath, location, role,
  size_bytes AS sizeBytes, modified_ms AS modifiedMs`;

// '0' follows '/' in binary order, so the range holds a directory and everything below it.
const IS_WITHIN_DIRECTORY = "directory >= ? AND directory < rtrim(?, '/') || '0'";

/** Returns the present files directly in `directory`, which is '' or ends in a slash. */
export const listDirectoryFiles = (database, sourceId, directory) =>
  database.getAll(
    `SELECT ${FILE_COLUMNS} FROM source_files
     WHERE source_id = ? AND directory = ? AND is_present ORDER BY name`,
    [sourceId, directory],
  );

/** Returns the ids of the present files at any depth in `directory`, which is not the root. */
export const listFileIdsWithin = async (database, sourceId, directory) => {
  const rows = await database.getAll(
    `SELECT id FROM source_files WHERE source_id = ? AND ${IS_WITHIN_DIRECTORY} AND is_present`,
    [sourceId, directory, directory],
  );
  return rows.map((row) => row.id);
};

export const listSampleFiles = (database, sourceId, limit) =>
  database.getAll(
    `SELECT ${FILE_COLUMNS} FROM source_files
     WHERE source_id = ? AND role = 'primary' ORDER BY is_present DESC, id DESC LIMIT ?`,
    [sourceId, limit],
  );

export const getFirstPresentFile = (database, sourceId) =>
  database.getFirst(
    `SELECT ${FILE_COLUMNS} FROM source_files WHERE source_id = ? AND is_present LIMIT 1`,
    [sourceId],
  );

const serializeFiles = (files) =>
  serializeRows(files, ['directory', 'name', 'location', 'role', 'sizeBytes', 'modifiedMs']);

/** Returns a map from the index of each of `files` that is recorded exactly as it is, to its id. */
export const findUnchangedFileIds = async (database, sourceId, files) => {
  const rows = await database.getAll(
    `SELECT listed.key AS fileIndex, source_files.id FROM json_each(?) AS listed
     CROSS JOIN source_files ON source_id = ? AND directory = value ->> 0 AND name = value ->> 1
     WHERE is_present AND location = value ->> 2 AND role = value ->> 3
       AND size_bytes IS value ->> 4 AND modified_ms IS value ->> 5`,
    [serializeFiles(files), sourceId],
  );
  return new Map(rows.map((row) => [row.fileIndex, row.id]));
};

/** Inserts or updates `files`, and returns them with their ids. */
export const saveFiles = async (transaction, sourceId, files) => {
  const rows = await transaction.getAll(
    `INSERT INTO source_files
       (source_id, directory, name, location, role, size_bytes, modified_ms, arrival_scan_count)
     SELECT sources.id, value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
       value ->> 5, completed_scan_count
     FROM sources CROSS JOIN json_each(?) WHERE sources.id = ?
     ON CONFLICT DO UPDATE SET location = excluded.location, role = excluded.role,
       size_bytes = excluded.size_bytes, modified_ms = excluded.modified_ms, is_present = 1,
       arrival_scan_count = iif(is_present, arrival_scan_count, excluded.arrival_scan_count)
     RETURNING id, relative_path AS relativePath`,
    [serializeFiles(files), sourceId],
  );
  const idsByPath = new Map(rows.map((row) => [row.relativePath, row.id]));
  return files.map((file) => ({ ...file, id: idsByPath.get(file.relativePath) }));
};

const buildPairQuery = (columns, condition) => `
  SELECT max(id) FILTER (WHERE NOT is_seen) AS fromFileId, max(id) FILTER (WHERE is_seen) AS toFileId
  FROM candidates WHERE ${condition} GROUP BY ${columns} HAVING count(*) = 2 AND sum(is_seen) = 1
`;

/**
 * Pairs each primary file that a scan did not see with the one new file that has the same size
 * and time (a rename), or the same name and size (a move). An ambiguous file is not paired.
 */
export const findMovedFiles = (transaction, sourceId, seenFileIds) =>
  transaction.getAll(
    `WITH candidates AS MATERIALIZED (
       SELECT source_files.id, name, size_bytes, modified_ms,
         source_files.id IN (SELECT value FROM json_each(?)) AS is_seen
       FROM sources CROSS JOIN source_files ON source_id = sources.id
       WHERE sources.id = ? AND is_present AND role = 'primary'
         AND (NOT is_seen OR arrival_scan_count = completed_scan_count)
     )
     ${buildPairQuery('size_bytes, modified_ms', 'size_bytes > 0')}
     UNION ${buildPairQuery('name, size_bytes', 'true')}`,
    [JSON.stringify(seenFileIds), sourceId],
  );

export const hideFilesExcept = (transaction, sourceId, keptFileIds) =>
  transaction.run(
    `UPDATE source_files SET is_present = 0
     WHERE source_id = ? AND is_present AND id NOT IN (SELECT value FROM json_each(?))`,
    [sourceId, JSON.stringify(keptFileIds)],
  );

/**
 * Gives the files below `from.directory` of one source to another, below `to.directory`. The rows
 * keep their ids, and therefore everything that refers to them.
 */
export const transferFiles = (transaction, from, to) =>
  transaction.run(
    `UPDATE OR IGNORE source_files
     SET source_id = ?, directory = ? || substr(directory, length(?) + 1), arrival_scan_count = -1
     WHERE source_id = ? AND substr(directory, 1, length(?)) = ?`,
    [to.sourceId, to.directory, from.directory, from.sourceId, from.directory, from.directory],
  );
