import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../context/ThemeContext';
import { useSetting } from '../../hooks/useSetting';
import { useTimerActions } from '../../queries/timerQueries';
import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';
import FocusableView from '../focus/FocusableView';
import Icon from '../Icon';
import OptionSheet from '../overlay/OptionSheet';
import ThemedText from '../ThemedText';
import { describeTimer, EXTENSION_SEC } from './describeTimer';
import TimerCountdown from './TimerCountdown';

/** A running timer. Pressing it offers another minute, or to cancel it. */
const TimerChip = ({ timer, caption = timer.label }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { extendTimer, removeTimer } = useTimerActions();
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const { isTv } = useTheme();
  const [isClockAppEnabled, setIsClockAppEnabled] = useSetting('isClockAppEnabled');

  const clockAppOption = {
    ...(isClockAppEnabled
      ? { title: t('timers.clockAppDisable'), detail: t('timers.clockAppDisableDetail') }
      : { title: t('timers.clockAppEnable'), detail: t('timers.clockAppEnableDetail') }),
    icon: 'alarm-outline',
    onPress: () => setIsClockAppEnabled(!isClockAppEnabled),
  };

  return (
    <>
      <FocusableView
        label={t('timers.running', { description: describeTimer(timer) })}
        style={styles.chip}
        focusedStyle={styles.focused}
        onPress={() => setIsMenuOpen(true)}
      >
        {(isFocused) => {
          const color = isFocused ? 'onFocus' : 'onWarning';
          return (
            <>
              <Icon name="timer-outline" size={20} color={color} />
              <TimerCountdown deadlineMs={timer.deadlineMs} variant="title" color={color} />
              <ThemedText
                variant="cardTitle"
                color={color}
                numberOfLines={1}
                style={styles.caption}
              >
                {caption}
              </ThemedText>
            </>
          );
        }}
      </FocusableView>
      {isMenuOpen && !timer.isFinished && (
        <OptionSheet
          title={describeTimer(timer)}
          options={[
            {
              title: t('timers.addMinute'),
              icon: 'add',
              onPress: () => extendTimer(timer.id, EXTENSION_SEC),
            },
            { title: t('timers.cancel'), icon: 'close', onPress: () => removeTimer(timer.id) },
            !isTv && clockAppOption,
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
};

const useStyles = createStylesHook(({ colors, metrics }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: metrics.iconButtonSize,
    paddingHorizontal: 16,
    borderRadius: RADII.pill,
    backgroundColor: colors.warning,
  },
  focused: { backgroundColor: colors.focus },
  caption: { maxWidth: 140 },
}));

export default TimerChip;
