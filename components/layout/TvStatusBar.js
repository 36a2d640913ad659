import { View } from 'react-native';

import { MINUTE_MS, useNow } from '../../hooks/useNow';
import { createStylesHook } from '../../styles/createStylesHook';
import { formatTimeOfDay } from '../../utils/formatDate';
import NowPlayingChip from '../audio/NowPlayingChip';
import ThemedText from '../ThemedText';
import TimerLink from '../timers/TimerLink';

/** The top right corner of every TV screen. */
const TvStatusBar = ({ style }) => {
  const styles = useStyles();
  const nowMs = useNow(MINUTE_MS);

  return (
    <View style={[styles.bar, style]}>
      <TimerLink />
      <NowPlayingChip />
      <ThemedText variant="button" isTabular style={styles.clock}>
        {formatTimeOfDay(nowMs)}
      </ThemedText>
    </View>
  );
};

const useStyles = createStylesHook(() => ({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8, minHeight: 28 },
  clock: { marginLeft: 6 },
}));

export default TvStatusBar;
