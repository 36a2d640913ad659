import { getStatusCardProps, getStillArtwork } from '../../components/media/mediaCardProps';
import { formatEpisodeCode, formatTimeLeft } from '../../utils/describeMedia';
import { joinDetails } from '../../utils/joinDetails';

/** The props of a landscape Card for a film or an episode, with its time left. */
export const getItemCardProps = (item) => ({
  artwork: getStillArtwork(item),
  title: item.title,
  detail: joinDetails(formatEpisodeCode(item), formatTimeLeft(item)),
  ...getStatusCardProps(item),
});
