import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';
import { useToast } from '../hooks/useToast';

/** The kitchen timers, soonest first. See createTimerService. */
export const useTimers = () => useStore(useServices().recipes.timers.store, ({ timers }) => timers);

export const useTimerActions = () => {
  const { timers } = useServices().recipes;
  const { showError } = useToast();
  return {
    startTimer: (timer) => timers.startTimer(timer).catch(showError),
    extendTimer: (id, extensionSec) => timers.extendTimer(id, extensionSec).catch(showError),
    removeTimer: (id) => timers.removeTimer(id).catch(showError),
  };
};
