import { createContext, useContext } from 'react';

/** False while another screen covers the enclosing one. */
export const ScreenActivityContext = createContext(true);

export const useIsScreenActive = () => useContext(ScreenActivityContext);

/** True inside a tab, where the rail or the bottom bar takes one edge of the window. */
export const TabScreenContext = createContext(false);

export const useIsTabScreen = () => useContext(TabScreenContext);
