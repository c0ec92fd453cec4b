import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import type { InsiderItem, InsiderItemInput } from '../../api/schema';
import { createIdempotencyKey } from '../../utils/createIdempotencyKey';
import { getQueryKey, useApi, useInvalidateQueries } from '../api';
import type { AttachmentUploads } from '../media/useAttachmentUploads';
import { buildItemInput, type ItemFormValues } from './useItemForm';

function useItemMutation<Variables>(mutationFn: (variables: Variables) => Promise<InsiderItem>) {
  const queryClient = useQueryClient();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn,
    onSuccess(item) {
      queryClient.setQueryData(getQueryKey('/insider-items/{itemId}', { path: { itemId: item.id } }), item);
      void invalidateQueries('/insider-items', '/insider-desk', '/insider-tags', '/home');
    },
  });
}

/** `deleteDraft` runs after a success even when the composer has closed meanwhile. */
export function usePublishItem(uploads: AttachmentUploads, deleteDraft: () => Promise<void>) {
  const api = useApi();
  const [idempotencyKey] = useState(createIdempotencyKey);

  function postItem(body: InsiderItemInput) {
    return api.post('/insider-items', { body, header: { 'Idempotency-Key': idempotencyKey } });
  }

  return useItemMutation(async (values: ItemFormValues) => {
    const item = await uploads.submitPost(mediaIds => postItem(buildItemInput(values, mediaIds)));
    await deleteDraft();
    return item;
  });
}

export function useUpdateItem(itemId: string, uploads: AttachmentUploads) {
  const api = useApi();
  return useItemMutation((values: ItemFormValues) =>
    uploads.submitPost(mediaIds =>
      api.put('/insider-items/{itemId}', { path: { itemId }, body: buildItemInput(values, mediaIds) }),
    ),
  );
}

export function useTogglePublication() {
  const api = useApi();
  return useItemMutation(({ id, published }: InsiderItem) =>
    published
      ? api.delete('/insider-items/{itemId}/publication', { path: { itemId: id } })
      : api.put('/insider-items/{itemId}/publication', { path: { itemId: id } }),
  );
}
