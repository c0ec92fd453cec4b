import { StyleSheet } from 'react-native';
import type { Redemption, RedemptionQueueItem, RedemptionRequester } from '../../api/schema';
import { useProfile } from '../../hooks/profile/useProfile';
import { useFulfillRedemption, type ReviewDecision } from '../../hooks/rewards/useRedemptionQueue';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { spacing } from '../../styles';
import { errorMessages } from '../../utils/errorMessages';
import { formatDate } from '../../utils/time';
import { MuteButton } from '../moderation/MuteButton';
import { Button, Card, Column, Divider, Notice, Row } from '../ui';
import { ClaimCode } from './ClaimCode';
import { RedemptionRow } from './RedemptionRow';
import { RequesterSummary } from './RequesterSummary';

function ReviewActions({
  redemption,
  requester,
}: {
  redemption: Redemption;
  requester: RedemptionRequester;
}) {
  const navigation = useAppNavigation();
  const fulfillRedemption = useFulfillRedemption();
  const isOwn = useProfile().id === requester.user.id;
  if (isOwn) return <Notice color="blue">{errorMessages.own_redemption}</Notice>;

  const openReview = (decision: ReviewDecision) =>
    navigation.navigate('ReviewRedemption', { redemption, handle: requester.user.handle, decision });
  const isRequested = redemption.state === 'requested';
  const isApprovalBlocked = isRequested && requester.coins < 0;
  const buttonProps = { size: 'small', requiresNetwork: true, style: styles.action } as const;
  return (
    <>
      {isApprovalBlocked && <Notice>{errorMessages.balance_negative}</Notice>}
      <Row gap="sm" wrap>
        <MuteButton user={requester.user} style={styles.action} />
        <Button {...buttonProps} label="Reject" variant="danger" onPress={() => openReview('reject')} />
        {isRequested ? (
          <Button
            {...buttonProps}
            label="Approve"
            disabled={isApprovalBlocked}
            onPress={() => openReview('approve')}
          />
        ) : (
          <Button
            {...buttonProps}
            label="Mark fulfilled"
            busy={fulfillRedemption.isPending}
            onPress={() => fulfillRedemption.mutate(redemption)}
          />
        )}
      </Row>
    </>
  );
}

export function RedemptionQueueCard({ item: { redemption, requester } }: { item: RedemptionQueueItem }) {
  const { id, state, claimCode, closedAt } = redemption;
  return (
    <Card style={styles.card}>
      <RedemptionRow redemption={redemption} />
      <Column gap="md">
        <Divider />
        <RequesterSummary requester={requester} />
        {claimCode ? (
          <Card raised style={styles.claimCode}>
            <ClaimCode code={claimCode} variant="score" />
          </Card>
        ) : null}
        {closedAt ? (
          <Notice color="danger">
            This code no longer works. It was {state} on {formatDate(closedAt, 'monthDayTime')}.
          </Notice>
        ) : (
          // The key keeps a recycled cell from inheriting another redemption's pending mutation.
          requester && <ReviewActions key={id} redemption={redemption} requester={requester} />
        )}
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs },
  claimCode: { paddingVertical: spacing.sm },
  action: { flexGrow: 1 },
});
