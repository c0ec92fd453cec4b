import { useRef, useState } from 'react';
import type { ScrollView } from 'react-native';
import type { TriviaGame } from '../../api/schema';
import { useAnswerTrivia } from '../../hooks/arcade/useTrivia';
import { AnswerOption, getJudgedState, type AnswerState } from '../arcade/AnswerOption';
import { ArcadeGameLayout } from '../arcade/ArcadeGameLayout';
import { QuestionHeading } from '../arcade/QuestionHeading';
import { ResultActions } from '../arcade/ResultActions';
import { Button } from '../ui';
import { AnswerFeedback } from './AnswerFeedback';
import { buildTriviaShareMessage, listVerdicts, TriviaSummary } from './TriviaSummary';

export function TriviaRound({ game, loadNewGame }: { game: TriviaGame; loadNewGame(): unknown }) {
  const scrollRef = useRef<ScrollView>(null);
  const { move, session } = useAnswerTrivia(game.id);
  const unansweredIndex = game.questions.findIndex(({ result }) => !result);
  // An answered question stays on screen only while it is held. With none held or left, the summary shows.
  const [heldIndex, setHeldIndex] = useState<number | null>(null);
  const questionIndex = heldIndex ?? unansweredIndex;
  const question = game.questions[questionIndex];
  const layoutProps = {
    kind: 'trivia' as const,
    session,
    scrollRef,
    day: { locksAt: game.locksAt, loadNewGame },
  };

  function showQuestion(index: number | null) {
    setHeldIndex(index);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  if (!question) {
    return (
      <ArcadeGameLayout
        {...layoutProps}
        footer={<ResultActions kind="trivia" shareMessage={buildTriviaShareMessage(game)} />}
      >
        <TriviaSummary game={game} session={session} onReviewQuestion={showQuestion} />
      </ArcadeGameLayout>
    );
  }

  const { result } = question;

  function submitAnswer(optionIndex: number) {
    setHeldIndex(questionIndex);
    move.mutate({ questionIndex, optionIndex });
  }

  function getOptionState(optionIndex: number): AnswerState {
    if (result?.voided) return optionIndex === result.optionIndex ? 'chosen' : 'passed';
    if (result) return getJudgedState(optionIndex, result.optionIndex, result.correctOptionIndex);
    return move.isPending && move.variables.optionIndex === optionIndex ? 'pending' : 'open';
  }

  return (
    <ArcadeGameLayout
      {...layoutProps}
      footer={
        result && (
          <Button
            label={unansweredIndex === -1 ? 'See results' : 'Next question'}
            onPress={() => showQuestion(null)}
          />
        )
      }
    >
      <QuestionHeading
        verdicts={listVerdicts(game)}
        questionIndex={questionIndex}
        category={question.category}
        text={question.text}
      />
      {question.options.map((label, optionIndex) => (
        <AnswerOption
          key={optionIndex}
          label={label}
          color="violet"
          state={getOptionState(optionIndex)}
          onPress={result || move.isPending ? undefined : () => submitAnswer(optionIndex)}
        />
      ))}
      {result && <AnswerFeedback result={result} onLayout={() => scrollRef.current?.scrollToEnd()} />}
    </ArcadeGameLayout>
  );
}
