import { StyleSheet } from 'react-native';
import { spacing } from '../../styles';
import { Card } from './Card';
import { Column } from './Layout';
import { Text } from './Text';

export interface Stat {
  label: string;
  value: string | number;
}

export function StatGroup({ stats }: { stats: Stat[] }) {
  return (
    <Card style={styles.card}>
      {stats.map(({ label, value }) => (
        <Column key={label} fill align="center" accessible aria-label={`${label}: ${value}`}>
          <Text variant="score" numberOfLines={1} adjustsFontSizeToFit>
            {value}
          </Text>
          <Text variant="caption" color="muted" align="center">
            {label}
          </Text>
        </Column>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingVertical: spacing.md },
});
