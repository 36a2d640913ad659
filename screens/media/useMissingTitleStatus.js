import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

/** Returns the StatusView props for a route whose title or item is no longer in the library. */
export const useMissingTitleStatus = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return {
    illustration: 'drive',
    title: t('media.missingTitle'),
    message: t('media.missingMessage'),
    actions: [{ label: t('common.back'), onPress: () => navigation.goBack() }],
  };
};
