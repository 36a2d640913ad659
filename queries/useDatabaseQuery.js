import { useQuery } from '@tanstack/react-query';

import { useIsScreenActive } from '../context/ScreenContext';
import { useServices } from '../context/ServicesContext';

/**
 * Runs `load(database)`, and again after any write to `tables`. A covered screen keeps its data
 * and catches up when it is shown. Other options go to react-query.
 */
export const useDatabaseQuery = ({ key, tables, load, enabled = true, ...options }) => {
  const { database } = useServices();
  const isScreenActive = useIsScreenActive();

  return useQuery({
    queryKey: key,
    queryFn: () => load(database),
    meta: { tables },
    staleTime: Infinity,
    enabled: enabled && isScreenActive,
    ...options,
  });
};
