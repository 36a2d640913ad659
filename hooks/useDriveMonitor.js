import { useEffect, useEffectEvent } from 'react';

import { useIsScreenActive } from '../context/ScreenContext';
import { useServices } from '../context/ServicesContext';
import { useAppStateChange } from './useAppStateChange';
import { useToast } from './useToast';

// Android sends no event when a drive is plugged in or pulled out.
const POLL_INTERVAL_MS = 4000;

/** While the enclosing screen is active, notices drives that go missing or return. */
export const useDriveMonitor = (isEnabled = true) => {
  const { sources } = useServices();
  const { showError } = useToast();
  const isMonitoring = useIsScreenActive() && isEnabled;

  const checkDrives = () => sources.refreshReachability().catch(showError);
  const checkDrivesInEffect = useEffectEvent(checkDrives);

  useAppStateChange((isForeground) => isForeground && isMonitoring && checkDrives());

  useEffect(() => {
    if (!isMonitoring) {
      return undefined;
    }
    checkDrivesInEffect();
    const interval = setInterval(() => checkDrivesInEffect(), POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isMonitoring]);
};
