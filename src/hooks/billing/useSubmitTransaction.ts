import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { Profile } from '../../api/schema';
import { usePlatform, type StoreTransaction } from '../../platform';
import { useApi } from '../api';
import { profileQueryKey } from '../profile/useProfile';

/** Returns a function that has the server record a transaction, and only then finishes it with the store. */
export function useSubmitTransaction(): (transaction: StoreTransaction) => Promise<Profile> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { billing } = usePlatform();
  return useCallback(
    async ({ id, signedTransaction }) => {
      const profile = await api.post('/billing/transactions', { body: { signedTransaction } });
      // A read that started before the purchase would overwrite the new entitlement.
      await queryClient.cancelQueries({ queryKey: profileQueryKey });
      // The user may have signed out while the request was in flight.
      queryClient.setQueryData(profileQueryKey, cached => (cached?.id === profile.id ? profile : cached));
      await billing.finishTransaction(id);
      return profile;
    },
    [api, queryClient, billing],
  );
}
