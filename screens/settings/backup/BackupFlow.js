import { useTranslation } from 'react-i18next';

import LocationPicker from '../../../components/locationPicker/LocationPicker';
import { useWriteBackup } from '../../../queries/backupQueries';
import { formatSize } from '../../../utils/formatSize';
import TaskDialog from './TaskDialog';

/** Asks for a directory, writes a backup there, and reports the outcome. */
const BackupFlow = ({ isPicking, onClosePicker }) => {
  const { t } = useTranslation();
  const task = useWriteBackup();

  if (isPicking) {
    return (
      <LocationPicker
        title={t('backup.chooseDirectory')}
        accessKind="games"
        onPick={({ location }) => task.mutate(location)}
        onClose={onClosePicker}
      />
    );
  }
  const success = task.data && {
    title: t('backup.saved'),
    message: t('backup.savedMessage', {
      name: task.data.name,
      size: formatSize(task.data.sizeBytes),
    }),
  };
  return (
    <TaskDialog
      task={task}
      pendingTitle={t('backup.saving')}
      failureTitle={t('backup.saveFailed')}
      success={success}
    />
  );
};

export default BackupFlow;
