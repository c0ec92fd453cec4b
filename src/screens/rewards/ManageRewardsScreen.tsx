import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import { PlusIcon } from 'phosphor-react-native/src/icons/Plus';
import { ManagedRewardGroup } from '../../components/rewards/ManagedRewardGroup';
import { Button, EmptyState, ListSkeleton, QueryView, Screen } from '../../components/ui';
import { useManagedRewards } from '../../hooks/rewards/useRewards';
import type { ScreenProps } from '../../navigation/types';

export function ManageRewardsScreen({ navigation }: ScreenProps<'ManageRewards'>) {
  const query = useManagedRewards();
  return (
    <Screen
      title="Manage rewards"
      onRefresh={query.refetch}
      footer={
        query.data && (
          <Button label="Add a reward" icon={PlusIcon} onPress={() => navigation.navigate('EditReward')} />
        )
      }
    >
      <QueryView query={query} skeleton={<ListSkeleton leading="tile" trailing="badge" />}>
        {rewards =>
          rewards.length === 0 ? (
            <EmptyState
              icon={GiftIcon}
              color="coin"
              title="No rewards yet"
              message="Add the first one, so fans have something to spend their coins on."
            />
          ) : (
            <>
              <ManagedRewardGroup
                title="In the catalog"
                rewards={rewards.filter(reward => !reward.isRetired)}
              />
              <ManagedRewardGroup title="Retired" rewards={rewards.filter(reward => reward.isRetired)} />
            </>
          )
        }
      </QueryView>
    </Screen>
  );
}
