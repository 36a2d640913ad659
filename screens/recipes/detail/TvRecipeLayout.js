import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconButton from '../../../components/controls/IconButton';
import PillButton from '../../../components/controls/PillButton';
import FocusGroup from '../../../components/focus/FocusGroup';
import FocusScrollView from '../../../components/focus/FocusScrollView';
import DetailsLine from '../../../components/layout/DetailsLine';
import Screen from '../../../components/layout/Screen';
import TvStatusBar from '../../../components/layout/TvStatusBar';
import ThemedText from '../../../components/ThemedText';
import { usePagePadding } from '../../../hooks/usePagePadding';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';
import IngredientList from '../IngredientList';
import RecipePicture from '../RecipePicture';
import ServingsStepper from './ServingsStepper';
import StepList from './StepList';

// Longer names take two lines of the hero type, which would leave little room for the steps.
const MAXIMUM_HERO_NAME_LENGTH = 28;

/** Ingredients at the left and steps at the right. Each column scrolls by itself. */
const TvRecipeLayout = ({ recipe, detail }) => {
  const { t } = useTranslation();
  const padding = usePagePadding();
  const styles = useStyles();

  return (
    <Screen>
      <View style={[styles.columns, padding.horizontal, { paddingTop: padding.top }]}>
        <FocusGroup trappedDirections={['up', 'down']} style={styles.ingredientColumn}>
          <FocusScrollView
            contentContainerStyle={[styles.ingredientContent, { paddingBottom: padding.bottom }]}
          >
            <RecipePicture recipe={recipe} style={styles.picture} />
            <ServingsStepper {...detail.stepper} />
            <IngredientList ingredients={detail.ingredients} />
          </FocusScrollView>
        </FocusGroup>
        <FocusGroup trappedDirections={['down']} style={styles.stepColumn}>
          <TvStatusBar style={styles.statusBar} />
          <ThemedText
            role="heading"
            variant={recipe.name.length > MAXIMUM_HERO_NAME_LENGTH ? 'title' : 'hero'}
            numberOfLines={2}
          >
            {recipe.name}
          </ThemedText>
          <DetailsLine {...detail.detailsLine} />
          <FocusGroup style={styles.actions}>
            <PillButton isPreferred {...detail.cookButton} />
            <PillButton label={t('recipes.addToGroceryList')} {...detail.listButton} />
            <IconButton variant="filled" iconSize={22} {...detail.favouriteButton} />
          </FocusGroup>
          <FocusScrollView contentContainerStyle={{ paddingBottom: padding.bottom }}>
            <StepList steps={recipe.steps} onSelect={detail.openCookMode} />
          </FocusScrollView>
        </FocusGroup>
      </View>
    </Screen>
  );
};

const useStyles = createStylesHook(() => ({
  columns: { flex: 1, flexDirection: 'row', gap: 22 },
  // The column is wider than its content by the highlight of a focused row.
  ingredientColumn: { width: 320, marginLeft: -10 },
  ingredientContent: { gap: 12, paddingHorizontal: 10 },
  picture: { height: 190, borderRadius: RADII.card },
  stepColumn: { flex: 1, gap: 4 },
  statusBar: { justifyContent: 'flex-end' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 10, marginTop: 10, marginBottom: 14 },
}));

export default TvRecipeLayout;
