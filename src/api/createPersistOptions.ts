import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { InfiniteData, Query } from '@tanstack/react-query';
import { isWithdrawn } from '../utils/errors';
import { CACHE_LIFETIME_MS } from './createQueryClient';
import { schemaHash } from './schema';

function shouldPersistQuery({ state, meta }: Query): boolean {
  const isRecent = Date.now() - state.dataUpdatedAt < CACHE_LIFETIME_MS;
  return state.data !== undefined && isRecent && !meta?.isTransient && !isWithdrawn(state.error);
}

function isPagedData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** A restored list refetches every page that it holds, so only its first page is stored. */
function keepFirstPage(data: unknown): unknown {
  return isPagedData(data)
    ? { pages: data.pages.slice(0, 1), pageParams: data.pageParams.slice(0, 1) }
    : data;
}

/** Configures the offline cache. */
export function createPersistOptions() {
  return {
    persister: createAsyncStoragePersister({ storage: AsyncStorage }),
    maxAge: CACHE_LIFETIME_MS,
    // A release with different response types starts with an empty cache.
    buster: schemaHash,
    dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery, serializeData: keepFirstPage },
  };
}
