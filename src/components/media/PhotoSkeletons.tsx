import { radii } from '../../styles';
import { Column, Row, Skeleton, SkeletonGroup, SkeletonRow } from '../ui';

const COLUMN_PHOTO_HEIGHTS = [
  [170, 220, 130, 170],
  [220, 130, 170, 220],
];

export function GallerySkeleton() {
  return (
    <SkeletonGroup>
      <Row gap="sm" align="flex-start">
        {COLUMN_PHOTO_HEIGHTS.map((heights, columnIndex) => (
          <Column key={columnIndex} fill gap="sm">
            {heights.map((height, index) => (
              <Skeleton key={index} height={height} radius={radii.card} />
            ))}
          </Column>
        ))}
      </Row>
    </SkeletonGroup>
  );
}

export function PhotoSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={420} radius={radii.card} />
      <SkeletonRow />
    </SkeletonGroup>
  );
}
