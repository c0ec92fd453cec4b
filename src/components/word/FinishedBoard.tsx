import { StyleSheet } from 'react-native';
import type { WordGuess } from '../../api/schema';
import { spacing } from '../../styles';
import { describeGuess, MAX_GUESS_COUNT, WORD_LENGTH } from '../../utils/wordRules';
import { DISTRIBUTION_ROW_HEIGHT } from '../arcade/GuessStatisticsCards';
import { Card, Row, Text } from '../ui';
import { TileFace } from './TileFace';

/** A miniature of the board, whose rows line up with the bars of the guess distribution. */
export function FinishedBoard({ guesses }: { guesses: WordGuess[] }) {
  return (
    <Card style={styles.card}>
      <Text variant="overline" color="muted" role="heading">
        Today
      </Text>
      {Array.from({ length: MAX_GUESS_COUNT }, (_row, rowIndex) => {
        const guess = guesses[rowIndex];
        return (
          <Row
            key={rowIndex}
            gap="xs"
            accessible={guess !== undefined}
            aria-label={guess && `${guess.word}: ${describeGuess(guess)}`}
          >
            {Array.from({ length: WORD_LENGTH }, (_column, columnIndex) => (
              <TileFace
                key={columnIndex}
                letter={guess?.word.charAt(columnIndex) ?? ''}
                state={guess?.states[columnIndex]}
                size={DISTRIBUTION_ROW_HEIGHT}
              />
            ))}
          </Row>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
});
