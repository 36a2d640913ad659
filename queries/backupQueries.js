import { useMutation } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { useAdapters } from '../context/AdaptersContext';
import { useServices } from '../context/ServicesContext';
import { previewRestore, restoreBackup } from '../services/backup/restoreBackup';
import { writeBackup } from '../services/backup/writeBackup';

/**
 * A mutation whose variable is a location, with its `progress` from 0 to 1 and `cancel`. A cancelled
 * task `isCancelling` until it has cleaned up, and then ends with neither data nor an error.
 */
const useBackupTask = (runTask) => {
  const { appFiles, storage } = useAdapters();
  const { database } = useServices();
  const controllerRef = useRef(null);
  const [percent, setPercent] = useState(0);
  const [isCancelling, setIsCancelling] = useState(false);

  const mutation = useMutation({
    meta: { isErrorHandled: true },
    onMutate: () => setIsCancelling(false),
    mutationFn: async (location) => {
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      const onProgress = (progress) => setPercent(Math.round(progress * 100));
      onProgress(0);
      try {
        return await runTask({ appFiles, database, storage }, location, { signal, onProgress });
      } catch (error) {
        if (signal.aborted) {
          return null;
        }
        throw error;
      }
    },
  });

  const cancel = () => {
    controllerRef.current?.abort();
    setIsCancelling(true);
  };
  return { ...mutation, progress: percent / 100, isCancelling, cancel };
};

export const useWriteBackup = () => useBackupTask(writeBackup);

export const usePreviewRestore = () => useBackupTask(previewRestore);

/** Matching resumes afterwards, and fetches the details of the restored matches. */
export const useRestoreBackup = () => {
  const { media } = useServices();
  return useBackupTask((...parameters) =>
    media.runWithMatchingPaused(() => restoreBackup(...parameters)),
  );
};
