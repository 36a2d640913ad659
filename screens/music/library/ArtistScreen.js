import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import AlbumCard from '../../../components/cards/AlbumCard';
import Screen from '../../../components/layout/Screen';
import GridSkeleton from '../../../components/lists/GridSkeleton';
import VirtualGrid from '../../../components/lists/VirtualGrid';
import QueryView from '../../../components/status/QueryView';
import { useDriveMonitor } from '../../../hooks/useDriveMonitor';
import { useArtist } from '../../../queries/musicQueries';
import { formatArtist } from '../../../utils/describeMusic';
import { joinDetails } from '../../../utils/joinDetails';
import PlayButtons from './PlayButtons';
import QueueOptionSheet from './QueueOptionSheet';
import { useGoneStatus } from './useGoneStatus';

const ArtistScreen = ({ route }) => {
  const { t } = useTranslation();
  const query = useArtist(route.params.artistKey);
  const goneStatus = useGoneStatus();
  const [selection, setSelection] = useState(null);
  useDriveMonitor();

  const artist = query.data;
  const title = artist ? formatArtist(artist.name) : '';
  const subtitle =
    artist &&
    joinDetails(
      t('music.albumCount', { count: artist.albums.length }),
      t('music.trackCount', { count: artist.trackIds.length }),
    );

  const renderAlbum = (album) => (
    <AlbumCard
      album={album}
      detail={joinDetails(album.year, album.artist === null && formatArtist(null))}
    />
  );

  return (
    <Screen title={title} subtitle={subtitle}>
      <QueryView query={query} emptyStatus={goneStatus} skeleton={<GridSkeleton shape="square" />}>
        {({ albums, trackIds }) => (
          <VirtualGrid
            shape="square"
            itemCount={albums.length}
            header={
              <PlayButtons
                title={title}
                trackIds={trackIds}
                isDisabled={albums.every((album) => !album.isReachable)}
                style={styles.buttons}
                onOpenOptions={setSelection}
              />
            }
            renderItem={(index) => renderAlbum(albums[index])}
          />
        )}
      </QueryView>
      {selection && <QueueOptionSheet {...selection} onClose={() => setSelection(null)} />}
    </Screen>
  );
};

const styles = StyleSheet.create({ buttons: { marginBottom: 20 } });

export default ArtistScreen;
