import { createStore } from 'zustand/vanilla';

/** Holds the number of files found so far, for running scans only. */
export const createScanStore = () => createStore(() => ({ fileCountsBySourceId: {} }));

export const setScanFileCount = (scanStore, sourceId, fileCount) =>
  scanStore.setState(({ fileCountsBySourceId }) => ({
    fileCountsBySourceId: { ...fileCountsBySourceId, [sourceId]: fileCount },
  }));

export const clearScanFileCount = (scanStore, sourceId) =>
  scanStore.setState(({ fileCountsBySourceId }) => ({
    fileCountsBySourceId: Object.fromEntries(
      Object.entries(fileCountsBySourceId).filter(([id]) => id !== sourceId),
    ),
  }));
