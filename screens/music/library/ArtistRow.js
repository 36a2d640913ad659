import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import Artwork from '../../../components/artwork/Artwork';
import { getTrackArtwork } from '../../../components/audio/describeAudio';
import ListRow from '../../../components/controls/ListRow';
import { ROUTES } from '../../../navigation/routeNames';
import { useMusicRowAtIndex } from '../../../queries/musicQueries';
import { createStylesHook } from '../../../styles/createStylesHook';
import { RADII } from '../../../styles/metrics';
import { formatArtist } from '../../../utils/describeMusic';
import { getDetailProps, getLoadingRowProps } from './rowProps';

const ArtistRow = ({ index }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const artist = useMusicRowAtIndex('artists', index);

  if (!artist) {
    return <ListRow {...getLoadingRowProps()} />;
  }
  return (
    <ListRow
      title={formatArtist(artist.name)}
      titleLineCount={1}
      {...getDetailProps(
        artist.isReachable,
        t('music.albumCount', { count: artist.albumCount }),
        t('music.trackCount', { count: artist.trackCount }),
      )}
      leading={<Artwork shape="square" {...getTrackArtwork(artist)} style={styles.artwork} />}
      trailingIcon="chevron-forward"
      onPress={() => navigation.navigate(ROUTES.artist, { artistKey: artist.artistKey })}
    />
  );
};

const useStyles = createStylesHook(() => ({
  artwork: { width: 44, height: 44, borderRadius: RADII.pill },
}));

export default memo(ArtistRow);
