import { createContext } from 'react';

export const FocusManagerContext = createContext(null);
export const FocusScopeContext = createContext(null);
export const FocusGroupContext = createContext(null);

/** While it holds a function, the enclosed target takes focus and then calls that function. */
export const FocusRequestContext = createContext(null);
