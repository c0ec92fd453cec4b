import { dehydrate, QueryClient } from '@tanstack/react-query';
import { createPersistOptions } from './createPersistOptions';
import { CACHE_LIFETIME_MS } from './createQueryClient';

function listPersistedData(data: unknown, updatedAt = Date.now()): unknown[] {
  const queryClient = new QueryClient();
  queryClient.setQueryData(['/boards'], data, { updatedAt });
  return dehydrate(queryClient, createPersistOptions().dehydrateOptions).queries.map(
    query => query.state.data,
  );
}

test('only the first page of a list is stored', () => {
  expect(listPersistedData({ pages: ['first', 'second'], pageParams: [null, 'cursor'] })).toEqual([
    { pages: ['first'], pageParams: [null] },
  ]);
});

test('a response older than the cache lifetime is no longer stored', () => {
  expect(listPersistedData({ items: [] }, Date.now() - CACHE_LIFETIME_MS)).toEqual([]);
});
