import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import Chip from '../../../components/controls/Chip';
import FocusableView from '../../../components/focus/FocusableView';
import ThemedText from '../../../components/ThemedText';
import { useToast } from '../../../hooks/useToast';
import { ROUTES } from '../../../navigation/routeNames';
import { useAddGroceryItems, useGroceryItems } from '../../../queries/groceryQueries';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';
import { joinDetails } from '../../../utils/joinDetails';
import { listDistinctNames, listMissingIngredients } from '../../../utils/rankRecipes';
import { normalizeFoodName } from '../../../utils/recipes/ingredientNames';
import { scaleIngredients } from '../../../utils/recipes/servings';
import RecipePicture from '../RecipePicture';

/** A recipe with what it still needs, and the button that puts that on the grocery list. */
const MatchRow = ({ match: { recipe, matchCount }, fridgeNames, isPreferred }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const styles = useStyles();
  const addGroceryItems = useAddGroceryItems();
  const groceryItems = useGroceryItems().data ?? [];

  const missingIngredients = listMissingIngredients(fridgeNames, recipe);
  const missingNames = listDistinctNames(missingIngredients);
  const listedKeys = groceryItems
    .filter(({ sourceMealId }) => sourceMealId === recipe.mealId)
    .map(({ name }) => normalizeFoodName(name));
  const unlistedIngredients = missingIngredients.filter(
    ({ name }) => !listedKeys.includes(normalizeFoodName(name)),
  );
  const matchText = t('fridge.uses', { count: matchCount });
  const missingText =
    missingNames.length > 0
      ? t('fridge.missing', { count: missingNames.length, names: missingNames.join(', ') })
      : t('fridge.nothingMissing');

  const addMissing = () =>
    addGroceryItems(
      {
        entries: scaleIngredients({ ...recipe, ingredients: unlistedIngredients }, recipe.servings),
        recipe,
      },
      { onSuccess: () => showToast(t('recipes.addedToList', { count: recipe.servings })) },
    );

  const listButton =
    unlistedIngredients.length > 0
      ? {
          icon: 'cart-outline',
          label: t('fridge.addMissing'),
          'aria-label': t('fridge.addMissingFor', { name: recipe.name }),
          onPress: addMissing,
        }
      : {
          icon: 'checkmark',
          label: t('fridge.onList'),
          onPress: () => navigation.navigate(ROUTES.groceryList),
        };

  return (
    <View style={styles.row}>
      <FocusableView
        label={joinDetails(recipe.name, matchText, missingText)}
        isPreferred={isPreferred}
        pressedScale={0.99}
        style={styles.recipe}
        focusedStyle={styles.focusedRecipe}
        onPress={() => navigation.navigate(ROUTES.recipeDetail, { mealId: recipe.mealId })}
      >
        {(isFocused) => (
          <>
            <RecipePicture recipe={recipe} style={styles.picture} />
            <View style={styles.texts}>
              <ThemedText
                variant="heading"
                color={isFocused ? 'onFocus' : 'text'}
                numberOfLines={2}
              >
                {recipe.name}
              </ThemedText>
              <ThemedText variant="cardTitle" color={isFocused ? 'onFocus' : 'accentText'}>
                {matchText}
              </ThemedText>
              <ThemedText variant="caption" color={isFocused ? 'onFocus' : 'secondaryText'}>
                {missingText}
              </ThemedText>
            </View>
          </>
        )}
      </FocusableView>
      {missingNames.length > 0 && (
        <View style={styles.action}>
          <Chip {...listButton} />
        </View>
      )}
    </View>
  );
};

const useStyles = createStylesHook(({ colors, isLandscape, isTv }) => ({
  row: isLandscape
    ? { flexDirection: 'row', alignItems: 'center', gap: 24 }
    : {
        marginBottom: 4,
        paddingBottom: 4,
        borderBottomWidth: 1,
        borderBottomColor: colors.divider,
      },
  recipe: {
    ...(isLandscape && { flex: 1 }),
    flexDirection: 'row',
    alignItems: isLandscape ? 'center' : 'flex-start',
    gap: 14,
    marginHorizontal: -8,
    padding: 8,
    borderRadius: RADII.large,
  },
  focusedRecipe: { backgroundColor: colors.focus },
  picture: { width: isTv ? 112 : 88, height: isTv ? 80 : 88, borderRadius: RADII.card },
  texts: { flex: 1, gap: 2 },
  // In portrait it starts under the text.
  action: { alignItems: 'flex-start', ...(!isLandscape && { marginTop: -6, marginLeft: 102 }) },
}));

export default MatchRow;
