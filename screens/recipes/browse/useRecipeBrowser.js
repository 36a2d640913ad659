import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useRecipeCount, useRecipeProvider } from '../../../queries/recipeQueries';

// Long enough that the provider is asked once a word, and not once a letter.
const SEARCH_DELAY_MS = 350;
const NO_CHOICES = { category: null, area: null, isFavouriteOnly: false };

/** The filter of Recipes Browse, its result count, and what to show when that is zero. */
export const useRecipeBrowser = () => {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const [choices, setChoices] = useState(NO_CHOICES);
  const searchText = useDebouncedValue(typedText.trim(), SEARCH_DELAY_MS);
  const filter = useMemo(() => ({ ...choices, searchText }), [choices, searchText]);
  const provider = useRecipeProvider(filter);
  const countQuery = useRecipeCount(filter);
  const isNarrowed = Boolean(searchText || choices.category || choices.area);

  const showAllAction = {
    label: t('recipes.showAll'),
    isPreferred: false,
    onPress: () => {
      setTypedText('');
      setChoices(NO_CHOICES);
    },
  };

  const getEmptyStatus = () => {
    if (isNarrowed) {
      return {
        illustration: 'search',
        title: t('recipes.noResultsTitle'),
        message: t('recipes.noResultsMessage'),
        actions: [showAllAction],
      };
    }
    if (choices.isFavouriteOnly) {
      return {
        illustration: 'recipes',
        title: t('recipes.noFavouritesTitle'),
        message: t('recipes.noFavouritesMessage'),
        actions: [showAllAction],
      };
    }
    return {
      illustration: 'offline',
      title: t('recipes.emptyTitle'),
      message: t('recipes.emptyMessage'),
    };
  };

  const isUnfiltered = !isNarrowed && !choices.isFavouriteOnly;
  const isSyncPending =
    (provider.isSyncing || !provider.hasSynced) && !provider.error && !provider.isOffline;
  const isAwaitingFirstRecipes = countQuery.data === 0 && isUnfiltered && isSyncPending;

  return {
    filter,
    typedText,
    setTypedText,
    changeChoices: (changes) => setChoices((current) => ({ ...current, ...changes })),
    provider,
    countQuery,
    isAwaitingFirstRecipes,
    emptyStatus: getEmptyStatus(),
  };
};
