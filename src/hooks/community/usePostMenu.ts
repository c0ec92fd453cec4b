import type { Reply, Thread } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePlatform, type MenuAction } from '../../platform';
import { showToast } from '../../services/toast';
import { useBlockUser } from '../profile/useBlockedUsers';
import { useProfile } from '../profile/useProfile';
import { useShareText } from '../useShareText';
import { useDeleteReply } from './useReplies';
import { useDeleteThread } from './useThreads';

const THREAD_LINK_PREFIX = 'redcrest://threads/';

interface PostMenuOptions {
  post: Thread | Reply;
  /** What fans call the post. */
  noun: string;
  shareMessage: string;
  deleteWarning: string;
  leadingActions?: MenuAction[];
  onEdit(): void;
  onDelete(): void;
}

function usePostMenu(): (options: PostMenuOptions) => void {
  const navigation = useAppNavigation();
  const profile = useProfile();
  const blockUser = useBlockUser();
  const { dialogs } = usePlatform();
  const shareText = useShareText();

  return ({ post, noun, shareMessage, deleteWarning, leadingActions = [], onEdit, onDelete }) => {
    async function confirmDeletion() {
      const question = { title: `Delete this ${noun}?`, message: deleteWarning };
      if (await dialogs.confirm({ ...question, confirmLabel: 'Delete', destructive: true })) onDelete();
    }

    const { author } = post;
    const isGameThread = 'kind' in post && post.kind === 'games';
    const actions = [...leadingActions, { label: 'Share', onSelect: () => shareText(shareMessage) }];
    if (author?.id === profile.id) {
      const isSold = 'kind' in post && post.listing?.state === 'sold';
      if (!isSold) actions.push({ label: 'Edit', onSelect: onEdit });
      actions.push({ label: `Delete ${noun}`, destructive: true, onSelect: confirmDeletion });
    } else if (!isGameThread) {
      actions.push({ label: 'Report', onSelect: () => navigation.navigate('Report', { targetId: post.id }) });
      if (author) {
        actions.push({
          label: `Block ${author.handle}`,
          destructive: true,
          onSelect: () => blockUser.mutate(author),
        });
      }
    }
    dialogs.showActionSheet({ actions });
  };
}

/** Returns the function that opens a thread's menu. Deleting the thread leaves its screen. */
export function useThreadMenu(): (thread: Thread) => void {
  const navigation = useAppNavigation();
  const showPostMenu = usePostMenu();
  const deleteThread = useDeleteThread();

  function leaveDeletedThread() {
    showToast('Deleted');
    navigation.goBack();
  }

  return thread =>
    showPostMenu({
      post: thread,
      noun: thread.listing ? 'listing' : 'thread',
      shareMessage: `${thread.title}\n${THREAD_LINK_PREFIX}${thread.id}`,
      deleteWarning: "Its replies go with it. This can't be undone.",
      onEdit: () => navigation.navigate(thread.listing ? 'EditListing' : 'EditThread', { thread }),
      onDelete: () => deleteThread.mutate(thread.id, { onSuccess: leaveDeletedThread }),
    });
}

export function useReplyMenu(onQuote: (reply: Reply) => void): (reply: Reply) => void {
  const navigation = useAppNavigation();
  const showPostMenu = usePostMenu();
  const deleteReply = useDeleteReply();
  return reply =>
    showPostMenu({
      post: reply,
      noun: 'reply',
      shareMessage: `See this reply on Redcrest\n${THREAD_LINK_PREFIX}${reply.threadId}?cursor=${reply.cursor}`,
      deleteWarning: "This can't be undone.",
      leadingActions: [{ label: 'Quote', onSelect: () => onQuote(reply) }],
      onEdit: () => navigation.navigate('EditReply', { reply }),
      onDelete: () => deleteReply.mutate(reply.id, { onSuccess: () => showToast('Deleted') }),
    });
}
