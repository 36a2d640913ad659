import { useTrackPosition } from '../../queries/audioQueries';
import ProgressBar from '../status/ProgressBar';

const TrackProgressLine = ({ style }) => {
  const { positionSec, durationSec } = useTrackPosition();
  return <ProgressBar progress={durationSec > 0 ? positionSec / durationSec : 0} style={style} />;
};

export default TrackProgressLine;
