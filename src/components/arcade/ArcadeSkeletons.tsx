import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../styles';
import {
  Card,
  Column,
  repeatElement,
  Row,
  Skeleton,
  SkeletonCard,
  SkeletonCircle,
  SkeletonColumns,
  SkeletonGroup,
  SkeletonHeading,
  SkeletonRow,
  SkeletonRows,
  SkeletonStats,
  SkeletonText,
} from '../ui';

/** The answers of a trivia question, a poll or a prediction. */
export function SkeletonOptions({ raised }: { raised?: boolean }) {
  return (['45%', '30%', '55%', '38%'] as const).map(width => (
    <Card key={width} raised={raised} style={styles.option}>
      <Skeleton height={14} width={width} />
    </Card>
  ));
}

function SkeletonStreakCard() {
  return (
    <SkeletonCard>
      <SkeletonRow leading="tile" />
      <Row justify="space-between" style={styles.streakDays}>
        {repeatElement(7, <SkeletonCircle size={32} />)}
      </Row>
    </SkeletonCard>
  );
}

function SkeletonGameTiles() {
  return (
    <SkeletonColumns count={2}>
      <Card style={styles.gameTile}>
        <Skeleton height={20} width={56} />
        <SkeletonText widths={['75%', '50%']} />
      </Card>
    </SkeletonColumns>
  );
}

export function ArcadeSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonStreakCard />
      <SkeletonColumns count={2}>
        <SkeletonRows count={1} leading="tile" />
      </SkeletonColumns>
      <SkeletonHeading />
      {repeatElement(2, <SkeletonGameTiles />)}
      <SkeletonHeading />
      <SkeletonGameTiles />
    </SkeletonGroup>
  );
}

export function QuestionSkeleton({ stepCount }: { stepCount?: number }) {
  return (
    <SkeletonGroup>
      {stepCount !== undefined && (
        <SkeletonColumns count={stepCount}>
          <Skeleton height={6} />
        </SkeletonColumns>
      )}
      <Column gap="md" style={styles.question}>
        {stepCount !== undefined && <Skeleton height={10} width="40%" />}
        <SkeletonText widths={['95%', '60%']} height={22} />
      </Column>
      <SkeletonOptions />
    </SkeletonGroup>
  );
}

export function StreakSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonStreakCard />
      <SkeletonStats />
      <SkeletonHeading />
      <SkeletonCard>
        {repeatElement(
          5,
          <Row justify="space-between">{repeatElement(7, <SkeletonCircle size={32} />)}</Row>,
        )}
      </SkeletonCard>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  option: { height: 56, justifyContent: 'center', borderRadius: radii.control },
  streakDays: { paddingVertical: spacing.sm },
  gameTile: { height: 110, justifyContent: 'space-between', padding: spacing.md },
  question: { paddingVertical: spacing.sm },
});
