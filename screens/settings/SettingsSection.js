import { View } from 'react-native';

import ThemedText from '../../components/ThemedText';
import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';

/** A titled group of rows. On a TV the title stands at their left. */
const SettingsSection = ({ title, children }) => {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <ThemedText role="heading" variant="heading" style={styles.title}>
        {title}
      </ThemedText>
      <View style={styles.rows}>{children}</View>
    </View>
  );
};

const useStyles = createStylesHook(({ colors, isTv }) => ({
  section: { flexDirection: isTv ? 'row' : 'column', gap: 8, marginTop: 12 },
  title: isTv ? { width: 220, paddingTop: 18 } : { paddingTop: 4 },
  rows: {
    flex: isTv ? 1 : undefined,
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADII.large,
    backgroundColor: colors.surface,
  },
}));

export default SettingsSection;
