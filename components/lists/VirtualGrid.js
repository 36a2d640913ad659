import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import FocusGroup from '../focus/FocusGroup';
import { useGridLayout } from './useGridLayout';
import { useIndexList } from './useIndexList';

// The next row must be mounted before the D-pad can reach it.
const DRAW_DISTANCE = 400;

/**
 * A full-width grid of `shape` cards, or without `shape` a list of rows. `renderItem(index)` draws
 * a cell; for a long list the cell loads its own row with `usePagedRow`. `header` scrolls with it.
 */
const VirtualGrid = ({
  ref,
  shape,
  itemCount,
  renderItem,
  header,
  trappedDirections = shape ? ['right', 'down'] : ['down'],
}) => {
  const { toDp } = useTheme();
  const { columnCount, cellStyle, contentStyle, fullWidthStyle } = useGridLayout(shape);
  const listProps = useIndexList({
    ref,
    itemCount,
    renderCell: (index) => <View style={cellStyle}>{renderItem(index)}</View>,
  });

  return (
    <FocusGroup trappedDirections={trappedDirections} style={styles.grid}>
      <FlashList
        {...listProps}
        numColumns={columnCount}
        drawDistance={toDp(DRAW_DISTANCE)}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={fullWidthStyle}
      />
    </FocusGroup>
  );
};

const styles = StyleSheet.create({ grid: { flex: 1 } });

export default VirtualGrid;
