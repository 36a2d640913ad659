import { createContext, useContext, useEffect, useMemo, useState } from 'react';
import { AccessibilityInfo, useColorScheme, useWindowDimensions } from 'react-native';

import { DARK_COLORS } from '../styles/colors';
import { createTheme } from '../styles/createTheme';
import { isTvLayout } from '../utils/isTvLayout';
import { useAdapters } from './AdaptersContext';

const ThemeContext = createContext(null);

export const useTheme = () => useContext(ThemeContext);

const useIsMotionReduced = () => {
  const [isMotionReduced, setIsMotionReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsMotionReduced);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsMotionReduced,
    );
    return () => subscription.remove();
  }, []);
  return isMotionReduced;
};

/** `layout` and `appearance` ('system', 'light' or 'dark') are the user's settings. */
export const ThemeProvider = ({ layout, appearance, children }) => {
  const { isTelevision } = useAdapters().display;
  const { width, height } = useWindowDimensions();
  const systemAppearance = useColorScheme();
  const isMotionReduced = useIsMotionReduced();

  const isTv = isTvLayout({ layout, isTelevision, width, height });
  const isDark = isTv || (appearance === 'system' ? systemAppearance : appearance) === 'dark';
  const theme = useMemo(
    () => createTheme({ isTv, isDark, isMotionReduced, width, height }),
    [isTv, isDark, isMotionReduced, width, height],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
};

/** Makes its children dark in either theme, as players and text over artwork are. */
export const DarkThemeProvider = ({ children }) => {
  const theme = useTheme();
  const darkTheme = useMemo(
    () => (theme.isDark ? theme : { ...theme, isDark: true, colors: DARK_COLORS }),
    [theme],
  );
  return <ThemeContext value={darkTheme}>{children}</ThemeContext>;
};
