import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import {
  Card,
  Column,
  Grid,
  repeatElement,
  Skeleton,
  SkeletonCircle,
  SkeletonFigure,
  SkeletonGroup,
  SkeletonHeading,
  SkeletonRows,
  SkeletonStats,
} from '../ui';

export function ProfileSkeleton() {
  return (
    <SkeletonGroup>
      <Column align="center" gap="md" style={styles.hero}>
        <SkeletonCircle size={96} />
        <Skeleton height={24} width="45%" />
        <Skeleton height={16} width="35%" />
      </Column>
      <SkeletonStats count={2} />
      <SkeletonHeading />
      <SkeletonRows count={2} leading="tile" />
    </SkeletonGroup>
  );
}

export function SportTilesSkeleton() {
  return (
    <SkeletonGroup>
      <Grid columnCount={3}>
        {repeatElement(
          6,
          <Card style={styles.sportTile}>
            <SkeletonFigure size={40} isRound />
          </Card>,
        )}
      </Grid>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  hero: { paddingVertical: spacing.md },
  sportTile: { height: 112, justifyContent: 'center' },
});
