import { useNavigation } from '@react-navigation/native';

import Card from '../../../components/cards/Card';
import { getGameCardProps } from '../../../components/games/gameCardProps';
import { ROUTES } from '../../../navigation/routeNames';

const GameResult = ({ record, shape }) => {
  const navigation = useNavigation();
  return (
    <Card
      shape={shape}
      {...getGameCardProps(record)}
      onPress={() => navigation.navigate(ROUTES.gameDetail, { gameId: record.id })}
    />
  );
};

export default GameResult;
