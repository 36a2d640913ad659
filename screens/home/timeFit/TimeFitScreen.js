import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/controls/Chip';
import ChipGrid from '../../../components/controls/ChipGrid';
import FocusGroup from '../../../components/focus/FocusGroup';
import Screen from '../../../components/layout/Screen';
import QueryView from '../../../components/status/QueryView';
import { MINUTE_MS, useNow } from '../../../hooks/useNow';
import { usePagePadding } from '../../../hooks/usePagePadding';
import { useTimeFit } from '../../../queries/timeFitQueries';
import { useTimers } from '../../../queries/timerQueries';
import { createStylesHook } from '../../../styles/createStylesHook';
import { formatDuration } from '../../../utils/formatTime';
import TimeFitRows from './TimeFitRows';

const LENGTHS_SEC = [10, 20, 30, 40, 60, 90].map((minutes) => minutes * 60);
// The length that Home's invitation names.
const DEFAULT_LENGTH_SEC = 40 * 60;

const TimeFitScreen = () => {
  const { t } = useTranslation();
  const padding = usePagePadding();
  const styles = useStyles();
  const nowMs = useNow(MINUTE_MS);
  const timer = useTimers().find(({ isFinished }) => !isFinished);
  // `timerId` takes precedence while that timer is the next to end.
  const [choice, setChoice] = useState({ lengthSec: DEFAULT_LENGTH_SEC, timerId: null });

  const isTimerChosen = Boolean(timer) && timer.id === choice.timerId;
  const availableSec = isTimerChosen
    ? Math.floor((timer.deadlineMs - Math.max(nowMs, choice.chosenAtMs)) / 1000)
    : choice.lengthSec;
  const length = formatDuration(availableSec);
  const query = useTimeFit(availableSec);

  return (
    <Screen title={t('timeFit.title', { length })}>
      <FocusGroup style={[styles.choices, padding.horizontal]}>
        <ChipGrid>
          {timer && (
            <Chip
              label={t('timeFit.timerChoice')}
              icon={isTimerChosen ? undefined : 'timer-outline'}
              isSelected={isTimerChosen}
              onPress={() => setChoice({ ...choice, timerId: timer.id, chosenAtMs: Date.now() })}
            />
          )}
          {LENGTHS_SEC.map((lengthSec) => (
            <Chip
              key={lengthSec}
              label={formatDuration(lengthSec)}
              isSelected={!isTimerChosen && lengthSec === choice.lengthSec}
              isPreferred={lengthSec === DEFAULT_LENGTH_SEC}
              onPress={() => setChoice({ lengthSec, timerId: null })}
            />
          ))}
        </ChipGrid>
      </FocusGroup>
      <QueryView
        query={query}
        emptyStatus={{
          illustration: 'timer',
          title: t('timeFit.emptyTitle', { length }),
          message: t('timeFit.emptyMessage'),
        }}
      >
        {(results) => <TimeFitRows {...results} />}
      </QueryView>
    </Screen>
  );
};

const useStyles = createStylesHook(({ isTv }) => ({
  choices: {
    paddingTop: isTv ? 4 : 0,
    paddingBottom: isTv ? 14 : 4,
  },
}));

export default TimeFitScreen;
