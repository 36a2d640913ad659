import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useTheme } from '../../../context/ThemeContext';
import { usePlayItem } from '../../../hooks/usePlayItem';
import { ROUTES } from '../../../navigation/routeNames';
import { useSetWatched } from '../../../queries/playbackQueries';
import { useSetInWatchlist } from '../../../queries/watchlistQueries';
import { formatPlayLabel, formatTimeLeft } from '../../../utils/describeMedia';
import { joinDetails } from '../../../utils/joinDetails';
import { isResumable } from '../../../utils/playbackRules';

/** Returns the buttons of Title Detail, and the options of its More menu. */
export const useTitleActions = ({ title, items, seasonItems, itemToPlay, onOpenSheet }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isTv } = useTheme();
  const playItem = usePlayItem();
  const setWatched = useSetWatched();
  const setInWatchlist = useSetInWatchlist();
  const isShow = title.type === 'show';
  const canResume = isResumable(itemToPlay);

  const createWatchedOption = (affectedItems, watchedLabel, unwatchedLabel) => {
    const isWatched = affectedItems.every((item) => item.isWatched);
    return {
      title: isWatched ? unwatchedLabel : watchedLabel,
      icon: isWatched ? 'eye-off-outline' : 'checkmark-circle-outline',
      onPress: () => setWatched({ items: affectedItems, isWatched: !isWatched }),
    };
  };

  const actions = [
    {
      key: 'play',
      label: joinDetails(
        formatPlayLabel(itemToPlay),
        canResume && !isShow && formatTimeLeft(itemToPlay),
      ),
      icon: 'play',
      onPress: () => playItem(itemToPlay),
    },
    canResume && {
      key: 'startOver',
      label: t('media.startOver'),
      icon: 'refresh',
      // Beside Resume, a label here or on Watchlist would wrap a TV's buttons onto a second row.
      isIconOnly: true,
      onPress: () => playItem(itemToPlay, { isStartingOver: true }),
    },
    {
      key: 'watchlist',
      label: title.isInWatchlist ? t('media.removeFromWatchlist') : t('media.addToWatchlist'),
      icon: title.isInWatchlist ? 'bookmark' : 'bookmark-outline',
      isIconOnly: canResume,
      onPress: () => setInWatchlist({ titleId: title.id, isInWatchlist: !title.isInWatchlist }),
    },
    {
      key: 'fixMatch',
      label: t('media.fixMatch'),
      icon: 'create-outline',
      onPress: () => navigation.navigate(ROUTES.fixMatch, { titleId: title.id }),
    },
    {
      key: 'more',
      label: t('common.more'),
      icon: 'ellipsis-horizontal',
      isIconOnly: true,
      onPress: () => onOpenSheet('menu'),
    },
  ];

  const watchedOptions = isShow
    ? [
        createWatchedOption(
          seasonItems,
          t('media.markSeasonWatched'),
          t('media.markSeasonUnwatched'),
        ),
        createWatchedOption(items, t('media.markShowWatched'), t('media.markShowUnwatched')),
      ]
    : [createWatchedOption(items, t('media.markWatched'), t('media.markUnwatched'))];

  // A phone shows the whole overview already.
  const overviewOption = isTv &&
    title.overview && {
      title: t('media.about'),
      icon: 'reader-outline',
      onPress: () => onOpenSheet('overview'),
    };

  return { actions, menuOptions: [...watchedOptions, overviewOption] };
};
