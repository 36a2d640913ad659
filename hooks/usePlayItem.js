import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../navigation/routeNames';
import { useToast } from './useToast';

/** Returns `playItem(item, { isStartingOver })`, which opens the player or names the missing drive. */
export const usePlayItem = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { showToast } = useToast();

  return (item, { isStartingOver = false } = {}) =>
    item.isReachable
      ? navigation.navigate(ROUTES.player, { itemId: item.id, isStartingOver })
      : showToast(t('common.connectDrive', { label: item.sourceLabel }));
};
