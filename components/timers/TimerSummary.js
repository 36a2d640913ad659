import { useIsScreenActive } from '../../context/ScreenContext';
import { createStylesHook } from '../../styles/createStylesHook';
import Icon from '../Icon';
import ThemedText from '../ThemedText';
import TimerCountdown from './TimerCountdown';

/** The soonest of `timers` and the count of the others, for a parent that lays out a row. */
const TimerSummary = ({ timers: [timer, ...laterTimers], color, iconColor = color }) => {
  const isScreenActive = useIsScreenActive();
  const styles = useStyles();
  const textProps = { variant: 'cardTitle', color, numberOfLines: 1 };

  return (
    <>
      <Icon name="timer-outline" size={16} color={iconColor} />
      <ThemedText {...textProps} style={styles.label}>
        {timer.label}
      </ThemedText>
      {isScreenActive && <TimerCountdown deadlineMs={timer.deadlineMs} {...textProps} />}
      {laterTimers.length > 0 && <ThemedText {...textProps}>+{laterTimers.length}</ThemedText>}
    </>
  );
};

const useStyles = createStylesHook(({ isTv }) => ({
  label: isTv ? { maxWidth: 110 } : { flexGrow: 1, flexShrink: 1 },
}));

export default TimerSummary;
