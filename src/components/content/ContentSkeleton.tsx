import {
  SkeletonCard,
  SkeletonChips,
  SkeletonCircle,
  SkeletonColumns,
  SkeletonGroup,
  SkeletonHeading,
  SkeletonRows,
  SkeletonText,
} from '../ui';

export function ContentSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonHeading />
      <SkeletonColumns count={3}>
        <SkeletonCard>
          <SkeletonCircle size={28} />
          <SkeletonText widths={['80%']} />
          <SkeletonText widths={['55%']} height={32} />
        </SkeletonCard>
      </SkeletonColumns>
      <SkeletonRows count={2} leading="tile" />
      <SkeletonHeading />
      <SkeletonChips />
      <SkeletonRows count={3} leading="tile" />
    </SkeletonGroup>
  );
}
