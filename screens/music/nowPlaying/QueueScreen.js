const QueueScreen = () => null;

export default QueueScreen;
