import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import IconButton from '../controls/IconButton';

const BackButton = (buttonProps) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon="chevron-back"
      label={t('common.back')}
      onPress={() => navigation.goBack()}
      {...buttonProps}
    />
  );
};

export default BackButton;
