import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useIsTabScreen } from '../../context/ScreenContext';
import { useTheme } from '../../context/ThemeContext';
import { usePagePadding } from '../../hooks/usePagePadding';
import { ROUTES } from '../../navigation/routeNames';
import { createStylesHook } from '../../styles/createStylesHook';
import { MINIMUM_TOUCH_SIZE } from '../../styles/metrics';
import IconButton from '../controls/IconButton';
import ThemedText from '../ThemedText';
import BackButton from './BackButton';
import TvStatusBar from './TvStatusBar';

/**
 * A large title on a TV and on a phone's tabs; elsewhere a centred title beside Back. `actions` is
 * a few IconButtons. `onBack` replaces leaving the screen.
 */
const ScreenHeader = ({ title, subtitle, actions, onBack }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTv } = useTheme();
  const isTabScreen = useIsTabScreen();
  const padding = usePagePadding();
  const styles = useStyles();
  const paddingStyle = [padding.horizontal, { paddingTop: padding.top }];

  if (!isTv && !isTabScreen) {
    return (
      <View style={[styles.header, styles.compactHeader, paddingStyle]}>
        <View style={styles.leadingSlot}>
          <BackButton {...(onBack && { onPress: onBack })} />
        </View>
        <View style={styles.compactTitles}>
          <ThemedText role="heading" variant="heading" numberOfLines={1}>
            {title}
          </ThemedText>
          {Boolean(subtitle) && (
            <ThemedText variant="caption" color="secondaryText" numberOfLines={1}>
              {subtitle}
            </ThemedText>
          )}
        </View>
        <View style={styles.trailingSlot}>{actions}</View>
      </View>
    );
  }

  return (
    <View style={[styles.header, paddingStyle]}>
      <View style={styles.titles}>
        <ThemedText role="heading" variant="screenTitle" numberOfLines={1} style={styles.title}>
          {title}
        </ThemedText>
        <ThemedText
          variant="metadata"
          color="secondaryText"
          numberOfLines={1}
          style={styles.subtitle}
        >
          {subtitle}
        </ThemedText>
      </View>
      <View style={styles.trailingSlot}>
        {actions}
        {isTv ? (
          <TvStatusBar style={styles.statusBar} />
        ) : (
          <>
            <IconButton
              icon="search-outline"
              label={t('search.title')}
              onPress={() => navigation.navigate(ROUTES.search)}
            />
            <IconButton
              icon="settings-outline"
              label={t('settings.title')}
              onPress={() => navigation.navigate(ROUTES.settings)}
            />
          </>
        )}
      </View>
    </View>
  );
};

const useStyles = createStylesHook(({ colors, isTv }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingBottom: isTv ? 9 : 4 },
  compactHeader: { borderBottomWidth: 1, borderBottomColor: colors.divider, marginBottom: 8 },
  titles: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'baseline',
    gap: isTv ? 14 : 10,
    paddingVertical: 5,
  },
  title: { flexShrink: 1 },
  subtitle: { flex: 1 },
  compactTitles: { flex: 1, alignItems: 'center' },
  // The negative margins align the icons, not their touch targets, with the page.
  leadingSlot: { marginLeft: -12 },
  trailingSlot: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: MINIMUM_TOUCH_SIZE,
    marginRight: isTv ? 0 : -12,
  },
  statusBar: { marginLeft: 12 },
}));

export default ScreenHeader;
