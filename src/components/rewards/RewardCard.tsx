import { StyleSheet } from 'react-native';
import type { Reward } from '../../api/schema';
import { spacing } from '../../styles';
import { formatNumber } from '../../utils/text';
import { Button, Card, CoinAmount, Column, Row, Text, Touchable } from '../ui';
import { RewardArt } from './RewardArt';
import { findUnavailableReason } from './rewardAvailability';

const CONTENT_INSET = spacing.sm + spacing.xxs;

interface RewardCardProps {
  reward: Reward;
  balance: number;
  onSelect(): void;
}

export function RewardCard({ reward, balance, onSelect }: RewardCardProps) {
  const unavailableReason = findUnavailableReason(reward, balance);
  return (
    <Card style={styles.card}>
      <Touchable accessibilityHint="Shows the details" onPress={onSelect} style={styles.summary}>
        <RewardArt artId={reward.artId} height={112} />
        <Column gap="xxs" justify="space-between" style={styles.details}>
          <Text variant="bodyStrong" numberOfLines={2}>
            {reward.name}
          </Text>
          <Row justify="space-between" wrap>
            <CoinAmount amount={reward.costCoins} />
            {reward.stock > 0 && (
              <Text variant="caption" color="muted">
                {formatNumber(reward.stock)} left
              </Text>
            )}
          </Row>
        </Column>
      </Touchable>
      <Button
        size="small"
        label={unavailableReason ?? 'Redeem'}
        aria-label={unavailableReason ?? `Redeem ${reward.name}`}
        disabled={unavailableReason !== undefined}
        requiresNetwork
        onPress={onSelect}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: 0 },
  summary: { flexGrow: 1 },
  details: { flexGrow: 1, padding: CONTENT_INSET },
  button: { marginHorizontal: CONTENT_INSET, marginBottom: CONTENT_INSET, paddingHorizontal: spacing.xxs },
});
