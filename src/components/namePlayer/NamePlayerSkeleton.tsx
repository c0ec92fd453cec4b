import { StyleSheet } from 'react-native';
import { Jersey } from '../../assets/art/Jersey';
import { radii } from '../../styles';
import { Column, repeatElement, Row, RowGroup, Skeleton, SkeletonGroup } from '../ui';

export function NamePlayerSkeleton() {
  return (
    <SkeletonGroup>
      <Column align="center">
        <Jersey text="" height={160} />
      </Column>
      <RowGroup>
        {repeatElement(
          5,
          <Row justify="space-between" style={styles.clue}>
            <Skeleton height={12} width="25%" />
            <Skeleton height={12} width="30%" />
          </Row>,
        )}
      </RowGroup>
      <Skeleton height={12} width="30%" />
      <Skeleton height={50} radius={radii.control} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  clue: { height: 39 },
});
