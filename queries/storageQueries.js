import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useAdapters } from '../context/AdaptersContext';
import { useAppStateChange } from '../hooks/useAppStateChange';
import { isIgnoredDirectory } from '../utils/isIgnoredDirectory';

// Android sends no event when a drive is mounted.
const VOLUME_POLL_INTERVAL_MS = 3000;

const nameCollator = new Intl.Collator(undefined, { numeric: true });

const compareEntries = (first, second) =>
  Number(second.isDirectory) - Number(first.isDirectory) ||
  nameCollator.compare(first.name, second.name);

const isBrowsable = ({ name, isDirectory }) =>
  !name.startsWith('.') && !(isDirectory && isIgnoredDirectory(name));

export const useVolumes = () => {
  const { storage } = useAdapters();
  return useQuery({
    queryKey: ['volumes'],
    queryFn: () => storage.listVolumes(),
    refetchInterval: VOLUME_POLL_INTERVAL_MS,
    gcTime: 0,
  });
};

/** The directories at `location`, then its files, without hidden and system entries. */
export const useDirectoryEntries = (location) => {
  const { storage } = useAdapters();
  return useQuery({
    queryKey: ['directory', location],
    queryFn: async () =>
      (await storage.listDirectory(location)).filter(isBrowsable).sort(compareEntries),
    gcTime: 0,
  });
};

/** Asks once for access to paths of source `kind`. The result's data is whether Snug has it. */
export const useStorageAccess = (kind) => {
  const { storage } = useAdapters();
  const queryClient = useQueryClient();
  const queryKey = ['storageAccess', kind];

  // The user may have granted it in Android's settings.
  useAppStateChange(async (isForeground) => {
    if (isForeground && (await storage.hasAccess(kind))) {
      queryClient.setQueryData(queryKey, true);
    }
  });

  return useQuery({
    queryKey,
    queryFn: async () => (await storage.hasAccess(kind)) || storage.requestAccess(kind),
    gcTime: 0,
  });
};

export const useOpenAccessSettings = (kind) => {
  const { storage } = useAdapters();
  return useMutation({ mutationFn: () => storage.openAccessSettings(kind) }).mutate;
};

/** Opens Android's picker for a 'directory' or a 'file', and calls `onPick` unless it is cancelled. */
export const useSystemPicker = (mode, onPick) => {
  const { storage } = useAdapters();
  return useMutation({
    mutationFn: () => (mode === 'file' ? storage.pickFile() : storage.pickDirectory()),
    meta: { isErrorHandled: true },
    onSuccess: (entry) => entry && onPick(entry),
  });
};
