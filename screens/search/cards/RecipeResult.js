import RecipeSummaryCard from '../../../components/cards/RecipeSummaryCard';

const RecipeResult = ({ record, shape }) => <RecipeSummaryCard shape={shape} recipe={record} />;

export default RecipeResult;
