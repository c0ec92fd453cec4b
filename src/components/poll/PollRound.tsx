import { StyleSheet } from 'react-native';
import type { PollGame, PollResult } from '../../api/schema';
import { useArcadeStatistics } from '../../hooks/arcade/useArcade';
import { useCastVote } from '../../hooks/arcade/usePoll';
import { spacing } from '../../styles';
import { formatNumber } from '../../utils/text';
import { AnswerOption, type AnswerState } from '../arcade/AnswerOption';
import { ArcadeGameLayout } from '../arcade/ArcadeGameLayout';
import { ResultActions } from '../arcade/ResultActions';
import { NextGameCountdown, ResultSummary } from '../arcade/ResultSummary';
import { StatGroup, Text } from '../ui';

function PollStatistics({ result }: { result: PollResult }) {
  const totals = useArcadeStatistics().data?.games.find(({ kind }) => kind === 'poll');
  return (
    <StatGroup
      stats={[
        {
          label: result.voteCount === 1 ? 'Vote today' : 'Votes today',
          value: formatNumber(result.voteCount),
        },
        { label: 'With you', value: `${result.percents[result.optionIndex]}%` },
        { label: 'Your polls', value: totals?.playedCount ?? '–' },
      ]}
    />
  );
}

export function PollRound({ game, loadNewGame }: { game: PollGame; loadNewGame(): unknown }) {
  const { move, session } = useCastVote(game.id);
  const { result, locksAt } = game;

  function getOptionState(optionIndex: number): AnswerState {
    if (result) return optionIndex === result.optionIndex ? 'chosen' : 'passed';
    return move.isPending && move.variables === optionIndex ? 'pending' : 'open';
  }

  return (
    <ArcadeGameLayout
      kind="poll"
      session={session}
      day={{ locksAt, loadNewGame }}
      footer={result && <ResultActions kind="poll" />}
    >
      <Text variant="title" role="heading" style={styles.question}>
        {game.question}
      </Text>
      {game.options.map((label, optionIndex) => (
        <AnswerOption
          key={optionIndex}
          label={label}
          color="cyan"
          state={getOptionState(optionIndex)}
          percent={result?.percents[optionIndex]}
          onPress={result || move.isPending ? undefined : () => move.mutate(optionIndex)}
        />
      ))}
      {result ? (
        <>
          <PollStatistics result={result} />
          <ResultSummary coinsEarned={result.coinsAwarded} session={session} />
          <NextGameCountdown subject="poll" startsAt={locksAt} />
        </>
      ) : (
        <Text variant="caption" color="muted" align="center">
          Your vote is final. Results show once you've voted.
        </Text>
      )}
    </ArcadeGameLayout>
  );
}

const styles = StyleSheet.create({
  question: { marginTop: spacing.md, marginBottom: spacing.xs },
});
