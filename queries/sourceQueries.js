import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useAdapters } from '../context/AdaptersContext';
import { useServices } from '../context/ServicesContext';
import { listSources, SOURCE_TABLES } from '../database/sourceRepository';
import { useDatabaseQuery } from './useDatabaseQuery';

export const useSources = (kind) =>
  useDatabaseQuery({
    key: ['sources'],
    tables: SOURCE_TABLES,
    load: listSources,
    select: (sources) => sources.filter((source) => source.kind === kind),
  });

/** The number of files that a running scan has found, or undefined when none is running. */
export const useScannedFileCount = (sourceId) =>
  useStore(useServices().sources.scanStore, (state) => state.fileCountsBySourceId[sourceId]);

/** `onScanEnd(source, { outcome, fileCount })` follows each scan that these actions start. */
export const useSourceActions = (onScanEnd) => {
  const { sources } = useServices();
  const { storage } = useAdapters();

  const scan = async (source) => onScanEnd(source, await sources.scanSource(source.id));

  return {
    addSource: useMutation({ mutationFn: (entry) => sources.addSource(entry).then(scan) }).mutate,
    rescanSource: useMutation({
      mutationFn: async (source) => {
        if (source.status === 'accessNeeded') {
          await storage.requestAccess(source.kind);
        }
        await scan(source);
      },
    }).mutate,
    removeSource: useMutation({ mutationFn: (source) => sources.removeSource(source.id) }).mutate,
    cancelScan: (source) => sources.cancelScan(source.id),
  };
};
