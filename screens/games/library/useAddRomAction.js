import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../../navigation/routeNames';

/** Returns the props of a control that opens the picker for a ROM directory. */
export const useAddRomAction = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return {
    label: t('sources.games.add'),
    icon: 'add',
    onPress: () => navigation.navigate(ROUTES.sources, { kind: 'games', isAdding: true }),
  };
};
