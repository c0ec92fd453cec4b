import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Team } from '../../api/schema';
import { applyOpacity, spacing, useTheme } from '../../styles';
import { Row, Text } from '../ui';
import { Crest } from './Crest';

interface TeamTableRowProps {
  position: number;
  team: Team;
  isHighlighted: boolean;
  /** What VoiceOver reads in place of `children`. */
  description: string;
  children: ReactNode;
}

/** A row of a poll or of the standings. Place it in a `RowGroup`. */
export function TeamTableRow({ position, team, isHighlighted, description, children }: TeamTableRowProps) {
  const backgroundColor = applyOpacity(team.color, useTheme().isDark ? 0.2 : 0.1);
  return (
    <Row
      gap="md"
      accessible
      aria-label={`${position}. ${team.name}, ${description}`}
      style={[styles.row, isHighlighted && { backgroundColor }]}
    >
      <Text
        variant="scoreSmall"
        color={isHighlighted ? 'text' : 'muted'}
        align="center"
        tabular
        style={styles.position}
      >
        {position}
      </Text>
      <Crest team={team} />
      <Text variant={isHighlighted ? 'bodyStrong' : 'body'} numberOfLines={2} style={styles.name}>
        {team.name}
      </Text>
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    marginHorizontal: -spacing.lg,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  position: { minWidth: 26 },
  name: { flex: 1 },
});
