import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { usePlatform, type StoreTransaction } from '../../platform';
import { hasErrorCode } from '../../utils/errors';
import { getServerTime } from '../../utils/serverClock';
import { SECOND_MS } from '../../utils/time';
import { profileQueryKey, useProfile } from '../profile/useProfile';
import { useIsOnline } from '../useIsOnline';
import { useIsInForeground } from '../useIsScreenActive';
import { useSubmitTransaction } from './useSubmitTransaction';

const MAX_TIMEOUT_MS = 2 ** 31 - 1;
/** Covers the error in the app's estimate of the server's time. */
const EXPIRY_MARGIN_MS = 5 * SECOND_MS;

/** Submits renewals, approved purchases and unfinished transactions. */
function useTransactionObserver(): void {
  const { billing } = usePlatform();
  const { isPremium } = useProfile();
  const submitTransaction = useSubmitTransaction();
  const isOnline = useIsOnline();
  const isInForeground = useIsInForeground();
  const isObserving = isOnline && isInForeground;

  useEffect(() => {
    if (!isObserving) return;
    // After a failure the transaction stays unfinished, and the store delivers it to the next subscription.
    const ignoreFailure = () => {};
    const submitIfPresent = (transaction: StoreTransaction | null) =>
      transaction && submitTransaction(transaction).catch(ignoreFailure);
    // A finished transaction is never delivered again, so this covers a renewal that the server missed.
    if (!isPremium) billing.entitlement().then(submitIfPresent, ignoreFailure);
    return billing.subscribeToTransactions(submitIfPresent);
  }, [billing, submitTransaction, isObserving, isPremium]);
}

function useProfileRefreshAtExpiry(): void {
  const { isPremium, premiumUntil } = useProfile();
  const queryClient = useQueryClient();
  useEffect(() => {
    if (!isPremium || !premiumUntil) return;
    const delayMs = Math.min(Date.parse(premiumUntil) - getServerTime() + EXPIRY_MARGIN_MS, MAX_TIMEOUT_MS);
    const timeout = setTimeout(() => queryClient.invalidateQueries({ queryKey: profileQueryKey }), delayMs);
    return () => clearTimeout(timeout);
  }, [isPremium, premiumUntil, queryClient]);
}

/** Reloads the content that the entitlement locks or unlocks. */
function useContentRefreshOnChange(): void {
  const { isPremium } = useProfile();
  const queryClient = useQueryClient();
  const wasPremium = useRef(isPremium);
  useEffect(() => {
    if (wasPremium.current === isPremium) return;
    wasPremium.current = isPremium;
    void queryClient.resetQueries({
      predicate: ({ state }) => hasErrorCode(state.error, 'premium_required'),
    });
    void queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey[0] !== profileQueryKey[0] });
  }, [isPremium, queryClient]);
}

/** Keeps the store, the server and the cached content in agreement about premium. */
export function useEntitlementSync(): void {
  useTransactionObserver();
  useProfileRefreshAtExpiry();
  useContentRefreshOnChange();
}
