const ControllersScreen = () => null;

export default ControllersScreen;
