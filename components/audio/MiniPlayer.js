const MiniPlayer = () => null;

export default MiniPlayer;
