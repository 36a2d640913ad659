import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/controls/Chip';
import OptionSheet from '../../../components/overlay/OptionSheet';
import { useServices } from '../../../context/ServicesContext';
import { MINUTE_MS, useNow } from '../../../hooks/useNow';
import { usePlayback } from '../../../queries/audioQueries';
import { formatDuration } from '../../../utils/formatTime';
import { joinDetails } from '../../../utils/joinDetails';

const DURATIONS_MIN = [15, 30, 45, 60, 90];
// Often enough for a label that is rounded to minutes.
const CLOCK_INTERVAL_MS = 10_000;

const SleepTimerButton = () => {
  const { t } = useTranslation();
  const { audio } = useServices();
  const [isOpen, setIsOpen] = useState(false);
  const deadlineMs = usePlayback((state) => state.sleepDeadlineMs);
  const remainingMs = (deadlineMs ?? 0) - useNow(CLOCK_INTERVAL_MS);
  const isRunning = remainingMs > 0;
  const remainingText = isRunning && formatDuration(remainingMs / 1000);

  return (
    <>
      <Chip
        icon={isRunning ? 'moon' : 'moon-outline'}
        label={remainingText || t('audio.sleepTimer')}
        aria-label={joinDetails(t('audio.sleepTimer'), remainingText)}
        isSelected={isRunning}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={t('audio.sleepTimer')}
          options={[
            isRunning && { title: t('audio.sleepOff'), onPress: () => audio.setSleepTimer(null) },
            ...DURATIONS_MIN.map((minutes) => ({
              title: formatDuration(minutes * 60),
              onPress: () => audio.setSleepTimer(minutes * MINUTE_MS),
            })),
          ]}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
};

export default SleepTimerButton;
