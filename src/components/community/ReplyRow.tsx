import { DotsThreeIcon } from 'phosphor-react-native/src/icons/DotsThree';
import { View } from 'react-native';
import type { Reply } from '../../api/schema';
import { applyOpacity, createThemedStyles, spacing } from '../../styles';
import { UserAvatar } from '../profile/UserAvatar';
import { getDisplayName } from '../profile/UserLabel';
import { Column, Divider, IconButton, Row } from '../ui';
import { PostBody } from './PostBody';
import { PostByline } from './PostByline';
import { QuoteBlock } from './QuoteBlock';
import { ReactionBar } from './ReactionBar';

const AVATAR_SIZE = 30;

interface ReplyRowProps {
  reply: Reply;
  /** Marks the reply that a link pointed to. */
  isHighlighted?: boolean;
  onOpenMenu(reply: Reply): void;
}

export function ReplyRow({ reply, isHighlighted, onOpenMenu }: ReplyRowProps) {
  const styles = useStyles();
  return (
    <View style={isHighlighted && styles.highlighted}>
      <Divider />
      <Row gap="md" style={styles.header}>
        <UserAvatar user={reply.author} size={AVATAR_SIZE} />
        <Row fill>
          <Row fill style={styles.byline}>
            <PostByline author={reply.author} timestamp={reply.createdAt} />
          </Row>
          <IconButton
            icon={DotsThreeIcon}
            label={`Options for ${getDisplayName(reply.author)}'s reply`}
            color="muted"
            onPress={() => onOpenMenu(reply)}
          />
        </Row>
      </Row>
      <View style={styles.content}>
        <Column gap="sm">
          {reply.quote && <QuoteBlock quote={reply.quote} />}
          <PostBody post={reply} />
        </Column>
        <ReactionBar post={reply} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  highlighted: {
    marginHorizontal: -spacing.gutter,
    paddingHorizontal: spacing.gutter,
    backgroundColor: applyOpacity(colors.accent, 0.1),
  },
  header: { marginTop: spacing.xs, marginRight: -spacing.md },
  // Keeps a byline that wraps clear of the content's negative margin.
  byline: { paddingVertical: spacing.sm },
  content: { marginLeft: AVATAR_SIZE + spacing.md, marginTop: -spacing.xs, marginBottom: spacing.xs },
}));
