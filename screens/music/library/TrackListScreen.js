import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '../../../components/layout/Screen';
import VirtualGrid from '../../../components/lists/VirtualGrid';
import QueryView from '../../../components/status/QueryView';
import { useTheme } from '../../../context/ThemeContext';
import { useDriveMonitor } from '../../../hooks/useDriveMonitor';
import { useTrackList } from '../../../queries/musicQueries';
import QueueOptionSheet from './QueueOptionSheet';
import TrackListHeader from './TrackListHeader';
import TrackRow from './TrackRow';
import { useRemovedStatus } from './useRemovedStatus';

/** The route's params are `{ albumId }` or `{ sourceId, directory }`. */
const TrackListScreen = ({ route }) => {
  const { t } = useTranslation();
  const { isTv } = useTheme();
  const listId = route.params;
  const query = useTrackList(listId);
  const removedStatus = useRemovedStatus();
  const [selection, setSelection] = useState(null);
  useDriveMonitor();

  return (
    <Screen
      title={listId.albumId ? t('music.album') : t('music.directory')}
      subtitle={isTv && query.data ? t('music.remoteHint') : undefined}
    >
      <QueryView query={query} emptyStatus={removedStatus}>
        {(trackList) => (
          <VirtualGrid
            itemCount={trackList.trackIds.length}
            header={<TrackListHeader trackList={trackList} onOpenOptions={setSelection} />}
            renderItem={(index) => (
              <TrackRow trackList={trackList} index={index} onOpenOptions={setSelection} />
            )}
          />
        )}
      </QueryView>
      {selection && <QueueOptionSheet {...selection} onClose={() => setSelection(null)} />}
    </Screen>
  );
};

export default TrackListScreen;
