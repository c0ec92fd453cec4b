import { radii } from '../../styles';
import { Skeleton, SkeletonCard, SkeletonColumns, SkeletonGroup } from '../ui';

export function PlansSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonColumns count={2}>
        <SkeletonCard>
          <Skeleton height={14} width="45%" />
          <Skeleton height={32} width="70%" radius={radii.badge} />
          <Skeleton height={11} width="40%" />
        </SkeletonCard>
      </SkeletonColumns>
    </SkeletonGroup>
  );
}
