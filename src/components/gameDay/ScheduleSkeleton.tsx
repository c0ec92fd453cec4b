import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { radii, spacing } from '../../styles';
import { Column, Row, RowGroup, Skeleton } from '../ui';

const SECTION_ROW_COUNTS = [2, 3];

function GameRowSkeleton() {
  return (
    <Row gap="sm" justify="center" style={styles.row}>
      <Skeleton height={12} width="20%" />
      <Skeleton height={26} width={26} radius={radii.round} />
      <Column align="center" gap="sm" style={styles.score}>
        <Skeleton height={16} width={56} />
        <Skeleton height={10} width={40} />
      </Column>
      <Skeleton height={26} width={26} radius={radii.round} />
      <Skeleton height={12} width="20%" />
    </Row>
  );
}

export function ScheduleSkeleton() {
  return (
    <Column gap="md" accessible aria-label="Loading">
      {SECTION_ROW_COUNTS.map(rowCount => (
        <Fragment key={rowCount}>
          <Skeleton height={24} width="30%" />
          <RowGroup>
            {Array.from({ length: rowCount }, (_, index) => (
              <GameRowSkeleton key={index} />
            ))}
          </RowGroup>
        </Fragment>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { height: 62 },
  score: { paddingHorizontal: spacing.md },
});
