import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconButton from '../../../components/controls/IconButton';
import PillButton from '../../../components/controls/PillButton';
import TextField from '../../../components/controls/TextField';
import FocusGroup from '../../../components/focus/FocusGroup';
import { usePagePadding } from '../../../hooks/usePagePadding';
import { ROUTES } from '../../../navigation/routeNames';
import { useGroceryItems } from '../../../queries/groceryQueries';
import { createStylesHook } from '../../../styles/createStylesHook';
import { MINIMUM_TOUCH_SIZE, RADII } from '../../../styles/metrics';
import { joinDetails } from '../../../utils/joinDetails';

// Longer than any recipe's name.
const MAXIMUM_SEARCH_LENGTH = 80;

/** The search field, and the ways into Fridge Match and Grocery List. */
const SearchBar = ({ text, isDisabled, onChangeText }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const padding = usePagePadding();
  const styles = useStyles();
  const itemCount = useGroceryItems().data?.filter(({ isChecked }) => !isChecked).length;

  return (
    <FocusGroup trappedDirections={['right']} style={[styles.bar, padding.horizontal]}>
      <View style={styles.search}>
        <TextField
          isSearch
          label={t('recipes.search')}
          value={text}
          maxLength={MAXIMUM_SEARCH_LENGTH}
          isDisabled={isDisabled}
          style={styles.field}
          onChangeText={onChangeText}
        />
        {text !== '' && (
          <IconButton
            icon="close"
            label={t('recipes.clearSearch')}
            onPress={() => onChangeText('')}
          />
        )}
      </View>
      <View style={styles.shortcuts}>
        <PillButton
          icon="nutrition-outline"
          label={t('fridge.title')}
          style={styles.shortcut}
          onPress={() => navigation.navigate(ROUTES.fridgeMatch)}
        />
        <PillButton
          icon="cart-outline"
          label={joinDetails(t('grocery.title'), itemCount)}
          style={styles.shortcut}
          onPress={() => navigation.navigate(ROUTES.groceryList)}
        />
      </View>
    </FocusGroup>
  );
};

const useStyles = createStylesHook(({ colors, isLandscape, isTv }) => ({
  bar: { flexDirection: isLandscape ? 'row' : 'column', gap: 8, paddingBottom: isTv ? 10 : 2 },
  search: { flexDirection: 'row', alignItems: 'center', gap: 4, ...(isLandscape && { flex: 1 }) },
  field: { flex: 1 },
  shortcuts: { flexDirection: 'row', gap: 8 },
  shortcut: isTv
    ? {}
    : {
        ...(!isLandscape && { flexGrow: 1, flexShrink: 1 }),
        minHeight: MINIMUM_TOUCH_SIZE,
        paddingHorizontal: 10,
        borderWidth: 1,
        borderColor: colors.divider,
        borderRadius: RADII.card,
      },
}));

export default SearchBar;
