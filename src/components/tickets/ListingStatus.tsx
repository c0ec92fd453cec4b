import type { Thread, TicketListing } from '../../api/schema';
import { useProfile } from '../../hooks/profile/useProfile';
import { useMarkListingSold } from '../../hooks/tickets/useListings';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { usePlatform } from '../../platform';
import { Button, Notice } from '../ui';
import { listingStates } from './listingStates';

/** Explains a listing's state, and offers the seller their next step. */
export function ListingStatus({ thread, listing }: { thread: Thread; listing: TicketListing }) {
  const navigation = useAppNavigation();
  const { dialogs } = usePlatform();
  const markSold = useMarkListingSold(thread.id);
  const isSeller = useProfile().id === thread.author?.id;

  async function confirmSale() {
    const isConfirmed = await dialogs.confirm({
      title: 'Mark these tickets as sold?',
      message: 'Your listing leaves the exchange for good.',
      confirmLabel: 'Mark as sold',
    });
    if (isConfirmed) markSold.mutate();
  }

  if (isSeller && listing.state === 'approved') {
    return (
      <Button
        label="Mark as sold"
        variant="secondary"
        icon={listingStates.sold.icon}
        requiresNetwork
        busy={markSold.isPending}
        onPress={confirmSale}
      />
    );
  }
  const { color, icon, explanation } = listingStates[listing.state];
  const editAction = { label: 'Edit', onPress: () => navigation.navigate('EditListing', { thread }) };
  return (
    <Notice
      color={color}
      icon={icon}
      action={isSeller && listing.state === 'rejected' ? editAction : undefined}
    >
      {listing.rejectionReason ? `${explanation} ${listing.rejectionReason}` : explanation}
    </Notice>
  );
}
