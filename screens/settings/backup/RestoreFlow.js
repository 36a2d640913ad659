import { useTranslation } from 'react-i18next';

import LocationPicker from '../../../components/locationPicker/LocationPicker';
import { usePreviewRestore, useRestoreBackup } from '../../../queries/backupQueries';
import { getFileExtension } from '../../../utils/filePaths';
import RestorePreview from './RestorePreview';
import TaskDialog from './TaskDialog';

const isZipName = (name) => getFileExtension(name) === 'zip';

/** Asks for a backup, shows what restoring it would do, restores it, and reports the outcome. */
const RestoreFlow = ({ isPicking, onClosePicker }) => {
  const { t } = useTranslation();
  const previewTask = usePreviewRestore();
  const restoreTask = useRestoreBackup();

  if (isPicking) {
    return (
      <LocationPicker
        title={t('backup.chooseFile')}
        accessKind="games"
        isFileAccepted={isZipName}
        onPick={({ location }) => previewTask.mutate(location)}
        onClose={onClosePicker}
      />
    );
  }
  if (previewTask.data) {
    return (
      <RestorePreview
        preview={previewTask.data}
        onConfirm={() => restoreTask.mutate(previewTask.variables)}
        onClose={previewTask.reset}
      />
    );
  }
  return (
    <>
      <TaskDialog
        task={previewTask}
        pendingTitle={t('backup.reading')}
        failureTitle={t('backup.restoreFailed')}
      />
      <TaskDialog
        task={restoreTask}
        pendingTitle={t('backup.restoring')}
        failureTitle={t('backup.restoreFailed')}
        success={
          restoreTask.data && { title: t('backup.restored'), message: t('backup.restoredMessage') }
        }
      />
    </>
  );
};

export default RestoreFlow;
