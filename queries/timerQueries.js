import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';
import { useTheme } from '../context/ThemeContext';
import { useSetting } from '../hooks/useSetting';
import { useToast } from '../hooks/useToast';

/** The kitchen timers, soonest first. See createTimerService. */
export const useTimers = () => useStore(useServices().recipes.timers.store, ({ timers }) => timers);

export const useHasFinishedTimer = () =>
  useStore(useServices().recipes.timers.store, ({ timers }) =>
    timers.some(({ isFinished }) => isFinished),
  );

export const useTimerActions = () => {
  const { timers } = useServices().recipes;
  const { showError } = useToast();
  const { isTv } = useTheme();
  const [isClockAppEnabled] = useSetting('isClockAppEnabled');
  const usesClockApp = isClockAppEnabled && !isTv;
  return {
    startTimer: (timer) => timers.startTimer({ ...timer, usesClockApp }).catch(showError),
    extendTimer: (id, extensionSec) => timers.extendTimer(id, extensionSec).catch(showError),
    removeTimer: (id) => timers.removeTimer(id).catch(showError),
  };
};
