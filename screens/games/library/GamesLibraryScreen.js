const GamesLibraryScreen = () => null;

export default GamesLibraryScreen;
