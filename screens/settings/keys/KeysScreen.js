const KeysScreen = () => null;

export default KeysScreen;
