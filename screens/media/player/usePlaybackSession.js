import { useEffect, useState } from 'react';

import { useIsScreenActive } from '../../../context/ScreenContext';
import { useServices } from '../../../context/ServicesContext';
import { useAppStateChange } from '../../../hooks/useAppStateChange';

/** Returns a session that is open while the component is mounted, and pauses when out of sight. */
export const usePlaybackSession = (options) => {
  const { audio, playback } = useServices();
  const isScreenActive = useIsScreenActive();
  const [session] = useState(() => playback.createSession(options));

  useEffect(() => {
    audio.pause();
    return playback.openSession(session);
  }, [audio, playback, session]);

  useEffect(() => {
    if (!isScreenActive) {
      session.pause();
    }
  }, [session, isScreenActive]);

  useAppStateChange((isForeground) => !isForeground && session.pause());

  return session;
};
