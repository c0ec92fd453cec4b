import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radii, spacing } from '../../styles';
import { Column, repeatElement, Row, Skeleton, SkeletonGroup } from '../ui';
import { WordBoard } from './WordBoard';
import { KEY_HEIGHT } from './WordKey';
import { WordStatusLine } from './WordStatusLine';

const KEY_COUNTS = [10, 9, 10];
const KEY_PADDING = 3;

export function WordSkeleton() {
  const insets = useSafeAreaInsets();
  return (
    <SkeletonGroup style={[styles.skeleton, { bottom: insets.bottom + spacing.sm }]}>
      <WordStatusLine errorMessage={undefined} isSubmitting={false} />
      <WordBoard guesses={[]} />
      <Column>
        {KEY_COUNTS.map((keyCount, rowIndex) => (
          <Row key={rowIndex} justify="center">
            {repeatElement(
              keyCount,
              <Column style={styles.key}>
                <Skeleton height={KEY_HEIGHT - 2 * KEY_PADDING} radius={radii.badge} />
              </Column>,
            )}
          </Row>
        ))}
      </Column>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  // The loader scrolls its content, and an absolute position keeps the board within the visible height.
  skeleton: { position: 'absolute', top: 0, left: spacing.gutter, right: spacing.gutter },
  key: { width: '10%', padding: KEY_PADDING },
});
