import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useAdapters } from '../../../context/AdaptersContext';
import { useIsScreenActive } from '../../../context/ScreenContext';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { useAppStateChange } from '../../../hooks/useAppStateChange';
import { useSetting } from '../../../hooks/useSetting';
import { usePlayback } from '../../../queries/audioQueries';
import { createGameSession } from '../../../services/games/session/createGameSession';

/** Starts a game on `page` (see useGamePage), and returns its session (see createGameSession). */
export const useGameSession = ({ page, gameId, slot }) => {
  const adapters = useAdapters();
  const { audio, database, toastStore } = useServices();
  const isScreenActive = useIsScreenActive();
  const { isTv } = useTheme();
  const { top, right, bottom, left } = useSafeAreaInsets();
  const [isSoundtrackEnabled] = useSetting('isSoundtrackEnabled');
  const isMusicPlaying = usePlayback(
    ({ station, track, status }) => Boolean(station ?? track) && status !== 'paused',
  );
  // Without music the game keeps its own sound, so that it is never silent for no visible reason.
  const isMuted = isSoundtrackEnabled && isMusicPlaying;
  const [session] = useState(() =>
    createGameSession({ client: page.client, adapters, database, toastStore, gameId }),
  );
  const displayOptions = useMemo(
    () => ({ isMuted, hasTouchControls: !isTv, insets: { top, right, bottom, left } }),
    [isMuted, isTv, top, right, bottom, left],
  );

  const startGame = useEffectEvent(() => {
    if (!isMuted) audio.pause();
    session.start(slot, displayOptions);
  });
  useEffect(() => {
    startGame();
    return session.stop;
  }, [session]);

  useEffect(() => {
    session.setDisplayOptions(displayOptions);
  }, [session, displayOptions]);

  useEffect(() => {
    if (page.hasCrashed) session.reportCrash();
  }, [session, page.hasCrashed]);

  useEffect(() => {
    if (!isScreenActive) session.suspend();
  }, [session, isScreenActive]);

  useAppStateChange((isForeground) => !isForeground && session.suspend());

  return session;
};
