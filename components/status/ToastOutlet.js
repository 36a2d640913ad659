import { useEffect, useId } from 'react';
import { View } from 'react-native';
import { create, useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { useWindowPadding } from '../../hooks/usePagePadding';
import { BRAND_COLORS } from '../../styles/colors';
import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';
import Icon from '../Icon';
import ThemedText from '../ThemedText';

const useOutlets = create(() => ({ outletIds: [] }));

const useIsTopOutlet = () => {
  const outletId = useId();

  useEffect(() => {
    useOutlets.setState(({ outletIds }) => ({ outletIds: [...outletIds, outletId] }));
    return () =>
      useOutlets.setState(({ outletIds }) => ({
        outletIds: outletIds.filter((id) => id !== outletId),
      }));
  }, [outletId]);

  return useOutlets(({ outletIds }) => outletIds.at(-1) === outletId);
};

/**
 * Draws the toast. An overlay is a window above the app's, so each has an outlet, and only the one
 * mounted last draws. On a phone the toast is at the top, clear of the keyboard and the bottom bar.
 */
const ToastOutlet = ({ isInOverlay = false }) => {
  const toast = useStore(useServices().toastStore, (state) => state.toast);
  const isTopOutlet = useIsTopOutlet();
  const { isTv } = useTheme();
  const padding = useWindowPadding();
  const styles = useStyles();

  if (!toast || !isTopOutlet) {
    return null;
  }
  const position = isTv ? { bottom: padding.bottom } : { top: padding.top };
  return (
    <View
      style={[
        styles.container,
        padding.horizontal,
        position,
        isInOverlay && styles.overlayContainer,
      ]}
    >
      <View testID="toast" style={styles.toast}>
        {toast.isError && <Icon name="alert-circle" size={20} color={BRAND_COLORS.amber} />}
        <ThemedText variant="cardTitle" color={BRAND_COLORS.cream} style={styles.text}>
          {toast.text}
        </ThemedText>
      </View>
    </View>
  );
};

const useStyles = createStylesHook(({ colors, isLandscapePhone }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  // In landscape a sheet takes the right side, with its title where a phone's toast would be.
  overlayContainer: isLandscapePhone ? { right: '45%', alignItems: 'flex-start' } : {},
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: 560,
    paddingHorizontal: 18,
    paddingVertical: 14,
    borderRadius: RADII.large,
    backgroundColor: colors.selected,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.3)',
  },
  text: { flexShrink: 1 },
}));

export default ToastOutlet;
