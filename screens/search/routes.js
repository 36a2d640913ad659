import { ROUTES } from '../../navigation/routeNames';

export const SEARCH_SCREENS = [
  { name: ROUTES.search, getComponent: () => require('./SearchScreen').default },
];
