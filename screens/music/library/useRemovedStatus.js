import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Returns the StatusView props for an album, artist or directory that has no track left. */
export const useRemovedStatus = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return {
    illustration: 'music',
    title: t('music.goneTitle'),
    message: t('music.goneMessage'),
    actions: [{ label: t('audio.browse'), onPress: () => navigation.goBack() }],
  };
};
