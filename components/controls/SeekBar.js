import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BRAND_COLORS } from '../../styles/colors';
import { createStylesHook } from '../../styles/createStylesHook';
import { MINIMUM_TOUCH_SIZE, RADII } from '../../styles/metrics';
import { clamp } from '../../utils/clamp';
import { formatTimestamp } from '../../utils/formatTime';
import ProgressBar from '../status/ProgressBar';
import ThemedText from '../ThemedText';

export const SEEK_STEP_SEC = 10;

const THUMB_SIZE = 16;
const ADJUST_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/**
 * Elapsed and remaining time under a bar that touch and TalkBack can move; `onSeek(positionSec)`
 * is called on release. It takes no focus: a player seeks with the remote's keys, and sets
 * `isHighlighted` while they apply.
 */
const SeekBar = ({ positionSec, durationSec, isHighlighted = false, onSeek, onDragStart }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const boundsRef = useRef({ left: 0, width: 1 });
  const [draggedSec, setDraggedSec] = useState(null);
  const shownSec = draggedSec ?? positionSec;
  const progress = durationSec > 0 ? clamp(shownSec / durationSec, 0, 1) : 0;

  const getTouchedSec = ({ nativeEvent }) => {
    const { left, width } = boundsRef.current;
    return clamp((nativeEvent.pageX - left) / width, 0, 1) * durationSec;
  };

  const startDrag = (event) => {
    boundsRef.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
    setDraggedSec(getTouchedSec(event));
    onDragStart?.();
  };

  const endDrag = (event) => {
    setDraggedSec(null);
    onSeek(getTouchedSec(event));
  };

  const adjustPosition = ({ nativeEvent }) => {
    const offsetSec = nativeEvent.actionName === 'increment' ? SEEK_STEP_SEC : -SEEK_STEP_SEC;
    onSeek(clamp(positionSec + offsetSec, 0, durationSec));
  };

  return (
    <View>
      <View
        accessible
        role="slider"
        aria-label={t('common.position')}
        aria-valuetext={formatTimestamp(shownSec)}
        accessibilityActions={ADJUST_ACTIONS}
        onAccessibilityAction={adjustPosition}
        style={styles.touchArea}
        onLayout={({ nativeEvent }) => {
          boundsRef.current.width = nativeEvent.layout.width;
        }}
        onStartShouldSetResponder={() => durationSec > 0}
        onResponderTerminationRequest={() => false}
        onResponderGrant={startDrag}
        onResponderMove={(event) => setDraggedSec(getTouchedSec(event))}
        onResponderRelease={endDrag}
        onResponderTerminate={() => setDraggedSec(null)}
      >
        <ProgressBar
          isOnArtwork
          progress={progress}
          style={isHighlighted && styles.highlightedBar}
        />
        <View
          style={[
            styles.thumb,
            isHighlighted && styles.highlightedThumb,
            { left: `${progress * 100}%` },
          ]}
        />
      </View>
      <View style={styles.times}>
        <ThemedText variant="metadata" color="bodyText" isTabular>
          {formatTimestamp(shownSec)}
        </ThemedText>
        <ThemedText variant="metadata" color="bodyText" isTabular>
          {`−${formatTimestamp(durationSec - shownSec)}`}
        </ThemedText>
      </View>
    </View>
  );
};

const useStyles = createStylesHook(({ colors, isTv }) => ({
  // With box-only, a touch's locationX is relative to this view and never to the thumb.
  touchArea: {
    justifyContent: 'center',
    height: isTv ? 24 : MINIMUM_TOUCH_SIZE,
    pointerEvents: 'box-only',
  },
  highlightedBar: { height: 8 },
  thumb: {
    position: 'absolute',
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADII.pill,
    backgroundColor: isTv ? 'transparent' : colors.accent,
  },
  highlightedThumb: { backgroundColor: BRAND_COLORS.cream },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: isTv ? 0 : -12,
    pointerEvents: 'none',
  },
}));

export default SeekBar;
