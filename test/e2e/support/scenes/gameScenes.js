import { ROUTES } from '../../../../navigation/routeNames';
import { EMPTY, LIBRARY, listScenes, UNPLUGGED } from './listScenes';
import { openGameMenu, openRoute, press, pressPlay, waitForControl, waitForText } from './steps';

const games = openRoute(ROUTES.gamesLibrary);
const playGame = [games, ...press(/^Quilt Quarrel/, 'Continue'), openGameMenu()];

export const GAME_SCENES = [
  ...listScenes(EMPTY, {
    'games-empty': [games, waitForControl(/^Quilt Quarrel/)],
  }),
  ...listScenes(LIBRARY, {
    games: [games, waitForControl(/^Acorn Patrol/)],
    game: [games, press(/^Acorn Patrol/), waitForText('Save slots')],
    'game-original': [games, press(/^Quilt Quarrel/), waitForControl('Continue')],
    'game-long-text': [games, press('SNES', /Teapot/), waitForText('Save slots')],
    'game-core-dialog': [
      games,
      press(/^Acorn Patrol/),
      waitForText('Save slots'),
      pressPlay(),
      waitForControl('Open Core Manager'),
    ],
    'core-manager': [openRoute(ROUTES.coreManager), waitForControl(/^SNES/)],
    controllers: [openRoute(ROUTES.controllers), waitForText('Port 4')],
  }),
  ...listScenes(UNPLUGGED, {
    'games-unreachable': [games, waitForControl(/Drive not found/)],
  }),
  // Back opens and closes a game's menu, so that a stray press cannot end the game.
  ...listScenes(
    { ...LIBRARY, exitSteps: [press('Quit'), waitForControl('Continue')] },
    { 'game-player-dialog': [playGame] },
  ),
];
