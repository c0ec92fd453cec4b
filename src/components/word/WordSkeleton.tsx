import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { Column, Skeleton } from '../ui';
import { WordBoard } from './WordBoard';
import { KEY_HEIGHT } from './WordKey';
import { WordStatusLine } from './WordStatusLine';

export function WordSkeleton() {
  return (
    <Column gap="md" accessible aria-label="Loading" style={styles.skeleton}>
      <WordStatusLine errorMessage={undefined} isSubmitting={false} />
      <WordBoard guesses={[]} />
      <Skeleton height={3 * KEY_HEIGHT} />
    </Column>
  );
}

const styles = StyleSheet.create({
  // The loader scrolls its content, and an absolute position keeps the board within the visible height.
  skeleton: { position: 'absolute', top: 0, bottom: spacing.sm, left: spacing.gutter, right: spacing.gutter },
});
