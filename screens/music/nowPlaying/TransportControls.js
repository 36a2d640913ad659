import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import PlayPauseButton from '../../../components/audio/PlayPauseButton';
import IconButton from '../../../components/controls/IconButton';
import FocusGroup from '../../../components/focus/FocusGroup';
import ThemedText from '../../../components/ThemedText';
import { useServices } from '../../../context/ServicesContext';
import { usePlayback } from '../../../queries/audioQueries';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';
import { isQueueShuffled } from '../../../utils/playQueue';
import FavouriteButton from '../radio/FavouriteButton';

const REPEAT_LABEL_KEYS = {
  off: 'audio.repeatOff',
  all: 'audio.repeatAll',
  one: 'audio.repeatOne',
};

/** The buttons for the queue or, when there is one, for `station`. */
const TransportControls = ({ station, onStop }) => {
  const { t } = useTranslation();
  const { audio } = useServices();
  const styles = useStyles();
  const isShuffled = usePlayback(({ queue }) => isQueueShuffled(queue));
  const repeatMode = usePlayback((state) => state.repeatMode);
  const isRepeating = repeatMode !== 'off';
  const playPauseButton = (
    <PlayPauseButton isPreferred variant="primary" iconSize={30} style={styles.playPause} />
  );

  if (station) {
    return (
      <FocusGroup style={[styles.row, styles.stationRow]}>
        <FavouriteButton station={station} iconSize={26} />
        {playPauseButton}
        <IconButton icon="stop" label={t('audio.stop')} onPress={onStop} />
      </FocusGroup>
    );
  }

  // A dot marks a mode that is on, for those who cannot tell the colours apart.
  return (
    <FocusGroup style={styles.row}>
      <View>
        <IconButton
          role="switch"
          aria-checked={isShuffled}
          icon="shuffle"
          color={isShuffled ? 'accent' : 'secondaryText'}
          label={t('audio.shuffle')}
          onPress={() => audio.setShuffled(!isShuffled)}
        />
        {isShuffled && <View style={styles.dot} />}
      </View>
      <IconButton
        icon="play-skip-back"
        iconSize={26}
        label={t('audio.previous')}
        style={styles.skip}
        onPress={audio.skipToPrevious}
      />
      {playPauseButton}
      <IconButton
        icon="play-skip-forward"
        iconSize={26}
        label={t('audio.next')}
        style={styles.skip}
        onPress={audio.skipToNext}
      />
      <View>
        <IconButton
          icon="repeat"
          color={isRepeating ? 'accent' : 'secondaryText'}
          label={t(REPEAT_LABEL_KEYS[repeatMode])}
          onPress={audio.cycleRepeatMode}
        />
        {isRepeating && <View style={styles.dot} />}
        {repeatMode === 'one' && (
          <ThemedText aria-hidden variant="badge" color="accent" style={styles.repeatCount}>
            1
          </ThemedText>
        )}
      </View>
    </FocusGroup>
  );
};

const useStyles = createStylesHook(({ colors, isTv, isLandscape }) => {
  const playPauseSize = isLandscape ? 60 : 72;
  const skipSize = isTv ? 44 : 56;
  return {
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: isTv ? 'flex-start' : 'space-between',
      gap: isTv ? 14 : 0,
      marginHorizontal: -10,
    },
    stationRow: { justifyContent: isTv ? 'flex-start' : 'space-evenly' },
    playPause: { width: playPauseSize, height: playPauseSize },
    skip: { width: skipSize, height: skipSize },
    dot: {
      position: 'absolute',
      bottom: 4,
      alignSelf: 'center',
      width: 4,
      height: 4,
      borderRadius: RADII.pill,
      backgroundColor: colors.accent,
      pointerEvents: 'none',
    },
    repeatCount: { position: 'absolute', top: 4, right: 6, pointerEvents: 'none' },
  };
});

export default TransportControls;
