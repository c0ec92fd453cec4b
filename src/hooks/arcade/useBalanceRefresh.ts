import { useEffect } from 'react';
import { useInvalidateQueries } from '../api';

/**
 * Refetches the balance and the coin totals once `trigger` is defined, and whenever it changes.
 * A settlement or a refund changes them without any request from this phone.
 */
export function useBalanceRefresh(trigger: number | undefined): void {
  const invalidateQueries = useInvalidateQueries();
  useEffect(() => {
    if (trigger !== undefined) void invalidateQueries('/me', '/arcade', '/arcade/pickem/weeks');
  }, [trigger, invalidateQueries]);
}
