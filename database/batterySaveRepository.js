export const BATTERY_SAVE_COPY_TABLES = ['battery_save_copies'];

const COLUMNS = 'file_path AS filePath, saved_at AS savedAt';

export const getBatterySave = (database, gameId) =>
  database.getFirst(`SELECT ${COLUMNS} FROM battery_saves WHERE game_id = ?`, [gameId]);

/** Also marks every state of the game as older than this save. */
export const recordBatterySave = (database, gameId, filePath) =>
  database.write(['battery_saves', 'save_states'], async (transaction) => {
    await transaction.run(
      'INSERT OR REPLACE INTO battery_saves (game_id, file_path, saved_at) VALUES (?, ?, ?)',
      [gameId, filePath, Date.now()],
    );
    await transaction.run(
      'UPDATE save_states SET is_older_than_battery_save = 1 WHERE game_id = ?',
      [gameId],
    );
  });

/** Returns a game's copies, the one taken last first. */
export const listBatterySaveCopies = (database, gameId) =>
  database.getAll(`SELECT ${COLUMNS} FROM battery_save_copies WHERE game_id = ? ORDER BY id DESC`, [
    gameId,
  ]);

/** A copy with the same `filePath` is replaced. */
export const recordBatterySaveCopy = (database, gameId, { filePath, savedAt }) =>
  database.writeStatement(
    BATTERY_SAVE_COPY_TABLES,
    'INSERT OR REPLACE INTO battery_save_copies (game_id, file_path, saved_at) VALUES (?, ?, ?)',
    [gameId, filePath, savedAt],
  );

export const deleteBatterySaveCopyRecord = (database, gameId, filePath) =>
  database.writeStatement(
    BATTERY_SAVE_COPY_TABLES,
    'DELETE FROM battery_save_copies WHERE game_id = ? AND file_path = ?',
    [gameId, filePath],
  );
