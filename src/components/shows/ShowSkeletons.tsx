import { SkeletonChatBubbles } from '../chat/ChatPlaceholder';
import { SkeletonLeadCard } from '../news/NewsSkeletons';
import {
  Divider,
  Skeleton,
  SkeletonGroup,
  SkeletonHeading,
  SkeletonHeroGroup,
  SkeletonRows,
  SkeletonText,
} from '../ui';

export function ShowsSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonLeadCard />
      <SkeletonHeading />
      <SkeletonRows count={4} leading="thumbnail" />
    </SkeletonGroup>
  );
}

export function ShowRoomSkeleton() {
  return (
    <SkeletonHeroGroup>
      <SkeletonText widths={['60%']} height={20} />
      <Skeleton height={12} width="45%" />
      <Divider />
      <SkeletonChatBubbles />
    </SkeletonHeroGroup>
  );
}
