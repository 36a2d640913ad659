import { View } from 'react-native';

import { useTheme } from '../../../context/ThemeContext';
import { usePagePadding } from '../../../hooks/usePagePadding';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';

const NAME_WIDTHS = [150, 190, 120, 170, 140, 200, 130, 180, 160, 120, 190, 150];

/** The outline of a StationList, shown while its first page loads. */
const StationListSkeleton = () => {
  const padding = usePagePadding();
  const { toDp } = useTheme();
  const styles = useStyles();

  return (
    <View style={padding.horizontal}>
      {NAME_WIDTHS.map((width, index) => (
        <View key={index} style={styles.row}>
          <View style={styles.thumbnail} />
          <View style={styles.texts}>
            <View style={[styles.line, { width: toDp(width) }]} />
            <View style={[styles.line, styles.detail]} />
          </View>
        </View>
      ))}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 6 },
  thumbnail: { width: 44, height: 44, borderRadius: RADII.small, backgroundColor: colors.surface },
  texts: { gap: 8 },
  line: { height: 14, borderRadius: RADII.pill, backgroundColor: colors.surface },
  detail: { width: 100, height: 10 },
}));

export default StationListSkeleton;
