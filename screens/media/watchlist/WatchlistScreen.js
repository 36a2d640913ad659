import { useTranslation } from 'react-i18next';

import Thumbnail from '../../../components/artwork/Thumbnail';
import Screen from '../../../components/layout/Screen';
import ReorderableRows from '../../../components/lists/ReorderableRows';
import { getPosterArtwork } from '../../../components/media/mediaCardProps';
import QueryView from '../../../components/status/QueryView';
import { useTheme } from '../../../context/ThemeContext';
import { useOpenTab } from '../../../hooks/useOpenTab';
import { ROUTES } from '../../../navigation/routeNames';
import {
  useMoveWatchlistEntry,
  useSetInWatchlist,
  useWatchlist,
} from '../../../queries/watchlistQueries';
import { formatFacts } from '../../../utils/describeMedia';
import { joinDetails } from '../../../utils/joinDetails';

const WatchlistScreen = ({ navigation }) => {
  const { t } = useTranslation();
  const { isTv } = useTheme();
  const openTab = useOpenTab();
  const watchlistQuery = useWatchlist();
  const moveEntry = useMoveWatchlistEntry();
  const setInWatchlist = useSetInWatchlist();
  const hint = isTv ? t('watchlist.remoteHint') : t('watchlist.touchHint');

  const getRowProps = (title) => {
    const facts = joinDetails(
      formatFacts(title, title.type === 'show' ? t('media.show') : null),
      title.isWatched && t('media.watched'),
      !title.isReachable && t('common.driveNotFound'),
    );
    return {
      title: title.title,
      // A TV's row is wide enough for the start of the overview.
      detail: [facts, isTv && title.overview].filter(Boolean).join('\n'),
      leading: <Thumbnail shape="poster" {...getPosterArtwork(title)} />,
      onPress: () => navigation.navigate(ROUTES.titleDetail, { titleId: title.id }),
    };
  };

  return (
    <Screen title={t('watchlist.title')} subtitle={watchlistQuery.data?.length > 0 && hint}>
      <QueryView
        query={watchlistQuery}
        emptyStatus={{
          illustration: 'watchlist',
          title: t('watchlist.emptyTitle'),
          message: t('watchlist.emptyMessage'),
          actions: [{ label: t('watchlist.browse'), onPress: () => openTab(ROUTES.mediaLibrary) }],
        }}
      >
        {(titles) => (
          <ReorderableRows
            items={titles}
            getKey={(title) => title.id}
            getRowProps={getRowProps}
            onMove={(title, toIndex) => moveEntry({ titleId: title.id, toIndex })}
            onRemove={(title) => setInWatchlist({ titleId: title.id, isInWatchlist: false })}
          />
        )}
      </QueryView>
    </Screen>
  );
};

export default WatchlistScreen;
