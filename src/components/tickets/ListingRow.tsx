import type { Thread } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { PostByline } from '../community/PostByline';
import { ReplyCount } from '../community/ReplyCount';
import { Avatar, Row, Text, Touchable } from '../ui';
import { TicketCard } from './TicketCard';

export function ListingRow({ thread, hidesState }: { thread: Thread; hidesState?: boolean }) {
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Thread', { threadId: thread.id })}>
      <TicketCard thread={thread} hidesState={hidesState}>
        {thread.listing?.rejectionReason ? (
          <Text variant="caption" color="danger">
            {thread.listing.rejectionReason}
          </Text>
        ) : null}
        <Row gap="md">
          <Avatar name={thread.author?.handle} frameId={thread.author?.frameId} size={24} />
          <Row fill>
            <PostByline author={thread.author} timestamp={thread.createdAt} />
          </Row>
          <ReplyCount count={thread.replyCount} />
        </Row>
      </TicketCard>
    </Touchable>
  );
}
