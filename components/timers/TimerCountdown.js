import { useNow } from '../../hooks/useNow';
import { formatTimestamp } from '../../utils/formatTime';
import ThemedText from '../ThemedText';

const SECOND_MS = 1000;

/** The time until `deadlineMs`. Only this text renders each second. Props go to ThemedText. */
const TimerCountdown = ({ deadlineMs, ...textProps }) => {
  const nowMs = useNow(SECOND_MS);
  return (
    <ThemedText isTabular {...textProps}>
      {formatTimestamp(Math.ceil((deadlineMs - nowMs) / SECOND_MS))}
    </ThemedText>
  );
};

export default TimerCountdown;
