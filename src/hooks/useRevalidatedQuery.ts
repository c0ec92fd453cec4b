import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

/**
 * For a form, which reads its values once: withholds a cached copy until its refetch has settled.
 * A later refetch does not withhold it again, which would unmount the form and discard its edits.
 */
export function useRevalidatedQuery<Data>({ data, error, fetchStatus, refetch }: UseQueryResult<Data>) {
  const [hasSettled, setHasSettled] = useState(false);
  if (!hasSettled && data !== undefined && fetchStatus !== 'fetching') setHasSettled(true);
  return { data: hasSettled ? data : undefined, error, fetchStatus, refetch };
}
