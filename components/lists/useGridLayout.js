import { useTheme } from '../../context/ThemeContext';
import { usePagePadding } from '../../hooks/usePagePadding';

// Room for the highlight of a ListRow, which extends past the page margin.
const ROW_GAP = 24;

/** Returns the columns and spacing, in dp, of a grid of `shape` cards, or without `shape` a list. */
export const useGridLayout = (shape) => {
  const { metrics, toDp } = useTheme();
  const padding = usePagePadding();

  const gap = toDp(shape ? metrics.gap : ROW_GAP);
  const columnCount = shape
    ? Math.round((padding.contentWidth + gap) / (toDp(metrics.gridCardWidths[shape]) + gap))
    : 1;
  return {
    columnCount,
    cellStyle: { paddingHorizontal: gap / 2, paddingBottom: shape ? gap : 0 },
    fullWidthStyle: { paddingHorizontal: gap / 2 },
    contentStyle: {
      paddingLeft: padding.left - gap / 2,
      paddingRight: padding.right - gap / 2,
      paddingTop: toDp(shape ? metrics.focusInset : 4),
      paddingBottom: padding.bottom,
    },
  };
};
