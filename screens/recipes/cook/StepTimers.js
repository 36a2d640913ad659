import { useTranslation } from 'react-i18next';

import ChipRow from '../../../components/controls/ChipRow';
import PillButton from '../../../components/controls/PillButton';
import { formatTimerLength, getTimerCaption } from '../../../components/timers/describeTimer';
import TimerChip from '../../../components/timers/TimerChip';
import { useTimerActions, useTimers } from '../../../queries/timerQueries';
import { createStylesHook } from '../../../styles/createStylesHook';
import { findDurations } from '../../../utils/recipes/findDurations';

/** A button for each duration in the step that has no timer yet, then every running timer. */
const StepTimers = ({ recipe: { mealId, name, steps }, stepIndex }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const timers = useTimers();
  const { startTimer } = useTimerActions();

  const startedDurationsSec = timers
    .filter((timer) => timer.mealId === mealId && timer.stepIndex === stepIndex)
    .map(({ durationSec }) => durationSec);
  const offeredDurationsSec = findDurations(steps[stepIndex] ?? '').filter(
    (durationSec) => !startedDurationsSec.includes(durationSec),
  );

  if (timers.length === 0 && offeredDurationsSec.length === 0) {
    return null;
  }
  return (
    <ChipRow style={styles.row}>
      {offeredDurationsSec.map((durationSec) => (
        <PillButton
          key={durationSec}
          icon="timer-outline"
          label={t('timers.start', { length: formatTimerLength(durationSec) })}
          onPress={() => startTimer({ label: name, mealId, stepIndex, durationSec })}
        />
      ))}
      {timers.map((timer) => (
        <TimerChip key={timer.id} timer={timer} caption={getTimerCaption(timer, mealId)} />
      ))}
    </ChipRow>
  );
};

const useStyles = createStylesHook(({ colors, isTv }) => ({
  // On a phone the step scrolls behind this row.
  row: isTv
    ? { paddingTop: 4, paddingBottom: 12 }
    : { paddingVertical: 8, borderTopWidth: 1, borderTopColor: colors.divider },
}));

export default StepTimers;
