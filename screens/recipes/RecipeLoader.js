import { useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Screen from '../../components/layout/Screen';
import QueryView from '../../components/status/QueryView';
import { useRecipe } from '../../queries/recipeQueries';

/** Calls `children(recipe)` once the route's recipe has loaded, and otherwise shows why not. */
const RecipeLoader = ({ children }) => {
  const { t } = useTranslation();
  const query = useRecipe(useRoute().params.mealId);

  if (query.data) {
    return children(query.data);
  }
  return (
    <Screen title="">
      <QueryView
        query={query}
        emptyStatus={{
          illustration: 'offline',
          title: t('recipes.notSavedTitle'),
          message: t('recipes.notSavedMessage'),
          actions: [{ label: t('common.retry'), icon: 'refresh', onPress: query.refetch }],
        }}
      />
    </Screen>
  );
};

export default RecipeLoader;
