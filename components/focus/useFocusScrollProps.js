import { useTheme } from '../../context/ThemeContext';

/**
 * Returns the props of every scrolling view. On a TV, Android scrolls the focused element to its
 * `scrollSnapAlign` without waiting for JavaScript.
 */
export const useFocusScrollProps = () => ({
  snapToAlignment: useTheme().isTv ? 'item' : undefined,
  showsHorizontalScrollIndicator: false,
  showsVerticalScrollIndicator: false,
  keyboardShouldPersistTaps: 'handled',
});
