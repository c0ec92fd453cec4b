import type { Prediction } from '../../api/schema';
import { useHasPassed } from '../../hooks/useClock';
import { AnswerOption, getJudgedState, type AnswerState } from '../arcade/AnswerOption';
import { PickBadge } from '../pickem/PickBadge';
import { PickNote } from '../pickem/PickNote';
import { SportLabel } from '../pickem/SportLabel';
import { Card, Column, Row, Text } from '../ui';
import { getPredictionOutcome } from './predictionFormat';

interface PredictionCardProps {
  prediction: Prediction;
  /** The option of an answer that is being saved. */
  pendingIndex: number | undefined;
  onAnswer(optionIndex: number): void;
}

export function PredictionCard({ prediction, pendingIndex, onAnswer }: PredictionCardProps) {
  const { answer, crowd, locksAt, correctOptionIndex } = prediction;
  const isOpen = !useHasPassed(locksAt) && prediction.state === 'open';
  const chosenIndex = pendingIndex ?? answer?.optionIndex;

  function getOptionState(optionIndex: number): AnswerState {
    if (correctOptionIndex !== undefined) return getJudgedState(optionIndex, chosenIndex, correctOptionIndex);
    if (optionIndex === chosenIndex) return 'chosen';
    return isOpen ? 'open' : 'passed';
  }

  return (
    <Card>
      <Column gap="md">
        <Row gap="sm">
          <SportLabel sportId={prediction.sportId} />
          <PickNote
            changeableUntil={isOpen && chosenIndex !== undefined ? locksAt : undefined}
            fanCount={crowd?.answerCount}
          />
          <PickBadge
            outcome={getPredictionOutcome(prediction)}
            coinsAwarded={answer?.coinsAwarded ?? 0}
            isOpen={isOpen}
            isSaving={pendingIndex !== undefined}
            locksAt={locksAt}
            color="pink"
          />
        </Row>
        <Text variant="headline" role="heading">
          {prediction.question}
        </Text>
        <Column gap="sm">
          {prediction.options.map((label, index) => (
            <AnswerOption
              key={label}
              label={label}
              color="pink"
              state={getOptionState(index)}
              percent={crowd?.percents[index]}
              onPress={isOpen ? () => index === chosenIndex || onAnswer(index) : undefined}
            />
          ))}
        </Column>
      </Column>
    </Card>
  );
}
