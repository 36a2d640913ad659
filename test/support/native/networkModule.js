import { fakeDevice } from './fakeDevice';

// The network never passes Android's connectivity check, as behind a filtering router.
const getNetworkState = () => ({
  type: fakeDevice.isConnected ? 'ETHERNET' : 'NONE',
  isConnected: fakeDevice.isConnected,
  isInternetReachable: false,
});

/** NetworkModule.kt of expo-network. */
export const networkModule = Object.assign(new globalThis.expo.NativeModule(), {
  getNetworkStateAsync: async () => getNetworkState(),
});

/** Emits an event even for an unchanged state, as `onCapabilitiesChanged` does. */
export const emitNetworkState = (isConnected) => {
  fakeDevice.isConnected = isConnected;
  networkModule.emit('onNetworkStateChanged', getNetworkState());
};
