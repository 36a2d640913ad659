import { useNavigation, useRoute } from '@react-navigation/native';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import IconButton from '../../../components/controls/IconButton';
import PillButton from '../../../components/controls/PillButton';
import FocusGroup from '../../../components/focus/FocusGroup';
import Screen from '../../../components/layout/Screen';
import Sheet from '../../../components/overlay/Sheet';
import ProgressBar from '../../../components/status/ProgressBar';
import ThemedText from '../../../components/ThemedText';
import { useTheme } from '../../../context/ThemeContext';
import { usePagePadding } from '../../../hooks/usePagePadding';
import { useSaveStepIndex } from '../../../queries/recipeQueries';
import { createStylesHook } from '../../../styles/createStylesHook';
import { clamp } from '../../../utils/clamp';
import { scaleIngredients } from '../../../utils/recipes/servings';
import IngredientList from '../IngredientList';
import RecipeLoader from '../RecipeLoader';
import CookStep from './CookStep';
import StepTimers from './StepTimers';

// The route's params are { mealId, stepIndex }. Without `stepIndex` it opens at the remembered step.
const CookMode = ({ recipe }) => {
  const { mealId, steps } = recipe;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { params } = useRoute();
  const { isTv } = useTheme();
  const padding = usePagePadding();
  const styles = useStyles();
  const saveStepIndex = useSaveStepIndex();
  const [isIngredientSheetOpen, setIsIngredientSheetOpen] = useState(false);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  const stepIndex = clamp(params.stepIndex ?? recipe.stepIndex, 0, Math.max(0, steps.length - 1));
  const isLastStep = stepIndex >= steps.length - 1;
  const ingredients = scaleIngredients(recipe, recipe.servings);

  useEffect(() => saveStepIndex({ mealId, stepIndex }), [saveStepIndex, mealId, stepIndex]);

  const finishCooking = () => {
    saveStepIndex({ mealId, stepIndex: 0 });
    navigation.goBack();
  };

  const ingredientButton = {
    icon: 'list',
    label: t('recipes.ingredients'),
    onPress: () => setIsIngredientSheetOpen(true),
  };

  return (
    <Screen
      title={recipe.name}
      subtitle={t('recipes.servings', { count: recipe.servings })}
      actions={!isTv && <IconButton {...ingredientButton} />}
      footer={
        <FocusGroup style={styles.buttons}>
          <PillButton
            icon="arrow-back"
            label={t('cook.previous')}
            isDisabled={stepIndex === 0}
            style={styles.previousButton}
            onPress={() => navigation.setParams({ stepIndex: stepIndex - 1 })}
          />
          <PillButton
            isPreferred
            variant="primary"
            icon={isLastStep ? 'checkmark' : 'arrow-forward'}
            label={isLastStep ? t('cook.finish') : t('cook.next')}
            style={styles.nextButton}
            onPress={
              isLastStep ? finishCooking : () => navigation.setParams({ stepIndex: stepIndex + 1 })
            }
          />
          {isTv && <PillButton {...ingredientButton} />}
        </FocusGroup>
      }
    >
      <View style={[styles.progress, padding.horizontal]}>
        <ThemedText variant="button" color="accentText" isTabular>
          {t('cook.progress', { number: stepIndex + 1, stepCount: steps.length })}
        </ThemedText>
        <ProgressBar progress={(stepIndex + 1) / steps.length} style={styles.progressBar} />
      </View>
      <CookStep
        key={stepIndex}
        recipe={recipe}
        step={steps[stepIndex] ?? ''}
        ingredients={ingredients}
      />
      <StepTimers recipe={recipe} stepIndex={stepIndex} />
      {isIngredientSheetOpen && (
        <Sheet title={t('recipes.ingredients')} onClose={() => setIsIngredientSheetOpen(false)}>
          <IngredientList ingredients={ingredients} />
        </Sheet>
      )}
    </Screen>
  );
};

const CookModeScreen = () => (
  <RecipeLoader>{(recipe) => <CookMode recipe={recipe} />}</RecipeLoader>
);

const useStyles = createStylesHook(({ isTv }) => ({
  progress: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 6 },
  progressBar: { flex: 1 },
  buttons: { flex: 1, flexDirection: 'row', gap: 10 },
  previousButton: isTv ? {} : { flex: 2 },
  nextButton: isTv ? { minWidth: 200 } : { flex: 3 },
}));

export default CookModeScreen;
