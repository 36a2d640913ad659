import { useEffect, useRef, useState } from 'react';
import { Animated, Easing } from 'react-native';

import { useTheme } from '../../context/ThemeContext';

/** Returns an animated value that follows `targetScale` on the native thread. */
export const useScaleAnimation = (targetScale, durationMs) => {
  const { isMotionReduced } = useTheme();
  const [scale] = useState(() => new Animated.Value(targetScale));
  const previousScaleRef = useRef(targetScale);

  useEffect(() => {
    if (previousScaleRef.current !== targetScale) {
      previousScaleRef.current = targetScale;
      Animated.timing(scale, {
        toValue: targetScale,
        duration: isMotionReduced ? 0 : durationMs,
        easing: Easing.out(Easing.quad),
        useNativeDriver: true,
      }).start();
    }
  }, [scale, targetScale, durationMs, isMotionReduced]);

  return scale;
};
