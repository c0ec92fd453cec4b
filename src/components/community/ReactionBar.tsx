import { SmileyIcon } from 'phosphor-react-native/src/icons/Smiley';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import { useState } from 'react';
import type { ReactionCount, Reply, Thread } from '../../api/schema';
import { useMutedUntil } from '../../hooks/community/useMute';
import { useReactions } from '../../hooks/community/useReactions';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePlatform } from '../../platform';
import { createThemedStyles, getHighlightColor, radii, sizes, spacing } from '../../styles';
import { formatNumber } from '../../utils/text';
import { Icon, Row, Text, Touchable } from '../ui';
import { describeReactions } from './reactionEmojis';

const PILL_HEIGHT = 30;

export function ReactionBar({ post }: { post: Thread | Reply }) {
  const styles = useStyles();
  const { triggerHaptic } = usePlatform();
  const { reactions, toggleReaction } = useReactions(post);
  const isOnline = useIsOnline();
  const canReact = !useMutedUntil() && isOnline;
  // A list reuses this component for other posts, so the state names its post.
  const [expandedPostId, setExpandedPostId] = useState<string>();
  const isExpanded = canReact && expandedPostId === post.id;
  const targetStyle = [styles.target, isExpanded && styles.pickerTarget];
  const pillStyle = [styles.pill, isExpanded && styles.pickerPill];

  function pickReaction(reaction: ReactionCount) {
    triggerHaptic('selection');
    setExpandedPostId(undefined);
    toggleReaction(reaction);
  }

  return (
    <Row wrap={!isExpanded} style={!isExpanded && styles.bar}>
      {describeReactions(reactions)
        .filter(({ count }) => isExpanded || count > 0)
        .map(reaction => (
          <Touchable
            key={reaction.emoji}
            aria-label={`${reaction.label}, ${reaction.count}`}
            aria-selected={reaction.reacted}
            disabled={!canReact}
            onPress={() => pickReaction(reaction)}
            style={targetStyle}
          >
            <Row gap="xs" justify="center" style={[pillStyle, reaction.reacted && styles.reacted]}>
              <Text variant="segment">{reaction.glyph}</Text>
              {!isExpanded && (
                <Text variant="captionStrong" tabular>
                  {formatNumber(reaction.count)}
                </Text>
              )}
            </Row>
          </Touchable>
        ))}
      <Touchable
        aria-label={isExpanded ? 'Close reactions' : 'Add a reaction'}
        disabled={!canReact}
        onPress={() => setExpandedPostId(isExpanded ? undefined : post.id)}
        style={targetStyle}
      >
        <Row justify="center" style={[pillStyle, !canReact && styles.disabled]}>
          <Icon source={isExpanded ? XIcon : SmileyIcon} size={17} color="muted" />
        </Row>
      </Touchable>
    </Row>
  );
}

const useStyles = createThemedStyles(theme => ({
  bar: { columnGap: spacing.xs + spacing.xxs },
  target: { minWidth: sizes.touchTarget, minHeight: sizes.touchTarget, justifyContent: 'center' },
  pill: {
    minHeight: PILL_HEIGHT,
    paddingHorizontal: spacing.sm + spacing.xxs,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: theme.colors.raised,
    backgroundColor: theme.colors.raised,
  },
  // The six choices and the close button share one line.
  pickerTarget: { flex: 1, minWidth: 0, maxWidth: sizes.button },
  pickerPill: { paddingHorizontal: 0, marginRight: spacing.xs },
  reacted: { borderColor: theme.colors.accent, backgroundColor: getHighlightColor(theme, 'accent') },
  disabled: { opacity: 0.5 },
}));
