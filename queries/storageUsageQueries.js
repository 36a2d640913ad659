import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '../context/AdaptersContext';
import { useServices } from '../context/ServicesContext';
import { clearCaches, measureStorage } from '../services/settings/storageUsage';

const USAGE_QUERY_KEY = ['storageUsage'];

export const useStorageUsage = () => {
  const { appFiles } = useAdapters();
  const { database } = useServices();
  return useQuery({
    queryKey: USAGE_QUERY_KEY,
    queryFn: () => measureStorage({ appFiles, database }),
    gcTime: 0,
  });
};

/** The usage is measured again also after a failure, which may have removed some of the files. */
export const useClearCaches = () => {
  const adapters = useAdapters();
  const services = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => clearCaches(adapters, services),
    onSettled: () => queryClient.invalidateQueries({ queryKey: USAGE_QUERY_KEY }),
  });
};
