export const SAVE_STATE_TABLES = ['save_states'];

const SELECT_STATES = `
  SELECT slot, file_path AS filePath, thumb_path AS thumbPath, core_name AS coreName,
    core_version AS coreVersion, created_at AS createdAt,
    is_older_than_battery_save AS isOlderThanBatterySave
  FROM save_states WHERE game_id = ?
`;

const toSaveState = (row) => ({
  ...row,
  isOlderThanBatterySave: Boolean(row.isOlderThanBatterySave),
});

/** Returns a game's states, the one written last first. */
export const listSaveStates = async (database, gameId) =>
  (await database.getAll(`${SELECT_STATES} ORDER BY rowid DESC`, [gameId])).map(toSaveState);

export const getSaveState = async (database, gameId, slot) => {
  const row = await database.getFirst(`${SELECT_STATES} AND slot = ?`, [gameId, slot]);
  return row && toSaveState(row);
};

export const recordSaveState = (database, { gameId, slot, filePath, thumbPath, core }) =>
  database.writeStatement(
    SAVE_STATE_TABLES,
    `INSERT OR REPLACE INTO save_states
         (game_id, slot, file_path, thumb_path, core_name, core_version, created_at)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
    [gameId, slot, filePath, thumbPath, core.name, core.version, Date.now()],
  );

export const deleteSaveStateRecord = (database, gameId, slot) =>
  database.writeStatement(
    SAVE_STATE_TABLES,
    'DELETE FROM save_states WHERE game_id = ? AND slot = ?',
    [gameId, slot],
  );
