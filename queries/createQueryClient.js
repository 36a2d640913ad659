import { MutationCache, QueryClient } from '@tanstack/react-query';

/** A failed mutation calls `showError`, unless it sets `meta.isErrorHandled` and shows its own. */
export const createQueryClient = (showError) =>
  new QueryClient({
    defaultOptions: {
      // SQLite answers offline, and a provider's failure shows at once with a retry button.
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always', gcTime: 0 },
    },
    mutationCache: new MutationCache({
      onError: (error, _variables, _context, mutation) => {
        if (!mutation.meta?.isErrorHandled) {
          showError(error);
        }
      },
    }),
  });
