import { useEffect } from 'react';
import { useInvalidateQueries } from '../api';

/**
 * Refetches the balance on mount and whenever `dataUpdatedAt` changes.
 * A moderator's refund or a settled pick changes it without any request from this device.
 */
export function useBalanceRefresh(dataUpdatedAt: number): void {
  const invalidateQueries = useInvalidateQueries();
  useEffect(() => {
    void invalidateQueries('/me');
  }, [dataUpdatedAt, invalidateQueries]);
}
