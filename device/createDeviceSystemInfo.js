import Constants from 'expo-constants';
import { modelName, osVersion, platformApiLevel, totalMemory } from 'expo-device';
import { Image } from 'expo-image';
import { getLocales } from 'expo-localization';

/** The `systemInfo` adapter. */
export const createDeviceSystemInfo = () => ({
  androidVersion: osVersion,
  apiLevel: platformApiLevel,
  appVersion: Constants.expoConfig.version,
  memoryBytes: totalMemory,
  modelName,
  getLanguageCodes: () => getLocales().map(({ languageCode }) => languageCode),
  clearImageCache: async () => {
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
});
