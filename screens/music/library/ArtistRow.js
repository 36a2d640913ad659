import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import Thumbnail from '../../../components/artwork/Thumbnail';
import { getTrackArtwork } from '../../../components/audio/describeAudio';
import ListRow from '../../../components/controls/ListRow';
import { ROUTES } from '../../../navigation/routeNames';
import { useMusicRowAtIndex } from '../../../queries/musicQueries';
import { formatArtist } from '../../../utils/describeMusic';
import { getDetailProps, getLoadingRowProps } from './rowProps';

const ArtistRow = ({ index }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
      leading={<Thumbnail {...getTrackArtwork(artist)} />}
      trailingIcon="chevron-forward"
      onPress={() => navigation.navigate(ROUTES.artist, { artistKey: artist.artistKey })}
    />
  );
};

export default memo(ArtistRow);
