import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import type { ShowdownScore, ShowdownSummary, UserSummary } from '../../api/schema';
import { useProfile } from '../../hooks/profile/useProfile';
import { radii, spacing, textVariants, themes } from '../../styles';
import { Avatar, CoinAmount, Column, DarkSurface, Row, Text, Touchable } from '../ui';
import { formatSeconds, getOpponentName } from './showdownText';

const MAX_FULL_SIZE_NAME_LENGTH = 14;

const { colors } = themes.blackout;

interface SideProps {
  name: string;
  user: Partial<Pick<UserSummary, 'handle' | 'frameId'>> | undefined;
  score: ShowdownScore | undefined;
  /** Stands in for the time while only the other side has a score. */
  missingScoreLabel?: string;
  isWinner: boolean;
}

function describeSide({ name, score }: SideProps): string {
  return score ? `${name}, ${score.correctCount} right in ${formatSeconds(score.timeMs)}` : name;
}

function Side({ name, user, score, missingScoreLabel, isWinner }: SideProps) {
  const caption = score ? formatSeconds(score.timeMs) : missingScoreLabel;
  return (
    <Column fill align="center">
      <Avatar
        name={user?.handle}
        frameId={user?.frameId}
        size={62}
        ringColor={isWinner ? colors.coin : undefined}
      />
      <Text
        variant={name.length > MAX_FULL_SIZE_NAME_LENGTH ? 'badge' : 'bodyStrong'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.name}
      >
        {name}
      </Text>
      {caption ? (
        <>
          <Text variant="hero" style={styles.score}>
            {score?.correctCount ?? '–'}
          </Text>
          <Text variant="caption" align="center" tabular>
            {caption}
          </Text>
        </>
      ) : null}
    </Column>
  );
}

interface VersusCardProps {
  /** Absent before the fan's first match. */
  summary?: ShowdownSummary;
  status: string;
  onPress?(): void;
}

export function VersusCard({ summary, status, onPress }: VersusCardProps) {
  const profile = useProfile();
  const ownScore = summary?.completedCount ? summary.ownScore : undefined;
  const own: SideProps = {
    name: 'You',
    user: profile,
    score: ownScore,
    isWinner: summary?.outcome === 'won',
  };
  const opponent: SideProps = {
    name: summary ? getOpponentName(summary) : 'Any fan',
    user: summary?.opponent,
    score: summary?.opponentScore,
    missingScoreLabel: ownScore && (summary?.outcome ? 'No score' : 'To be revealed'),
    isWinner: summary?.outcome === 'lost' && summary.opponentScore !== undefined,
  };
  const coins = summary?.coinsAwarded ?? 0;
  const label = `${status}${coins > 0 ? `, ${coins} coins` : ''}. ${describeSide(own)}, versus ${describeSide(opponent)}`;

  const content = (
    <DarkSurface>
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Polygon points="0,0 59,0 41,100 0,100" fill={colors.accentSurface} />
        </Svg>
      </View>
      <Row align="flex-start" gap="xs">
        <Side {...own} />
        <Text variant="display" style={styles.versus}>
          vs
        </Text>
        <Side {...opponent} />
      </Row>
      <Row gap="sm" style={styles.status}>
        <Text variant="captionStrong" align="center" style={styles.statusText}>
          {status}
        </Text>
        {coins > 0 && <CoinAmount amount={coins} signed variant="captionStrong" />}
      </Row>
    </DarkSurface>
  );
  return onPress ? (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.card}>
      {content}
    </Touchable>
  ) : (
    <View accessible aria-label={label} style={styles.card}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    paddingVertical: spacing.lg,
    paddingHorizontal: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
  name: { marginTop: spacing.xs, lineHeight: textVariants.bodyStrong.lineHeight, maxWidth: '100%' },
  score: { marginVertical: -spacing.xxs },
  versus: { alignSelf: 'center' },
  status: {
    alignSelf: 'center',
    maxWidth: '100%',
    minHeight: 32,
    paddingHorizontal: spacing.md,
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
  statusText: { flexShrink: 1 },
});
