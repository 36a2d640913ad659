const MusicScreen = () => null;

export default MusicScreen;
