const FridgeMatchScreen = () => null;

export default FridgeMatchScreen;
