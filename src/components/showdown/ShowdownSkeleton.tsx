import { radii } from '../../styles';
import {
  Column,
  Skeleton,
  SkeletonCard,
  SkeletonColumns,
  SkeletonFigure,
  SkeletonGroup,
  SkeletonHeading,
  SkeletonRows,
} from '../ui';

export function ShowdownSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonCard>
        <SkeletonColumns count={2}>
          <Column gap="lg">
            <SkeletonFigure size={64} isRound />
            <SkeletonFigure size={36} />
          </Column>
        </SkeletonColumns>
        <Column align="center">
          <Skeleton height={30} width="50%" radius={radii.round} />
        </Column>
      </SkeletonCard>
      <SkeletonHeading />
      <SkeletonRows count={4} trailing="badge" />
    </SkeletonGroup>
  );
}
