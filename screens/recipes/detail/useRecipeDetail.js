import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useToast } from '../../../hooks/useToast';
import { ROUTES } from '../../../navigation/routeNames';
import { useFridgeNames } from '../../../queries/fridgeQueries';
import { useAddGroceryItems, useGroceryItems } from '../../../queries/groceryQueries';
import { useSaveFavourite, useSaveServings } from '../../../queries/recipeQueries';
import { joinDetails } from '../../../utils/joinDetails';
import { listDistinctNames, listMissingIngredients } from '../../../utils/rankRecipes';
import { scaleIngredients } from '../../../utils/recipes/servings';

/** The state and actions of Recipe Detail, which both of its layouts show. */
export const useRecipeDetail = (recipe) => {
  const { mealId } = recipe;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const saveServings = useSaveServings();
  const saveFavourite = useSaveFavourite();
  const addGroceryItems = useAddGroceryItems();
  const fridgeNames = useFridgeNames().data ?? [];
  const isOnList = useGroceryItems().data?.some(({ sourceMealId }) => sourceMealId === mealId);
  // The stepper answers at once, without waiting for the write.
  const [servings, setServings] = useState(recipe.servings);
  const [isRepeatDialogOpen, setIsRepeatDialogOpen] = useState(false);

  const ingredients = scaleIngredients(recipe, servings);
  const ingredientCount = listDistinctNames(recipe.ingredients).length;
  const availableCount =
    ingredientCount - listDistinctNames(listMissingIngredients(fridgeNames, recipe)).length;

  const addToList = () =>
    addGroceryItems(
      { entries: ingredients, recipe },
      { onSuccess: () => showToast(t('recipes.addedToList', { count: servings })) },
    );

  const openCookMode = (stepIndex) => navigation.navigate(ROUTES.cookMode, { mealId, stepIndex });

  return {
    ingredients,
    openCookMode,
    detailsLine: {
      text: joinDetails(recipe.area, recipe.category),
      highlight:
        availableCount > 0 && t('recipes.available', { availableCount, count: ingredientCount }),
    },
    stepper: {
      servings,
      onChange: (newServings) => {
        setServings(newServings);
        saveServings({ mealId, servings: newServings });
      },
    },
    cookButton: {
      variant: 'primary',
      icon: 'flame',
      label:
        recipe.stepIndex > 0
          ? t('recipes.resumeCooking', { number: recipe.stepIndex + 1 })
          : t('recipes.startCooking'),
      isDisabled: recipe.steps.length === 0,
      onPress: () => openCookMode(recipe.stepIndex),
    },
    listButton: {
      icon: isOnList ? 'cart' : 'cart-outline',
      onPress: isOnList ? () => setIsRepeatDialogOpen(true) : addToList,
    },
    favouriteButton: {
      icon: recipe.isFavourite ? 'heart' : 'heart-outline',
      color: recipe.isFavourite ? 'accentText' : 'text',
      label: recipe.isFavourite ? t('recipes.removeFavourite') : t('recipes.favourite'),
      onPress: () => saveFavourite({ mealId, isFavourite: !recipe.isFavourite }),
    },
    // A second press would otherwise double every amount unnoticed.
    repeatDialog: isRepeatDialogOpen && {
      title: t('recipes.onListTitle'),
      message: t('recipes.onListMessage', { count: servings }),
      actions: [
        { label: t('recipes.viewList'), onPress: () => navigation.navigate(ROUTES.groceryList) },
        { label: t('recipes.addAgain'), variant: 'primary', onPress: addToList },
      ],
      onClose: () => setIsRepeatDialogOpen(false),
    },
  };
};
