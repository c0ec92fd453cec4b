import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import type { BoardKind } from '../../api/schema';
import { ThreadSkeleton } from '../../components/community/PostSkeletons';
import { PremiumLock } from '../../components/community/PremiumLock';
import { ReplyComposer } from '../../components/community/ReplyComposer';
import { ReplyList } from '../../components/community/ReplyList';
import { HeaderIcons, IconButton, QueryView, Screen } from '../../components/ui';
import { useThreadMenu } from '../../hooks/community/usePostMenu';
import { useReplies } from '../../hooks/community/useReplies';
import { useReplyComposer } from '../../hooks/community/useReplyComposer';
import { useThread } from '../../hooks/community/useThreads';
import type { ScreenProps, StackParamList } from '../../navigation/types';
import { hasErrorCode, isWithdrawn } from '../../utils/errors';

const placeholders: Record<BoardKind, string> = {
  discussion: 'Write a reply',
  games: 'Join the game thread',
  tickets: 'Reply about these tickets',
};

function ThreadPage({ threadId, cursor }: StackParamList['Thread']) {
  const threadQuery = useThread(threadId);
  const thread = isWithdrawn(threadQuery.error) ? undefined : threadQuery.data;
  const replies = useReplies(threadId, cursor, thread?.game);
  const composer = useReplyComposer({ threadId }, replies.jumpToLatest);
  const showThreadMenu = useThreadMenu();

  return (
    <Screen
      title={thread?.boardName}
      scrolls={false}
      headerRight={
        thread && (
          <HeaderIcons>
            <IconButton icon={DotsThreeIcon} label="Thread options" onPress={() => showThreadMenu(thread)} />
          </HeaderIcons>
        )
      }
      footer={thread && <ReplyComposer composer={composer} placeholder={placeholders[thread.kind]} />}
    >
      {hasErrorCode(threadQuery.error, 'premium_required') ? (
        <PremiumLock nextPath={`/threads/${threadId}`} />
      ) : (
        <QueryView query={threadQuery} skeleton={<ThreadSkeleton />}>
          {loadedThread => (
            <QueryView query={replies.query} skeleton={<ThreadSkeleton />}>
              {() => (
                <ReplyList
                  key={replies.anchor.jumpedAtMs}
                  thread={loadedThread}
                  replies={replies}
                  onQuote={composer.quoteReply}
                />
              )}
            </QueryView>
          )}
        </QueryView>
      )}
    </Screen>
  );
}

export function ThreadScreen({ route: { params } }: ScreenProps<'Thread'>) {
  // A link that opens over a thread changes this route's parameters. The key resets the draft and the position.
  return <ThreadPage key={`${params.threadId}:${params.cursor}`} {...params} />;
}
