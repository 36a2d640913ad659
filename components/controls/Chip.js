import { View } from 'react-native';

import { createStylesHook } from '../../styles/createStylesHook';
import { MINIMUM_TOUCH_SIZE, RADII } from '../../styles/metrics';
import FocusableView from '../focus/FocusableView';
import Icon from '../Icon';
import ThemedText from '../ThemedText';

/** A selected chip shows a check mark, so that selection and focus look different. */
const Chip = ({ label, icon, isSelected = false, ...focusProps }) => {
  const styles = useStyles();
  const restingColor = isSelected ? 'onSelected' : 'text';
  const iconName = icon ?? (isSelected ? 'checkmark' : null);

  return (
    <FocusableView label={label} aria-selected={isSelected} style={styles.target} {...focusProps}>
      {(isFocused) => (
        <View style={[styles.chip, isSelected && styles.selected, isFocused && styles.focused]}>
          {iconName && (
            <Icon name={iconName} size={16} color={isFocused ? 'onFocus' : restingColor} />
          )}
          <ThemedText
            variant="cardTitle"
            color={isFocused ? 'onFocus' : restingColor}
            numberOfLines={1}
          >
            {label}
          </ThemedText>
        </View>
      )}
    </FocusableView>
  );
};

const useStyles = createStylesHook(({ colors, metrics, isTv }) => ({
  target: { minHeight: isTv ? metrics.chipHeight : MINIMUM_TOUCH_SIZE, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: MINIMUM_TOUCH_SIZE,
    minHeight: metrics.chipHeight,
    paddingHorizontal: 16,
    borderRadius: RADII.pill,
    backgroundColor: colors.control,
  },
  selected: { backgroundColor: colors.selected },
  focused: { backgroundColor: colors.focus },
}));

export default Chip;
