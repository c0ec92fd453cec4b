import { useMutation } from '@tanstack/react-query';
import { useCallback } from 'react';
import type { ChatMessage } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePlatform, type MenuAction } from '../../platform';
import type { ChatRoom } from '../../services/ChatRoom';
import { useApi } from '../api';
import { useBlockUser } from '../profile/useBlockedUsers';
import { useProfile } from '../profile/useProfile';

/** Returns the function that shows a message's actions. Its identity is stable, so that rows stay memoized. */
export function useMessageMenu(room: ChatRoom, canRemove: boolean): (message: ChatMessage) => void {
  const api = useApi();
  const navigation = useAppNavigation();
  const { dialogs, triggerHaptic } = usePlatform();
  const viewerId = useProfile().id;
  const { mutate: blockUser } = useBlockUser();
  const { mutate: removeMessage } = useMutation({
    async mutationFn(messageId: string) {
      const isConfirmed = await dialogs.confirm({
        title: 'Remove this message?',
        message: 'It disappears for everyone.',
        confirmLabel: 'Remove',
        destructive: true,
      });
      if (!isConfirmed) return;
      await api.delete('/chat-messages/{messageId}', { path: { messageId } });
      room.removeMessage(messageId);
    },
  });

  return useCallback(
    ({ id, author }) => {
      const actions: MenuAction[] = [];
      if (author?.id !== viewerId) {
        actions.push({ label: 'Report', onSelect: () => navigation.navigate('Report', { targetId: id }) });
        if (author)
          actions.push({
            label: `Block ${author.handle}`,
            destructive: true,
            onSelect: () => blockUser(author),
          });
      }
      if (canRemove)
        actions.push({ label: 'Remove message', destructive: true, onSelect: () => removeMessage(id) });
      triggerHaptic('selection');
      dialogs.showActionSheet({ actions });
    },
    [viewerId, canRemove, navigation, dialogs, triggerHaptic, blockUser, removeMessage],
  );
}
