import { GAME_SCENES } from './gameScenes';
import { HUB_SCENES } from './hubScenes';
import { MEDIA_SCENES } from './mediaScenes';
import { MUSIC_SCENES } from './musicScenes';
import { RECIPE_SCENES } from './recipeScenes';
import { SETTINGS_SCENES } from './settingsScenes';
import { SHELL_SCENES } from './shellScenes';

/** Every screen in each of its states, for the screenshots and the crawl. */
export const SCENES = [
  ...HUB_SCENES,
  ...MEDIA_SCENES,
  ...GAME_SCENES,
  ...RECIPE_SCENES,
  ...MUSIC_SCENES,
  ...SETTINGS_SCENES,
  ...SHELL_SCENES,
];
