import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../context/ServicesContext';
import { useToast } from './useToast';

// Android sends no event when a drive is plugged in or pulled out.
const POLL_INTERVAL_MS = 4000;

/** While the enclosing screen is active, notices drives that go missing or return. */
export const useDriveMonitor = (isEnabled = true) => {
  const { sources } = useServices();
  const { showError } = useToast();

  // Unlike useIsScreenActive, this does not render the whole screen when it is covered or shown.
  useFocusEffect(
    useCallback(() => {
      if (!isEnabled) {
        return undefined;
      }
      const checkDrives = () => sources.refreshReachability().catch(showError);
      checkDrives();
      const interval = setInterval(checkDrives, POLL_INTERVAL_MS);
      const subscription = AppState.addEventListener(
        'change',
        (state) => state === 'active' && checkDrives(),
      );
      return () => {
        clearInterval(interval);
        subscription.remove();
      };
    }, [isEnabled, showError, sources]),
  );
};
