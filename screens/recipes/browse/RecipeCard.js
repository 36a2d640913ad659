import { memo } from 'react';

import RecipeSummaryCard from '../../../components/cards/RecipeSummaryCard';
import { useRecipeAtIndex } from '../../../queries/recipeQueries';

const RecipeCard = ({ filter, index }) => (
  <RecipeSummaryCard recipe={useRecipeAtIndex(filter, index)} isPreferred={index === 0} />
);

export default memo(RecipeCard);
