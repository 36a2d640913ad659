import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../../components/overlay/ConfirmDialog';
import OptionSheet from '../../../components/overlay/OptionSheet';

/** Replace and Remove for a core or the BIOS. `step` is 'options', 'confirmation' or null. */
const InstalledFileMenu = ({ step, texts, onChangeStep, onReplace, onRemove }) => {
  const { t } = useTranslation();
  const close = () => onChangeStep(null);

  if (step === 'confirmation') {
    return (
      <ConfirmDialog
        title={texts.removeTitle}
        message={texts.removeMessage}
        confirmLabel={t('common.remove')}
        onConfirm={onRemove}
        onClose={close}
      />
    );
  }
  return step === 'options' ? (
    <OptionSheet
      title={texts.title}
      options={[
        { title: texts.replace, icon: 'swap-horizontal', onPress: onReplace },
        { title: texts.remove, icon: 'trash-outline', onPress: () => onChangeStep('confirmation') },
      ]}
      onClose={close}
    />
  ) : null;
};

export default InstalledFileMenu;
