const NowPlayingChip = () => null;

export default NowPlayingChip;
