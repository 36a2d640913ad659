import { useTranslation } from 'react-i18next';

import { getAccessHelpKey } from '../../../components/locationPicker/getAccessHelpKey';
import Dialog from '../../../components/overlay/Dialog';
import { useOpenAccessSettings } from '../../../queries/storageQueries';

/** Leads to Android's settings, since Android stops asking once access has been refused twice. */
const AccessDialog = ({ kind, onClose }) => {
  const { t } = useTranslation();
  const openAccessSettings = useOpenAccessSettings(kind);

  return (
    <Dialog
      title={t('picker.accessNeeded')}
      message={t(getAccessHelpKey(kind))}
      actions={[
        { label: t('common.cancel') },
        {
          label: t('picker.openSettings'),
          variant: 'primary',
          isPreferred: true,
          onPress: openAccessSettings,
        },
      ]}
      onClose={onClose}
    />
  );
};

export default AccessDialog;
