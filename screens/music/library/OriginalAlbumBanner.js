import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import Artwork from '../../../components/artwork/Artwork';
import { getTrackArtwork } from '../../../components/audio/describeAudio';
import LinkBanner from '../../../components/controls/LinkBanner';
import FocusGroup from '../../../components/focus/FocusGroup';
import { ROUTES } from '../../../navigation/routeNames';
import { ORIGINAL_TRACK_LIST } from '../../../services/music/loadTrackList';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';
import { formatDuration } from '../../../utils/formatTime';
import { joinDetails } from '../../../utils/joinDetails';

const OriginalAlbumBanner = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const { albumId, title, subtitle, trackIds, durationSec } = ORIGINAL_TRACK_LIST;

  return (
    <FocusGroup>
      <LinkBanner
        isPreferred
        leading={<Artwork {...getTrackArtwork(ORIGINAL_TRACK_LIST)} style={styles.cover} />}
        overline={t('audio.originalMusic')}
        title={title}
        detail={joinDetails(
          subtitle,
          t('music.trackCount', { count: trackIds.length }),
          formatDuration(durationSec),
        )}
        onPress={() => navigation.navigate(ROUTES.trackList, { albumId })}
      />
    </FocusGroup>
  );
};

const useStyles = createStylesHook(() => ({
  cover: { width: 72, height: 72, borderRadius: RADII.small },
}));

export default OriginalAlbumBanner;
