import { isSameBinding } from '../../webview/input/readGamepad';
import { getBindings } from '../games/session/buttonMappings';

/** Returns the control that `binding` operates in the standard layout, or undefined. */
export const findStandardControl = (binding) => {
  const bindings = getBindings({});
  return Object.keys(bindings).find((control) => isSameBinding(bindings[control], binding));
};
