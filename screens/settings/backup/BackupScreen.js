import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import Screen from '../../../components/layout/Screen';
import BackupFlow from './BackupFlow';
import BackupMenu from './BackupMenu';
import RestoreFlow from './RestoreFlow';

const BackupScreen = () => {
  const { t } = useTranslation();
  // Null, 'backup' or 'restore'.
  const [openPicker, setOpenPicker] = useState(null);
  const closePicker = () => setOpenPicker(null);

  return (
    <Screen title={t('backup.title')}>
      <BackupMenu
        onBackUp={() => setOpenPicker('backup')}
        onRestore={() => setOpenPicker('restore')}
      />
      <BackupFlow isPicking={openPicker === 'backup'} onClosePicker={closePicker} />
      <RestoreFlow isPicking={openPicker === 'restore'} onClosePicker={closePicker} />
    </Screen>
  );
};

export default BackupScreen;
