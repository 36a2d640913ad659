import { View } from 'react-native';

import IconButton from '../../../components/controls/IconButton';
import ThemedText from '../../../components/ThemedText';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';

/** Shuffle or Repeat. A dot marks a mode that is on, for those who cannot tell the colours apart. */
const ModeButton = ({ isOn, badge, ...buttonProps }) => {
  const styles = useStyles();

  return (
    <View>
      <IconButton color={isOn ? 'accent' : 'secondaryText'} {...buttonProps} />
      {isOn && (
        // Android applies pointerEvents to a View, and not to a Text.
        <View aria-hidden style={styles.marks}>
          <View style={styles.dot} />
          <ThemedText variant="badge" color="accent" style={styles.badge}>
            {badge}
          </ThemedText>
        </View>
      )}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  marks: { position: 'absolute', inset: 0, alignItems: 'center', pointerEvents: 'none' },
  dot: {
    position: 'absolute',
    bottom: 4,
    width: 4,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.accent,
  },
  badge: { position: 'absolute', top: 4, right: 6 },
}));

export default ModeButton;
