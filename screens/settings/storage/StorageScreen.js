import { useTranslation } from 'react-i18next';

import Screen from '../../../components/layout/Screen';
import QueryView from '../../../components/status/QueryView';
import { useStorageUsage } from '../../../queries/storageUsageQueries';
import StorageUsage from './StorageUsage';

const StorageScreen = () => {
  const { t } = useTranslation();
  return (
    <Screen title={t('storage.title')}>
      <QueryView query={useStorageUsage()}>{(usage) => <StorageUsage usage={usage} />}</QueryView>
    </Screen>
  );
};

export default StorageScreen;
