import { listGameFiles, listGames } from '../../database/gameRepository';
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
  library.listFileNames = async (game) =>
    (await listGameFiles(library.database, game.id)).map(({ name }) => name);

  return library;
};
