/** The state of Android's navigation bar. Like the library's own cache, it outlives a test. */
export const navigationBar = { buttonStyle: null, isHidden: false };

/** expo-navigation-bar's NavigationBarModule.kt. */
export const navigationBarModule = {
  setStyle: async (style) => {
    navigationBar.buttonStyle = style;
  },
  setHidden: async (isHidden) => {
    navigationBar.isHidden = isHidden;
  },
};
