import i18next from 'i18next';
import { useTranslation } from 'react-i18next';

import {
  countGamesBySystem,
  GAME_TABLES,
  getGame,
  listGameInitials,
  listGames,
  listOriginalGames,
  listRecentGames,
} from '../database/gameRepository';
import { ORIGINAL_GAMES } from '../services/games/originalGames';
import { useDatabaseQuery } from './useDatabaseQuery';
import { usePagedRow } from './usePagedRow';

const addOriginalDetails = (game) => {
  const original = ORIGINAL_GAMES.find(({ id }) => id === game?.originalGameId);
  return original
    ? {
        ...game,
        title: i18next.t(original.titleKey),
        description: i18next.t(original.descriptionKey),
        maximumPlayerCount: original.maximumPlayerCount,
        boxArt: original.boxArt,
      }
    : game;
};

const useGameList = (name, loadGames) => {
  const { i18n } = useTranslation();
  return useDatabaseQuery({
    // The data holds the original games' translated descriptions.
    key: [name, i18n.resolvedLanguage],
    tables: GAME_TABLES,
    load: async (database) => (await loadGames(database)).map(addOriginalDetails),
  });
};

/** The data is null when the game has no file any more. */
export const useGame = (id) =>
  useDatabaseQuery({
    key: ['game', id],
    tables: GAME_TABLES,
    load: (database) => getGame(database, id).then(addOriginalDetails),
    gcTime: 0,
  });

export const useOriginalGames = () => useGameList('originalGames', listOriginalGames);

export const useRecentGames = () => useGameList('recentGames', listRecentGames);

export const useGameCounts = () =>
  useDatabaseQuery({ key: ['gameCounts'], tables: GAME_TABLES, load: countGamesBySystem });

export const useGameAtIndex = (system, index) =>
  usePagedRow({
    key: ['games', system],
    tables: GAME_TABLES,
    loadPage: (database, page) => listGames(database, system, page),
    index,
  });

export const useGameInitials = (system) =>
  useDatabaseQuery({
    key: ['gameInitials', system],
    tables: GAME_TABLES,
    load: (database) => listGameInitials(database, system),
    gcTime: 0,
  });
