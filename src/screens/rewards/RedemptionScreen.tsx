import { ChatTextIcon } from 'phosphor-react-native/src/icons/ChatText';
import type { Redemption } from '../../api/schema';
import { PermissionOffer } from '../../components/push/PermissionCard';
import { RedemptionTicket } from '../../components/rewards/RedemptionTicket';
import { RedemptionTimeline } from '../../components/rewards/RedemptionTimeline';
import { RedemptionSkeleton } from '../../components/rewards/RewardSkeletons';
import { Button, Notice, OfflineNotice, QueryView, Screen, Text } from '../../components/ui';
import { useCancelRedemption, useRedemption } from '../../hooks/rewards/useRedemptions';
import type { ScreenProps } from '../../navigation/types';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { isWithdrawn } from '../../utils/errors';

function RedemptionAction({ redemption }: { redemption: Redemption }) {
  const navigation = useAppNavigation();
  const cancelRedemption = useCancelRedemption();
  if (redemption.state !== 'requested') {
    return (
      <Button
        label="View coin history"
        variant="secondary"
        onPress={() => navigation.navigate('CoinHistory')}
      />
    );
  }
  return (
    <>
      <OfflineNotice action="cancel" />
      <Button
        label="Cancel request"
        variant="danger"
        requiresNetwork
        busy={cancelRedemption.isPending}
        onPress={() => cancelRedemption.mutate(redemption)}
      />
    </>
  );
}

export function RedemptionScreen({ route }: ScreenProps<'Redemption'>) {
  const query = useRedemption(route.params.redemptionId);
  return (
    <Screen
      title="Your reward"
      onRefresh={query.refetch}
      footer={query.data && !isWithdrawn(query.error) && <RedemptionAction redemption={query.data} />}
    >
      <QueryView query={query} skeleton={<RedemptionSkeleton />}>
        {redemption => (
          <>
            <RedemptionTicket redemption={redemption} />
            {redemption.moderatorNote ? (
              <Notice icon={ChatTextIcon} color={redemption.state === 'rejected' ? 'danger' : 'success'}>
                <Text variant="captionStrong">Moderator's note: </Text>
                {redemption.moderatorNote}
              </Notice>
            ) : null}
            {redemption.state === 'requested' && (
              <PermissionOffer benefit="Hear as soon as your claim code is ready." />
            )}
            <RedemptionTimeline redemption={redemption} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
