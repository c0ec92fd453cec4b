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
  // An index of -1 shows the summary.
  const unansweredIndex = game.questions.findIndex(({ result }) => !result);
  const [questionIndex, setQuestionIndex] = useState(unansweredIndex);
  const question = game.questions[questionIndex];
  const layoutProps = {
    kind: 'trivia' as const,
    session,
    scrollRef,
    day: { locksAt: game.locksAt, loadNewGame },
  };

  function showQuestion(index: number) {
    setQuestionIndex(index);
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

  function getOptionState(optionIndex: number): AnswerState {
    if (result)
      return getJudgedState(
        optionIndex,
        result.optionIndex,
        result.voided ? result.optionIndex : result.correctOptionIndex,
      );
    return move.isPending && move.variables.optionIndex === optionIndex ? 'pending' : 'open';
  }

  return (
    <ArcadeGameLayout
      {...layoutProps}
      footer={
        result && (
          <Button
            label={unansweredIndex === -1 ? 'See results' : 'Next question'}
            onPress={() => showQuestion(unansweredIndex)}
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
          onPress={result || move.isPending ? undefined : () => move.mutate({ questionIndex, optionIndex })}
        />
      ))}
      {result && <AnswerFeedback result={result} onLayout={() => scrollRef.current?.scrollToEnd()} />}
    </ArcadeGameLayout>
  );
}
