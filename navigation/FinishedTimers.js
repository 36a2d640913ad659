import { useEffect } from 'react';

import { FocusScopeContext } from '../components/focus/focusContexts';
import TimerAlert from '../components/timers/TimerAlert';
import { useTimerAlarm } from '../components/timers/useTimerAlarm';
import { useServices } from '../context/ServicesContext';
import { useTimers } from '../queries/timerQueries';
import { navigationRef } from './navigationRef';
import { ROUTES } from './routeNames';

// The deepest scope owns focus, and the alert must take it from any stack of dialogs.
const TOPMOST_SCOPE = { depth: 100 };

// Cook mode opens above a player, so Back returns to the paused film or game.
const openStep = (step) => navigationRef.navigate(ROUTES.cookMode, step);

/** Sounds the alarm, pauses the film and shows each finished timer in turn. Render it once. */
const FinishedTimers = () => {
  const { playback } = useServices();
  const finishedTimers = useTimers().filter(({ isFinished }) => isFinished);
  const [timer] = finishedTimers;
  useTimerAlarm(finishedTimers);

  useEffect(() => {
    if (timer) playback.pause();
  }, [playback, timer]);

  return (
    timer && (
      <FocusScopeContext value={TOPMOST_SCOPE}>
        <TimerAlert key={timer.id} timer={timer} onOpenStep={openStep} />
      </FocusScopeContext>
    )
  );
};

export default FinishedTimers;
