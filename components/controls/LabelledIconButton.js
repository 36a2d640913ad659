import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';
import FocusableView from '../focus/FocusableView';
import Icon from '../Icon';
import ThemedText from '../ThemedText';

/** An icon above its label. Several share one row equally. */
const LabelledIconButton = ({ label, icon, ...focusProps }) => {
  const styles = useStyles();

  return (
    <FocusableView
      label={label}
      style={styles.button}
      focusedStyle={styles.focused}
      {...focusProps}
    >
      {(isFocused) => (
        <>
          <Icon name={icon} size={22} color={isFocused ? 'onFocus' : 'text'} />
          <ThemedText variant="tab" color={isFocused ? 'onFocus' : 'text'} style={styles.label}>
            {label}
          </ThemedText>
        </>
      )}
    </FocusableView>
  );
};

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    flex: 1,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingVertical: 10,
    borderRadius: RADII.card,
    backgroundColor: colors.surface,
  },
  focused: { backgroundColor: colors.focus },
  label: { textAlign: 'center' },
}));

export default LabelledIconButton;
