import { useMutation } from '@tanstack/react-query';
import type { BankFilter, BankItem, BankItemInput, BankName } from '../../api/schema';
import { usePlatform } from '../../platform';
import { showToast } from '../../services/toast';
import { useApi, useApiQuery, useInvalidateQueries, usePagedQuery } from '../api';

export function useInvalidateContent() {
  const invalidateQueries = useInvalidateQueries();
  return () =>
    invalidateQueries('/arcade-content', '/arcade-content/banks/{bank}/items', '/arcade-content/trivia');
}

export function useContentOverview() {
  return useApiQuery('/arcade-content', {}, { meta: { isTransient: true } });
}

export function useBankItems(bank: BankName, filter: BankFilter, search: string) {
  return usePagedQuery(
    '/arcade-content/banks/{bank}/items',
    { path: { bank }, query: { filter, search: search || undefined } },
    { meta: { isTransient: true } },
  );
}

/** Creates an item when `itemId` is absent. */
export function useSaveBankItem(bank: BankName, itemId: string | undefined) {
  const api = useApi();
  const invalidateContent = useInvalidateContent();
  return useMutation({
    mutationFn: (body: BankItemInput) =>
      itemId
        ? api.put('/arcade-content/banks/{bank}/items/{itemId}', { path: { bank, itemId }, body })
        : api.post('/arcade-content/banks/{bank}/items', { path: { bank }, body }),
    meta: { showsOwnError: true },
    onSuccess: () => showToast('Saved'),
    onSettled: invalidateContent,
  });
}

/** Restores a retired item, or asks and then retires an active one. The mutation's result is false when canceled. */
export function useToggleItemRetirement() {
  const api = useApi();
  const invalidateContent = useInvalidateContent();
  const { dialogs } = usePlatform();
  return useMutation({
    async mutationFn({ id: itemId, bank, isRetired }: BankItem) {
      const isConfirmed =
        isRetired ||
        (await dialogs.confirm({
          title: 'Retire this one?',
          message: "It won't be drawn again unless you return it to the bank.",
          confirmLabel: 'Retire',
          destructive: true,
        }));
      if (!isConfirmed) return false;
      await api.put('/arcade-content/banks/{bank}/items/{itemId}/retirement', {
        path: { bank, itemId },
        body: { isRetired: !isRetired },
      });
      showToast(isRetired ? 'Back in the bank' : 'Retired');
      return true;
    },
    onSettled: invalidateContent,
  });
}
