import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '../../context/ServicesContext';
import { useTheme } from '../../context/ThemeContext';
import { usePagePadding } from '../../hooks/usePagePadding';
import { BRAND_COLORS } from '../../styles/colors';
import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';
import Icon from '../Icon';
import ThemedText from '../ThemedText';

const NOTICE_DURATION_MS = 3500;
const ERROR_DURATION_MS = 7000;

/** On a phone it shows at the top, clear of the keyboard, sheets and the bottom bar. */
const Toast = () => {
  const { toast, hideToast } = useStore(useServices().toastStore);
  const { isTv } = useTheme();
  const padding = usePagePadding();
  const styles = useStyles();

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timeout = setTimeout(hideToast, toast.isError ? ERROR_DURATION_MS : NOTICE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [toast, hideToast]);

  if (!toast) {
    return null;
  }
  const position = isTv ? { bottom: padding.bottom } : { top: padding.top };
  return (
    <View style={[styles.container, padding.horizontal, position]}>
      <View style={styles.toast}>
        {toast.isError && <Icon name="alert-circle" size={20} color={BRAND_COLORS.amber} />}
        <ThemedText variant="cardTitle" color={BRAND_COLORS.cream} style={styles.text}>
          {toast.text}
        </ThemedText>
      </View>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  container: {
    position: 'absolute',
    left: 0,
    right: 0,
    alignItems: 'center',
    pointerEvents: 'none',
  },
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

export default Toast;
