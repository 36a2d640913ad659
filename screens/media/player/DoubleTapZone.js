import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SEEK_STEP_SEC } from '../../../components/controls/SeekBar';
import Icon from '../../../components/Icon';
import ThemedText from '../../../components/ThemedText';
import { BRAND_COLORS } from '../../../styles/colors';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';

// Android's own double-tap timeout.
const DOUBLE_TAP_TIMEOUT_MS = 300;
// After a double tap, further taps within this time each seek again.
const FURTHER_TAP_TIMEOUT_MS = 700;

/** One side of the picture. `direction` is -1 for the left, which seeks back, or 1. */
const DoubleTapZone = ({ direction, onSeek, onTap }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const [tapCount, setTapCount] = useState(0);
  const handleSingleTap = useEffectEvent(onTap);

  useEffect(() => {
    if (tapCount === 0) {
      return undefined;
    }
    const isSingleTap = tapCount === 1;
    const timeout = setTimeout(
      () => {
        setTapCount(0);
        if (isSingleTap) {
          handleSingleTap();
        }
      },
      isSingleTap ? DOUBLE_TAP_TIMEOUT_MS : FURTHER_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [tapCount]);

  const handleTap = () => {
    if (tapCount > 0) {
      onSeek(direction * SEEK_STEP_SEC);
    }
    setTapCount(tapCount + 1);
  };

  return (
    <View
      testID={direction < 0 ? 'seek-back-zone' : 'seek-forward-zone'}
      focusable={false}
      style={[styles.zone, direction < 0 ? styles.left : styles.right]}
      onStartShouldSetResponder={() => true}
      onResponderRelease={handleTap}
    >
      {tapCount > 1 && (
        <View style={styles.feedback}>
          <Icon name={direction < 0 ? 'play-back' : 'play-forward'} size={26} />
          <ThemedText variant="cardTitle" isTabular>
            {t('player.seconds', { seconds: (tapCount - 1) * SEEK_STEP_SEC })}
          </ThemedText>
        </View>
      )}
    </View>
  );
};

const useStyles = createStylesHook(() => ({
  zone: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '35%',
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'box-only',
  },
  left: { left: 0 },
  right: { right: 0 },
  feedback: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 88,
    height: 88,
    borderRadius: RADII.pill,
    backgroundColor: BRAND_COLORS.badge,
  },
}));

export default DoubleTapZone;
