import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconButton from '../../../components/controls/IconButton';
import FocusableView from '../../../components/focus/FocusableView';
import Icon from '../../../components/Icon';
import ThemedText from '../../../components/ThemedText';
import { createStylesHook } from '../../../styles/createStylesHook';
import { MINIMUM_TOUCH_SIZE, RADII } from '../../../styles/metrics';
import { joinDetails } from '../../../utils/joinDetails';

/** A combined `entry` names its sources. A sum of several items has no single text to edit. */
const GroceryRow = ({ entry, isPreferred, onToggle, onEdit, onDelete }) => {
  const { name, quantityText, isChecked, sourceNames, ids } = entry;
  const { t } = useTranslation();
  const styles = useStyles();
  const restingColor = isChecked ? 'secondaryText' : 'text';

  return (
    <View style={styles.row}>
      <FocusableView
        role="checkbox"
        aria-checked={isChecked}
        label={joinDetails(name, quantityText)}
        isPreferred={isPreferred}
        pressedScale={0.99}
        style={styles.checkbox}
        focusedStyle={styles.focusedCheckbox}
        onPress={() => onToggle(entry)}
      >
        {(isFocused) => {
          const getColor = (color) => (isFocused ? 'onFocus' : color);
          return (
            <>
              <Icon
                name={isChecked ? 'checkmark-circle' : 'ellipse-outline'}
                color={getColor(isChecked ? 'accentText' : 'secondaryText')}
              />
              <View style={styles.texts}>
                <ThemedText
                  variant="label"
                  color={getColor(restingColor)}
                  style={isChecked && styles.checkedText}
                >
                  {name}
                </ThemedText>
                {sourceNames && (
                  <ThemedText variant="caption" color={getColor('secondaryText')} numberOfLines={2}>
                    {sourceNames.join(', ')}
                  </ThemedText>
                )}
              </View>
              <ThemedText
                variant="button"
                color={getColor(restingColor)}
                isTabular
                style={styles.amount}
              >
                {quantityText}
              </ThemedText>
            </>
          );
        }}
      </FocusableView>
      <IconButton
        icon="create-outline"
        iconSize={19}
        color="secondaryText"
        label={t('grocery.edit', { name })}
        isDisabled={ids.length > 1}
        onPress={() => onEdit(entry)}
      />
      <IconButton
        icon="trash-outline"
        iconSize={19}
        color="secondaryText"
        label={t('grocery.delete', { name })}
        onPress={() => onDelete(entry)}
      />
    </View>
  );
};

const useStyles = createStylesHook(({ colors, isTv }) => ({
  // The negative margins align the icons, not their targets, with the page.
  row: { flexDirection: 'row', alignItems: 'center', gap: isTv ? 4 : 0, marginHorizontal: -12 },
  checkbox: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    minHeight: MINIMUM_TOUCH_SIZE,
    paddingLeft: 12,
    paddingRight: isTv ? 14 : 2,
    paddingVertical: 5,
    borderRadius: RADII.card,
  },
  focusedCheckbox: { backgroundColor: colors.focus },
  texts: { flex: 1 },
  checkedText: { textDecorationLine: 'line-through' },
  amount: { maxWidth: '42%', textAlign: 'right' },
}));

export default GroceryRow;
