// Scenes share the 'empty' or the 'library' installation, or have an 'isolated' one. `toggleKey` is
// pressed before and after a scene.
export const EMPTY = { installation: 'empty' };
export const LIBRARY = { installation: 'library' };
export const OFFLINE = { ...LIBRARY, toggleKey: 'Alt+KeyO' };
export const UNPLUGGED = { ...LIBRARY, toggleKey: 'Alt+KeyU' };
export const ISOLATED = { installation: 'isolated' };

/** Each scene's steps start on Home, and the last one waits for its content. */
export const listScenes = (properties, stepsByName) =>
  Object.entries(stepsByName).map(([name, steps]) => ({ name, steps, ...properties }));
