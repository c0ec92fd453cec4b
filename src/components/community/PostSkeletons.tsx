import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../styles';
import { Column, Row, Skeleton } from '../ui';

export function PostSkeletons({ count = 5 }: { count?: number }) {
  return (
    <Column gap="xl" accessible aria-label="Loading" style={styles.list}>
      {Array.from({ length: count }, (_, index) => (
        <Row key={index} gap="md" align="flex-start">
          <Skeleton height={32} width={32} radius={radii.round} />
          <Column fill gap="sm">
            <Skeleton height={14} width="40%" />
            <Skeleton height={12} width="95%" />
            <Skeleton height={12} width="70%" />
            <Skeleton height={26} width={104} />
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, overflow: 'hidden', paddingTop: spacing.sm },
});
