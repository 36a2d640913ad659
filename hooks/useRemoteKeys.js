import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { useIsScreenActive } from '../context/ScreenContext';

/**
 * Calls `onKey({ key, phase })` for each remote key while the enclosing screen is active. `phase`
 * is 'press' for a short press, or 'holdStart' and then 'holdEnd'. Keys arrive from a dialog too.
 */
export const useRemoteKeys = (onKey, isEnabled = true) => {
  const { remote } = useAdapters();
  const isListening = useIsScreenActive() && isEnabled;
  const handleKey = useEffectEvent(onKey);

  useEffect(
    () => (isListening ? remote.subscribeToKeys((event) => handleKey(event)) : undefined),
    [remote, isListening],
  );
};
