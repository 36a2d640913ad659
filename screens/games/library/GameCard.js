import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';

import Card from '../../../components/cards/Card';
import { getGameCardProps } from '../../../components/games/gameCardProps';
import { ROUTES } from '../../../navigation/routeNames';
import { useGameAtIndex } from '../../../queries/gameQueries';

// Holds tall, wide and square boxes alike, and is the shape of a save's thumbnail.
export const GAME_CARD_SHAPE = 'photo';

const GameCard = ({ system, index }) => {
  const navigation = useNavigation();
  const game = useGameAtIndex(system, index);

  return (
    <Card
      shape={GAME_CARD_SHAPE}
      {...(game && getGameCardProps(game))}
      onPress={() => game && navigation.navigate(ROUTES.gameDetail, { gameId: game.id })}
    />
  );
};

export default memo(GameCard);
