import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import FocusOutline, { CARD_FOCUS_SCALE } from '../../components/cards/FocusOutline';
import FocusableView from '../../components/focus/FocusableView';
import Icon from '../../components/Icon';
import ThemedText from '../../components/ThemedText';
import { AREAS } from '../../navigation/areas';
import { BRAND_COLORS } from '../../styles/colors';
import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';
import { joinDetails } from '../../utils/joinDetails';

const AreaShortcuts = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();

  return (
    <View style={styles.shortcuts}>
      {AREAS.map(({ route, icon, titleKey, summaryKey, palette }) => (
        <FocusableView
          key={route}
          label={joinDetails(t(titleKey), t(summaryKey))}
          focusedScale={CARD_FOCUS_SCALE}
          style={styles.shortcut}
          onPress={() => navigation.navigate(route)}
        >
          {(isFocused) => (
            <>
              <LinearGradient
                colors={[palette.midground, palette.foreground]}
                start={{ x: 0, y: 0 }}
                end={{ x: 1, y: 1 }}
                style={styles.tile}
              >
                <Icon name={icon} size={84} color={palette.background} style={styles.icon} />
                <ThemedText variant="heading" color={BRAND_COLORS.cream}>
                  {t(titleKey)}
                </ThemedText>
                <ThemedText variant="caption" color={BRAND_COLORS.mutedCream}>
                  {t(summaryKey)}
                </ThemedText>
              </LinearGradient>
              {isFocused && <FocusOutline />}
            </>
          )}
        </FocusableView>
      ))}
    </View>
  );
};

const useStyles = createStylesHook(({ metrics, isLandscape, isTv }) => ({
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', gap: metrics.gap },
  shortcut: { flexGrow: 1, flexBasis: isLandscape ? '20%' : '40%' },
  tile: {
    flexGrow: 1,
    justifyContent: 'flex-end',
    minHeight: isTv ? 132 : 124,
    padding: isTv ? 16 : 14,
    // Keeps large text below the icon.
    paddingTop: 68,
    paddingRight: 8,
    borderRadius: RADII.card,
    overflow: 'hidden',
  },
  icon: {
    position: 'absolute',
    top: -4,
    right: -10,
    opacity: 0.6,
    transform: [{ rotate: '12deg' }],
  },
}));

export default AreaShortcuts;
