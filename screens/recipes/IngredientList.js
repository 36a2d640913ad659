import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import FocusableView from '../../components/focus/FocusableView';
import ThemedText from '../../components/ThemedText';
import { useTheme } from '../../context/ThemeContext';
import { createStylesHook } from '../../styles/createStylesHook';
import { RADII } from '../../styles/metrics';
import { joinDetails } from '../../utils/joinDetails';
import { isOpenMeasure } from '../../utils/recipes/servings';

const IngredientRow = ({ ingredient: { name, quantityText, hasQuantity } }) => {
  const { t } = useTranslation();
  const { isTv } = useTheme();
  const styles = useStyles();
  const note = hasQuantity || isOpenMeasure(quantityText) ? null : t('recipes.adjustToTaste');
  const label = joinDetails(name, quantityText, note);

  const renderTexts = (isFocused) => (
    <>
      <ThemedText color={isFocused ? 'onFocus' : 'text'} style={styles.name}>
        {name}
      </ThemedText>
      <View style={styles.amount}>
        {quantityText !== '' && (
          <ThemedText
            variant="button"
            color={isFocused ? 'onFocus' : 'text'}
            isTabular
            style={styles.amountText}
          >
            {quantityText}
          </ThemedText>
        )}
        {note && (
          <ThemedText
            variant="caption"
            color={isFocused ? 'onFocus' : 'secondaryText'}
            style={styles.amountText}
          >
            {note}
          </ThemedText>
        )}
      </View>
    </>
  );

  // On a TV each row takes focus, so that the D-pad scrolls the list.
  return isTv ? (
    <FocusableView
      role="none"
      label={label}
      pressedScale={1}
      style={styles.row}
      focusedStyle={styles.focusedRow}
    >
      {renderTexts}
    </FocusableView>
  ) : (
    <View accessible aria-label={label} style={styles.row}>
      {renderTexts(false)}
    </View>
  );
};

/** `ingredients` is a result of scaleIngredients. */
const IngredientList = ({ ingredients }) => (
  <View>
    {ingredients.map((ingredient, index) => (
      <IngredientRow key={index} ingredient={ingredient} />
    ))}
  </View>
);

const useStyles = createStylesHook(({ colors, isTv }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 16,
    minHeight: isTv ? 40 : 44,
    // The highlight extends past the text, which stays aligned with the page.
    marginHorizontal: isTv ? -10 : 0,
    paddingHorizontal: isTv ? 10 : 0,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  focusedRow: { borderRadius: RADII.small, backgroundColor: colors.focus },
  name: { flex: 1 },
  amount: { maxWidth: '55%' },
  amountText: { textAlign: 'right' },
}));

export default IngredientList;
