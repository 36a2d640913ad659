import { BEST_COPY_ID, IS_GAME_PRESENT } from './gameRepository';
import { toGameSettings } from './gameSettingsRepository';

// One row for each of the game's files. Every other column is the same in each row.
const SELECT_LAUNCH = `
  SELECT games.id, games.system, games.title, games.original_game_id AS originalGameId,
    cores.name AS coreName, cores.version AS coreVersion,
    cores.script_path AS scriptPath, cores.wasm_path AS wasmPath,
    bios_files.name AS biosName, bios_files.path AS biosPath,
    game_settings.*,
    battery_saves.file_path AS batterySavePath,
    save_states.file_path AS statePath, save_states.is_older_than_battery_save AS isStateOlder,
    coalesce(disc_file.value ->> 'name', source_files.name) AS fileName, source_files.location,
    disc_file.value ->> 'discNumber' AS discNumber
  FROM games
  LEFT JOIN cores ON cores.system = games.system
  LEFT JOIN bios_files ON bios_files.system = games.system
  LEFT JOIN game_settings ON game_settings.game_id = games.id
  LEFT JOIN battery_saves ON battery_saves.game_id = games.id
  LEFT JOIN save_states ON save_states.game_id = games.id AND save_states.slot = ?
  LEFT JOIN game_copies ON game_copies.file_id = ${BEST_COPY_ID}
  LEFT JOIN json_each(game_copies.disc_files) AS disc_file
  LEFT JOIN source_files
    ON source_files.id = coalesce(disc_file.value ->> 'fileId', game_copies.file_id)
  WHERE games.id = ? AND ${IS_GAME_PRESENT}
  ORDER BY disc_file.key
`;

const toFile = ({ fileName, location, discNumber }) => ({ name: fileName, location, discNumber });

/**
 * Returns what starting a game from the state in `slot` needs, or null if the game has no file any
 * more. Each of `core`, `bios`, `batterySavePath` and `state` is null where there is none.
 *
 * The launch file is the first of `files`, and each `name` is relative to its directory.
 * `discNumber` is null, except on the launchable file of each disc in a set that has no .m3u.
 */
export const getGameLaunch = async (database, gameId, slot = null) => {
  const rows = await database.getAll(SELECT_LAUNCH, [slot, gameId]);
  if (rows.length === 0) {
    return null;
  }
  const [row] = rows;
  const { id, system, title, originalGameId, scriptPath, wasmPath } = row;
  const isOriginal = originalGameId !== null;
  return {
    game: { id, system, title, originalGameId, isOriginal },
    files: isOriginal ? [] : rows.map(toFile),
    core: row.coreName && { name: row.coreName, version: row.coreVersion, scriptPath, wasmPath },
    bios: row.biosName && { name: row.biosName, path: row.biosPath },
    settings: toGameSettings(row),
    batterySavePath: row.batterySavePath,
    state: row.statePath && {
      filePath: row.statePath,
      isOlderThanBatterySave: Boolean(row.isStateOlder),
    },
  };
};
