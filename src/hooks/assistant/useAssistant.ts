import { MINUTE_MS } from '../../utils/time';
import { useApiQuery, usePagedQuery } from '../api';

/** The cache key of `useConversation`. */
export const CONVERSATION_KEY = ['/assistant/messages', {}, 'pages'];

export function useConversation() {
  return usePagedQuery('/assistant/messages', {});
}

/** Polls while no question is left, so that the reset at midnight shows. */
export function useAssistantStatus() {
  return useApiQuery(
    '/assistant',
    {},
    { refetchInterval: query => query.state.data?.remainingCount === 0 && MINUTE_MS },
  );
}

export function useHistoryNote(noteId: string) {
  return useApiQuery('/history-notes/{noteId}', { path: { noteId } });
}
