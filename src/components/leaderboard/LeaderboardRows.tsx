import type { LeaderboardEntry, OwnLeaderboardEntry } from '../../api/schema';
import { useProfile } from '../../hooks/profile/useProfile';
import { createThemedStyles, getHighlightColor, mixColors, radii, spacing } from '../../styles';
import { formatCount, formatNumber } from '../../utils/text';
import { UserAvatar } from '../profile/UserAvatar';
import { UserBadge } from '../profile/UserLabel';
import { Avatar, CoinAmount, Column, Row, Text } from '../ui';

export function LeaderboardRow({ entry }: { entry: LeaderboardEntry }) {
  const styles = useStyles();
  const isOwnRow = useProfile().id === entry.user.id;
  return (
    <Row gap="md" style={styles.row}>
      <Text variant="scoreSmall" color={isOwnRow ? 'accentText' : 'muted'} align="center" style={styles.rank}>
        {formatNumber(entry.rank)}
      </Text>
      <UserAvatar user={entry.user} size={34} />
      <Row fill wrap style={styles.user}>
        <Text variant="bodyStrong" numberOfLines={1} style={styles.handle}>
          {entry.user.handle}
        </Text>
        <UserBadge user={entry.user} />
      </Row>
      <CoinAmount amount={entry.coins} />
    </Row>
  );
}

function describeStanding({ rank, coinsToPass }: OwnLeaderboardEntry, isFinal: boolean): string {
  if (!rank) return isFinal ? "You didn't earn coins that week" : 'Earn coins to get on the board';
  if (isFinal) return `You finished #${formatNumber(rank)}`;
  return coinsToPass
    ? `${formatCount(coinsToPass, 'coin')} to pass #${formatNumber(rank - 1)}`
    : "You're in the lead";
}

export function OwnLeaderboardRow({ entry, isFinal }: { entry: OwnLeaderboardEntry; isFinal: boolean }) {
  const styles = useStyles();
  const { handle, frameId } = useProfile();
  const standing = describeStanding(entry, isFinal);
  return (
    <Row
      gap="md"
      accessible
      aria-label={`Your rank: ${entry.rank ?? 'none'}, ${formatCount(entry.coins, 'coin')}. ${standing}`}
      style={styles.ownRow}
    >
      <Text variant="scoreSmall" align="center" style={styles.rank}>
        {entry.rank ? formatNumber(entry.rank) : '–'}
      </Text>
      <Avatar name={handle} frameId={frameId} size={34} />
      <Column fill>
        <Text variant="bodyStrong">You</Text>
        <Text variant="caption">{standing}</Text>
      </Column>
      <CoinAmount amount={entry.coins} />
    </Row>
  );
}

const useStyles = createThemedStyles(theme => ({
  row: { minHeight: 52, paddingVertical: spacing.sm },
  rank: { minWidth: 20 },
  user: { columnGap: spacing.sm },
  handle: { flexShrink: 1 },
  ownRow: {
    paddingHorizontal: spacing.lg - 1,
    paddingVertical: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: mixColors(theme.colors.background, theme.colors.accent, 0.6),
    backgroundColor: getHighlightColor(theme, 'accent'),
  },
}));
