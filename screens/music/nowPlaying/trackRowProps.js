import i18next from 'i18next';

import Thumbnail from '../../../components/artwork/Thumbnail';
import { getTrackArtwork } from '../../../components/audio/describeAudio';
import { formatTimestamp } from '../../../utils/formatTime';
import { joinDetails } from '../../../utils/joinDetails';

/** Returns the ListRow props that describe a queued track. */
export const getTrackRowProps = (track) => ({
  title: track.title,
  titleLineCount: 1,
  detail: joinDetails(track.artist, !track.isReachable && i18next.t('common.driveNotFound')),
  value: track.durationSec && formatTimestamp(track.durationSec),
  leading: <Thumbnail {...getTrackArtwork(track)} />,
});
