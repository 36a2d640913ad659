const GameDetailScreen = () => null;

export default GameDetailScreen;
