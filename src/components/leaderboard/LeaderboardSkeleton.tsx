import { StyleSheet } from 'react-native';
import { Column, Row, Skeleton, SkeletonFigure, SkeletonGroup, SkeletonRows } from '../ui';

const PODIUM_STEP_HEIGHTS = [80, 100, 68];

export function LeaderboardSkeleton() {
  return (
    <SkeletonGroup>
      <Row gap="sm" align="flex-end" style={styles.podium}>
        {PODIUM_STEP_HEIGHTS.map(height => (
          <Column key={height} fill gap="sm">
            <SkeletonFigure size={60} isRound />
            <Skeleton height={height} />
          </Column>
        ))}
      </Row>
      <SkeletonRows trailing="badge" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  podium: { height: 250 },
});
