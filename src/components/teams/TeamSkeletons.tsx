import { StyleSheet } from 'react-native';
import { radii } from '../../styles';
import {
  Card,
  Column,
  repeatElement,
  Row,
  Skeleton,
  SkeletonCard,
  SkeletonChips,
  SkeletonGroup,
  SkeletonRows,
  SkeletonSegments,
  SkeletonStats,
  SkeletonText,
} from '../ui';

const BAR_HEIGHTS = [48, 112, 88];

export function TeamsSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonChips />
      <SkeletonSegments />
      <SkeletonRows leading="tile" />
    </SkeletonGroup>
  );
}

export function PlayerSkeleton() {
  return (
    <SkeletonGroup>
      <Column justify="flex-end" gap="md" style={styles.hero}>
        <Skeleton height={10} width="50%" />
        <SkeletonText widths={['42%', '58%']} height={38} />
      </Column>
      <SkeletonStats />
      <SkeletonChips />
      <Card>
        <Row align="flex-end" justify="space-around">
          {BAR_HEIGHTS.map(height => (
            <Column key={height} align="center" gap="sm">
              <Skeleton height={height} width={52} radius={radii.badge} />
              <Skeleton height={10} width={32} />
            </Column>
          ))}
        </Row>
      </Card>
      <SkeletonCard>
        {repeatElement(
          4,
          <Row justify="space-between" style={styles.tableRow}>
            {repeatElement(5, <Skeleton height={12} width={36} />)}
          </Row>,
        )}
      </SkeletonCard>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  hero: { height: 150 },
  tableRow: { height: 26 },
});
