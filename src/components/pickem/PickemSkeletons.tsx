import {
  Card,
  repeatElement,
  Row,
  Skeleton,
  SkeletonCard,
  SkeletonColumns,
  SkeletonFigure,
  SkeletonGroup,
  SkeletonHeading,
  SkeletonRow,
  SkeletonStats,
} from '../ui';

function SkeletonMatchups() {
  return repeatElement(
    4,
    <SkeletonCard>
      <Row justify="space-between">
        <Skeleton height={10} width="35%" />
        <Skeleton height={20} width={72} />
      </Row>
      <SkeletonColumns count={2}>
        <Card raised>
          <SkeletonFigure size={48} isRound />
        </Card>
      </SkeletonColumns>
    </SkeletonCard>,
  );
}

export function WeekSlateSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={14} width="35%" />
      <Skeleton height={6} />
      <SkeletonMatchups />
    </SkeletonGroup>
  );
}

export function PastWeekSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonStats count={4} />
      <SkeletonMatchups />
    </SkeletonGroup>
  );
}

export function SeasonResultsSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonHeading />
      <SkeletonStats count={4} />
      <SkeletonHeading />
      {repeatElement(
        3,
        <SkeletonCard>
          <SkeletonRow leading="none" trailing="badge" />
          <Skeleton height={6} />
        </SkeletonCard>,
      )}
    </SkeletonGroup>
  );
}
