import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

/**
 * Ignores `isInternetReachable`, which is false wherever Android's connectivity check is blocked,
 * although other requests succeed.
 */
export const createDeviceNetwork = () => ({
  isConnected: async () => (await getNetworkStateAsync()).isConnected,

  subscribe: (listener) => {
    let previousIsConnected = null;
    // Android also emits an event when only the signal strength or the network type changes.
    const subscription = addNetworkStateListener(({ isConnected }) => {
      if (isConnected !== previousIsConnected) {
        previousIsConnected = isConnected;
        listener(isConnected);
      }
    });
    return () => subscription.remove();
  },
});
