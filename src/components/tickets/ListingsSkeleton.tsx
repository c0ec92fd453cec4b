import { radii } from '../../styles';
import {
  Column,
  Divider,
  repeatElement,
  Row,
  Skeleton,
  SkeletonCard,
  SkeletonGroup,
  SkeletonRow,
} from '../ui';

export function ListingsSkeleton() {
  return (
    <SkeletonGroup>
      {repeatElement(
        3,
        <SkeletonCard>
          <SkeletonRow leading="tile" trailing="badge" />
          <Divider />
          <Row gap="xl">
            {repeatElement(
              3,
              <Column gap="sm">
                <Skeleton height={10} width={56} />
                <Skeleton height={24} width={44} radius={radii.badge} />
              </Column>,
            )}
          </Row>
          <Skeleton height={12} width="45%" />
        </SkeletonCard>,
      )}
    </SkeletonGroup>
  );
}
