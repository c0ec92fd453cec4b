import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ProspectInput, ProspectStatus } from '../../api/schema';
import { createIdempotencyKey } from '../../utils/createIdempotencyKey';
import { useApi, useApiQuery, useInvalidateQueries, usePagedQuery } from '../api';

export function useProspects(filter: { sportId?: string; status?: ProspectStatus }) {
  return usePagedQuery('/prospects', { query: filter });
}

export function useProspect(prospectId: string) {
  return useApiQuery('/prospects/{prospectId}', { path: { prospectId } });
}

/** Updates the prospect, or adds one when `prospectId` is undefined. */
export function useSaveProspect(prospectId: string | undefined) {
  const api = useApi();
  const invalidateQueries = useInvalidateQueries();
  const [idempotencyKey] = useState(createIdempotencyKey);
  return useMutation({
    mutationFn: (body: ProspectInput) =>
      prospectId
        ? api.put('/prospects/{prospectId}', { path: { prospectId }, body })
        : api.post('/prospects', { header: { 'Idempotency-Key': idempotencyKey }, body }),
    onSuccess: () => invalidateQueries('/prospects', '/prospects/{prospectId}'),
  });
}

export function useDeleteProspect() {
  const api = useApi();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    mutationFn: (prospectId: string) => api.delete('/prospects/{prospectId}', { path: { prospectId } }),
    onSuccess: () => invalidateQueries('/prospects'),
  });
}
