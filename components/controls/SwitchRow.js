import { View } from 'react-native';

import { BRAND_COLORS } from '../../styles/colors';
import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';
import ListRow from './ListRow';

/** The switch is only drawn: a native one would be a second stop for the D-pad. */
const SwitchRow = ({ isOn, onChange, ...rowProps }) => {
  const styles = useStyles();

  return (
    <ListRow
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      renderTrailing={() => (
        <View style={[styles.track, isOn && styles.onTrack]}>
          <View style={styles.thumb} />
        </View>
      )}
      {...rowProps}
    />
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  track: { width: 44, padding: 3, borderRadius: RADII.pill, backgroundColor: colors.switchTrack },
  onTrack: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 20, height: 20, borderRadius: RADII.pill, backgroundColor: BRAND_COLORS.white },
}));

export default SwitchRow;
