import { useTranslation } from 'react-i18next';

import Dialog from './Dialog';

/** Asks before an action that cannot be undone. Cancel has focus. */
const ConfirmDialog = ({ confirmLabel, onConfirm, ...dialogProps }) => {
  const { t } = useTranslation();
  return (
    <Dialog
      actions={[
        { label: t('common.cancel') },
        { label: confirmLabel, variant: 'primary', onPress: onConfirm },
      ]}
      {...dialogProps}
    />
  );
};

export default ConfirmDialog;
