import type { Reward } from '../../api/schema';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { formatCount, formatNumber } from '../../utils/text';
import { ListRow, RowGroup, SectionHeader } from '../ui';
import { RewardThumbnail } from './RewardArt';

function formatTerms({ costCoins, stock, perFanLimit }: Reward): string {
  const terms = [formatCount(costCoins, 'coin'), stock > 0 ? `${formatNumber(stock)} left` : 'Out of stock'];
  if (perFanLimit) terms.push(`${perFanLimit} per fan`);
  return terms.join(' · ');
}

export function ManagedRewardGroup({ title, rewards }: { title: string; rewards: Reward[] }) {
  const navigation = useAppNavigation();
  if (rewards.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} detail={formatCount(rewards.length, 'reward')} />
      <RowGroup>
        {rewards.map(reward => (
          <ListRow
            key={reward.id}
            leading={<RewardThumbnail artId={reward.artId} />}
            title={reward.name}
            subtitle={formatTerms(reward)}
            onPress={() => navigation.navigate('EditReward', { rewardId: reward.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
