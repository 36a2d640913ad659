import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsTabScreen } from '../context/ScreenContext';
import { useTheme } from '../context/ThemeContext';

const usePadding = (isTabScreen) => {
  const { isTv, metrics, toDp, window } = useTheme();
  const insets = useSafeAreaInsets();

  const railWidth = isTabScreen ? toDp(metrics.railWidth) : 0;
  const left = insets.left + toDp(isTabScreen ? metrics.railGap : metrics.margin);
  const right = insets.right + toDp(metrics.margin);
  const hasBottomBar = isTabScreen && !isTv;
  return {
    left,
    right,
    top: insets.top + toDp(metrics.verticalMargin),
    bottom:
      (hasBottomBar ? 0 : insets.bottom) + toDp(isTv ? metrics.verticalMargin : metrics.margin),
    horizontal: { paddingLeft: left, paddingRight: right },
    contentWidth: toDp(window.width) - railWidth - left - right,
  };
};

/**
 * Returns, in dp, the padding that keeps content clear of each edge of the screen, and the width
 * that remains. Rows and grids pad their own content, so that they scroll to the edge.
 */
export const usePagePadding = () => usePadding(useIsTabScreen());

/** As `usePagePadding`, for an overlay, which covers the rail and the bottom bar too. */
export const useWindowPadding = () => usePadding(false);
