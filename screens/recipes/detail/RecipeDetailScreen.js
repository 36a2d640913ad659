import Dialog from '../../../components/overlay/Dialog';
import { useTheme } from '../../../context/ThemeContext';
import RecipeLoader from '../RecipeLoader';
import PhoneRecipeLayout from './PhoneRecipeLayout';
import TvRecipeLayout from './TvRecipeLayout';
import { useRecipeDetail } from './useRecipeDetail';

const RecipeDetail = ({ recipe }) => {
  const Layout = useTheme().isTv ? TvRecipeLayout : PhoneRecipeLayout;
  const detail = useRecipeDetail(recipe);
  return (
    <>
      <Layout recipe={recipe} detail={detail} />
      {detail.repeatDialog && <Dialog {...detail.repeatDialog} />}
    </>
  );
};

const RecipeDetailScreen = () => (
  <RecipeLoader>{(recipe) => <RecipeDetail key={recipe.mealId} recipe={recipe} />}</RecipeLoader>
);

export default RecipeDetailScreen;
