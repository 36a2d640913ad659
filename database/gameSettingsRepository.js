export const GAME_SETTINGS_TABLE = 'game_settings';

/** Returns the defaults for a game whose settings were never changed, and so has no `row`. */
export const toGameSettings = (row) => ({
  scaling: row?.scaling ?? 'sharp',
  hasFourPlayerAdapter: Boolean(row?.has_four_player_adapter),
  hasAnalogController: Boolean(row?.has_analog_controller),
});

export const getGameSettings = async (connection, gameId) =>
  toGameSettings(
    await connection.getFirst('SELECT * FROM game_settings WHERE game_id = ?', [gameId]),
  );

export const updateGameSettings = (database, gameId, changes) =>
  database.write([GAME_SETTINGS_TABLE], async (transaction) => {
    const settings = { ...(await getGameSettings(transaction, gameId)), ...changes };
    await transaction.run(
      `INSERT OR REPLACE INTO game_settings
         (game_id, scaling, has_four_player_adapter, has_analog_controller)
       VALUES (?, ?, ?, ?)`,
      [
        gameId,
        settings.scaling,
        Number(settings.hasFourPlayerAdapter),
        Number(settings.hasAnalogController),
      ],
    );
  });
