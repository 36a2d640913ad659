import Card from '../../../components/cards/Card';
import { getStatusCardProps, getStillArtwork } from '../../../components/media/mediaCardProps';
import { usePlayItem } from '../../../hooks/usePlayItem';
import { formatEpisodeCode } from '../../../utils/describeMedia';
import { joinDetails } from '../../../utils/joinDetails';

const EpisodeResult = ({ record, shape }) => {
  const playItem = usePlayItem();
  return (
    <Card
      shape={shape}
      artwork={getStillArtwork(record)}
      title={record.episodeTitle}
      detail={joinDetails(record.title, formatEpisodeCode(record))}
      {...getStatusCardProps(record)}
      onPress={() => playItem(record)}
    />
  );
};

export default EpisodeResult;
