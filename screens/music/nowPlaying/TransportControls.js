import { useTranslation } from 'react-i18next';

import PlayPauseButton from '../../../components/audio/PlayPauseButton';
import IconButton from '../../../components/controls/IconButton';
import FocusGroup from '../../../components/focus/FocusGroup';
import { useServices } from '../../../context/ServicesContext';
import { usePlayback } from '../../../queries/audioQueries';
import { createStylesHook } from '../../../styles/createStylesHook';
import { isQueueShuffled } from '../../../utils/playQueue';
import FavouriteButton from '../radio/FavouriteButton';
import ModeButton from './ModeButton';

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

  return (
    <FocusGroup style={styles.row}>
      <ModeButton
        role="switch"
        aria-checked={isShuffled}
        icon="shuffle"
        isOn={isShuffled}
        label={t('audio.shuffle')}
        onPress={() => audio.setShuffled(!isShuffled)}
      />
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
      <ModeButton
        icon="repeat"
        isOn={repeatMode !== 'off'}
        badge={repeatMode === 'one' && '1'}
        label={t(REPEAT_LABEL_KEYS[repeatMode])}
        onPress={audio.cycleRepeatMode}
      />
    </FocusGroup>
  );
};

const useStyles = createStylesHook(({ isTv, isLandscape }) => {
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
    stationRow: { justifyContent: isTv ? 'flex-start' : 'space-evenly', marginVertical: 10 },
    playPause: { width: playPauseSize, height: playPauseSize },
    skip: { width: skipSize, height: skipSize },
  };
});

export default TransportControls;
