import '../support/native/installNativeModules';

import ImageModule from 'expo-image/src/ImageModule';

import appJson from '../../app.json';
import { createDeviceSystemInfo } from '../../device/createDeviceSystemInfo';

test('clearing the image cache empties the memory cache and the disk cache', async () => {
  const nativeFunctions = { clearMemoryCache: jest.fn(), clearDiskCache: jest.fn() };
  Object.assign(ImageModule, nativeFunctions);

  await createDeviceSystemInfo().clearImageCache();

  expect(nativeFunctions.clearMemoryCache).toHaveBeenCalledTimes(1);
  expect(nativeFunctions.clearDiskCache).toHaveBeenCalledTimes(1);
});

test('the app version comes from the embedded app config', () => {
  expect(createDeviceSystemInfo().appVersion).toBe(appJson.expo.version);
});
