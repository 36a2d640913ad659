/** The `display` adapter for a window that has no splash screen, system bars or rotation. */
export const createDisplayStandIn = () => ({
  isTelevision: false,
  isLowMemory: false,
  HiddenSystemBars: () => null,
  hideSplashScreen: () => {},
  lockLandscape: () => () => {},
});
