import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { SkeletonPosts } from '../community/PostSkeletons';
import {
  Card,
  Column,
  repeatElement,
  Row,
  RowGroup,
  Skeleton,
  SkeletonButtons,
  SkeletonCard,
  SkeletonChips,
  SkeletonCircle,
  SkeletonColumns,
  SkeletonFigure,
  SkeletonGroup,
  SkeletonHeading,
  SkeletonRows,
  SkeletonSegments,
  SkeletonStats,
  SkeletonText,
} from '../ui';

function SkeletonGameRow() {
  return (
    <Row gap="sm" justify="center" style={styles.gameRow}>
      <Skeleton height={12} width="20%" />
      <SkeletonCircle size={26} />
      <Column style={styles.score}>
        <SkeletonFigure size={18} />
      </Column>
      <SkeletonCircle size={26} />
      <Skeleton height={12} width="20%" />
    </Row>
  );
}

export function SkeletonScoreboard() {
  return (
    <Row justify="space-around" style={styles.scoreboard}>
      <SkeletonFigure size={62} isRound />
      <SkeletonFigure size={56} />
      <SkeletonFigure size={62} isRound />
    </Row>
  );
}

export function ScheduleSkeleton() {
  return (
    <SkeletonGroup>
      {[2, 3, 2].map((rowCount, index) => (
        <Column key={index} gap="md">
          <SkeletonHeading />
          <RowGroup>{repeatElement(rowCount, <SkeletonGameRow />)}</RowGroup>
        </Column>
      ))}
    </SkeletonGroup>
  );
}

export function GameListSkeleton() {
  return (
    <SkeletonGroup>
      <RowGroup>{repeatElement(10, <SkeletonGameRow />)}</RowGroup>
    </SkeletonGroup>
  );
}

export function FollowedGamesSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonRows count={1} leading="tile" />
      <SkeletonHeading />
      {repeatElement(
        3,
        <RowGroup>
          <SkeletonGameRow />
          <Row justify="space-between" style={styles.gameRow}>
            <Skeleton height={10} width="45%" />
            <Skeleton height={36} width={84} />
          </Row>
        </RowGroup>,
      )}
    </SkeletonGroup>
  );
}

export function GameSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonScoreboard />
      <SkeletonRows count={2} leading="none" trailing="switch" />
      <SkeletonSegments />
      <SkeletonPosts count={3} />
    </SkeletonGroup>
  );
}

export function WeatherSkeleton() {
  return (
    <SkeletonGroup>
      <Card>
        <Row justify="space-between">
          <Column gap="md">
            <Skeleton height={10} width={120} />
            <Skeleton height={52} width={104} />
            <Skeleton height={14} width={88} />
          </Column>
          <SkeletonCircle size={84} />
        </Row>
      </Card>
      <SkeletonStats />
    </SkeletonGroup>
  );
}

export function ScorekeepingSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonRows count={1} />
      <SkeletonChips />
      <SkeletonColumns count={2}>
        <SkeletonCard>
          <SkeletonText widths={['65%']} height={16} />
          <Skeleton height={40} width={48} />
          {repeatElement(2, <SkeletonButtons count={2} />)}
        </SkeletonCard>
      </SkeletonColumns>
      <SkeletonChips />
      <SkeletonButtons count={2} />
      <SkeletonSegments />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  gameRow: { height: 62 },
  score: { paddingHorizontal: spacing.md },
  scoreboard: { height: 104 },
});
