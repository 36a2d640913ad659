import { useTranslation } from 'react-i18next';

import Dialog from '../../../components/overlay/Dialog';
import ProgressBar from '../../../components/status/ProgressBar';
import { getErrorText } from '../../../utils/getErrorText';

/** Shows a task of backupQueries while it runs, when it fails and, with `success`, when it ends. */
const TaskDialog = ({ task, pendingTitle, failureTitle, success }) => {
  const { t } = useTranslation();

  if (task.isPending) {
    return (
      <Dialog
        key="pending"
        title={pendingTitle}
        message={t('backup.keepDriveConnected')}
        actions={[{ label: t('common.cancel') }]}
        onClose={task.cancel}
      >
        <ProgressBar progress={task.progress} />
      </Dialog>
    );
  }
  const outcome = task.error ? { title: failureTitle, message: getErrorText(task.error) } : success;
  return (
    outcome && (
      <Dialog
        key="outcome"
        {...outcome}
        actions={[{ label: t('backup.close'), variant: 'primary' }]}
        onClose={task.reset}
      />
    )
  );
};

export default TaskDialog;
