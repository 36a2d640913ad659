import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import SeekBar from '../../../components/controls/SeekBar';
import ThemedText from '../../../components/ThemedText';
import { useNow } from '../../../hooks/useNow';
import { formatTimeOfDay } from '../../../utils/formatDate';

/** The seek bar with its times. It alone among the controls renders as the film plays. */
const Timeline = ({ session, ...seekBarProps }) => {
  const { t } = useTranslation();
  const { store } = session;
  const positionSec = useStore(store, (state) =>
    Math.floor(state.seekPreviewSec ?? state.positionSec),
  );
  const durationSec = useStore(store, (state) => state.durationSec);
  const isSeeking = useStore(store, (state) => state.seekPreviewSec !== null);
  const endMs = useNow(1000) + (durationSec - positionSec) * 1000;

  return (
    <View>
      <SeekBar
        positionSec={positionSec}
        durationSec={durationSec}
        isHighlighted={isSeeking}
        onSeek={session.seekTo}
        {...seekBarProps}
      />
      {durationSec > 0 && (
        <ThemedText variant="metadata" color="bodyText" isTabular style={styles.endTime}>
          {t('time.endsAt', { time: formatTimeOfDay(endMs) })}
        </ThemedText>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  endTime: { position: 'absolute', bottom: 0, alignSelf: 'center', pointerEvents: 'none' },
});

export default Timeline;
