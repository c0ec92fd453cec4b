import { MinusIcon } from 'phosphor-react-native/src/icons/Minus';
import { StyleSheet } from 'react-native';
import { inputRules } from '../../api/inputRules';
import type { Team } from '../../api/schema';
import { spacing } from '../../styles';
import { Button, Card, IconButton, Row, Text } from '../ui';
import { Crest } from './Crest';

interface ScorePadProps {
  team: Team;
  score: number;
  increments: number[];
  onChange(score: number): void;
}

export function ScorePad({ team, score, increments, onChange }: ScorePadProps) {
  return (
    <Card style={styles.card}>
      <Row gap="sm">
        <Crest team={team} size={24} />
        <Text variant="bodyStrong" numberOfLines={1} style={styles.fill}>
          {team.name}
        </Text>
      </Row>
      <Row>
        <Text
          variant="displayLarge"
          tabular
          aria-label={`${team.name} ${score}`}
          maxFontSizeMultiplier={1.2}
          style={styles.fill}
        >
          {score}
        </Text>
        <IconButton
          icon={MinusIcon}
          label={`Take 1 from ${team.name}`}
          fill="raised"
          disabled={score === 0}
          onPress={() => onChange(score - 1)}
        />
      </Row>
      <Row wrap gap="sm">
        {increments.map(points => (
          <Button
            key={points}
            label={`+${points}`}
            aria-label={`Add ${points} for ${team.name}`}
            variant="secondary"
            disabled={score + points > inputRules.GameStateInput.homeScore.maximum}
            onPress={() => onChange(score + points)}
            style={styles.increment}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, padding: spacing.md, gap: spacing.xs },
  fill: { flex: 1 },
  increment: { flexGrow: 1, flexBasis: '40%' },
});
