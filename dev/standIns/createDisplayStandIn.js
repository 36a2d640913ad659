/** The `display` adapter for a window that has no splash screen, system bars or rotation. */
export const createDisplayStandIn = () => ({
  isTelevision: false,
  isLowMemory: false,
  ThemedNavigationBar: () => null,
  HiddenSystemBars: () => null,
  hideSplashScreen: () => {},
  lockLandscape: () => () => {},
});
