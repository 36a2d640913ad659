import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { applyOpacity } from '../../styles/colors';
import { createStylesHook } from '../../styles/createStylesHook';
import { DURATIONS_MS } from '../../styles/metrics';
import Artwork from './Artwork';

/** Fades `artwork` (Artwork props) in at the top right of a TV screen, behind the text. */
const Backdrop = ({ artwork }) => {
  const { colors, isMotionReduced } = useTheme();
  const styles = useStyles();
  const [opacity] = useState(() => new Animated.Value(0));
  const transparent = applyOpacity(colors.background, 0);

  useEffect(() => {
    opacity.setValue(0);
    const duration = isMotionReduced ? 0 : DURATIONS_MS.crossfade;
    const animation = Animated.timing(opacity, { toValue: 1, duration, useNativeDriver: true });
    animation.start();
    return animation.stop;
  }, [opacity, artwork.seed, isMotionReduced]);

  return (
    <View style={styles.backdrop}>
      <Animated.View style={[styles.picture, { opacity }]}>
        <Artwork shape="landscape" style={StyleSheet.absoluteFill} {...artwork} />
      </Animated.View>
      <LinearGradient
        colors={[colors.background, applyOpacity(colors.background, 0.78), transparent]}
        locations={[0, 0.34, 0.72]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 0 }}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={[
          applyOpacity(colors.background, 0.55),
          transparent,
          transparent,
          colors.background,
        ]}
        locations={[0, 0.22, 0.5, 1]}
        style={StyleSheet.absoluteFill}
      />
    </View>
  );
};

const useStyles = createStylesHook(() => ({
  backdrop: { position: 'absolute', top: 0, right: 0, width: 672, height: 378 },
  // The inset keeps rounding from leaving a line of the picture outside the gradients.
  picture: { flex: 1, marginLeft: 1, marginBottom: 1 },
}));

export default Backdrop;
