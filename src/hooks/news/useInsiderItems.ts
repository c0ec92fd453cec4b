import type { InsiderItemKind } from '../../api/schema';
import { useApiQuery, usePagedQuery } from '../api';

export function useInsiderItems(kind: InsiderItemKind) {
  return usePagedQuery('/insider-items', { query: { kind } });
}

export function useInsiderItem(itemId: string) {
  return useApiQuery('/insider-items/{itemId}', { path: { itemId } });
}

export function useInsiderTags() {
  return useApiQuery('/insider-tags', {}, { select: ({ items }) => items });
}

export function useDeskItems() {
  return usePagedQuery('/insider-desk', {});
}
