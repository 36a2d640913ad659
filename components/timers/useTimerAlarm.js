import { useEffect, useState } from 'react';

import { useAdapters } from '../../context/AdaptersContext';
import { useServices } from '../../context/ServicesContext';
import { useAppStateChange } from '../../hooks/useAppStateChange';

// Counted from the deadline, so a timer that ended while Snug was closed stays silent.
const ALARM_DURATION_MS = 60_000;

/** Sounds the alarm for the latest of `finishedTimers` that the clock app does not ring for. */
export const useTimerAlarm = (finishedTimers) => {
  const { audio } = useAdapters();
  const { isDelegated } = useServices().recipes.timers;
  // Timeouts stop in the background, where nothing would end the sound.
  const [isForeground, setIsForeground] = useState(true);
  useAppStateChange(setIsForeground);
  const deadlineMs = finishedTimers.findLast(({ id }) => !isDelegated(id))?.deadlineMs ?? 0;

  useEffect(() => {
    const remainingMs = deadlineMs + ALARM_DURATION_MS - Date.now();
    if (!isForeground || remainingMs <= 0) {
      return undefined;
    }
    const alarm = audio.createAlarm();
    alarm.play();
    const timeout = setTimeout(alarm.stop, remainingMs);
    return () => {
      clearTimeout(timeout);
      alarm.stop();
    };
  }, [audio, deadlineMs, isForeground]);
};
