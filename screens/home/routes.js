import { ROUTES } from '../../navigation/routeNames';
import HomeScreen from './HomeScreen';

export const HOME_SCREENS = [
  { name: ROUTES.home, component: HomeScreen },
  { name: ROUTES.timeFit, getComponent: () => require('./timeFit/TimeFitScreen').default },
];
