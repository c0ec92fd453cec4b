import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import type { Reward } from '../../api/schema';
import { useProfile } from '../../hooks/profile/useProfile';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { EmptyState, Grid, OfflineNotice, Text } from '../ui';
import { NextRewardCard } from './NextRewardCard';
import { findNextReward } from './rewardAvailability';
import { RewardCard } from './RewardCard';

interface RewardCatalogProps {
  rewards: Reward[];
  onSelect(rewardId: string): void;
}

export function RewardCatalog({ rewards, onSelect }: RewardCatalogProps) {
  const { coins } = useProfile();
  const navigation = useAppNavigation();
  if (rewards.length === 0) {
    return (
      <EmptyState
        icon={GiftIcon}
        color="coin"
        title="Rewards are on the way"
        message="Keep stacking coins. They'll be here when the first rewards land."
        action={{ label: 'Keep playing', onPress: () => navigation.popTo('Tabs', { screen: 'Arcade' }) }}
      />
    );
  }
  const nextReward = findNextReward(rewards, coins);
  return (
    <>
      <OfflineNotice action="redeem" />
      {nextReward && <NextRewardCard reward={nextReward} balance={coins} />}
      <Grid columnCount={2}>
        {rewards.map(reward => (
          <RewardCard key={reward.id} reward={reward} balance={coins} onSelect={() => onSelect(reward.id)} />
        ))}
      </Grid>
      <Text variant="caption" color="muted" align="center">
        Coins are earned by playing and have no cash value.
      </Text>
    </>
  );
}
