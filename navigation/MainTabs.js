import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TabScreenContext } from '../context/ScreenContext';
import { useTheme } from '../context/ThemeContext';
import PhoneTabBar from './PhoneTabBar';
import { ROUTES } from './routeNames';
import ScreenContainer from './ScreenContainer';
import { TAB_SCREENS } from './screenRegistry';
import TvRail from './TvRail';

const Tab = createBottomTabNavigator();

const renderTabScreenContainer = ({ children }) => (
  <TabScreenContext value>
    <ScreenContainer>{children}</ScreenContainer>
  </TabScreenContext>
);

const MainTabs = () => {
  const { isTv, metrics, toDp } = useTheme();
  const TabBar = isTv ? TvRail : PhoneTabBar;

  return (
    <Tab.Navigator
      initialRouteName={ROUTES.home}
      backBehavior="initialRoute"
      screenLayout={renderTabScreenContainer}
      // The rail is drawn over the screens, so that it can expand without moving them.
      screenOptions={{ headerShown: false, sceneStyle: { paddingLeft: toDp(metrics.railWidth) } }}
      tabBar={({ state, navigation }) => (
        <TabBar currentRoute={state.routeNames[state.index]} onNavigate={navigation.navigate} />
      )}
    >
      {TAB_SCREENS.map((screen) => (
        <Tab.Screen key={screen.name} {...screen} />
      ))}
    </Tab.Navigator>
  );
};

export default MainTabs;
