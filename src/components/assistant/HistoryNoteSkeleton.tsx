import { Skeleton, SkeletonGroup, SkeletonText } from '../ui';

export function HistoryNoteSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={64} width={64} />
      <SkeletonText widths={['75%']} height={32} />
      <SkeletonText widths={['100%', '96%', '100%', '92%', '55%']} height={14} />
    </SkeletonGroup>
  );
}
