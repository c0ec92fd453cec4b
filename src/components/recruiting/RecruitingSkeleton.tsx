import {
  repeatElement,
  Row,
  Skeleton,
  SkeletonCard,
  SkeletonCircle,
  SkeletonGroup,
  SkeletonRow,
  SkeletonStats,
  SkeletonText,
} from '../ui';

export function RecruitingSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonStats />
      {repeatElement(
        3,
        <SkeletonCard>
          <SkeletonRow />
          <Row justify="space-between">
            <Row gap="xs">{repeatElement(5, <SkeletonCircle size={16} />)}</Row>
            <Skeleton height={20} width={80} />
          </Row>
          <SkeletonText widths={['100%', '70%']} />
        </SkeletonCard>,
      )}
    </SkeletonGroup>
  );
}
