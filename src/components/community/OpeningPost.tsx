import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { ChatsCircleIcon } from 'phosphor-react-native/src/icons/ChatsCircle';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { StyleSheet } from 'react-native';
import type { Thread } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../styles';
import { MediaGrid } from '../media/MediaGrid';
import { UserAvatar } from '../profile/UserAvatar';
import { ListingStatus } from '../tickets/ListingStatus';
import { TicketCard } from '../tickets/TicketCard';
import { Card, Column, Icon, IconTile, ListRow, Notice, Row, RowGroup, SectionHeader, Text } from '../ui';
import { GameSummary } from './GameSummary';
import { PostBody } from './PostBody';
import { PostByline } from './PostByline';
import { ReactionBar } from './ReactionBar';
import { formatReplyCount } from './ReplyCount';

function Subject({ thread }: { thread: Thread }) {
  const navigation = useAppNavigation();
  const { game, listing } = thread;
  if (listing) return <TicketCard thread={thread} />;
  if (game) {
    return (
      <Card onPress={() => navigation.navigate('Game', { gameId: game.id })}>
        <Row gap="md">
          <GameSummary game={game} />
          <Icon source={CaretRightIcon} size={16} color="muted" />
        </Row>
      </Card>
    );
  }
  return (
    <Text variant="title" role="heading" selectable>
      {thread.title}
    </Text>
  );
}

export function OpeningPost({ thread }: { thread: Thread }) {
  return (
    <Column style={styles.post}>
      <Column gap="sm">
        {thread.hidden && (
          <Notice icon={EyeSlashIcon}>Hidden from fans until a moderator reviews its reports.</Notice>
        )}
        {thread.kind !== 'games' && (
          <Row gap="md">
            <UserAvatar user={thread.author} />
            <PostByline author={thread.author} timestamp={thread.createdAt} />
          </Row>
        )}
        <Subject thread={thread} />
        <PostBody post={thread} />
        <MediaGrid media={thread.media} />
        {thread.listing && <ListingStatus thread={thread} listing={thread.listing} />}
      </Column>
      <ReactionBar post={thread} />
      {thread.replyCount > 0 ? (
        <SectionHeader title={formatReplyCount(thread.replyCount)} />
      ) : (
        <RowGroup style={styles.noReplies}>
          <ListRow
            title="No replies yet"
            subtitle="The first one shows up here."
            leading={<IconTile icon={ChatsCircleIcon} color="blue" />}
          />
        </RowGroup>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  post: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  noReplies: { marginTop: spacing.sm },
});
