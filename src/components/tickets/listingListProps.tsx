import type { Thread } from '../../api/schema';
import { ListingsSkeleton } from './ListingsSkeleton';

/** The `PagedList` props that every list of listings shares. */
export const listingListProps = {
  appearance: 'spaced',
  getKey: (thread: Thread) => thread.id,
  skeleton: <ListingsSkeleton />,
} as const;
