const GroceryListScreen = () => null;

export default GroceryListScreen;
