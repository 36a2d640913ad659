import { useStationActions } from '../../../components/audio/useStationActions';
import Card from '../../../components/cards/Card';

const StationResult = ({ record, shape }) => {
  const { getStationCardProps } = useStationActions();
  return <Card shape={shape} {...getStationCardProps(record)} />;
};

export default StationResult;
