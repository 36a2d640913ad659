const CoreManagerScreen = () => null;

export default CoreManagerScreen;
