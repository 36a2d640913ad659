import { useMutation, useQuery } from '@tanstack/react-query';

import { useAdapters } from '../context/AdaptersContext';
import { useAppStateChange } from '../hooks/useAppStateChange';
import { checkSecureStore } from '../services/settings/checkSecureStore';

export const useIsSecureStoreWorking = () => {
  const { secureStore } = useAdapters();
  return useQuery({
    queryKey: ['secureStoreCheck'],
    queryFn: () => checkSecureStore(secureStore),
    gcTime: 0,
  });
};

export const useFreeBytes = () => {
  const { appFiles } = useAdapters();
  return useQuery({ queryKey: ['freeBytes'], queryFn: () => appFiles.getFreeBytes(), gcTime: 0 });
};

/** Whether paths of source `kind` can be read, and two ways to allow it. Only those two prompt. */
export const useAccessCheck = (kind) => {
  const { storage } = useAdapters();
  const query = useQuery({
    queryKey: ['accessCheck', kind],
    queryFn: () => storage.hasAccess(kind),
    gcTime: 0,
  });
  const { mutate } = useMutation({
    mutationFn: (grantAccess) => grantAccess(kind),
    onSettled: () => query.refetch(),
  });

  // The user may have granted it in Android's settings.
  useAppStateChange((isForeground) => isForeground && query.refetch());

  return {
    kind,
    query,
    requestAccess: () => mutate(storage.requestAccess),
    openSettings: () => mutate(storage.openAccessSettings),
  };
};
