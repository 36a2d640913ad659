import { useMutation } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import { CORE_TABLES, getBios, getCore, getCoresBySystem } from '../database/coreRepository';
import { useDatabaseQuery } from './useDatabaseQuery';

/** The data is null when `system` has no core, or is null itself. */
export const useCore = (system) =>
  useDatabaseQuery({
    key: ['core', system],
    tables: CORE_TABLES,
    load: async (database) => system && getCore(database, system),
  });

/** The data is `{ coresBySystem, bios }`. */
export const useCoresAndBios = () =>
  useDatabaseQuery({
    key: ['coresAndBios'],
    tables: CORE_TABLES,
    load: async (database) => ({
      coresBySystem: await getCoresBySystem(database),
      bios: await getBios(database),
    }),
  });

export const useCoreActions = () => {
  const { cores } = useServices().games;
  return {
    removeCore: useMutation({ mutationFn: cores.removeCore }).mutate,
    importBios: useMutation({ mutationFn: cores.importBios }).mutate,
    removeBios: useMutation({ mutationFn: cores.removeBios }).mutate,
  };
};
