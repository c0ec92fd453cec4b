import { useEffect } from 'react';
import { useInvalidateQueries } from '../api';

/** Refetches the balance and totals when `settledCoins` changes, which happens without a move from this phone. */
export function useSettledCoinsRefresh(settledCoins: number | undefined): void {
  const invalidateQueries = useInvalidateQueries();
  useEffect(() => {
    if (settledCoins !== undefined) void invalidateQueries('/me', '/arcade', '/arcade/pickem/weeks');
  }, [settledCoins, invalidateQueries]);
}
