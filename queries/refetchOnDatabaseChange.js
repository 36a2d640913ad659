// A scan commits many batches a second; screens follow it at this pace.
const MINIMUM_REFETCH_INTERVAL_MS = 250;

/**
 * Refetches each query that reads a table after a write to it. Background writes are throttled; a
 * mutation is the user's own action, and refetches as it ends. Returns a function that stops.
 */
export const refetchOnDatabaseChange = (queryClient, database) => {
  let pendingTables = new Set();
  let throttleTimeout = null;

  const refetchPendingTables = async () => {
    clearTimeout(throttleTimeout);
    throttleTimeout = null;
    if (pendingTables.size === 0) {
      return;
    }
    const changedTables = pendingTables;
    pendingTables = new Set();
    throttleTimeout = setTimeout(refetchPendingTables, MINIMUM_REFETCH_INTERVAL_MS);

    const filters = {
      predicate: (query) => Boolean(query.meta?.tables?.some((table) => changedTables.has(table))),
    };
    // Invalidation alone keeps a first fetch that started before the write.
    await queryClient.cancelQueries(filters);
    await queryClient.invalidateQueries(filters);
  };

  const unsubscribeFromWrites = database.subscribe((tables) => {
    tables.forEach((table) => pendingTables.add(table));
    if (throttleTimeout === null) {
      refetchPendingTables();
    }
  });

  const unsubscribeFromMutations = queryClient.getMutationCache().subscribe(({ action }) => {
    if (action?.type === 'success') {
      refetchPendingTables();
    }
  });

  return () => {
    unsubscribeFromWrites();
    unsubscribeFromMutations();
    clearTimeout(throttleTimeout);
  };
};

/** Loads what the visible screen's database queries missed while that screen was covered. */
export const refetchOutdatedQueries = (queryClient) =>
  queryClient.refetchQueries(
    {
      type: 'active',
      predicate: (query) =>
        Boolean(query.meta?.tables) && query.isStaleByTime(query.options.staleTime),
    },
    { cancelRefetch: false },
  );
