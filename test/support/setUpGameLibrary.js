import { getGameLaunch } from '../../database/gameLaunchRepository';
import { listGames } from '../../database/gameRepository';
import { createGameScanHandler } from '../../services/games/library/createGameScanHandler';
import { setUpLibrary } from './setUpLibrary';

/** `setUpLibrary` for ROM directories. */
export const setUpGameLibrary = () => {
  const library = setUpLibrary(() => ({ games: createGameScanHandler() }));

  library.listGames = () => listGames(library.database, null, { offset: 0, limit: 1000 });
  /** Writes `files` to the drive, scans it and returns every game. */
  library.scanGames = async (files = {}) => {
    await library.scanFiles(files, 'games');
    return library.listGames();
  };
  library.listFiles = async (game) => (await getGameLaunch(library.database, game.id)).files;
  library.listFileNames = async (game) => (await library.listFiles(game)).map(({ name }) => name);

  return library;
};
