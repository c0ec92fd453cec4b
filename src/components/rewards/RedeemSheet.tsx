import { StyleSheet } from 'react-native';
import type { Redemption, Reward } from '../../api/schema';
import { useProfile } from '../../hooks/profile/useProfile';
import { useRedeemReward } from '../../hooks/rewards/useRedemptions';
import { radii } from '../../styles';
import { formatCount, formatNumber } from '../../utils/text';
import { Badge, Button, CoinAmount, Column, ListRow, OfflineNotice, Row, RowGroup, Sheet, Text } from '../ui';
import { RewardArt } from './RewardArt';
import { findUnavailableReason } from './rewardAvailability';

interface RedeemSheetProps {
  reward: Reward;
  onRedeemed(redemption: Redemption): void;
  onClose(): void;
}

/** A reward's details, and the confirmation of its redemption. */
export function RedeemSheet({ reward, onRedeemed, onClose }: RedeemSheetProps) {
  const { coins } = useProfile();
  const redeemReward = useRedeemReward();
  const unavailableReason = findUnavailableReason(reward, coins);
  return (
    <Sheet
      onClose={onClose}
      footer={
        <>
          <OfflineNotice action="redeem" />
          <Button
            label={unavailableReason ?? `Redeem for ${formatCount(reward.costCoins, 'coin')}`}
            disabled={unavailableReason !== undefined}
            requiresNetwork
            busy={redeemReward.isPending}
            onPress={() => redeemReward.mutate(reward, { onSuccess: onRedeemed })}
          />
          <Button label="Not now" variant="plain" size="small" onPress={onClose} />
        </>
      }
    >
      <RewardArt artId={reward.artId} height={112} style={styles.art} />
      <Column gap="xs">
        <Text variant="title" role="heading">
          {reward.name}
        </Text>
        {reward.description ? <Text color="muted">{reward.description}</Text> : null}
      </Column>
      <Row gap="sm">
        <Badge label={`${formatNumber(reward.stock)} left`} />
        {reward.perFanLimit !== undefined && <Badge label={`Limit ${reward.perFanLimit} per fan`} />}
      </Row>
      <RowGroup raised>
        <ListRow title="Your balance" trailing={<CoinAmount amount={coins} />} />
        <ListRow title="Cost" trailing={<CoinAmount amount={reward.costCoins} />} />
        {!unavailableReason && (
          <ListRow
            title="Balance afterwards"
            trailing={<CoinAmount amount={coins - reward.costCoins} color="coin" />}
          />
        )}
      </RowGroup>
      <Column gap="xs">
        <Text variant="caption" color="muted">
          You get a claim code once a moderator approves, and can cancel until then.
        </Text>
        <Text variant="caption" color="muted">
          <Text variant="captionStrong">With your code:</Text> {reward.instructions}
        </Text>
      </Column>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  art: { borderRadius: radii.card },
});
