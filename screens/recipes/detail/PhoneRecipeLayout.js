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
  const styles = useStyles();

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
      <FocusScrollView style={{ marginTop: insets.top }}>
        <RecipePicture recipe={recipe} style={styles.picture} />
        <View style={[styles.panel, padding.horizontal]}>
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
        </View>
        <View style={[styles.floatingButtons, padding.horizontal]}>
          <BackButton variant="floating" />
          <IconButton variant="floating" {...detail.favouriteButton} />
        </View>
      </FocusScrollView>
    </Screen>
  );
};

const useStyles = createStylesHook(({ colors, window }) => ({
  picture: { height: Math.min(400, window.height * 0.4) },
  panel: {
    gap: 4,
    marginTop: -RADII.sheet,
    paddingVertical: 20,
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
  },
  listButton: { flex: 2 },
  cookButton: { flex: 3 },
}));

export default PhoneRecipeLayout;
