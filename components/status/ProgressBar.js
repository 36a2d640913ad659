import { View } from 'react-native';

import { BRAND_COLORS } from '../../styles/colors';
import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';
import { clamp } from '../../utils/clamp';

/** `progress` is from 0 to 1. */
const ProgressBar = ({ progress, isOnArtwork = false, style }) => {
  const styles = useStyles();
  return (
    <View style={[styles.track, isOnArtwork && styles.artworkTrack, style]}>
      <View style={[styles.fill, { width: `${clamp(progress, 0, 1) * 100}%` }]} />
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  track: { height: 4, borderRadius: RADII.pill, backgroundColor: colors.control },
  artworkTrack: { backgroundColor: BRAND_COLORS.artworkTrack },
  fill: { height: '100%', borderRadius: RADII.pill, backgroundColor: colors.accent },
}));

export default ProgressBar;
