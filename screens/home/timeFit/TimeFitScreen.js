const TimeFitScreen = () => null;

export default TimeFitScreen;
