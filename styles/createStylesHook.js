import { StyleSheet } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { mapValues } from '../utils/mapValues';

const LENGTH_PROPERTY_PATTERN =
  /^(margin|padding|top|right|bottom|left|fontSize|letterSpacing|flexBasis)|(width|height|radius|gap)$/i;

const convertLengths = (style, toDp) =>
  mapValues(style, (value, property) =>
    typeof value === 'number' && LENGTH_PROPERTY_PATTERN.test(property) ? toDp(value) : value,
  );

/**
 * Returns a hook for the stylesheet that `getStyles(theme)` describes in design units. The
 * stylesheet is created once per theme.
 */
export const createStylesHook = (getStyles) => {
  const stylesByTheme = new WeakMap();

  return function useStyles() {
    const theme = useTheme();
    if (!stylesByTheme.has(theme)) {
      const styles = mapValues(getStyles(theme), (style) => convertLengths(style, theme.toDp));
      stylesByTheme.set(theme, StyleSheet.create(styles));
    }
    return stylesByTheme.get(theme);
  };
};
