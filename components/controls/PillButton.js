import { ActivityIndicator } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';
import FocusableView from '../focus/FocusableView';
import Icon from '../Icon';
import ThemedText from '../ThemedText';

const CONTENT_COLORS = { primary: 'onAccent', secondary: 'text' };

/** `variant` is 'primary' for a screen's main action, or 'secondary'. */
const PillButton = ({
  label,
  icon,
  variant = 'secondary',
  isBusy = false,
  style,
  onPress,
  ...focusProps
}) => {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <FocusableView
      label={label}
      aria-busy={isBusy}
      style={[styles.button, styles[variant], style]}
      focusedStyle={styles.focused}
      onPress={isBusy ? undefined : onPress}
      {...focusProps}
    >
      {(isFocused) => {
        const color = isFocused ? 'onFocus' : CONTENT_COLORS[variant];
        return (
          <>
            {isBusy && <ActivityIndicator color={colors[color]} />}
            {!isBusy && icon && <Icon name={icon} size={18} color={color} />}
            <ThemedText variant="button" color={color} numberOfLines={2} style={styles.label}>
              {label}
            </ThemedText>
          </>
        );
      }}
    </FocusableView>
  );
};

const useStyles = createStylesHook(({ colors, metrics, isTv }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    minHeight: metrics.buttonHeight,
    paddingHorizontal: isTv ? 20 : 16,
    borderRadius: RADII.pill,
  },
  primary: { backgroundColor: colors.accent },
  secondary: isTv
    ? { backgroundColor: colors.control }
    : { borderWidth: 1.5, borderColor: colors.text },
  focused: { backgroundColor: colors.focus },
  label: { flexShrink: 1, textAlign: 'center' },
}));

export default PillButton;
