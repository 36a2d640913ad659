import '../support/native/installNativeModules';

import { createDeviceSecureStore } from '../../device/createDeviceSecureStore';
import { fakeDevice } from '../support/native/fakeDevice';

test('a value that the Keystore cannot decrypt reads as null', async () => {
  const store = createDeviceSecureStore();
  await store.setItem('apiKey', 'secret');
  fakeDevice.isKeystoreBroken = true;
  expect(await store.getItem('apiKey')).toBeNull();
});

test('a Keystore failure during a write rejects with a message for the user', async () => {
  fakeDevice.isKeystoreBroken = true;
  await expect(createDeviceSecureStore().setItem('apiKey', 'secret')).rejects.toMatchObject({
    messageKey: 'device.errors.secureStoreFailed',
  });
});
