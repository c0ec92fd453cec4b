import type { ReactionCount, ReactionEmoji } from '../../api/schema';

const reactionEmojis: { emoji: ReactionEmoji; glyph: string; label: string }[] = [
  { emoji: 'thumbsUp', glyph: '👍', label: 'Thumbs up' },
  { emoji: 'heart', glyph: '❤️', label: 'Heart' },
  { emoji: 'fire', glyph: '🔥', label: 'Fire' },
  { emoji: 'laugh', glyph: '😂', label: 'Laugh' },
  { emoji: 'clap', glyph: '👏', label: 'Clap' },
  { emoji: 'angry', glyph: '😡', label: 'Angry' },
];

/** Returns all six reactions with their counts, in a fixed order so that a pill never moves under a finger. */
export function describeReactions(reactions: ReactionCount[]) {
  return reactionEmojis.map(option => ({
    count: 0,
    reacted: false,
    ...reactions.find(({ emoji }) => emoji === option.emoji),
    ...option,
  }));
}
