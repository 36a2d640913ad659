const FixMatchScreen = () => null;

export default FixMatchScreen;
