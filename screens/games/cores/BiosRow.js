import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Thumbnail from '../../../components/artwork/Thumbnail';
import ListRow from '../../../components/controls/ListRow';
import LocationPicker from '../../../components/locationPicker/LocationPicker';
import { useTheme } from '../../../context/ThemeContext';
import { useCoreActions } from '../../../queries/coreQueries';
import { getFileExtension } from '../../../utils/filePaths';
import InstalledFileMenu from './InstalledFileMenu';

const isBiosFileName = (name) => ['bin', 'rom'].includes(getFileExtension(name));

const BiosRow = ({ bios }) => {
  const { t } = useTranslation();
  const { isTv } = useTheme();
  const { importBios, removeBios } = useCoreActions();
  const [isPicking, setIsPicking] = useState(false);
  const [menuStep, setMenuStep] = useState(null);

  return (
    <>
      <ListRow
        title={t('cores.bios')}
        leading={<Thumbnail motif="game" seed="BIOS" paletteSeed="ps1" />}
        detail={bios ? bios.name : t('cores.biosDetail')}
        value={bios ? t('cores.installed') : t('cores.biosOptional')}
        trailingIcon={isTv && (bios ? 'checkmark-circle' : 'add-circle-outline')}
        onPress={() => (bios ? setMenuStep('options') : setIsPicking(true))}
      />
      <InstalledFileMenu
        step={menuStep}
        texts={{
          title: t('cores.bios'),
          replace: t('cores.replaceBios'),
          remove: t('cores.removeBios'),
          removeTitle: t('cores.removeBiosTitle'),
          removeMessage: t('cores.removeBiosMessage'),
        }}
        onChangeStep={setMenuStep}
        onReplace={() => setIsPicking(true)}
        onRemove={removeBios}
      />
      {isPicking && (
        <LocationPicker
          title={t('cores.addBios')}
          accessKind="games"
          isFileAccepted={isBiosFileName}
          onPick={importBios}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
};

export default BiosRow;
