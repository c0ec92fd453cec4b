import { Column, Row, Skeleton, SkeletonGroup } from '../ui';

const LINE_WIDTHS = ['92%', '76%', '86%', '68%', '82%'] as const;

export function CatchUpSkeleton() {
  return (
    <SkeletonGroup>
      <Skeleton height={12} width="45%" />
      {LINE_WIDTHS.map(width => (
        <Row key={width} gap="md">
          <Skeleton height={36} width={36} />
          <Column fill gap="sm">
            <Skeleton height={14} width={width} />
            <Skeleton height={10} width="28%" />
          </Column>
        </Row>
      ))}
    </SkeletonGroup>
  );
}
