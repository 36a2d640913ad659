import { pressKey, toggleDrive } from './steps';

// Scenes share the 'empty' or the 'library' installation, or have an 'isolated' one. `toggleStep`
// runs before and after a scene.
export const EMPTY = { installation: 'empty' };
export const LIBRARY = { installation: 'library' };
export const OFFLINE = { ...LIBRARY, toggleStep: pressKey('Alt+KeyO') };
export const UNPLUGGED = { ...LIBRARY, toggleStep: toggleDrive() };
export const ISOLATED = { installation: 'isolated' };

/**
 * Each scene's steps start on Home, and the last one waits for its content. For the crawl,
 * `properties` can set `hasControls: false`, or `exitSteps` where Back would leave the app.
 */
export const listScenes = (properties, stepsByName) =>
  Object.entries(stepsByName).map(([name, steps]) => ({ name, steps, ...properties }));
