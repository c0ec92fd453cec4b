import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ShowInput, ShowReplayInput } from '../../api/schema';
import { usePlatform, type ConfirmOptions } from '../../platform';
import { showToast } from '../../services/toast';
import { createIdempotencyKey } from '../../utils/createIdempotencyKey';
import { useApi, useInvalidateQueries } from '../api';

/** The mutation's result is false when the user declines the confirmation. */
function useShowMutation<Input = void>(
  sendRequest: (input: Input) => Promise<unknown>,
  successMessage: string,
  confirmation?: ConfirmOptions,
) {
  const { dialogs } = usePlatform();
  const invalidateQueries = useInvalidateQueries();
  return useMutation({
    async mutationFn(input: Input) {
      if (confirmation && !(await dialogs.confirm(confirmation))) return false;
      await sendRequest(input);
      showToast(successMessage);
      return true;
    },
    onSettled: () => void invalidateQueries('/shows', '/managed-shows', '/shows/{showId}'),
  });
}

/** Updates the show, or schedules a new one when `showId` is undefined. */
export function useSaveShow(showId: string | undefined) {
  const api = useApi();
  const [idempotencyKey] = useState(createIdempotencyKey);
  return useShowMutation(
    (body: ShowInput) =>
      showId
        ? api.put('/shows/{showId}', { path: { showId }, body })
        : api.post('/shows', { header: { 'Idempotency-Key': idempotencyKey }, body }),
    showId ? 'Show saved' : 'Show scheduled',
  );
}

export function useCancelShow(showId: string) {
  const api = useApi();
  return useShowMutation(() => api.delete('/shows/{showId}', { path: { showId } }), 'Show canceled', {
    title: 'Cancel this show?',
    message: 'It comes off the schedule for everyone.',
    confirmLabel: 'Cancel show',
    cancelLabel: 'Keep it',
    destructive: true,
  });
}

export function useStartShow(showId: string) {
  const api = useApi();
  return useShowMutation(() => api.post('/shows/{showId}/start', { path: { showId } }), "You're live", {
    title: 'Go live now?',
    message: 'Fans get a notification and chat opens. Start your stream first.',
    confirmLabel: 'Go live',
  });
}

export function useEndShow(showId: string) {
  const api = useApi();
  return useShowMutation(() => api.post('/shows/{showId}/end', { path: { showId } }), 'Show ended', {
    title: 'End this show?',
    message: "The stream stops for everyone and chat closes. You can't restart it.",
    confirmLabel: 'End show',
    destructive: true,
  });
}

export function useSaveReplay(showId: string) {
  const api = useApi();
  return useShowMutation(
    (body: ShowReplayInput) => api.put('/shows/{showId}/replay', { path: { showId }, body }),
    'Replay updated',
  );
}
