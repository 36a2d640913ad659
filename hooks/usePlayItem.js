import { useNavigation } from '@react-navigation/native';

import { ROUTES } from '../navigation/routeNames';
import { getUnreachableText } from '../utils/getUnreachableText';
import { useToast } from './useToast';

/** Returns `playItem(item, { isStartingOver })`, which opens the player or says why it cannot. */
export const usePlayItem = () => {
  const navigation = useNavigation();
  const { showToast } = useToast();

  return (item, { isStartingOver = false } = {}) =>
    item.isReachable
      ? navigation.navigate(ROUTES.player, { itemId: item.id, isStartingOver })
      : showToast(getUnreachableText(item));
};
