import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const DEFAULT_SETTINGS = {
  layout: 'automatic',
  appearance: 'system',
  // Null follows the device.
  language: null,
  autoplayNext: true,
  librarySort: 'title',
  subtitleSize: 'medium',
  subtitleLanguage: null,
  audioLanguage: null,
  // { code, name }, or null for every country.
  radioCountry: null,
  // Whether the phone layout copies kitchen timers to the device's clock app.
  isClockAppEnabled: true,
  // Whether music and radio keep playing in a game, in place of its sound.
  isSoundtrackEnabled: false,
};

/** Returns a store of the user's settings, loaded from and saved to `settingsAdapter`. */
export const createSettingsStore = async (settingsAdapter) => {
  const store = createStore(
    persist(() => DEFAULT_SETTINGS, {
      name: 'settings',
      version: 1,
      storage: createJSONStorage(() => settingsAdapter),
      skipHydration: true,
    }),
  );
  await store.persist.rehydrate();
  return store;
};
