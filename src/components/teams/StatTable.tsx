import { ScrollView, StyleSheet } from 'react-native';
import type { PlayerStatTable } from '../../api/schema';
import { spacing } from '../../styles';
import { Card, Column, Divider, Text } from '../ui';

interface StatColumnProps {
  heading: string;
  /** Oldest season first. */
  cells: string[];
  align: 'left' | 'right';
}

function StatColumn({ heading, cells, align }: StatColumnProps) {
  const cellStyle = [styles.cell, align === 'right' && styles.numericCell];
  return (
    <Column style={styles.stretched}>
      <Text variant="overline" color="muted" align={align} style={cellStyle}>
        {heading}
      </Text>
      {[...cells].reverse().map((text, index) => (
        <Column key={index}>
          <Divider />
          <Text align={align} tabular={align === 'right'} style={cellStyle}>
            {text}
          </Text>
        </Column>
      ))}
    </Column>
  );
}

function describeTable({ category, seasons, statistics }: PlayerStatTable): string {
  const rows = seasons.map((season, index) => {
    const cells = statistics.map(({ label, values }) => `${label} ${values[index]?.text}`);
    return `${season}: ${cells.join(', ')}`;
  });
  return [category, ...rows.reverse()].join('. ');
}

/** Laid out by column, so that each is as wide as its text needs. VoiceOver reads it by row. */
export function StatTable({ table }: { table: PlayerStatTable }) {
  return (
    <Column accessible role="summary" aria-label={describeTable(table)}>
      <Card style={styles.card}>
        <ScrollView horizontal alwaysBounceHorizontal={false} contentContainerStyle={styles.stretched}>
          <StatColumn heading="Season" cells={table.seasons} align="left" />
          {table.statistics.map(({ id, abbreviation, values }) => (
            <StatColumn
              key={id}
              heading={abbreviation}
              cells={values.map(({ text }) => text)}
              align="right"
            />
          ))}
        </ScrollView>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
  stretched: { flexGrow: 1 },
  cell: { paddingVertical: spacing.md },
  numericCell: { paddingLeft: spacing.md },
});
