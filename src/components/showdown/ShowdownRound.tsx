import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';
import type { ShowdownMatch } from '../../api/schema';
import { hasFinishedRound, useShowdownMove } from '../../hooks/showdown/useShowdownMatch';
import { useTimeoutReport } from '../../hooks/showdown/useTimeoutReport';
import { ArcadeGameLayout } from '../arcade/ArcadeGameLayout';
import { ResultActions } from '../arcade/ResultActions';
import { Button } from '../ui';
import { MatchResult } from './MatchResult';
import { MatchRules } from './MatchRules';
import { MatchWaiting } from './MatchWaiting';
import { buildShowdownShareMessage, describeProgress } from './showdownText';
import { TimedQuestion } from './TimedQuestion';
import { VersusCard } from './VersusCard';

interface ShowdownRoundProps {
  match: ShowdownMatch;
  /** When `match` arrived, on the phone's clock. A question's `remainingMs` counts from then. */
  receivedAtMs: number;
  reloadMatch(): Promise<unknown>;
  loadNewGame(): void;
}

export function ShowdownRound({ match, receivedAtMs, reloadMatch, loadNewGame }: ShowdownRoundProps) {
  const scrollRef = useRef<ScrollView>(null);
  const { summary, questions, locksAt } = match;
  const { move, session } = useShowdownMove(summary.gameId);
  const questionIndex = questions.length - 1;
  const question = questions[questionIndex];
  const isTimerRunning = question?.remainingMs !== undefined;
  const deadlineMs = receivedAtMs + (question?.remainingMs ?? 0);
  const hasTimedOut = useTimeoutReport(move, questionIndex, isTimerRunning ? deadlineMs : undefined);
  const isFinished = hasFinishedRound(summary);
  // The last question's verdict stays on screen until "See results" resets the move.
  const showsSummary = isFinished && move.variables?.questionIndex !== questionIndex;
  const layoutProps = { kind: 'showdown' as const, session, scrollRef };

  useEffect(() => {
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }, [questionIndex, showsSummary, summary.outcome]);

  if (showsSummary) {
    return (
      <ArcadeGameLayout
        {...layoutProps}
        onRefresh={reloadMatch}
        footer={
          <ResultActions kind="showdown" shareMessage={summary.outcome && buildShowdownShareMessage(match)} />
        }
      >
        {summary.outcome ? (
          <MatchResult match={match} outcome={summary.outcome} session={session} />
        ) : (
          <MatchWaiting match={match} />
        )}
      </ArcadeGameLayout>
    );
  }

  function renderFooter() {
    if (isFinished) return <Button label="See results" onPress={move.reset} />;
    if (isTimerRunning)
      return hasTimedOut && move.isError && <Button label="Continue" requiresNetwork onPress={move.reset} />;
    return (
      <Button
        label={question ? 'Next question' : 'Start the clock'}
        requiresNetwork
        busy={move.isPending}
        onPress={() => move.mutate({ action: 'start', questionIndex: questionIndex + 1 })}
      />
    );
  }

  const acceptsAnswer = isTimerRunning && !hasTimedOut && !move.isPending && !session.wasRefusedAsLocked;
  return (
    <ArcadeGameLayout
      {...layoutProps}
      day={isFinished ? undefined : { locksAt, loadNewGame }}
      defersCelebration={isTimerRunning}
      footer={renderFooter()}
    >
      {question ? (
        <TimedQuestion
          match={match}
          question={question}
          deadlineMs={deadlineMs}
          pendingOptionIndex={move.isPending ? move.variables.optionIndex : undefined}
          onAnswer={
            acceptsAnswer
              ? optionIndex => move.mutate({ action: 'answer', questionIndex, optionIndex })
              : undefined
          }
          onFeedbackLayout={() => scrollRef.current?.scrollToEnd()}
        />
      ) : (
        <>
          <VersusCard summary={summary} status={describeProgress(summary)} />
          <MatchRules />
        </>
      )}
    </ArcadeGameLayout>
  );
}
