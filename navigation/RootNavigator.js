import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useTheme } from '../context/ThemeContext';
import { refetchOutdatedQueries } from '../queries/refetchOnDatabaseChange';
import MainTabs from './MainTabs';
import { navigationRef } from './navigationRef';
import { ROUTES } from './routeNames';
import ScreenContainer from './ScreenContainer';
import { STACK_SCREENS } from './screenRegistry';

const Stack = createStackNavigator();

const renderScreenContainer = ({ children }) => <ScreenContainer>{children}</ScreenContainer>;

const RootNavigator = () => {
  const { colors, isDark, isTv, isMotionReduced } = useTheme();
  const queryClient = useQueryClient();

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [colors, isDark]);

  // A fading screen can still take focus from the D-pad, and costs a cheap box two full layers.
  const hasTransitions = !isTv && !isMotionReduced;

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
      onStateChange={() => refetchOutdatedQueries(queryClient)}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          animation: hasTransitions ? 'fade_from_bottom' : 'none',
          cardStyle: { flex: 1 },
        }}
      >
        <Stack.Screen name={ROUTES.tabs} component={MainTabs} />
        <Stack.Group screenLayout={renderScreenContainer}>
          {STACK_SCREENS.map((screen) => (
            <Stack.Screen key={screen.name} {...screen} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
};

export default RootNavigator;
