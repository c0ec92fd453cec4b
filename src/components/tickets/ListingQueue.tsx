import { TicketIcon } from 'phosphor-react-native/src/icons/Ticket';
import { usePendingListings } from '../../hooks/tickets/useListingReview';
import { EmptyState, OfflineNotice, PagedList } from '../ui';
import { listingListProps } from './listingListProps';
import { PendingListing } from './PendingListing';

/** The listings that await a moderator. It scrolls itself, so use it in a `Screen` with `scrolls={false}`. */
export function ListingQueue() {
  return (
    <>
      <OfflineNotice action="review listings" />
      <PagedList
        {...listingListProps}
        query={usePendingListings()}
        // The key drops a typed reason when the list reuses a cell for another listing.
        renderItem={thread => (
          <>
            {thread.listing && (
              <PendingListing key={thread.id} thread={thread} revision={thread.listing.revision} />
            )}
          </>
        )}
        empty={
          <EmptyState
            icon={TicketIcon}
            color="green"
            title="No listings to review"
            message="New and edited listings wait here for approval."
          />
        }
      />
    </>
  );
}
