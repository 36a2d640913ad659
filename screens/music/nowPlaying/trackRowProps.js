import Thumbnail from '../../../components/artwork/Thumbnail';
import { getTrackArtwork } from '../../../components/audio/describeAudio';
import { formatTimestamp } from '../../../utils/formatTime';
import { getDetailProps } from '../library/rowProps';

/** Returns the ListRow props that describe a queued track. */
export const getTrackRowProps = (track) => ({
  title: track.title,
  titleLineCount: 1,
  ...getDetailProps(track.isReachable, track.artist),
  detailLineCount: 1,
  value: track.durationSec && formatTimestamp(track.durationSec),
  leading: <Thumbnail {...getTrackArtwork(track)} />,
});
