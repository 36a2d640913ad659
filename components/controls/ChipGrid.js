import { View } from 'react-native';

import { createStylesHook } from '../../styles/createStylesHook';

/** Chips that wrap onto as many lines as they need. */
const ChipGrid = ({ style, children }) => <View style={[useStyles().grid, style]}>{children}</View>;

const useStyles = createStylesHook(({ isTv }) => ({
  // On a phone each chip's touch target already adds the space between lines.
  grid: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 10, rowGap: isTv ? 10 : 0 },
}));

export default ChipGrid;
