import { useReorderableDrag } from 'react-native-reorderable-list';

import { usePagePadding } from '../../hooks/usePagePadding';
import { createStylesHook } from '../../styles/createStylesHook';
import OptionsRow from '../controls/OptionsRow';

/** A long press starts the drag. */
const DraggableRow = ({ rowProps, onOpenMenu }) => {
  const startDrag = useReorderableDrag();
  const padding = usePagePadding();
  const styles = useStyles();

  return (
    <OptionsRow
      {...rowProps}
      style={[styles.row, padding.horizontal]}
      onLongPress={startDrag}
      onOpenOptions={onOpenMenu}
    />
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  row: { backgroundColor: colors.background },
}));

export default DraggableRow;
