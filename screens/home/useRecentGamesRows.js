import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import {
  getGameArtwork,
  getGameCardProps,
  getGameSystemLabel,
} from '../../components/games/gameCardProps';
import { ROUTES } from '../../navigation/routeNames';
import { useRecentGames } from '../../queries/gameQueries';
import { formatTimeAgo } from '../../utils/formatDate';

/** Home's row of recently played games (see useHomeRows). */
export const useRecentGamesRows = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRecentGames();

  const createEntry = (game) => ({
    card: {
      ...getGameCardProps(game),
      onPress: () => navigation.navigate(ROUTES.gameDetail, { gameId: game.id }),
    },
    hero: {
      // A box cannot fill a backdrop without being cropped.
      artwork: getGameArtwork({ ...game, boxArt: null }),
      title: game.title,
      details: getGameSystemLabel(game),
      getHighlight: () => t('games.played', { timeAgo: formatTimeAgo(game.lastPlayedAt) }),
      overview: game.description,
      action: { label: t('games.open'), icon: 'game-controller' },
    },
  });

  const entries = (query.data ?? []).map(createEntry);
  return { query, rows: [{ title: t('games.recentlyPlayed'), shape: 'photo', entries }] };
};
