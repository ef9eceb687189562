import { QueryClient } from '@tanstack/react-query';

/** Caches database reads. They stay valid until `refreshQueries` and never wait for a network. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: { queries: { networkMode: 'always', staleTime: Infinity, retry: false } },
  });
}

/**
 * Call it after a write. Mounted screens reload in place. Other results are dropped, so that a form
 * opened later never starts from stale values.
 */
export function refreshQueries(queryClient: QueryClient): void {
  queryClient.removeQueries({ type: 'inactive' });
  void queryClient.invalidateQueries();
}
