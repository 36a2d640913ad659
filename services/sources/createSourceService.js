import PQueue from 'p-queue';

import {
  getSource,
  listSourcesWithKnownFile,
  listSourcesWithRemoved,
  markSourceRemoved,
  setSourceStatus,
} from '../../database/sourceRepository';
import {
  clearScanFileCount,
  createScanStore,
  setScanFileCount,
} from '../../stores/createScanStore';
import { addSource } from './addSource';
import { isKnownFileReadable, locateSource } from './reachability';
import { runScan } from './runScan';
import { areOverlapping } from './sourcePaths';

/** Adds, scans and removes sources. `handlers` holds one scan handler for each source kind. */
export const createSourceService = ({ database, storage, toastStore, handlers }) => {
  const context = { database, storage };
  const scanStore = createScanStore();
  const scansBySourceId = new Map();
  // Additions and reachability checks both decide on a source's path, so they must not overlap.
  const sourceQueue = new PQueue({ concurrency: 1 });
  const removingSourceIds = new Set();
  let queuedRefresh = null;
  let isStopped = false;

  const reportScanError = (error) => toastStore.getState().showError(error);

  const listActiveSources = async () =>
    (await listSourcesWithRemoved(database)).filter((source) => !source.isRemoved);

  const findActiveSource = async (sourceId) =>
    (await listActiveSources()).find((source) => source.id === sourceId);

  /** Overlapping sources hand files to each other, so their scans take turns. */
  const waitForOverlappingScans = async (sourceId, earlierScans) => {
    const sources = await listActiveSources();
    const source = sources.find(({ id }) => id === sourceId);
    const overlappingSources = sources.filter((other) => source && areOverlapping(source, other));
    await Promise.allSettled(overlappingSources.map(({ id }) => earlierScans.get(id)?.result));
  };

  const performScan = async (sourceId, { signal, isAutomatic }, earlierScans) => {
    await waitForOverlappingScans(sourceId, earlierScans);
    const source = await findActiveSource(sourceId);
    if (!source || signal.aborted) {
      return { outcome: 'cancelled', fileCount: source?.fileCount ?? 0 };
    }
    const outcome = await runScan({
      ...context,
      handler: handlers[source.kind],
      source,
      signal,
      isAutomatic,
      onProgress: (fileCount) => setScanFileCount(scanStore, sourceId, fileCount),
    });
    const { fileCount } = await getSource(database, sourceId);
    return { outcome, fileCount };
  };

  const scanSource = (sourceId, { isAutomatic = false } = {}) => {
    if (isStopped || removingSourceIds.has(sourceId)) {
      return Promise.resolve({ outcome: 'cancelled', fileCount: 0 });
    }
    if (!scansBySourceId.has(sourceId)) {
      const controller = new AbortController();
      const options = { signal: controller.signal, isAutomatic };
      const result = performScan(sourceId, options, new Map(scansBySourceId)).finally(() => {
        scansBySourceId.delete(sourceId);
        clearScanFileCount(scanStore, sourceId);
      });
      scansBySourceId.set(sourceId, { controller, result });
      setScanFileCount(scanStore, sourceId, 0);
    }
    return scansBySourceId.get(sourceId).result;
  };

  /** Resolves when the scan has ended. A scan's error goes to the caller of `scanSource`. */
  const cancelScan = async (sourceId) => {
    const scan = scansBySourceId.get(sourceId);
    scan?.controller.abort();
    await Promise.allSettled([scan?.result]);
  };

  const removeSource = async (sourceId) => {
    removingSourceIds.add(sourceId);
    try {
      await cancelScan(sourceId);
      await markSourceRemoved(database, sourceId);
    } finally {
      removingSourceIds.delete(sourceId);
    }
  };

  /** Scans one source at a time. One that fails does not keep the others from their scan. */
  const scanAllSources = async () => {
    for (const source of await listActiveSources()) {
      await scanSource(source.id, { isAutomatic: true }).catch(reportScanError);
    }
  };

  const refreshSource = async (sourceId) => {
    const source = await findActiveSource(sourceId);
    if (!source) {
      return;
    }
    const located = await locateSource(context, source);
    const status = located.failure ?? 'idle';
    const hasChanged = status !== source.status || located.source.path !== source.path;
    // A scan that started in the meantime sets the status itself.
    if (hasChanged && !scansBySourceId.has(sourceId)) {
      await setSourceStatus(database, sourceId, status);
      if (status === 'idle') {
        scanSource(sourceId, { isAutomatic: true }).catch(reportScanError);
      }
    }
  };

  const refreshSources = async () => {
    for (const source of isStopped ? [] : await listSourcesWithKnownFile(database)) {
      const isUnchanged = source.status === 'idle' && (await isKnownFileReadable(storage, source));
      if (!isUnchanged && !scansBySourceId.has(source.id)) {
        await refreshSource(source.id);
      }
    }
  };

  /** Resolves once every status is current, without waiting for the rescans that it starts. */
  const refreshReachability = () => {
    // Calls share a check that has not started. A running one may already have passed a source.
    queuedRefresh ??= sourceQueue.onIdle().then(() => {
      queuedRefresh = null;
      return sourceQueue.add(refreshSources);
    });
    return queuedRefresh;
  };

  const stop = async () => {
    isStopped = true;
    await Promise.all([...[...scansBySourceId.keys()].map(cancelScan), sourceQueue.onIdle()]);
  };

  return {
    scanStore,
    addSource: (directory) => sourceQueue.add(() => addSource(context, directory)),
    scanSource,
    cancelScan,
    removeSource,
    scanAllSources,
    refreshReachability,
    stop,
  };
};
