import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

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
// In a narrower window, at the normal font size, an icon would wrap a shortcut's label.
const MINIMUM_WIDTH_FOR_ICONS = 380;

/** The search field, and the ways into Fridge Match and Grocery List. */
const SearchBar = ({ text, isDisabled, isInHeader, onChangeText }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const padding = usePagePadding();
  const styles = useStyles();
  const itemCount = useGroceryItems().data?.filter(({ isChecked }) => !isChecked).length;
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MINIMUM_WIDTH_FOR_ICONS;

  const shortcuts = [
    { route: ROUTES.fridgeMatch, icon: 'nutrition-outline', label: t('fridge.title') },
    {
      route: ROUTES.groceryList,
      icon: 'cart-outline',
      label: joinDetails(t('grocery.title'), itemCount),
    },
  ];

  const renderShortcut = ({ route, icon, label }) => {
    const buttonProps = { label, onPress: () => navigation.navigate(route) };
    return isInHeader ? (
      <IconButton key={route} icon={icon} {...buttonProps} />
    ) : (
      <PillButton key={route} icon={hasIcons && icon} style={styles.shortcut} {...buttonProps} />
    );
  };

  return (
    <FocusGroup
      trappedDirections={['right']}
      style={isInHeader ? styles.headerBar : [styles.bar, padding.horizontal]}
    >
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
      <View style={styles.shortcuts}>{shortcuts.map(renderShortcut)}</View>
    </FocusGroup>
  );
};

const useStyles = createStylesHook(({ colors, isLandscape, isLandscapePhone, isTv, window }) => ({
  bar: { flexDirection: isLandscape ? 'row' : 'column', gap: 8, paddingBottom: isTv ? 10 : 2 },
  headerBar: { flexDirection: 'row', gap: 4, width: window.width / 2 },
  search: { flexDirection: 'row', alignItems: 'center', gap: 4, ...(isLandscape && { flex: 1 }) },
  field: { flex: 1 },
  shortcuts: { flexDirection: 'row', gap: isLandscapePhone ? 0 : 8 },
  shortcut: isTv
    ? {}
    : {
        flexGrow: 1,
        flexShrink: 1,
        minHeight: MINIMUM_TOUCH_SIZE,
        paddingHorizontal: 10,
        borderWidth: 1,
        borderColor: colors.divider,
        borderRadius: RADII.card,
      },
}));

export default SearchBar;
