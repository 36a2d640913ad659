import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ROUTES } from '../../../navigation/routeNames';

/** Returns the PillButton props that lead to adding a music source. */
export const useAddMusicAction = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    label: t('sources.music.add'),
    icon: 'add',
    isPreferred: false,
    onPress: () => navigation.navigate(ROUTES.sources, { kind: 'music', isAdding: true }),
  };
};
