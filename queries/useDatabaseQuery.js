import { NavigationContext } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useContext } from 'react';

import { useServices } from '../context/ServicesContext';

/**
 * Runs `load(database)`, and again after any write to `tables`. A covered screen keeps its data
 * and catches up when it is shown (see refetchOutdatedQueries). Other options go to react-query.
 */
export const useDatabaseQuery = ({ key, tables, load, enabled = true, ...options }) => {
  const { database } = useServices();
  const navigation = useContext(NavigationContext);

  return useQuery({
    queryKey: key,
    queryFn: () => load(database),
    meta: { tables },
    staleTime: Infinity,
    // A function, so that covering and uncovering a screen does not render each of its cards.
    enabled: () => enabled && (navigation?.isFocused() ?? true),
    ...options,
  });
};
