import { GAMES_SCREENS } from '../screens/games/routes';
import { HOME_SCREENS } from '../screens/home/routes';
import { MEDIA_SCREENS } from '../screens/media/routes';
import { MUSIC_SCREENS } from '../screens/music/routes';
import { RECIPES_SCREENS } from '../screens/recipes/routes';
import { SEARCH_SCREENS } from '../screens/search/routes';
import { SETTINGS_SCREENS } from '../screens/settings/routes';
import { TABS } from './tabs';

// Each entry holds Screen props. `getComponent` keeps a screen's code out of the app's start.
const SCREENS = [
  ...HOME_SCREENS,
  ...MEDIA_SCREENS,
  ...GAMES_SCREENS,
  ...RECIPES_SCREENS,
  ...MUSIC_SCREENS,
  ...SEARCH_SCREENS,
  ...SETTINGS_SCREENS,
];

const isTabScreen = ({ name }) => TABS.some(({ route }) => route === name);

export const TAB_SCREENS = SCREENS.filter(isTabScreen);
export const STACK_SCREENS = SCREENS.filter((screen) => !isTabScreen(screen));
