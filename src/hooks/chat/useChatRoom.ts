import { useEffect, useMemo } from 'react';
import type { Show } from '../../api/schema';
import { usePlatform } from '../../platform';
import { ChatRoom } from '../../services/ChatRoom';
import { useApi, useInvalidateQueries } from '../api';
import { useIsOnline } from '../useIsOnline';
import { useIsScreenActive } from '../useIsScreenActive';

/** Returns the show's chat room, which is connected only while the screen is active and the phone is online. */
export function useChatRoom({ id: showId, chatChannelId, state }: Show): ChatRoom {
  const api = useApi();
  const { apiBaseUrl } = usePlatform();
  const invalidateQueries = useInvalidateQueries();
  const isScreenActive = useIsScreenActive();
  const isOnline = useIsOnline();
  const hasEnded = state === 'ended';

  const room = useMemo(
    () =>
      new ChatRoom({
        baseUrl: apiBaseUrl,
        chatChannelId,
        session: api.session,
        fetchPage: cursor => api.get('/shows/{showId}/messages', { path: { showId }, query: { cursor } }),
        onShowChanged: () => void invalidateQueries('/shows/{showId}', '/shows'),
        // A refusal can reveal a mute, a deleted account or the show's end.
        onSendRefused: () => void invalidateQueries('/me', '/shows/{showId}'),
      }),
    [api, apiBaseUrl, chatChannelId, showId, invalidateQueries],
  );

  useEffect(() => {
    if (!isScreenActive || !isOnline) return;
    room.open(hasEnded);
    return () => room.close();
  }, [room, hasEnded, isScreenActive, isOnline]);

  return room;
}
