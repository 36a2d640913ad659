import { LinearGradient } from 'expo-linear-gradient';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FocusManagerContext } from '../components/focus/focusContexts';
import { useAdapters } from '../context/AdaptersContext';
import { useTheme } from '../context/ThemeContext';
import { applyOpacity } from '../styles/colors';
import { createStylesHook } from '../styles/createStylesHook';
import { ROUTES } from './routeNames';
import { TABS } from './tabs';
import TvRailItem from './TvRailItem';

const SEARCH_LINK = { route: ROUTES.search, icon: 'search', titleKey: 'search.title' };
const SETTINGS_LINK = { route: ROUTES.settings, icon: 'settings', titleKey: 'settings.title' };

/** The tabs on a TV. It shows labels while it has focus. */
const TvRail = ({ currentRoute, onNavigate }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { FocusGuide } = useAdapters().focus;
  const focusManager = useContext(FocusManagerContext);
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const [openedRoute, setOpenedRoute] = useState(null);

  const renderItem = ({ route, icon, titleKey }) => {
    const isTab = TABS.some((tab) => tab.route === route);

    const handlePress = () => {
      setOpenedRoute(isTab ? null : route);
      if (route === currentRoute) {
        focusManager.restoreFocus();
      } else {
        onNavigate(route);
      }
    };

    return (
      <TvRailItem
        key={route}
        role={isTab ? 'tab' : 'button'}
        label={t(titleKey)}
        icon={icon}
        isCurrent={route === currentRoute}
        isExpanded={isExpanded}
        isReturnTarget={!isTab}
        // Focus enters the collapsed rail at the current tab, or at the link that Back returns to.
        isFocusable={isExpanded || route === currentRoute || route === openedRoute}
        onFocus={() => {
          setIsExpanded(true);
          setOpenedRoute(null);
        }}
        onBlur={() => setIsExpanded(false)}
        onPress={handlePress}
      />
    );
  };

  return (
    <>
      {isExpanded && (
        <LinearGradient
          colors={[colors.background, colors.background, applyOpacity(colors.background, 0.45)]}
          locations={[0, 0.24, 0.55]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={styles.scrim}
        />
      )}
      <FocusGuide trapFocusUp trapFocusDown trapFocusLeft style={styles.rail}>
        {renderItem(SEARCH_LINK)}
        <View role="tablist" style={styles.tabs}>
          {TABS.map(renderItem)}
        </View>
        {renderItem(SETTINGS_LINK)}
      </FocusGuide>
    </>
  );
};

const useStyles = createStylesHook(({ metrics }) => ({
  scrim: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  rail: { position: 'absolute', top: metrics.verticalMargin, bottom: 23, left: 30 },
  tabs: { flex: 1, gap: 2, paddingTop: 48 },
}));

export default TvRail;
