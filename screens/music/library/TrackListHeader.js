import { useTranslation } from 'react-i18next';

import { getTrackArtwork } from '../../../components/audio/describeAudio';
import { formatDuration } from '../../../utils/formatTime';
import { getUnreachableText } from '../../../utils/getUnreachableText';
import { joinDetails } from '../../../utils/joinDetails';
import CollectionHeader from './CollectionHeader';

const TrackListHeader = ({ trackList, onOpenOptions }) => {
  const { t } = useTranslation();
  const { title, subtitle, year, trackIds, durationSec, isReachable } = trackList;

  return (
    <CollectionHeader
      artwork={getTrackArtwork(trackList)}
      title={title}
      subtitle={subtitle}
      details={joinDetails(
        year,
        t('music.trackCount', { count: trackIds.length }),
        durationSec && formatDuration(durationSec),
      )}
      warning={!isReachable && getUnreachableText(trackList)}
      trackIds={trackIds}
      isReachable={isReachable}
      onOpenOptions={onOpenOptions}
    />
  );
};

export default TrackListHeader;
