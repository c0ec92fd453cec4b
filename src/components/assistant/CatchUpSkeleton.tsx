import { radii } from '../../styles';
import { Column, Row, Skeleton } from '../ui';

const LINE_WIDTHS = ['92%', '76%', '86%', '68%', '82%'] as const;

export function CatchUpSkeleton() {
  return (
    <Column gap="lg" accessible aria-label="Loading">
      <Skeleton height={12} width="45%" />
      {LINE_WIDTHS.map(width => (
        <Row key={width} gap="md">
          <Skeleton height={36} width={36} radius={radii.tile} />
          <Column fill gap="sm">
            <Skeleton height={14} width={width} />
            <Skeleton height={10} width="28%" />
          </Column>
        </Row>
      ))}
    </Column>
  );
}
