import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Card from '../../../components/cards/Card';
import { ROUTES } from '../../../navigation/routeNames';
import { useRecipeArtwork, useRecipeAtIndex } from '../../../queries/recipeQueries';
import { joinDetails } from '../../../utils/joinDetails';

const RecipeCard = ({ filter, index }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const recipe = useRecipeAtIndex(filter, index);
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
      isPreferred={index === 0}
      onPress={() => recipe && navigation.navigate(ROUTES.recipeDetail, { mealId: recipe.mealId })}
    />
  );
};

export default RecipeCard;
