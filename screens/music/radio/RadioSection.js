const RadioSection = () => null;

export default RadioSection;
