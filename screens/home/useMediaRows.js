import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { getBackdropArtwork, getTitleCardProps } from '../../components/media/mediaCardProps';
import { usePlayItem } from '../../hooks/usePlayItem';
import { ROUTES } from '../../navigation/routeNames';
import { useHomeMedia } from '../../queries/playbackQueries';
import {
  formatEndTime,
  formatEpisodeCode,
  formatFacts,
  formatPlayLabel,
  formatTimeLeft,
} from '../../utils/describeMedia';
import { joinDetails } from '../../utils/joinDetails';
import { getItemCardProps } from './getItemCardProps';

/** Home's rows of films and shows (see useHomeRows). A long press calls `onOpenMenu(item)`. */
export const useMediaRows = (onOpenMenu) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const playItem = usePlayItem();
  const query = useHomeMedia();

  const createItemEntry = (item) => ({
    card: {
      ...getItemCardProps(item),
      onPress: () => playItem(item),
      onLongPress: () => onOpenMenu(item),
    },
    hero: {
      artwork: getBackdropArtwork(item),
      title: item.title,
      details:
        item.kind === 'episode'
          ? joinDetails(formatEpisodeCode(item), item.episodeTitle)
          : formatFacts(item),
      getHighlight: (nowMs) => formatEndTime(item, nowMs),
      overview: item.overview,
      action: { label: joinDetails(formatPlayLabel(item), formatTimeLeft(item)), icon: 'play' },
    },
  });

  const createTitleEntry = (title) => ({
    card: {
      ...getTitleCardProps(title),
      onPress: () => navigation.navigate(ROUTES.titleDetail, { titleId: title.id }),
    },
    hero: {
      artwork: getBackdropArtwork(title),
      title: title.title,
      details: formatFacts(title, title.type === 'show' ? t('media.show') : null),
      overview: title.overview,
      action: { label: t('media.details'), icon: 'information-circle' },
    },
  });

  const {
    continueWatching = [],
    nextUp = [],
    watchlist = [],
    recentlyAdded = [],
  } = query.data ?? {};
  const rows = [
    {
      title: t('media.continueWatching'),
      shape: 'landscape',
      entries: continueWatching.map(createItemEntry),
    },
    { title: t('media.nextUp'), shape: 'landscape', entries: nextUp.map(createItemEntry) },
    {
      title: t('watchlist.title'),
      shape: 'poster',
      entries: watchlist.map(createTitleEntry),
      link: { label: t('common.seeAll'), onPress: () => navigation.navigate(ROUTES.watchlist) },
    },
    {
      title: t('media.recentlyAdded'),
      shape: 'poster',
      entries: recentlyAdded.map(createTitleEntry),
    },
  ];
  return { query, rows };
};
