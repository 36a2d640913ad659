const RecipesBrowseScreen = () => null;

export default RecipesBrowseScreen;
