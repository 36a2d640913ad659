import { View } from 'react-native';

import { createStylesHook } from '../../styles/createStylesHook';
import { ASPECT_RATIOS, RADII } from '../../styles/metrics';
import { useGridLayout } from './useGridLayout';

const ROW_COUNT = 4;

/** The outline of a VirtualGrid of `shape` cards, shown while it loads. */
const GridSkeleton = ({ shape }) => {
  const { columnCount, cellStyle, contentStyle } = useGridLayout(shape);
  const styles = useStyles();

  return (
    <View style={[styles.grid, contentStyle]}>
      {Array.from({ length: columnCount * ROW_COUNT }, (_, index) => (
        <View key={index} style={[cellStyle, { width: `${99.99 / columnCount}%` }]}>
          <View style={[styles.card, { aspectRatio: ASPECT_RATIOS[shape] }]} />
        </View>
      ))}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  card: { borderRadius: RADII.card, backgroundColor: colors.surface },
}));

export default GridSkeleton;
