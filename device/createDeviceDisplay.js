import { totalMemory } from 'expo-device';
import { NavigationBar } from 'expo-navigation-bar';
import * as ScreenOrientation from 'expo-screen-orientation';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { Platform } from 'react-native';

// Android TV counts 1 GB and 1.5 GB devices as low on memory.
const LOW_MEMORY_LIMIT_BYTES = 1.6 * 1024 ** 3;

// The library takes the last `hidden` value as its default, so only an explicit false shows the bar again.
const ThemedNavigationBar = ({ isDark }) => (
  <NavigationBar style={isDark ? 'light' : 'dark'} hidden={false} />
);

const HiddenSystemBars = () => (
  <>
    <StatusBar hidden />
    <NavigationBar hidden />
  </>
);

/** The `display` adapter. Creating it keeps the splash screen until `hideSplashScreen`. */
export const createDeviceDisplay = () => {
  let lockCount = 0;
  SplashScreen.preventAutoHideAsync();

  return {
    isTelevision: Platform.isTV,
    isLowMemory: totalMemory < LOW_MEMORY_LIMIT_BYTES,
    ThemedNavigationBar,
    HiddenSystemBars,
    hideSplashScreen: () => {
      SplashScreen.hide();
    },
    lockLandscape: () => {
      lockCount += 1;
      ScreenOrientation.lockAsync(ScreenOrientation.OrientationLock.LANDSCAPE);
      return () => {
        lockCount -= 1;
        if (lockCount === 0) {
          ScreenOrientation.unlockAsync();
        }
      };
    },
  };
};
