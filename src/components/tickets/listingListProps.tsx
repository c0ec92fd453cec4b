import type { Thread } from '../../api/schema';
import { SkeletonBlocks } from '../ui';

/** The `PagedList` props that every list of listings shares. */
export const listingListProps = {
  appearance: 'spaced',
  getKey: (thread: Thread) => thread.id,
  skeleton: <SkeletonBlocks heights={[190, 190]} />,
} as const;
