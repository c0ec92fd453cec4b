import { LockSimpleIcon } from 'phosphor-react-native/src/icons/LockSimple';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInRight } from 'react-native-reanimated';
import type { NamePlayerClue } from '../../api/schema';
import { durations, spacing } from '../../styles';
import { Icon, Row, RowGroup, Text } from '../ui';

function ClueRow({ label, value }: NamePlayerClue) {
  const [wasLockedAtMount] = useState(value === undefined);
  return (
    <Row
      gap="md"
      justify="space-between"
      accessible
      aria-label={`${label}: ${value ?? 'locked'}`}
      style={styles.row}
    >
      <Text color="muted">{label}</Text>
      {value === undefined ? (
        <Icon source={LockSimpleIcon} size={16} color="muted" weight="fill" />
      ) : (
        <Animated.View
          entering={wasLockedAtMount ? FadeInRight.duration(durations.long) : undefined}
          style={styles.value}
        >
          <Text variant="bodyStrong" color={wasLockedAtMount ? 'orange' : 'text'} align="right">
            {value}
          </Text>
        </Animated.View>
      )}
    </Row>
  );
}

/** A clue that unlocks while the card is on screen slides in and is highlighted. */
export function ClueCard({ clues }: { clues: NamePlayerClue[] }) {
  return (
    <RowGroup>
      {clues.map(clue => (
        <ClueRow key={clue.label} {...clue} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 39, paddingVertical: spacing.sm },
  value: { flex: 1 },
});
