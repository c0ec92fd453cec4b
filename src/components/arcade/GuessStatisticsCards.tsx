import { View } from 'react-native';
import type { GuessStatistics } from '../../api/schema';
import { applyOpacity, createThemedStyles, radii, spacing, useTheme, type ColorToken } from '../../styles';
import { formatCount } from '../../utils/text';
import { Card, ProgressFill, Row, StatGroup, Text } from '../ui';

export const DISTRIBUTION_ROW_HEIGHT = 22;

export function GuessTotals({ statistics }: { statistics: GuessStatistics }) {
  const { playedCount, solvedCount, solvedPercent, distribution } = statistics;
  const totalGuessCount = distribution.reduce((sum, gameCount, index) => sum + gameCount * (index + 1), 0);
  return (
    <StatGroup
      stats={[
        { label: 'Played', value: playedCount },
        { label: 'Solved', value: `${solvedPercent}%` },
        { label: 'Avg. guesses', value: solvedCount > 0 ? (totalGuessCount / solvedCount).toFixed(1) : '–' },
      ]}
    />
  );
}

interface GuessDistributionProps {
  distribution: number[];
  /** The number of guesses that solved today's game, whose bar is drawn in `color`. */
  todayGuessCount: number | undefined;
  color: ColorToken;
}

export function GuessDistribution({ distribution, todayGuessCount, color }: GuessDistributionProps) {
  const styles = useStyles();
  const { colors, fills } = useTheme();
  const maxGameCount = Math.max(1, ...distribution);
  return (
    <Card style={styles.card}>
      <Text variant="overline" color="muted" role="heading" numberOfLines={1}>
        Solved in
      </Text>
      {distribution.map((gameCount, index) => {
        const isToday = index + 1 === todayGuessCount;
        const summary = `${formatCount(index + 1, 'guess', 'guesses')}: ${formatCount(gameCount, 'game')}`;
        return (
          <Row
            key={index}
            gap="sm"
            accessible
            aria-label={isToday ? `${summary}, including today's` : summary}
          >
            <Text variant="caption" color="muted" tabular>
              {index + 1}
            </Text>
            <View style={styles.track}>
              <ProgressFill
                fraction={gameCount / maxGameCount}
                backgroundColor={isToday ? fills[color] : applyOpacity(colors.text, 0.26)}
              />
            </View>
            <Text
              variant="captionStrong"
              color={isToday ? color : 'text'}
              align="right"
              tabular
              style={styles.count}
            >
              {gameCount}
            </Text>
          </Row>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.xs },
  track: {
    flex: 1,
    height: DISTRIBUTION_ROW_HEIGHT,
    borderRadius: radii.badge,
    backgroundColor: applyOpacity(colors.text, 0.05),
    overflow: 'hidden',
  },
  count: { minWidth: 18 },
}));
