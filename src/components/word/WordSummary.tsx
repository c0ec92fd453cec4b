import { StyleSheet } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import type { WordGame, WordResult } from '../../api/schema';
import type { PlaySession } from '../../hooks/arcade/usePlayMove';
import { durations, spacing } from '../../styles';
import { GuessDistribution, GuessTotals } from '../arcade/GuessStatisticsCards';
import { NextGameCountdown, ResultSummary } from '../arcade/ResultSummary';
import { Column, Row, Text } from '../ui';
import { FinishedBoard } from './FinishedBoard';
import { TileFace } from './TileFace';

const WIN_HEADLINES = ['Hole in one', 'Slam dunk', 'Hat trick', 'Touchdown', 'Clutch', 'Buzzer beater'];

interface WordSummaryProps {
  game: WordGame;
  result: WordResult;
  session: PlaySession;
}

export function WordSummary({ game: { guesses, locksAt }, result, session }: WordSummaryProps) {
  const { solved, word, statistics } = result;
  return (
    <Animated.View entering={FadeIn.duration(durations.long)} style={styles.summary}>
      <Column align="center" gap="sm" style={styles.heading}>
        <Text variant="display" role="heading">
          {solved ? WIN_HEADLINES[guesses.length - 1] : 'Out of tries'}
        </Text>
        <Row gap="xs" accessible aria-label={`The word is ${word}`}>
          {Array.from(word, (letter, index) => (
            <TileFace key={index} letter={letter} state={solved ? 'correct' : undefined} size={50} />
          ))}
        </Row>
        <Text align="center">{result.definition}</Text>
      </Column>
      <Row gap="md" align="stretch">
        <FinishedBoard guesses={guesses} />
        <Column fill>
          <GuessDistribution
            distribution={statistics.distribution}
            todayGuessCount={solved ? guesses.length : undefined}
            color="green"
          />
        </Column>
      </Row>
      <ResultSummary coinsEarned={result.coinsAwarded} session={session} />
      <GuessTotals statistics={statistics} />
      <NextGameCountdown subject="word" startsAt={locksAt} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  heading: { paddingVertical: spacing.xs, paddingHorizontal: spacing.xl },
});
