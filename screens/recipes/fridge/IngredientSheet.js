import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import Chip from '../../../components/controls/Chip';
import ChipGrid from '../../../components/controls/ChipGrid';
import TextField from '../../../components/controls/TextField';
import Sheet from '../../../components/overlay/Sheet';
import { useAddFridgeIngredient, useRemoveFridgeIngredient } from '../../../queries/fridgeQueries';
import { createStylesHook } from '../../../styles/createStylesHook';
import { normalizeFoodName } from '../../../utils/recipes/ingredientNames';
import { getComparableTitle } from '../../../utils/titleKeys';

// Enough for a usual kitchen; search finds the rest of the provider's thousand names.
const MAXIMUM_CHIP_COUNT = 48;
const MAXIMUM_NAME_LENGTH = 60;

/** Keeps the order of `ingredients`. A text that no ingredient is named is offered last. */
const listChoices = (ingredients, text) => {
  const typedKey = normalizeFoodName(text);
  const typedText = getComparableTitle(text);
  const matches = ingredients.filter(
    ({ name, key }) =>
      ` ${key}`.includes(` ${typedKey}`) ||
      ` ${getComparableTitle(name)}`.includes(` ${typedText}`),
  );
  const choices = matches.slice(0, MAXIMUM_CHIP_COUNT);
  const isListed = text === '' || choices.some(({ key }) => key === typedKey);
  return isListed ? choices : [...choices, { name: text, key: typedKey, isTyped: true }];
};

const appendNewIngredients = (initialIngredients, ingredients) => {
  const initialKeys = new Set(initialIngredients.map(({ key }) => key));
  return [...initialIngredients, ...ingredients.filter(({ key }) => !initialKeys.has(key))];
};

/** Chips that put each of `ingredients` into the fridge, or take it out. */
const IngredientSheet = ({ ingredients, fridgeNames, onClose }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const addIngredient = useAddFridgeIngredient();
  const removeIngredient = useRemoveFridgeIngredient();
  const [text, setText] = useState('');
  // A sync changes the order of `ingredients`, which would move the chips between two presses.
  const [initialIngredients] = useState(ingredients);
  const choices = useMemo(
    () => listChoices(appendNewIngredients(initialIngredients, ingredients), text.trim()),
    [initialIngredients, ingredients, text],
  );

  return (
    <Sheet title={t('fridge.add')} onClose={onClose}>
      <TextField
        isSearch
        label={t('fridge.search')}
        value={text}
        maxLength={MAXIMUM_NAME_LENGTH}
        selectTextOnFocus
        onChangeText={setText}
      />
      <ChipGrid style={styles.chips}>
        {choices.map(({ name, key, isTyped }, index) => {
          const fridgeName = fridgeNames.find((other) => normalizeFoodName(other) === key);
          return (
            <Chip
              key={key}
              label={isTyped && !fridgeName ? t('fridge.addTyped', { name }) : name}
              // Both states have an icon, so that a press does not reflow the grid.
              icon={fridgeName ? 'checkmark' : 'add'}
              isSelected={Boolean(fridgeName)}
              isPreferred={index === 0 && text === ''}
              onPress={() => (fridgeName ? removeIngredient(fridgeName) : addIngredient(name))}
            />
          );
        })}
      </ChipGrid>
    </Sheet>
  );
};

const useStyles = createStylesHook(() => ({
  // The height keeps the field from jumping as the search narrows.
  chips: { alignContent: 'flex-start', minHeight: 240, marginTop: 12 },
}));

export default IngredientSheet;
