import { View } from 'react-native';

import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';

export const CARD_FOCUS_SCALE = 1.06;

const OUTLINE_WIDTH = 3;
const OUTLINE_DISTANCE = OUTLINE_WIDTH + 2;

/** The ring around a focused card. It surrounds its parent. */
const FocusOutline = () => <View style={useStyles().outline} />;

const useStyles = createStylesHook(({ colors }) => ({
  outline: {
    position: 'absolute',
    top: -OUTLINE_DISTANCE,
    right: -OUTLINE_DISTANCE,
    bottom: -OUTLINE_DISTANCE,
    left: -OUTLINE_DISTANCE,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.card + OUTLINE_DISTANCE,
    borderColor: colors.focus,
  },
}));

export default FocusOutline;
