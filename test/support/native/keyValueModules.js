import { createCodedError, fakeDevice } from './fakeDevice';

/** SecureStoreModule.kt of expo-secure-store. */
export const secureStoreModule = {
  getValueWithKeyAsync: async (key) => {
    if (fakeDevice.isKeystoreBroken && fakeDevice.secureValues.has(key)) {
      throw createCodedError('ERR_DECRYPT', `Could not decrypt the value for key '${key}'`);
    }
    return fakeDevice.secureValues.get(key) ?? null;
  },
  setValueWithKeyAsync: async (value, key) => {
    if (fakeDevice.isKeystoreBroken) {
      throw createCodedError('ERR_ENCRYPT', `Could not encrypt the value for key '${key}'`);
    }
    fakeDevice.secureValues.set(key, value);
  },
  deleteValueWithKeyAsync: async (key) => {
    fakeDevice.secureValues.delete(key);
  },
};

/** AsyncStorageModule.java of @react-native-async-storage/async-storage. */
export const asyncStorageModule = {
  multiGet: (keys, callback) =>
    callback(
      null,
      keys.map((key) => [key, fakeDevice.settingsValues.get(key) ?? null]),
    ),
  multiSet: (entries, callback) => {
    entries.forEach(([key, value]) => fakeDevice.settingsValues.set(key, value));
    callback();
  },
  multiRemove: (keys, callback) => {
    keys.forEach((key) => fakeDevice.settingsValues.delete(key));
    callback();
  },
};
