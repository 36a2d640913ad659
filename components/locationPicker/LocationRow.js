import { View } from 'react-native';

import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';
import ListRow from '../controls/ListRow';
import Icon from '../Icon';

/** A volume, directory or file in the browser. One that opens (`isDirectory`) has an amber tile. */
const LocationRow = ({ icon, isDirectory, ...rowProps }) => {
  const styles = useStyles();

  return (
    <ListRow
      leading={
        <View style={[styles.tile, isDirectory && styles.directoryTile]}>
          <Icon name={icon} size={20} color={isDirectory ? 'onWarning' : 'onSelected'} />
        </View>
      }
      trailingIcon={isDirectory ? 'chevron-forward' : undefined}
      {...rowProps}
    />
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  tile: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.small,
    backgroundColor: colors.selected,
  },
  directoryTile: { backgroundColor: colors.warning },
}));

export default LocationRow;
