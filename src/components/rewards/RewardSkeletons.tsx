import {
  Divider,
  Grid,
  repeatElement,
  Skeleton,
  SkeletonButtons,
  SkeletonCard,
  SkeletonCoverCard,
  SkeletonFigure,
  SkeletonGroup,
  SkeletonRow,
  SkeletonRows,
  SkeletonText,
} from '../ui';

export function CatalogSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonCard>
        <SkeletonRow leading="none" trailing="badge" />
        <Skeleton height={6} />
      </SkeletonCard>
      <Grid columnCount={2}>
        {repeatElement(
          4,
          <SkeletonCoverCard coverHeight={112}>
            <SkeletonText widths={['80%', '45%']} />
            <SkeletonButtons count={1} />
          </SkeletonCoverCard>,
        )}
      </Grid>
    </SkeletonGroup>
  );
}

export function RedemptionSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonCoverCard coverHeight={170}>
        <SkeletonRow leading="none" trailing="badge" />
        <Divider />
        <SkeletonFigure size={44} />
      </SkeletonCoverCard>
      <SkeletonRows count={3} />
    </SkeletonGroup>
  );
}
