import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';
import FocusableView from '../focus/FocusableView';
import Icon from '../Icon';

/**
 * A round button whose `label` is only spoken. `variant` is 'plain', 'filled', 'primary', or
 * 'floating' for use over artwork.
 */
const IconButton = ({ icon, iconSize = 24, variant = 'plain', color, style, ...focusProps }) => {
  const styles = useStyles();
  const restingColor = color ?? (variant === 'primary' ? 'onAccent' : 'text');

  return (
    <FocusableView
      style={[styles.button, styles[variant], style]}
      focusedStyle={styles.focused}
      pressedScale={0.88}
      {...focusProps}
    >
      {(isFocused) => (
        <Icon name={icon} size={iconSize} color={isFocused ? 'onFocus' : restingColor} />
      )}
    </FocusableView>
  );
};

const useStyles = createStylesHook(({ colors, metrics }) => ({
  button: {
    width: metrics.iconButtonSize,
    height: metrics.iconButtonSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
  },
  plain: {},
  filled: { backgroundColor: colors.control },
  primary: { backgroundColor: colors.accent },
  floating: { backgroundColor: colors.background },
  focused: { backgroundColor: colors.focus },
}));

export default IconButton;
