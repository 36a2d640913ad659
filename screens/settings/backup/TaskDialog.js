import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import Dialog from '../../../components/overlay/Dialog';
import ProgressBar from '../../../components/status/ProgressBar';
import { useTheme } from '../../../context/ThemeContext';
import { createStylesHook } from '../../../styles/createStylesHook';
import { getErrorText } from '../../../utils/getErrorText';

/** Shows a task of backupQueries while it runs, when it fails and, with `success`, when it ends. */
const TaskDialog = ({ task, pendingTitle, failureTitle, success }) => {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();

  if (task.isPending) {
    return (
      <Dialog
        key="pending"
        title={pendingTitle}
        message={t('backup.keepDriveConnected')}
        actions={[{ label: t('common.cancel'), isBusy: task.isCancelling }]}
        onClose={task.cancel}
      >
        {/* The bar follows the files. The spinner shows work on the records before them. */}
        <View style={styles.progress}>
          <ProgressBar progress={task.progress} style={styles.bar} />
          <ActivityIndicator color={colors.accent} />
        </View>
      </Dialog>
    );
  }
  const outcome = task.error ? { title: failureTitle, message: getErrorText(task.error) } : success;
  return (
    outcome && (
      <Dialog
        key="outcome"
        {...outcome}
        actions={[{ label: t('common.close'), variant: 'primary' }]}
        onClose={task.reset}
      />
    )
  );
};

const useStyles = createStylesHook(() => ({
  progress: { flexDirection: 'row', alignItems: 'center', gap: 14 },
  bar: { flex: 1 },
}));

export default TaskDialog;
