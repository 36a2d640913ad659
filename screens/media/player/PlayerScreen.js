const PlayerScreen = () => null;

export default PlayerScreen;
