import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/controls/ListRow';
import FocusGroup from '../../../components/focus/FocusGroup';
import Screen from '../../../components/layout/Screen';
import SectionHeading from '../../../components/layout/SectionHeading';
import ReorderableRows from '../../../components/lists/ReorderableRows';
import QueryView from '../../../components/status/QueryView';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { usePagePadding } from '../../../hooks/usePagePadding';
import { ROUTES } from '../../../navigation/routeNames';
import { usePlayback, useUpcomingTracks } from '../../../queries/audioQueries';
import { createStylesHook } from '../../../styles/createStylesHook';
import { getCurrentEntryId } from '../../../utils/playQueue';
import { getTrackRowProps } from './trackRowProps';

// About 12 hours of music. A longer queue shows this much of what is to come.
const LISTED_TRACK_COUNT = 200;

const QueueScreen = () => {
  const { t } = useTranslation();
  const { audio } = useServices();
  const { isTv } = useTheme();
  const openTab = useOpenTab();
  const padding = usePagePadding();
  const styles = useStyles();
  const queue = usePlayback((state) => state.queue);
  const track = usePlayback((state) => state.track);
  const isStationOn = usePlayback(({ station }) => station !== null);
  const upcomingQuery = useUpcomingTracks(LISTED_TRACK_COUNT);

  const upcomingCount = queue.order.length - queue.index - 1;
  const hint = isTv ? t('audio.remoteHint') : t('audio.touchHint');
  const heading =
    upcomingCount > LISTED_TRACK_COUNT
      ? t('audio.upNextOf', { listedCount: LISTED_TRACK_COUNT, upcomingCount })
      : t('audio.upNext');

  return (
    <Screen title={t('audio.queue')} subtitle={upcomingCount > 0 && hint}>
      {track && (
        <FocusGroup style={padding.horizontal}>
          <ListRow
            {...getTrackRowProps(track)}
            titleColor={isStationOn ? 'text' : 'accentText'}
            onPress={
              isStationOn ? () => audio.playEntry(getCurrentEntryId(queue)) : audio.togglePlayback
            }
          />
          {upcomingCount > 0 && <SectionHeading title={heading} style={styles.heading} />}
        </FocusGroup>
      )}
      <QueryView
        query={upcomingQuery}
        emptyStatus={{
          illustration: 'music',
          title: t('audio.queueEmptyTitle'),
          message: t('audio.queueEmptyMessage'),
          actions: [{ label: t('audio.browse'), onPress: () => openTab(ROUTES.music) }],
        }}
      >
        {(entries) => (
          <ReorderableRows
            items={entries}
            getKey={({ entryId }) => String(entryId)}
            getRowProps={(entry) => ({
              ...getTrackRowProps(entry.track),
              onPress: () => audio.playEntry(entry.entryId),
            })}
            onMove={({ entryId }, toIndex) => audio.moveEntry(entryId, entries[toIndex].entryId)}
            onRemove={({ entryId }) => audio.removeEntry(entryId)}
          />
        )}
      </QueryView>
    </Screen>
  );
};

const useStyles = createStylesHook(({ isTv }) => ({ heading: { marginTop: isTv ? 12 : 0 } }));

export default QueueScreen;
