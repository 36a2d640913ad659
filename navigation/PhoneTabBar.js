import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import FocusableView from '../components/focus/FocusableView';
import Icon from '../components/Icon';
import ThemedText from '../components/ThemedText';
import { createStylesHook } from '../styles/createStylesHook';
import { MINIMUM_TOUCH_SIZE, RADII } from '../styles/metrics';
import { TABS } from './tabs';

const PhoneTabBar = ({ currentRoute, onNavigate }) => {
  const { t } = useTranslation();
  const { bottom, left, right } = useSafeAreaInsets();
  const styles = useStyles();

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: bottom, paddingLeft: left, paddingRight: right }]}
    >
      {TABS.map(({ route, icon, titleKey }) => {
        const isCurrent = route === currentRoute;
        const color = isCurrent ? 'accentText' : 'secondaryText';
        return (
          <FocusableView
            key={route}
            role="tab"
            label={t(titleKey)}
            aria-selected={isCurrent}
            pressedScale={0.9}
            style={styles.tab}
            focusedStyle={styles.focusedTab}
            onPress={() => onNavigate(route)}
          >
            <Icon name={isCurrent ? icon : `${icon}-outline`} color={color} />
            <ThemedText variant={isCurrent ? 'badge' : 'tab'} color={color} numberOfLines={1}>
              {t(titleKey)}
            </ThemedText>
          </FocusableView>
        );
      })}
    </View>
  );
};

const useStyles = createStylesHook(({ colors, isLandscape }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.background,
  },
  tab: {
    flex: 1,
    flexDirection: isLandscape ? 'row' : 'column',
    alignItems: 'center',
    justifyContent: 'center',
    gap: isLandscape ? 8 : 2,
    minHeight: isLandscape ? MINIMUM_TOUCH_SIZE : 56,
    borderRadius: RADII.card,
  },
  focusedTab: { backgroundColor: colors.control },
}));

export default PhoneTabBar;
