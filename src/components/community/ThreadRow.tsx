import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { StyleSheet, View } from 'react-native';
import type { Media, ReactionCount, Thread } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { radii, spacing } from '../../styles';
import { formatCount, formatNumber } from '../../utils/text';
import { Photo } from '../media/Photo';
import { Avatar, Column, IconTile, Row, Text, Touchable } from '../ui';
import { GameSummary } from './GameSummary';
import { PostByline } from './PostByline';
import { describeReactions } from './reactionEmojis';
import { ReplyCount } from './ReplyCount';

const THUMBNAIL_SIZE = 72;
const MAX_GLYPH_COUNT = 3;

function ReactionTotal({ reactions }: { reactions: ReactionCount[] }) {
  const totalCount = reactions.reduce((sum, { count }) => sum + count, 0);
  if (totalCount === 0) return null;
  const topGlyphs = describeReactions(reactions)
    .sort((first, second) => second.count - first.count)
    .slice(0, Math.min(reactions.length, MAX_GLYPH_COUNT))
    .map(({ glyph }) => glyph);
  return (
    <Text variant="captionStrong" color="muted" aria-label={formatCount(totalCount, 'reaction')}>
      {topGlyphs.join('')} {formatNumber(totalCount)}
    </Text>
  );
}

function Thumbnail({ media }: { media: Media }) {
  return media.kind === 'clip' ? (
    <IconTile icon={PlayIcon} color="violet" size={THUMBNAIL_SIZE} />
  ) : (
    <View style={styles.thumbnail}>
      <Photo uris={[media.thumbnailUrl]} />
    </View>
  );
}

export function ThreadRow({ thread }: { thread: Thread }) {
  const navigation = useAppNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('Thread', { threadId: thread.id })} style={styles.row}>
      {thread.game ? (
        <Row gap="md">
          <GameSummary game={thread.game} />
          <ReplyCount count={thread.replyCount} />
        </Row>
      ) : (
        <Column gap="sm">
          <Row gap="md">
            <Avatar name={thread.author?.handle} frameId={thread.author?.frameId} size={24} />
            <PostByline author={thread.author} timestamp={thread.lastActivityAt} />
          </Row>
          <Row gap="md" align="flex-start">
            <Column fill gap="xxs">
              <Text variant="headline" numberOfLines={3}>
                {thread.title}
              </Text>
              {thread.body ? (
                <Text color="muted" numberOfLines={2}>
                  {thread.body}
                </Text>
              ) : null}
            </Column>
            {thread.media[0] && <Thumbnail media={thread.media[0]} />}
          </Row>
          <Row gap="lg">
            <ReplyCount count={thread.replyCount} />
            <ReactionTotal reactions={thread.reactions} />
          </Row>
        </Column>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The horizontal padding keeps an avatar's frame inside the list, which clips.
  row: { paddingVertical: spacing.md + spacing.xxs, paddingHorizontal: spacing.xs },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.tile, overflow: 'hidden' },
});
