import { StyleSheet, View } from 'react-native';
import type { TriviaGame } from '../../api/schema';
import type { PlaySession } from '../../hooks/arcade/usePlayMove';
import { sizes, spacing } from '../../styles';
import { formatDate } from '../../utils/time';
import { AnswerMark } from '../arcade/AnswerMark';
import { Confetti } from '../arcade/Confetti';
import { NextGameCountdown, ResultSummary } from '../arcade/ResultSummary';
import { Column, Row, StatGroup, Text, Touchable } from '../ui';
import { ScoreRing } from './ScoreRing';

const HEADLINES_BY_SCORE = [
  'Tough day',
  'On the board',
  'Warming up',
  'Winning record',
  'Nearly perfect',
  'Perfect game',
];

export function listVerdicts(game: TriviaGame): (boolean | undefined)[] {
  return game.questions.map(({ result }) => result && result.coinsAwarded > 0);
}

export function buildTriviaShareMessage(game: TriviaGame): string {
  const grid = listVerdicts(game).map(isCorrect => (isCorrect ? '🟩' : '🟥'));
  return `Redcrest Daily Trivia, ${formatDate(game.date, 'monthDay')}: ${game.score}/${grid.length}\n${grid.join('')}`;
}

interface TriviaSummaryProps {
  game: TriviaGame;
  session: PlaySession;
  onReviewQuestion(questionIndex: number): void;
}

export function TriviaSummary({ game, session, onReviewQuestion }: TriviaSummaryProps) {
  const { score, statistics, questions } = game;
  return (
    <>
      <Column align="center">
        <View style={styles.ring}>
          {score === questions.length && <Confetti />}
          <ScoreRing score={score} maxScore={questions.length} />
        </View>
        <Text variant="display" role="heading">
          {HEADLINES_BY_SCORE[score]}
        </Text>
        <Row>
          {listVerdicts(game).map((isCorrect = false, index) => (
            <Touchable
              key={index}
              aria-label={`Review question ${index + 1}, ${isCorrect ? 'right' : 'wrong'}`}
              onPress={() => onReviewQuestion(index)}
              style={styles.mark}
            >
              <AnswerMark isCorrect={isCorrect} size={26} />
            </Touchable>
          ))}
        </Row>
      </Column>
      <ResultSummary coinsEarned={game.coinsAwarded} session={session} />
      {statistics && (
        <StatGroup
          stats={[
            { label: 'Played', value: statistics.playedCount },
            { label: 'Correct', value: `${statistics.correctPercent}%` },
            { label: 'Perfect', value: statistics.perfectCount },
          ]}
        />
      )}
      <NextGameCountdown subject="trivia" startsAt={game.locksAt} />
    </>
  );
}

const styles = StyleSheet.create({
  ring: { marginVertical: spacing.md },
  mark: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
