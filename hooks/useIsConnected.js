import { useEffect, useState } from 'react';

import { useAdapters } from '../context/AdaptersContext';

/** Whether the device has a network connection. A provider can still be unreachable. */
export const useIsConnected = () => {
  const { network } = useAdapters();
  const [isConnected, setIsConnected] = useState(true);

  useEffect(() => {
    network.isConnected().then(setIsConnected);
    return network.subscribe(setIsConnected);
  }, [network]);

  return isConnected;
};
