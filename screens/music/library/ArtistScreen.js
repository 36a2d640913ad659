import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getAlbumArtwork } from '../../../components/audio/describeAudio';
import AlbumCard from '../../../components/cards/AlbumCard';
import Screen from '../../../components/layout/Screen';
import SectionHeading from '../../../components/layout/SectionHeading';
import VirtualGrid from '../../../components/lists/VirtualGrid';
import QueryView from '../../../components/status/QueryView';
import { useDriveMonitor } from '../../../hooks/useDriveMonitor';
import { useArtist } from '../../../queries/musicQueries';
import { createStylesHook } from '../../../styles/createStylesHook';
import { formatArtist } from '../../../utils/describeMusic';
import { joinDetails } from '../../../utils/joinDetails';
import CollectionHeader from './CollectionHeader';
import QueueOptionSheet from './QueueOptionSheet';
import { useRemovedStatus } from './useRemovedStatus';

const ArtistScreen = ({ route }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const query = useArtist(route.params.artistKey);
  const removedStatus = useRemovedStatus();
  const [selection, setSelection] = useState(null);
  useDriveMonitor();

  const renderHeader = ({ name, albums, trackIds }) => (
    <>
      <CollectionHeader
        artwork={getAlbumArtwork(albums[0])}
        isArtworkRound
        title={formatArtist(name)}
        details={joinDetails(
          t('music.albumCount', { count: albums.length }),
          t('music.trackCount', { count: trackIds.length }),
        )}
        trackIds={trackIds}
        isReachable={albums.some((album) => album.isReachable)}
        onOpenOptions={setSelection}
      />
      <SectionHeading title={t('music.albums')} style={styles.heading} />
    </>
  );

  const renderAlbum = (album) => (
    <AlbumCard
      album={album}
      detail={joinDetails(album.year, album.artist === null && formatArtist(null))}
    />
  );

  return (
    <Screen title={t('music.artist')}>
      <QueryView query={query} emptyStatus={removedStatus}>
        {(artist) => (
          <VirtualGrid
            shape="square"
            itemCount={artist.albums.length}
            header={renderHeader(artist)}
            renderItem={(index) => renderAlbum(artist.albums[index])}
          />
        )}
      </QueryView>
      {selection && <QueueOptionSheet {...selection} onClose={() => setSelection(null)} />}
    </Screen>
  );
};

const useStyles = createStylesHook(({ isTv }) => ({
  heading: isTv ? { marginTop: 4, marginBottom: 12 } : {},
}));

export default ArtistScreen;
