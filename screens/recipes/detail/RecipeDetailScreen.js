const RecipeDetailScreen = () => null;

export default RecipeDetailScreen;
