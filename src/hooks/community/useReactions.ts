import {
  useMutation,
  useMutationState,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
} from '@tanstack/react-query';
import type { GameThread, ReactionCount, ReactionEmoji, Reply, ReplyPage, Thread } from '../../api/schema';
import { useApi } from '../api';
import { useRefreshMute } from './useMute';

const MUTATION_NAME = 'reaction';

interface ReactionChange {
  postId: string;
  emoji: ReactionEmoji;
  reacted: boolean;
}

/** Idempotent, because a refetch can already include a change that is still pending. */
function applyChange<Post extends Thread | Reply>(
  post: Post,
  { postId, emoji, reacted }: ReactionChange,
): Post {
  const current = post.reactions.find(reaction => reaction.emoji === emoji) ?? { count: 0, reacted: false };
  if (post.id !== postId || current.reacted === reacted) return post;
  const changed = { emoji, reacted, count: current.count + (reacted ? 1 : -1) };
  const reactions = [...post.reactions.filter(reaction => reaction !== current), changed];
  return { ...post, reactions: reactions.filter(({ count }) => count > 0) };
}

function storeChange(queryClient: QueryClient, change: ReactionChange): void {
  const applyToReplies = (replies: Reply[]) => replies.map(reply => applyChange(reply, change));
  queryClient.setQueriesData<Thread>(
    { queryKey: ['/threads/{threadId}', { path: { threadId: change.postId } }] },
    thread => thread && applyChange(thread, change),
  );
  // An updater that returns undefined leaves its query, and that query's staleness, as it is.
  const holdsPost = (replies: Reply[]) => replies.some(({ id }) => id === change.postId);
  queryClient.setQueriesData<InfiniteData<ReplyPage>>({ queryKey: ['/threads/{threadId}/replies'] }, data =>
    data?.pages.some(({ items }) => holdsPost(items))
      ? { ...data, pages: data.pages.map(page => ({ ...page, items: applyToReplies(page.items) })) }
      : undefined,
  );
  queryClient.setQueriesData<GameThread>({ queryKey: ['/games/{gameId}/thread'] }, thread =>
    thread && holdsPost(thread.latestReplies)
      ? { ...thread, latestReplies: applyToReplies(thread.latestReplies) }
      : undefined,
  );
}

/** Shows pending changes on top of the cached counts. The cache takes a change on success, so a failure rolls it back. */
export function useReactions(post: Thread | Reply) {
  const api = useApi();
  const queryClient = useQueryClient();
  const { mutate } = useMutation({
    mutationKey: [MUTATION_NAME],
    // A shared scope sends quick toggles in order.
    scope: { id: MUTATION_NAME },
    mutationFn: ({ reacted, ...path }: ReactionChange) =>
      reacted
        ? api.put('/posts/{postId}/reactions/{emoji}', { path })
        : api.delete('/posts/{postId}/reactions/{emoji}', { path }),
    onSuccess: (_, change) => storeChange(queryClient, change),
    onError: useRefreshMute(),
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: [MUTATION_NAME], status: 'pending' },
    select: ({ state }) => state.variables as ReactionChange,
  });
  return {
    reactions: pendingChanges.reduce(applyChange, post).reactions,
    toggleReaction: ({ emoji, reacted }: ReactionCount) =>
      mutate({ postId: post.id, emoji, reacted: !reacted }),
  };
}
