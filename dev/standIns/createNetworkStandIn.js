/** The `network` adapter. It starts connected; `setConnected` changes that. */
export const createNetworkStandIn = () => {
  const listeners = new Set();
  let currentIsConnected = true;

  return {
    isConnected: async () => currentIsConnected,
    subscribe: (listener) => {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    setConnected: (isConnected) => {
      if (isConnected !== currentIsConnected) {
        currentIsConnected = isConnected;
        listeners.forEach((listener) => listener(isConnected));
      }
    },
  };
};
