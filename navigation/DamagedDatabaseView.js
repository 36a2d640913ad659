import { useTranslation } from 'react-i18next';

import FailureView from '../components/status/FailureView';

/** Each action calls `onReopen({ isAfresh, isRestoring })`. The one that changes nothing has focus. */
const DamagedDatabaseView = ({ onReopen }) => {
  const { t } = useTranslation();
  return (
    <FailureView
      title={t('backup.damagedDatabase.title')}
      message={t('backup.damagedDatabase.message')}
      actions={[
        {
          label: t('backup.restore'),
          icon: 'time-outline',
          isPreferred: false,
          onPress: () => onReopen({ isAfresh: true, isRestoring: true }),
        },
        {
          label: t('backup.damagedDatabase.startAfresh'),
          icon: 'sparkles-outline',
          onPress: () => onReopen({ isAfresh: true }),
        },
        {
          label: t('common.retry'),
          icon: 'refresh',
          isPreferred: true,
          onPress: () => onReopen({}),
        },
      ]}
    />
  );
};

export default DamagedDatabaseView;
