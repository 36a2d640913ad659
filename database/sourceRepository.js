import uuid from 'react-native-uuid';

/** The tables that reads of sources depend on. */
export const SOURCE_TABLES = ['sources'];

const SOURCE_COLUMNS =
  'id, kind, path, label, status, last_scan_at AS lastScanAt, file_count AS fileCount';

export const listSources = (database) =>
  database.getAll(`SELECT ${SOURCE_COLUMNS} FROM sources WHERE is_removed = 0 ORDER BY rowid`);

/** Like `listSources`, with the `knownFileLocation` of one present file, or null without any. */
export const listSourcesWithKnownFile = (database) =>
  database.getAll(
    `SELECT ${SOURCE_COLUMNS},
       (SELECT location FROM source_files WHERE source_id = sources.id AND is_present)
         AS knownFileLocation
     FROM sources WHERE is_removed = 0 ORDER BY rowid`,
  );

/** Returns null for an unknown or removed source. */
export const getSource = (database, id) =>
  database.getFirst(`SELECT ${SOURCE_COLUMNS} FROM sources WHERE id = ? AND NOT is_removed`, [id]);

/** Returns every source with its `pathInVolume` and `isRemoved`, the removed ones last. */
export const listSourcesWithRemoved = async (database) => {
  const rows = await database.getAll(
    `SELECT ${SOURCE_COLUMNS}, path_in_volume AS pathInVolume, is_removed AS isRemoved
     FROM sources ORDER BY is_removed, rowid`,
  );
  return rows.map((row) => ({ ...row, isRemoved: Boolean(row.isRemoved) }));
};

/** Inserts a source, or restores the one with `id`. Returns its id. */
export const saveSource = (database, { id = uuid.v4(), kind, path, pathInVolume, label }) =>
  database.write(SOURCE_TABLES, async (transaction) => {
    await transaction.run(
      `INSERT INTO sources (id, kind, path, path_in_volume, label) VALUES (?, ?, ?, ?, ?)
       ON CONFLICT DO UPDATE SET path = excluded.path, path_in_volume = excluded.path_in_volume,
         label = excluded.label, is_removed = 0, status = iif(is_reachable, status, 'idle')`,
      [id, kind, path, pathInVolume, label],
    );
    return id;
  });

export const setSourceStatus = (database, id, status) =>
  database.writeStatement(SOURCE_TABLES, 'UPDATE sources SET status = ? WHERE id = ?', [
    status,
    id,
  ]);

/** Points a source and its files at `path`, where its drive is now mounted. */
export const rebindSource = (database, source, path) =>
  database.write(['sources', 'source_files'], async (transaction) => {
    await transaction.run('UPDATE sources SET path = ? WHERE id = ?', [path, source.id]);
    await transaction.run(
      `UPDATE source_files SET location = ? || substr(location, length(?) + 1)
       WHERE source_id = ? AND instr(location, ?) = 1`,
      [path, source.path, source.id, source.path],
    );
  });

/** Hides a source and its files. Their rows stay, for when the source is added again. */
export const markSourceRemoved = (database, id) =>
  database.write(['sources', 'source_files'], async (transaction) => {
    await transaction.run(
      "UPDATE sources SET is_removed = 1, status = 'idle', file_count = 0 WHERE id = ?",
      [id],
    );
    await transaction.run('UPDATE source_files SET is_present = 0 WHERE source_id = ?', [id]);
  });

export const updateFileCount = (transaction, id) =>
  transaction.run(
    `UPDATE sources SET file_count = (
       SELECT count(*) FROM source_files
       WHERE source_id = sources.id AND is_present AND role = 'primary'
     ) WHERE id = ?`,
    [id],
  );

export const recordCompletedScan = (transaction, id) =>
  transaction.run(
    'UPDATE sources SET completed_scan_count = completed_scan_count + 1, last_scan_at = ? WHERE id = ?',
    [Date.now(), id],
  );

/** Ends a scan with any outcome. */
export const recordScanEnd = (database, id, status) =>
  database.write(SOURCE_TABLES, async (transaction) => {
    await transaction.run('UPDATE sources SET status = ? WHERE id = ?', [status, id]);
    await updateFileCount(transaction, id);
  });

export const markSourceChanged = (transaction, id) =>
  transaction.run('INSERT OR IGNORE INTO changed_sources VALUES (?)', [id]);

/** Whether a file of the source was added, changed, moved or hidden since `clearSourceChange`. */
export const isSourceChanged = async (database, id) =>
  Boolean(await database.getFirst('SELECT 1 FROM changed_sources WHERE source_id = ?', [id]));

export const clearSourceChange = (database, id) =>
  database.writeStatement([], 'DELETE FROM changed_sources WHERE source_id = ?', [id]);
