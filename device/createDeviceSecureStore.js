import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import { UserFacingError } from '../utils/UserFacingError';

const createWriteErrorHandler = (key) => (cause) => {
  throw new UserFacingError(`The secure store could not write key "${key}"`, {
    messageKey: 'device.errors.secureStoreFailed',
    cause,
  });
};

/** The Android Keystore of a low-cost box can fail on any call. */
export const createDeviceSecureStore = () => ({
  getItem: (key) => getItemAsync(key).catch(() => null),
  setItem: (key, value) => setItemAsync(key, value).catch(createWriteErrorHandler(key)),
  removeItem: (key) => deleteItemAsync(key).catch(createWriteErrorHandler(key)),
});
