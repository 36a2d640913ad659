import { useMutation } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';

/** Returns a stable function that calls `write(database, variables)`. A failure shows a toast. */
export const useDatabaseMutation = (write) => {
  const { database } = useServices();
  return useMutation({ mutationFn: (variables) => write(database, variables) }).mutate;
};
