import { SkeletonOptions } from '../arcade/ArcadeSkeletons';
import {
  SkeletonCard,
  SkeletonChips,
  SkeletonGroup,
  SkeletonHeading,
  SkeletonRow,
  SkeletonStats,
} from '../ui';

export function PredictionsSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonStats count={4} />
      <SkeletonChips />
      <SkeletonHeading />
      <SkeletonCard>
        <SkeletonRow leading="none" trailing="badge" />
        <SkeletonOptions raised />
      </SkeletonCard>
    </SkeletonGroup>
  );
}
