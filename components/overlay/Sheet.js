import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { useWindowPadding } from '../../hooks/usePagePadding';
import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';
import IconButton from '../controls/IconButton';
import FocusScrollView from '../focus/FocusScrollView';
import ThemedText from '../ThemedText';
import Overlay from './Overlay';

/** Scrolling content in a panel: at the bottom of a portrait window, or else at the right. */
const Sheet = ({ title, onClose, onBack, children }) => {
  const { t } = useTranslation();
  const { isTv, isLandscape } = useTheme();
  const padding = useWindowPadding();
  const styles = useStyles();

  return (
    <Overlay style={styles.overlay} onClose={onClose} onBack={onBack}>
      <View
        role="dialog"
        aria-label={title}
        style={[styles.sheet, isLandscape && { paddingTop: padding.top }]}
      >
        <View style={[styles.header, { paddingRight: padding.right }]}>
          <ThemedText role="heading" variant="subtitle" numberOfLines={2} style={styles.title}>
            {title}
          </ThemedText>
          {!isTv && (
            <IconButton
              icon="close"
              label={t('common.close')}
              style={styles.close}
              onPress={onClose}
            />
          )}
        </View>
        <FocusScrollView
          contentContainerStyle={[
            styles.content,
            { paddingRight: padding.right, paddingBottom: padding.bottom },
          ]}
        >
          {children}
        </FocusScrollView>
      </View>
    </Overlay>
  );
};

const useStyles = createStylesHook(({ colors, isDark, isLandscape, isTv }) => ({
  overlay: isLandscape ? { alignItems: 'flex-end' } : { justifyContent: 'flex-end' },
  sheet: {
    borderTopLeftRadius: RADII.sheet,
    backgroundColor: isDark ? colors.surface : colors.background,
    ...(isLandscape
      ? { flex: 1, width: 380, borderBottomLeftRadius: RADII.sheet }
      : { maxHeight: '80%', paddingTop: 12, borderTopRightRadius: RADII.sheet }),
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    paddingLeft: isTv ? 28 : 20,
  },
  title: { flex: 1, paddingVertical: 8 },
  close: { marginRight: -8 },
  content: { paddingLeft: isTv ? 28 : 20, paddingTop: 4 },
}));

export default Sheet;
