import {
  GAME_SETTINGS_TABLE,
  getGameSettings,
  updateGameSettings,
} from '../database/gameSettingsRepository';
import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export const useGameSettings = (gameId) =>
  useDatabaseQuery({
    key: ['gameSettings', gameId],
    tables: [GAME_SETTINGS_TABLE],
    load: (database) => getGameSettings(database, gameId),
    gcTime: 0,
  });

export const useUpdateGameSettings = (gameId) =>
  useDatabaseMutation((database, changes) => updateGameSettings(database, gameId, changes));
