import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../../components/overlay/ConfirmDialog';

/** Explains that `state` was not made by `stateCore`, the core that would load it. */
const OtherCoreDialog = ({ game, state, stateCore, onLoad, onClose }) => {
  const { t } = useTranslation();
  const cores = {
    savedCore: `${state.coreName} ${state.coreVersion}`,
    currentCore: `${stateCore.name} ${stateCore.version}`,
  };

  return (
    <ConfirmDialog
      title={t('saves.otherCoreTitle')}
      message={
        game.isOriginal ? t('saves.otherVersionMessage') : t('saves.otherCoreMessage', cores)
      }
      confirmLabel={t('saves.loadAnyway')}
      onConfirm={onLoad}
      onClose={onClose}
    />
  );
};

export default OtherCoreDialog;
