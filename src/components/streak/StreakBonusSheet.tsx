import { FireIcon } from 'phosphor-react-native/src/icons/Fire';
import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PlayReceipt } from '../../api/schema';
import { useArcadeOverview } from '../../hooks/arcade/useArcade';
import { usePlatform } from '../../platform';
import { spacing, useTheme } from '../../styles';
import { Confetti } from '../arcade/Confetti';
import { Button, CoinAmount, Column, Glow, Icon, ListRow, RowGroup, Sheet, Skeleton, Text } from '../ui';
import { StreakCycle } from './StreakCycle';

interface StreakBonusSheetProps {
  gameTitle: string;
  receipt: PlayReceipt;
  onClose(): void;
}

export function StreakBonusSheet({ gameTitle, receipt, onClose }: StreakBonusSheetProps) {
  const { fills } = useTheme();
  const { triggerHaptic } = usePlatform();
  const streak = useArcadeOverview().data?.streak;
  useEffect(() => triggerHaptic('success'), [triggerHaptic]);

  return (
    <Sheet
      onClose={onClose}
      backdrop={
        <View style={styles.glow}>
          <Glow color={fills.streak} opacity={0.3} />
        </View>
      }
      footer={<Button label="Keep playing" onPress={onClose} />}
    >
      <Column align="center">
        <View style={styles.flame}>
          <Confetti />
          <Icon source={FireIcon} size={108} color="streak" weight="fill" />
        </View>
        <Text variant="displayLarge" role="heading">
          {receipt.streakDays} day streak
        </Text>
        <Text variant="caption" color="muted">
          A full week.{streak?.bonusEarnedToday && ` Next bonus on day ${streak.nextBonusDay}.`}
        </Text>
      </Column>
      {streak?.bonusEarnedToday ? <StreakCycle days={streak.cycle} /> : <Skeleton height={51} />}
      <RowGroup raised>
        {receipt.coinsAwarded > 0 && (
          <ListRow title={gameTitle} trailing={<CoinAmount amount={receipt.coinsAwarded} signed />} />
        )}
        <ListRow title="Streak bonus" trailing={<CoinAmount amount={receipt.streakBonusCoins} signed />} />
      </RowGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  glow: { position: 'absolute', top: -110, left: -40, right: -40, height: 420 },
  flame: { paddingVertical: spacing.xs },
});
