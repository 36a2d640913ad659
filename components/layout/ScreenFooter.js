import { View } from 'react-native';

import { usePagePadding } from '../../hooks/usePagePadding';
import { createStylesHook } from '../../styles/createStylesHook';

const ScreenFooter = ({ children }) => {
  const padding = usePagePadding();
  const styles = useStyles();
  return (
    <View style={[styles.footer, padding.horizontal, { paddingBottom: padding.bottom }]}>
      {children}
    </View>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  footer: {
    flexDirection: 'row',
    gap: 10,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));

export default ScreenFooter;
