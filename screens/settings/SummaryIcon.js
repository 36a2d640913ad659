import { View } from 'react-native';

import Icon from '../../components/Icon';
import { useTheme } from '../../context/ThemeContext';
import { applyOpacity } from '../../styles/colors';
import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';

/** A large icon on a disc of its own colour, as the picture of a SummaryText. */
const SummaryIcon = ({ name, color }) => {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.disc, { backgroundColor: applyOpacity(colors[color], 0.14) }]}>
      <Icon name={name} size={48} color={color} />
    </View>
  );
};

const useStyles = createStylesHook(() => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 88,
    height: 88,
    marginVertical: 8,
    borderRadius: RADII.pill,
  },
}));

export default SummaryIcon;
