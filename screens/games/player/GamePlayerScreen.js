const GamePlayerScreen = () => null;

export default GamePlayerScreen;
