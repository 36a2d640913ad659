const SearchScreen = () => null;

export default SearchScreen;
