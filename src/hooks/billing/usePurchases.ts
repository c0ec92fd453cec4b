import { useMutation, useQuery } from '@tanstack/react-query';
import { ApiError } from '../../api/ApiError';
import { usePlatform } from '../../platform';
import { showToast } from '../../services/toast';
import { getErrorMessage, hasErrorCode } from '../../utils/errors';
import { useApiQuery } from '../api';
import { useProfile } from '../profile/useProfile';
import { useSubmitTransaction } from './useSubmitTransaction';

/** `unconfirmed` means that the store took the payment and the server has not granted premium yet. */
export type PurchaseOutcome = 'purchased' | 'pending' | 'canceled' | 'failed' | 'unconfirmed';

export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'otherAccount';

export function useProducts() {
  const { billing } = usePlatform();
  return useQuery({
    queryKey: ['storeProducts'],
    async queryFn() {
      const products = await billing.getProducts();
      if (products.length === 0) throw new ApiError('service_unavailable', 0, 'the store has no products');
      return [...products].sort((first, second) => second.price - first.price);
    },
    // A price from an earlier launch could differ from the one that the store charges.
    meta: { isTransient: true },
  });
}

export function useSubscriptionStatus() {
  return useApiQuery('/me/subscription', {});
}

export function usePurchase() {
  const { billing } = usePlatform();
  const userId = useProfile().id;
  const submitTransaction = useSubmitTransaction();
  return useMutation({
    async mutationFn(productId: string): Promise<PurchaseOutcome> {
      const result = await billing.purchase(productId, userId).catch(() => ({ status: 'failed' }) as const);
      if (result.status !== 'purchased') return result.status;
      const profile = await submitTransaction(result.transaction).catch(() => undefined);
      return profile?.isPremium ? 'purchased' : 'unconfirmed';
    },
  });
}

export function useRestorePurchases() {
  const { billing } = usePlatform();
  const submitTransaction = useSubmitTransaction();
  return useMutation({
    async mutationFn(): Promise<RestoreOutcome> {
      const transaction = await billing.restore();
      if (!transaction) return 'nothingToRestore';
      try {
        return (await submitTransaction(transaction)).isPremium ? 'restored' : 'nothingToRestore';
      } catch (error) {
        if (hasErrorCode(error, 'subscription_in_use')) return 'otherAccount';
        throw error;
      }
    },
    onSuccess(outcome) {
      if (outcome === 'restored') showToast('Your subscription is restored');
    },
    onError(error) {
      const isStoreError = !(error instanceof ApiError);
      showToast(isStoreError ? "We can't reach the App Store. Try again." : getErrorMessage(error), 'error');
    },
    meta: { showsOwnError: true },
  });
}
