import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '../../../components/controls/IconButton';
import PillButton from '../../../components/controls/PillButton';
import FocusScrollView from '../../../components/focus/FocusScrollView';
import BackButton from '../../../components/layout/BackButton';
import DetailsLine from '../../../components/layout/DetailsLine';
import Screen from '../../../components/layout/Screen';
import SectionHeading from '../../../components/layout/SectionHeading';
import ThemedText from '../../../components/ThemedText';
import { useTheme } from '../../../context/ThemeContext';
import { usePagePadding } from '../../../hooks/usePagePadding';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';
import IngredientList from '../IngredientList';
import RecipePicture from '../RecipePicture';
import ServingsStepper from './ServingsStepper';
import StepList from './StepList';

const PhoneRecipeLayout = ({ recipe, detail }) => {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const padding = usePagePadding();
  const { isLandscape } = useTheme();
  const styles = useStyles();

  const picture = (
    <>
      <RecipePicture recipe={recipe} style={styles.picture} />
      <View
        style={[
          styles.floatingButtons,
          isLandscape ? { paddingLeft: padding.left } : padding.horizontal,
        ]}
      >
        <BackButton variant="floating" />
        <IconButton variant="floating" {...detail.favouriteButton} />
      </View>
    </>
  );

  const texts = (
    <>
      <ThemedText role="heading" variant="hero">
        {recipe.name}
      </ThemedText>
      <DetailsLine {...detail.detailsLine} />
      <View style={styles.ingredientHeader}>
        <SectionHeading title={t('recipes.ingredients')} style={styles.ingredientHeading} />
        <ServingsStepper {...detail.stepper} />
      </View>
      <IngredientList ingredients={detail.ingredients} />
      <SectionHeading title={t('recipes.method')} style={styles.methodHeading} />
      <StepList steps={recipe.steps} onSelect={detail.openCookMode} />
    </>
  );

  return (
    <Screen
      footer={
        <>
          <PillButton
            label={t('recipes.addToList')}
            style={styles.listButton}
            {...detail.listButton}
          />
          <PillButton style={styles.cookButton} {...detail.cookButton} />
        </>
      }
    >
      {isLandscape ? (
        <View style={[styles.columns, { marginTop: insets.top }]}>
          <View style={styles.pictureColumn}>{picture}</View>
          <FocusScrollView style={styles.textColumn}>
            <View style={[styles.panel, { paddingRight: padding.right }]}>{texts}</View>
          </FocusScrollView>
        </View>
      ) : (
        <FocusScrollView style={{ marginTop: insets.top }}>
          {picture}
          <View style={[styles.panel, styles.overlappingPanel, padding.horizontal]}>{texts}</View>
        </FocusScrollView>
      )}
    </Screen>
  );
};

const useStyles = createStylesHook(({ colors, isLandscape, window }) => ({
  columns: { flex: 1, flexDirection: 'row', gap: 20 },
  pictureColumn: { width: '38%' },
  textColumn: { flex: 1 },
  picture: isLandscape ? { flex: 1 } : { height: Math.min(400, window.height * 0.4) },
  panel: { gap: 4, paddingVertical: 20 },
  overlappingPanel: {
    marginTop: -RADII.sheet,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.background,
  },
  ingredientHeader: { flexDirection: 'row', alignItems: 'center', marginTop: 10 },
  ingredientHeading: { flex: 1 },
  methodHeading: { marginTop: 8 },
  floatingButtons: {
    position: 'absolute',
    top: 8,
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingRight: 12,
  },
  listButton: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 10 },
  cookButton: { flexGrow: 2, flexShrink: 1, paddingHorizontal: 10 },
}));

export default PhoneRecipeLayout;
