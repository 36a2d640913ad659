const StationListScreen = () => null;

export default StationListScreen;
