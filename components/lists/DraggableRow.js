import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';

import { usePagePadding } from '../../hooks/usePagePadding';
import { createStylesHook } from '../../styles/createStylesHook';
import IconButton from '../controls/IconButton';
import ListRow from '../controls/ListRow';

/** A long press starts the drag. */
const DraggableRow = ({ rowProps, onOpenMenu }) => {
  const { t } = useTranslation();
  const startDrag = useReorderableDrag();
  const padding = usePagePadding();
  const styles = useStyles();

  return (
    <View style={[styles.container, padding.horizontal]}>
      <ListRow {...rowProps} style={styles.row} onLongPress={startDrag} />
      <IconButton
        icon="ellipsis-vertical"
        iconSize={20}
        color="secondaryText"
        label={t('common.optionsFor', { title: rowProps.title })}
        style={styles.menuButton}
        onPress={onOpenMenu}
      />
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  container: { flexDirection: 'row', alignItems: 'center', backgroundColor: colors.background },
  row: { flex: 1, marginRight: 0, paddingRight: 0 },
  menuButton: { marginRight: -12 },
}));

export default DraggableRow;
