import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import FocusGroup from '../../../components/focus/FocusGroup';
import FocusScrollView from '../../../components/focus/FocusScrollView';
import PageScrollView from '../../../components/layout/PageScrollView';
import ThemedText from '../../../components/ThemedText';
import { useTheme } from '../../../context/ThemeContext';
import { usePagePadding } from '../../../hooks/usePagePadding';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';
import { createFont } from '../../../styles/typography';
import { listMentionedIngredients } from '../../../utils/recipes/ingredientNames';
import IngredientList from '../IngredientList';
import RecipePicture from '../RecipePicture';
import StepText from '../StepText';

// A TV cannot scroll the step, so only a short one is set in the largest type.
const MAXIMUM_SHORT_STEP_LENGTH = 150;

/** One step in large type, with the amounts of the `ingredients` that it names, or else a picture. */
const CookStep = ({ recipe, step, ingredients }) => {
  const { t } = useTranslation();
  const { isLandscapePhone, isTv } = useTheme();
  const padding = usePagePadding();
  const styles = useStyles();
  const stepIngredients = listMentionedIngredients(step, ingredients);
  const hasLargestType = step.length <= MAXIMUM_SHORT_STEP_LENGTH && !isLandscapePhone;
  const textStyle = hasLargestType ? styles.shortStep : styles.longStep;

  const ingredientSection = stepIngredients.length > 0 && (
    <>
      <ThemedText variant="cardTitle" color="secondaryText" style={styles.ingredientHeading}>
        {t('cook.stepIngredients')}
      </ThemedText>
      <IngredientList ingredients={stepIngredients} />
    </>
  );

  const picture = <RecipePicture recipe={recipe} style={styles.picture} />;

  if (!isTv) {
    return (
      <PageScrollView contentStyle={styles.page}>
        <StepText step={step} aria-live="polite" style={[textStyle, styles.pageText]} />
        <View style={styles.pageAside}>{ingredientSection || picture}</View>
      </PageScrollView>
    );
  }
  return (
    <View style={[styles.columns, padding.horizontal]}>
      <View style={styles.stepColumn}>
        <StepText step={step} aria-live="polite" adjustsFontSizeToFit style={textStyle} />
      </View>
      {ingredientSection ? (
        <FocusGroup style={styles.ingredientPanel}>
          <FocusScrollView contentContainerStyle={styles.ingredientContent}>
            {ingredientSection}
          </FocusScrollView>
        </FocusGroup>
      ) : (
        picture
      )}
    </View>
  );
};

const useStyles = createStylesHook(({ colors, isLandscape, isTv }) => ({
  page: isLandscape
    ? { flexDirection: 'row', gap: 28, paddingTop: 6 }
    : { gap: 24, paddingTop: 12 },
  pageText: isLandscape ? { flex: 1 } : {},
  pageAside: isLandscape ? { width: 240 } : {},
  columns: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 28, paddingVertical: 6 },
  stepColumn: { flex: 1, maxHeight: '100%' },
  shortStep: { ...(isTv ? createFont(34, 44, 500) : createFont(28, 38, 500)), flexShrink: 1 },
  longStep: { ...(isTv ? createFont(26, 34, 500) : createFont(24, 33, 500)), flexShrink: 1 },
  ingredientPanel: {
    width: 240,
    maxHeight: '100%',
    borderRadius: RADII.large,
    backgroundColor: colors.surface,
  },
  picture: {
    borderRadius: RADII.large,
    ...(isTv ? { width: 240, height: 240 } : { height: isLandscape ? 96 : 220 }),
  },
  ingredientContent: { paddingHorizontal: 18, paddingBottom: 14 },
  ingredientHeading: { marginTop: isTv ? 14 : 0, marginBottom: 2 },
}));

export default CookStep;
