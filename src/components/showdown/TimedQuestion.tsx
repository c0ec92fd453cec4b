import type { ShowdownAnswer, ShowdownMatch, ShowdownQuestion } from '../../api/schema';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AnswerMark } from '../arcade/AnswerMark';
import { AnswerOption, getJudgedState, type AnswerState } from '../arcade/AnswerOption';
import { QuestionHeading } from '../arcade/QuestionHeading';
import { Card, Column, Text } from '../ui';
import { QuestionTimer, TIMER_SIZE } from './QuestionTimer';
import { ShowdownScoreboard } from './ShowdownScoreboard';
import { formatSeconds } from './showdownText';

function describeVerdict({ optionIndex, isCorrect, timeMs }: ShowdownAnswer): string {
  if (optionIndex === undefined) return "Time's up";
  return isCorrect ? `Right in ${formatSeconds(timeMs)}` : 'Not this time';
}

interface TimedQuestionProps {
  match: ShowdownMatch;
  /** The last of the match's started questions. */
  question: ShowdownQuestion;
  deadlineMs: number;
  pendingOptionIndex: number | undefined;
  /** Without it, the options are disabled. */
  onAnswer?(optionIndex: number): void;
  onFeedbackLayout(): void;
}

export function TimedQuestion({
  match,
  question,
  deadlineMs,
  pendingOptionIndex,
  onAnswer,
  onFeedbackLayout,
}: TimedQuestionProps) {
  const { summary, questions, timeLimitMs } = match;
  const { result } = question;
  const verdict = result && describeVerdict(result.ownAnswer);
  useAnnouncement(verdict);

  function getOptionState(optionIndex: number): AnswerState {
    if (result) return getJudgedState(optionIndex, result.ownAnswer.optionIndex, result.correctOptionIndex);
    if (optionIndex === pendingOptionIndex) return 'pending';
    return onAnswer ? 'open' : 'passed';
  }

  return (
    <>
      <ShowdownScoreboard summary={summary}>
        {result ? (
          <AnswerMark isCorrect={result.ownAnswer.isCorrect} size={TIMER_SIZE} />
        ) : (
          <QuestionTimer deadlineMs={deadlineMs} timeLimitMs={timeLimitMs} />
        )}
      </ShowdownScoreboard>
      <QuestionHeading
        verdicts={Array.from(
          { length: summary.questionCount },
          (_, index) => questions[index]?.result?.ownAnswer.isCorrect,
        )}
        questionIndex={questions.length - 1}
        category={question.category}
        text={question.text}
      />
      {question.options.map((label, optionIndex) => (
        <AnswerOption
          key={optionIndex}
          label={label}
          color="text"
          state={getOptionState(optionIndex)}
          onPress={onAnswer && (() => onAnswer(optionIndex))}
        />
      ))}
      {result && (
        <Column accessible onLayout={onFeedbackLayout}>
          <Card>
            <Column gap="xs">
              <Text variant="bodyStrong" color={result.ownAnswer.isCorrect ? 'success' : 'danger'}>
                {verdict}
              </Text>
              <Text variant="caption" color="muted">
                {result.explanation}
              </Text>
            </Column>
          </Card>
        </Column>
      )}
    </>
  );
}
