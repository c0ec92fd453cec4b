import { StyleSheet } from 'react-native';
import type { PlayerDetail } from '../../api/schema';
import { spacing } from '../../styles';
import { Row, RowGroup, SectionHeader, Text } from '../ui';
import { formatHeight } from './playerText';

export function PlayerBio({ detail }: { detail: PlayerDetail }) {
  const { heightInches, weightPounds, hometown } = detail.player;
  const facts = [
    { label: detail.onRoster ? 'Team' : 'Former team', value: detail.sportName },
    { label: 'Height', value: heightInches && formatHeight(heightInches) },
    { label: 'Weight', value: weightPounds && `${weightPounds} lb` },
    { label: 'Hometown', value: hometown },
  ].filter(({ value }) => value);

  return (
    <>
      <SectionHeader title="Bio" />
      <RowGroup>
        {detail.bio !== '' && <Text style={styles.row}>{detail.bio}</Text>}
        {facts.map(({ label, value }) => (
          <Row key={label} gap="lg" accessible aria-label={`${label}: ${value}`} style={styles.row}>
            <Text color="muted">{label}</Text>
            <Text variant="bodyStrong" align="right" style={styles.value}>
              {value}
            </Text>
          </Row>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  value: { flex: 1 },
});
