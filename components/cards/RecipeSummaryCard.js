import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../navigation/routeNames';
import { useRecipeArtwork } from '../../queries/recipeQueries';
import { joinDetails } from '../../utils/joinDetails';
import Card from './Card';

/** Opens `recipe`. Without one it is a skeleton. */
const RecipeSummaryCard = ({ recipe, ...cardProps }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const artwork = useRecipeArtwork(recipe);
  const detail = joinDetails(recipe?.area, recipe?.category);
  const mark = recipe?.isFavourite ? { icon: 'heart', label: t('recipes.favourite') } : undefined;

  return (
    <Card
      shape="photo"
      artwork={artwork}
      title={recipe?.name}
      detail={detail}
      mark={mark}
      // The name is known before the image is.
      label={recipe ? joinDetails(recipe.name, detail, mark?.label) : t('common.loading')}
      onPress={() => recipe && navigation.navigate(ROUTES.recipeDetail, { mealId: recipe.mealId })}
      {...cardProps}
    />
  );
};

export default RecipeSummaryCard;
