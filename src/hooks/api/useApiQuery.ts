import { useIsFocused } from '@react-navigation/native';
import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type DataTag,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import type { ParametersOf, PathFor, ResponseOf } from '../../api/requests';
import { useApi } from './useApi';

type QueryPath = PathFor<'get'>;
type QueryParameters<Path extends QueryPath> = ParametersOf<'get', Path>;
type QueryResult<Path extends QueryPath> = ResponseOf<'get', Path>;

interface Page {
  items: unknown[];
  nextCursor?: string;
}

interface PagedQueryOptions extends Pick<UseQueryOptions, 'meta'> {
  enabled?: boolean;
  refetchInterval?: number | false;
}

/** `api.get` for a generic path, whose arguments the calling hook's signature has already checked. */
function useGenericGet() {
  return useApi().get as <Result>(path: string, options: object) => Promise<Result>;
}

/** Returns the cache key of `useApiQuery(path, parameters)`, for `setQueryData`. */
export function getQueryKey<Path extends QueryPath>(path: Path, parameters: QueryParameters<Path>) {
  return [path, parameters] as QueryKey as DataTag<QueryKey, QueryResult<Path>, Error>;
}

/** Reads a GET operation. It pauses while its screen is covered, and refetches on return when stale. */
export function useApiQuery<Path extends QueryPath, Selected = QueryResult<Path>>(
  path: Path,
  parameters: QueryParameters<Path>,
  options?: Omit<UseQueryOptions<QueryResult<Path>, Error, Selected>, 'queryKey' | 'queryFn'>,
): UseQueryResult<Selected> {
  const get = useGenericGet();
  return useQuery<QueryResult<Path>, Error, Selected>({
    queryKey: [path, parameters],
    queryFn: () => get(path, parameters as object),
    subscribed: useIsFocused(),
    ...options,
  });
}

/** `useApiQuery` for a `{items, nextCursor}` list. Its cache key is `[path, parameters, 'pages']`. */
export function usePagedQuery<Path extends QueryPath>(
  path: Path,
  parameters: QueryParameters<Path>,
  options?: PagedQueryOptions,
) {
  const get = useGenericGet();
  const { query, ...otherParameters } = parameters as { query?: object };
  return useInfiniteQuery({
    queryKey: [path, parameters, 'pages'],
    queryFn: ({ pageParam }) =>
      get<Page>(path, { ...otherParameters, query: { ...query, cursor: pageParam ?? undefined } }),
    initialPageParam: null as string | null,
    getNextPageParam: page => page.nextCursor,
    subscribed: useIsFocused(),
    ...options,
  }) as UseInfiniteQueryResult<InfiniteData<QueryResult<Path>>>;
}

/** Returns a function that marks every query of the given paths as stale and refetches the visible ones. */
export function useInvalidateQueries(): (...paths: QueryPath[]) => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(
    (...paths) =>
      queryClient.invalidateQueries({
        predicate: ({ queryKey }) => paths.some(path => path === queryKey[0]),
      }),
    [queryClient],
  );
}
