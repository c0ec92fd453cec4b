import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { View } from 'react-native';
import type { Game, Reply } from '../../api/schema';
import { useReplyMenu } from '../../hooks/community/usePostMenu';
import { useGameThread } from '../../hooks/community/useReplies';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { Button, EmptyState, QueryView } from '../ui';
import { PostListSkeleton } from './PostSkeletons';
import { formatReplyCount } from './ReplyCount';
import { ReplyRow } from './ReplyRow';

/** The latest replies of a game's thread, newest first. It does not scroll, so it can sit inside the game page. */
export function GameThread({ game, onQuote }: { game: Game; onQuote(reply: Reply): void }) {
  const navigation = useAppNavigation();
  const showReplyMenu = useReplyMenu(onQuote);
  return (
    <QueryView query={useGameThread(game)} skeleton={<PostListSkeleton count={3} />}>
      {({ threadId, replyCount, latestReplies }) =>
        threadId === undefined || latestReplies.length === 0 ? (
          <EmptyState
            icon={ChatsCircleIcon}
            color="blue"
            title="No replies yet"
            message="Get the game thread going."
          />
        ) : (
          <View>
            {latestReplies.map(reply => (
              <ReplyRow key={reply.id} reply={reply} onOpenMenu={showReplyMenu} />
            ))}
            {replyCount > latestReplies.length && (
              <Button
                label={`See all ${formatReplyCount(replyCount)}`}
                variant="secondary"
                onPress={() => navigation.navigate('Thread', { threadId })}
              />
            )}
          </View>
        )
      }
    </QueryView>
  );
}
