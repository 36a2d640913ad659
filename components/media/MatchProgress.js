const MatchProgress = () => null;

export default MatchProgress;
