import { useTranslation } from 'react-i18next';

import { useAdapters } from '../../../context/AdaptersContext';
import { useIsConnected } from '../../../hooks/useIsConnected';
import { useFreeBytes, useIsSecureStoreWorking } from '../../../queries/systemCheckQueries';
import { formatSize } from '../../../utils/formatSize';
import { joinDetails } from '../../../utils/joinDetails';
import { describeQuery, getStatus } from './checkStatus';

// Android 7.0 lacks the root certificate of Radio Browser's servers.
const MINIMUM_API_LEVEL = 25;
// Android itself starts to refuse work at about this much.
const MINIMUM_FREE_BYTES = 500_000_000;

export const useDeviceChecks = () => {
  const { t } = useTranslation();
  const { display, systemInfo } = useAdapters();
  const isConnected = useIsConnected();
  const freeBytesQuery = useFreeBytes();
  const secureStoreQuery = useIsSecureStoreWorking();

  return [
    {
      title: t('systemCheck.android'),
      advice: t('systemCheck.androidAdvice'),
      status: getStatus(systemInfo.apiLevel >= MINIMUM_API_LEVEL),
      value: joinDetails(systemInfo.androidVersion, systemInfo.modelName),
    },
    {
      title: t('systemCheck.memory'),
      advice: t('systemCheck.memoryAdvice'),
      status: getStatus(!display.isLowMemory),
      value: formatSize(systemInfo.memoryBytes),
    },
    {
      title: t('systemCheck.freeSpace'),
      advice: t('systemCheck.freeSpaceAdvice'),
      ...describeQuery(t, freeBytesQuery, (freeBytes) => ({
        status: getStatus(freeBytes >= MINIMUM_FREE_BYTES),
        value: formatSize(freeBytes),
      })),
    },
    {
      title: t('systemCheck.secureStore'),
      advice: t('systemCheck.secureStoreAdvice'),
      ...describeQuery(t, secureStoreQuery, (isWorking) => ({
        status: getStatus(isWorking),
        value: isWorking ? t('systemCheck.secureStoreWorks') : t('systemCheck.secureStoreFails'),
      })),
    },
    {
      title: t('systemCheck.network'),
      advice: t('systemCheck.networkAdvice'),
      status: getStatus(isConnected),
      value: isConnected ? t('systemCheck.connected') : t('systemCheck.offline'),
    },
  ];
};
