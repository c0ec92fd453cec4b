import { GiftIcon } from 'phosphor-react-native/src/icons/Gift';
import type { Reward } from '../../api/schema';
import { RewardFields } from '../../components/rewards/RewardFields';
import { Button, EmptyState, FormSkeleton, OfflineNotice, QueryView, Screen } from '../../components/ui';
import { useRewardForm } from '../../hooks/rewards/useRewardForm';
import { useManagedRewards, useToggleRewardRetirement } from '../../hooks/rewards/useRewards';
import { useRevalidatedQuery } from '../../hooks/useRevalidatedQuery';
import type { ScreenProps } from '../../navigation/types';

function RewardEditor({ reward }: { reward: Reward | undefined }) {
  const { control, submitForm, stockError, isSaving } = useRewardForm(reward);
  const toggleRetirement = useToggleRewardRetirement();
  return (
    <Screen
      title={reward ? 'Edit reward' : 'New reward'}
      footer={
        <>
          <OfflineNotice action="save" />
          <Button label="Save reward" requiresNetwork busy={isSaving} onPress={submitForm} />
        </>
      }
    >
      <RewardFields control={control} stockError={stockError} />
      {reward && (
        <Button
          label={reward.isRetired ? 'Return to the catalog' : 'Retire reward'}
          variant={reward.isRetired ? 'secondary' : 'danger'}
          requiresNetwork
          busy={toggleRetirement.isPending}
          onPress={() => toggleRetirement.mutate(reward)}
        />
      )}
    </Screen>
  );
}

export function EditRewardScreen({ route }: ScreenProps<'EditReward'>) {
  const rewardId = route.params?.rewardId;
  const query = useRevalidatedQuery(useManagedRewards());
  const reward = query.data?.find(({ id }) => id === rewardId);
  if (reward || !rewardId) return <RewardEditor key={rewardId} reward={reward} />;
  return (
    <Screen title="Edit reward">
      <QueryView
        query={query}
        skeleton={<FormSkeleton fields={['line', 'chips', 'line', 'paragraph', 'paragraph']} />}
      >
        {() => (
          <EmptyState
            icon={GiftIcon}
            color="muted"
            title="No such reward"
            message="Go back and pick one from the list."
          />
        )}
      </QueryView>
    </Screen>
  );
}
