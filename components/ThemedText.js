import { Text } from 'react-native';

import { useTheme } from '../context/ThemeContext';
import { createStylesHook } from '../styles/createStylesHook';

const TABULAR_STYLE = { fontVariant: ['tabular-nums'] };

/** `variant` names a typography token. `color` names a colour token or is a colour. */
const ThemedText = ({
  variant = 'body',
  color = 'text',
  isTabular = false,
  style,
  'aria-live': liveRegion,
  ...props
}) => {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <Text
      // React Native maps aria-live on View, but not on Text.
      accessibilityLiveRegion={liveRegion}
      style={[
        styles[variant],
        { color: colors[color] ?? color },
        isTabular && TABULAR_STYLE,
        style,
      ]}
      {...props}
    />
  );
};

const useStyles = createStylesHook(({ typography }) => typography);

export default ThemedText;
