import { MutationCache, QueryClient } from '@tanstack/react-query';
import { dismissErrorToast, showToast } from '../services/toast';
import { getErrorMessage } from '../utils/errors';
import { ApiError } from './ApiError';

/** How long a response stays available offline. */
export const CACHE_LIFETIME_MS = 14 * 24 * 60 * 60 * 1000;
const STALE_TIME_MS = 5000;
const MAX_RETRY_COUNT = 2;

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { /** Keeps the result out of the offline cache. */ isTransient?: boolean };
    mutationMeta: { /** Suppresses the error toast. */ showsOwnError?: boolean };
  }
}

function shouldRetry(failureCount: number, error: Error): boolean {
  const isRefusal = error instanceof ApiError && error.status >= 400 && error.status < 500;
  return !isRefusal && failureCount < MAX_RETRY_COUNT;
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    mutationCache: new MutationCache({
      onMutate(_variables, mutation) {
        if (!mutation.meta?.showsOwnError) dismissErrorToast();
      },
      onError(error, _variables, _result, mutation) {
        if (!mutation.meta?.showsOwnError) showToast(getErrorMessage(error), 'error');
      },
    }),
    defaultOptions: {
      queries: { staleTime: STALE_TIME_MS, gcTime: CACHE_LIFETIME_MS, retry: shouldRetry, retryDelay: 400 },
      // A mutation fails at once while offline, instead of waiting unseen for a connection.
      mutations: { networkMode: 'always' },
    },
  });
}
