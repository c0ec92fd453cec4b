import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import { StyleSheet } from 'react-native';
import type { Streak } from '../../api/schema';
import { fixedColors, mixColors, spacing, useTheme } from '../../styles';
import { Card, Column, DarkSurface, Gradient, Icon, Row, Text } from '../ui';
import { StreakCycle } from './StreakCycle';

function describeNextStep({ days, playedToday, nextBonusDay, bonusCoins }: Streak): string {
  if (playedToday) return `Safe for today. Next bonus on day ${nextBonusDay}`;
  if (days + 1 === nextBonusDay) return `Play today for a ${bonusCoins}-coin bonus`;
  return days === 0
    ? `${nextBonusDay} days in a row earns ${bonusCoins} coins`
    : 'Play any game today to keep it going';
}

export function StreakCard({ streak, onPress }: { streak: Streak; onPress?(): void }) {
  const { accentSurface } = useTheme().colors;
  return (
    <Card onPress={onPress} style={styles.card}>
      <Gradient
        direction="diagonal"
        colors={[accentSurface, mixColors(accentSurface, fixedColors.black, 0.65)]}
      />
      <DarkSurface>
        <Row gap="sm">
          <Icon source={FireIcon} size={46} color="streak" weight={streak.days > 0 ? 'fill' : 'duotone'} />
          <Column fill>
            <Text variant="score" style={styles.title}>
              {streak.days > 0 ? `${streak.days} day streak` : 'Start a streak'}
            </Text>
            <Text variant="caption">{describeNextStep(streak)}</Text>
          </Column>
        </Row>
        <StreakCycle days={streak.cycle} />
      </DarkSurface>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, paddingVertical: spacing.md + spacing.xxs },
  title: { textTransform: 'uppercase' },
});
