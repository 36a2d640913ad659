import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { createStylesHook } from '../../styles/createStylesHook';
import IconButton from './IconButton';
import ListRow from './ListRow';

/** A ListRow and, with `onOpenOptions`, the button after it that opens its menu by touch. */
const OptionsRow = ({ onOpenOptions, style, ...rowProps }) => {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View style={[styles.container, style]}>
      <ListRow {...rowProps} style={[styles.row, onOpenOptions && styles.rowBeforeButton]} />
      {onOpenOptions && (
        <IconButton
          icon="ellipsis-vertical"
          iconSize={20}
          color="secondaryText"
          label={t('common.optionsFor', { title: rowProps.title })}
          style={styles.button}
          onPress={onOpenOptions}
        />
      )}
    </View>
  );
};

const useStyles = createStylesHook(() => ({
  container: { flexDirection: 'row', alignItems: 'center' },
  row: { flex: 1 },
  rowBeforeButton: { marginRight: 0, paddingRight: 0 },
  button: { marginRight: -12 },
}));

export default OptionsRow;
