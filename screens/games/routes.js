import { ROUTES } from '../../navigation/routeNames';

export const GAMES_SCREENS = [
  {
    name: ROUTES.gamesLibrary,
    getComponent: () => require('./library/GamesLibraryScreen').default,
  },
  { name: ROUTES.coreManager, getComponent: () => require('./cores/CoreManagerScreen').default },
  { name: ROUTES.gameDetail, getComponent: () => require('./detail/GameDetailScreen').default },
  {
    name: ROUTES.controllers,
    getComponent: () => require('./controllers/ControllersScreen').default,
  },
  {
    name: ROUTES.gamePlayer,
    getComponent: () => require('./player/GamePlayerScreen').default,
    options: { animation: 'none' },
  },
];
