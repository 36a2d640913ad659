import { View } from 'react-native';

import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';
import Icon from '../Icon';
import ThemedText from '../ThemedText';

/** An amber notice about a condition that lasts, such as being offline. */
const Banner = ({ text, icon = 'cloud-offline-outline', style }) => {
  const styles = useStyles();
  return (
    <View role="alert" accessible style={[styles.banner, style]}>
      <Icon name={icon} size={18} color="onWarning" />
      <ThemedText variant="cardTitle" color="onWarning" style={styles.text}>
        {text}
      </ThemedText>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 36,
    paddingHorizontal: 12,
    paddingVertical: 6,
    borderRadius: RADII.card,
    backgroundColor: colors.warning,
  },
  text: { flexShrink: 1 },
}));

export default Banner;
