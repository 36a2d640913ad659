import '../support/native/installNativeModules';

import { createMemoryKeyValueStore } from '../../dev/standIns/createMemoryKeyValueStore';
import { createDeviceSecureStore } from '../../device/createDeviceSecureStore';
import { createDeviceSettingsStore } from '../../device/createDeviceSettingsStore';

describe.each([
  ['device secure store', createDeviceSecureStore],
  ['device settings store', createDeviceSettingsStore],
  ['stand-in', createMemoryKeyValueStore],
])('key-value store contract: %s', (_, createStore) => {
  test('a missing key reads as null', async () => {
    expect(await createStore().getItem('language')).toBeNull();
  });

  test('a key reads as its latest value', async () => {
    const store = createStore();
    await store.setItem('language', 'en');
    await store.setItem('language', '日本語');
    expect(await store.getItem('language')).toBe('日本語');
  });

  test('removeItem removes only its key', async () => {
    const store = createStore();
    await store.setItem('language', 'en');
    await store.setItem('layout', 'tv');
    await store.removeItem('language');
    expect([await store.getItem('language'), await store.getItem('layout')]).toEqual([null, 'tv']);
  });
});
