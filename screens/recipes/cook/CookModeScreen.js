const CookModeScreen = () => null;

export default CookModeScreen;
