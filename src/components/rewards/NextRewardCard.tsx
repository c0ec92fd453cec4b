import type { Reward } from '../../api/schema';
import { formatCount, formatNumber } from '../../utils/text';
import { Card, Column, ProgressBar, Row, Text } from '../ui';

const ALMOST_THERE_FRACTION = 0.5;

/** The progress of `balance` toward the cost of `reward`. */
export function NextRewardCard({ reward, balance }: { reward: Reward; balance: number }) {
  const fraction = balance / reward.costCoins;
  return (
    <Card>
      <Column gap="sm">
        <Row gap="md">
          <Column fill>
            <Text variant="overline" color="muted">
              {fraction >= ALMOST_THERE_FRACTION ? 'Almost there' : 'Up next'}
            </Text>
            <Text variant="bodyStrong">{reward.name}</Text>
          </Column>
          <Text variant="caption" color="muted">
            {formatNumber(balance)} / {formatNumber(reward.costCoins)}
          </Text>
        </Row>
        <ProgressBar
          fraction={fraction}
          color="coin"
          label={`${formatCount(reward.costCoins - balance, 'coin')} to go`}
        />
      </Column>
    </Card>
  );
}
