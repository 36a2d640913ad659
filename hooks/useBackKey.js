import { useEffect, useEffectEvent } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { useIsScreenActive } from '../context/ScreenContext';

/** While `isEnabled` and the enclosing screen is active, Back calls `onBack` and does not leave. */
export const useBackKey = (onBack, isEnabled = true) => {
  const { remote } = useAdapters();
  const isListening = useIsScreenActive() && isEnabled;
  const handleBack = useEffectEvent(onBack);

  useEffect(
    () => (isListening ? remote.interceptBack(() => handleBack()) : undefined),
    [remote, isListening],
  );
};
