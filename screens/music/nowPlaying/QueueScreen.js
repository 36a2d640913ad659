import { useTranslation } from 'react-i18next';

import ListRow from '../../../components/controls/ListRow';
import FocusGroup from '../../../components/focus/FocusGroup';
import Screen from '../../../components/layout/Screen';
import SectionHeading from '../../../components/layout/SectionHeading';
import ReorderableRows from '../../../components/lists/ReorderableRows';
import QueryView from '../../../components/status/QueryView';
import ThemedText from '../../../components/ThemedText';
import { useServices } from '../../../context/ServicesContext';
import { useTheme } from '../../../context/ThemeContext';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { usePagePadding } from '../../../hooks/usePagePadding';
import { ROUTES } from '../../../navigation/routeNames';
import { usePlayback, useUpcomingTracks } from '../../../queries/audioQueries';
import { createStylesHook } from '../../../styles/createStylesHook';
import { getCurrentEntryId } from '../../../utils/playQueue';
import { getTrackRowProps } from './trackRowProps';

// About 12 hours of music. Reordering needs each row loaded, and a queue can hold 50,000.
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
  const moreCount = upcomingCount - LISTED_TRACK_COUNT;
  const hint = isTv ? t('audio.remoteHint') : t('audio.touchHint');

  return (
    <Screen title={t('audio.queue')} subtitle={upcomingCount > 0 && hint}>
      {track && (
        <FocusGroup style={padding.horizontal}>
          <ListRow
            {...getTrackRowProps(track)}
            titleColor={isStationOn ? 'text' : 'accentText'}
            // On a phone it also aligns the length with those of the rows that have a menu button.
            trailingIcon={!isTv && (isStationOn ? 'play' : 'volume-medium')}
            onPress={
              isStationOn ? () => audio.playEntry(getCurrentEntryId(queue)) : audio.togglePlayback
            }
          />
          {upcomingCount > 0 && <SectionHeading title={t('audio.upNext')} style={styles.heading} />}
          {moreCount > 0 && (
            <ThemedText variant="caption" color="secondaryText" style={styles.moreCount}>
              {t('audio.moreQueued', { listedCount: LISTED_TRACK_COUNT, moreCount })}
            </ThemedText>
          )}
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

const useStyles = createStylesHook(({ isTv }) => ({
  heading: isTv ? { marginTop: 12, marginBottom: 4 } : {},
  moreCount: { marginTop: isTv ? -2 : -10, marginBottom: 6 },
}));

export default QueueScreen;
