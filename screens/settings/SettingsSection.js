import { View } from 'react-native';

import ThemedText from '../../components/ThemedText';
import { useTheme } from '../../context/ThemeContext';
import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';

/** A titled group of rows. On a TV the title stands at their left, unless `isStacked`. */
const SettingsSection = ({ title, isStacked = false, children }) => {
  const isSideBySide = useTheme().isTv && !isStacked;
  const styles = useStyles();
  return (
    <View style={[styles.section, isSideBySide && styles.sideBySideSection]}>
      <ThemedText
        role="heading"
        variant="heading"
        style={isSideBySide ? styles.sideTitle : styles.title}
      >
        {title}
      </ThemedText>
      <View style={[styles.rows, isSideBySide && styles.sideRows]}>{children}</View>
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  section: { gap: 8, marginTop: 12 },
  sideBySideSection: { flexDirection: 'row' },
  title: { paddingTop: 4 },
  sideTitle: { width: 220, paddingTop: 18 },
  rows: {
    paddingHorizontal: 16,
    paddingVertical: 4,
    borderRadius: RADII.large,
    backgroundColor: colors.surface,
  },
  sideRows: { flex: 1 },
}));

export default SettingsSection;
