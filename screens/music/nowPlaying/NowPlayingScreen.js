const NowPlayingScreen = () => null;

export default NowPlayingScreen;
