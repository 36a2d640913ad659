import { useTranslation } from 'react-i18next';

import { getTrackArtwork } from '../../../components/audio/describeAudio';
import { useOpenNowPlaying } from '../../../components/audio/useNowPlaying';
import Card from '../../../components/cards/Card';
import { useToast } from '../../../hooks/useToast';
import { usePlayback } from '../../../queries/audioQueries';
import { usePlayFromTrack } from '../../../queries/searchQueries';
import { formatArtist } from '../../../utils/describeMusic';
import { getUnreachableText } from '../../../utils/getUnreachableText';

/** Plays the track or, if it is already playing, opens Now Playing. */
const TrackResult = ({ record, shape }) => {
  const { t } = useTranslation();
  const { showToast } = useToast();
  const openNowPlaying = useOpenNowPlaying();
  const playFromTrack = usePlayFromTrack();
  const isPlaying = usePlayback(
    ({ track, station, status }) => !station && status !== 'paused' && track?.id === record.id,
  );

  const selectTrack = () => {
    if (isPlaying) {
      openNowPlaying();
    } else if (record.isReachable) {
      playFromTrack(record);
    } else {
      showToast(getUnreachableText(record));
    }
  };

  return (
    <Card
      shape={shape}
      artwork={getTrackArtwork(record)}
      title={record.title}
      detail={formatArtist(record.artist)}
      mark={isPlaying ? { icon: 'stats-chart', label: t('music.playing') } : undefined}
      isUnreachable={!record.isReachable}
      onPress={selectTrack}
    />
  );
};

export default TrackResult;
