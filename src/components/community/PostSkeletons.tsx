import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import {
  Column,
  repeatElement,
  Row,
  Skeleton,
  SkeletonChips,
  SkeletonCircle,
  SkeletonGroup,
  SkeletonHeading,
  SkeletonRow,
  SkeletonRows,
  SkeletonText,
} from '../ui';

export function SkeletonPosts({ count }: { count: number }) {
  return repeatElement(
    count,
    <Row gap="md" align="flex-start" style={styles.post}>
      <SkeletonCircle size={32} />
      <Column fill gap="sm">
        <SkeletonText widths={['40%', '95%', '70%']} />
        <Skeleton height={26} width={104} />
      </Column>
    </Row>,
  );
}

export function PostListSkeleton({ count = 6 }: { count?: number }) {
  return (
    <SkeletonGroup>
      <SkeletonPosts count={count} />
    </SkeletonGroup>
  );
}

export function ThreadSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonRow />
      <SkeletonText widths={['80%']} height={22} />
      <SkeletonText widths={['100%', '95%', '55%']} />
      <SkeletonChips />
      <SkeletonHeading />
      <SkeletonPosts count={4} />
    </SkeletonGroup>
  );
}

export function BoardsSkeleton() {
  return (
    <SkeletonGroup>
      <SkeletonRows count={5} leading="tile" />
      <SkeletonHeading />
      <SkeletonRows count={5} leading="tile" />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  post: { paddingVertical: spacing.sm },
});
