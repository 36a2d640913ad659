import { AREAS } from './areas';
import { ROUTES } from './routeNames';

export const TABS = [{ route: ROUTES.home, icon: 'home', titleKey: 'areas.home' }, ...AREAS];
