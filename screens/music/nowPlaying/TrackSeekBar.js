import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import SeekBar, { SEEK_STEP_SEC } from '../../../components/controls/SeekBar';
import FocusableView from '../../../components/focus/FocusableView';
import FocusGroup from '../../../components/focus/FocusGroup';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { useRemoteKeys } from '../../../hooks/useRemoteKeys';
import { useTrackPosition } from '../../../queries/audioQueries';

const DIRECTIONS_BY_KEY = { left: -1, right: 1 };
const STEPS_SEC_BY_PHASE = { press: SEEK_STEP_SEC, holdStart: 60 };

/** On a TV the bar takes focus: Left and Right seek, further when held, and OK plays or pauses. */
const TrackSeekBar = () => {
  const { t } = useTranslation();
  const { audio } = useServices();
  const { isTv } = useTheme();
  const position = useTrackPosition();
  const [isFocused, setIsFocused] = useState(false);

  useRemoteKeys(({ key, phase }) => {
    if (key in DIRECTIONS_BY_KEY && phase in STEPS_SEC_BY_PHASE) {
      audio.seek(position.positionSec + DIRECTIONS_BY_KEY[key] * STEPS_SEC_BY_PHASE[phase]);
    }
  }, isFocused);

  const seekBar = <SeekBar {...position} isHighlighted={isFocused} onSeek={audio.seek} />;
  return isTv ? (
    <FocusGroup trappedDirections={['left', 'right']}>
      <FocusableView
        label={t('audio.seek')}
        pressedScale={1}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onPress={audio.togglePlayback}
      >
        {seekBar}
      </FocusableView>
    </FocusGroup>
  ) : (
    seekBar
  );
};

export default TrackSeekBar;
