const TrackListScreen = () => null;

export default TrackListScreen;
