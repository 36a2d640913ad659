import { recordBatterySaveCopy } from '../batterySaveRepository';
import { updateGameSettings } from '../gameSettingsRepository';
import { LISTED_VALUES } from '../shownMetadata';

export const GAME_RECORD_TABLES = [
  'battery_saves',
  'battery_save_copies',
  'game_settings',
  'save_states',
];

/** Saves and states come in the order in which they were written. */
export const readGameRecords = async (database) => {
  const settings = await database.getAll(
    `SELECT game_id AS gameId, scaling, has_four_player_adapter AS hasFourPlayerAdapter,
       has_analog_controller AS hasAnalogController
     FROM game_settings ORDER BY game_id`,
  );
  const states = await database.getAll(
    `SELECT game_id AS gameId, slot, file_path AS filePath, thumb_path AS thumbPath,
       core_name AS coreName, core_version AS coreVersion, created_at AS savedAt,
       is_older_than_battery_save AS isOlderThanBatterySave
     FROM save_states ORDER BY rowid`,
  );
  const saveColumns = 'game_id AS gameId, file_path AS filePath, saved_at AS savedAt';
  return {
    gameSettings: settings.map((row) => ({
      ...row,
      hasFourPlayerAdapter: Boolean(row.hasFourPlayerAdapter),
      hasAnalogController: Boolean(row.hasAnalogController),
    })),
    batterySaves: await database.getAll(`SELECT ${saveColumns} FROM battery_saves ORDER BY rowid`),
    earlierSaves: await database.getAll(
      `SELECT ${saveColumns} FROM battery_save_copies ORDER BY id`,
    ),
    states: states.map((row) => ({
      ...row,
      isOlderThanBatterySave: Boolean(row.isOlderThanBatterySave),
    })),
  };
};

const serializeGameIds = (saves) => JSON.stringify(saves.map(({ gameId }) => gameId));

const writeBatterySaves = async (database, batterySaves) => {
  await database.run(
    `INSERT OR REPLACE INTO battery_saves (game_id, file_path, saved_at)
     SELECT value ->> 'gameId', value ->> 'filePath', value ->> 'savedAt' FROM json_each(?)`,
    [JSON.stringify(batterySaves)],
  );
  await database.run(
    `UPDATE save_states SET is_older_than_battery_save = 1 WHERE game_id IN ${LISTED_VALUES}`,
    [serializeGameIds(batterySaves)],
  );
};

const writeStates = async (database, states) => {
  await database.run(
    `INSERT OR REPLACE INTO save_states (game_id, slot, file_path, thumb_path, core_name,
       core_version, created_at, is_older_than_battery_save)
     SELECT value ->> 'gameId', value ->> 'slot', value ->> 'filePath', value ->> 'thumbPath',
       value ->> 'coreName', value ->> 'coreVersion', value ->> 'savedAt',
       value ->> 'isOlderThanBatterySave'
     FROM json_each(?)`,
    [JSON.stringify(states)],
  );
  // The highest rowid is the game's newest state, which a restored one need not be.
  await database.run(
    `INSERT OR REPLACE INTO save_states
     SELECT * FROM save_states WHERE game_id IN ${LISTED_VALUES} ORDER BY created_at, rowid`,
    [serializeGameIds(states)],
  );
};

/** Writes each record over the device's own. `database` comes from `writeAtomically`. */
export const writeGameRecords = async (database, records) => {
  for (const { gameId, ...settings } of records.gameSettings) {
    await updateGameSettings(database, gameId, settings);
  }
  for (const earlierSave of records.earlierSaves) {
    await recordBatterySaveCopy(database, earlierSave.gameId, earlierSave);
  }
  await writeBatterySaves(database, records.batterySaves);
  await writeStates(database, records.states);
};
