import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { inputRules } from '../../api/inputRules';
import type { Thread } from '../../api/schema';
import { useListingReview } from '../../hooks/tickets/useListingReview';
import { PostBody } from '../community/PostBody';
import { PostByline } from '../community/PostByline';
import { MuteButton } from '../moderation/MuteButton';
import { UserAvatar } from '../profile/UserAvatar';
import { Button, FormTextField, Row } from '../ui';
import { TicketCard } from './TicketCard';

export function PendingListing({ thread, revision }: { thread: Thread; revision: number }) {
  const { approval, rejection } = useListingReview(thread.id, revision);
  const [isRejecting, setIsRejecting] = useState(false);
  const { control, handleSubmit } = useForm({ defaultValues: { reason: '' } });
  const rejectListing = handleSubmit(({ reason }) => rejection.mutate(reason));
  const isBusy = approval.isPending || rejection.isPending;

  return (
    <TicketCard thread={thread} hidesState>
      <Row gap="md">
        <UserAvatar user={thread.author} size={24} />
        <PostByline author={thread.author} timestamp={thread.editedAt ?? thread.createdAt} />
      </Row>
      <PostBody post={thread} />
      {isRejecting && (
        <FormTextField
          control={control}
          name="reason"
          label="Reason"
          placeholder="Priced above face value"
          hint="The seller sees this."
          rule={inputRules.TicketRejectionInput.reason}
          autoFocus
          returnKeyType="send"
          onSubmitEditing={() => rejectListing()}
        />
      )}
      <Row gap="sm" wrap>
        {!isRejecting && <MuteButton user={thread.author} style={styles.action} />}
        <Button
          label={isRejecting ? 'Cancel' : 'Reject'}
          variant={isRejecting ? 'secondary' : 'danger'}
          size="small"
          requiresNetwork={!isRejecting}
          disabled={isBusy}
          onPress={() => setIsRejecting(!isRejecting)}
          style={styles.action}
        />
        <Button
          label={isRejecting ? 'Reject listing' : 'Approve'}
          size="small"
          requiresNetwork
          busy={isBusy}
          onPress={isRejecting ? rejectListing : approval.mutate}
          style={styles.action}
        />
      </Row>
    </TicketCard>
  );
}

const styles = StyleSheet.create({
  action: { flexGrow: 1 },
});
