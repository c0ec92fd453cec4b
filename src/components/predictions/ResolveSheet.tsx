import { useState } from 'react';
import type { Prediction, PredictionState } from '../../api/schema';
import { useResolvePrediction } from '../../hooks/predictions/useManagedPredictions';
import { AnswerOption } from '../arcade/AnswerOption';
import { Button, Column, Notice, OfflineNotice, Sheet, Text } from '../ui';

const consequences: Record<PredictionState, string> = {
  open: 'This question is still open. Resolving it locks it for good and pays the fans who got it right.',
  locked: 'Fans who got it right are paid and notified. You can correct the result later.',
  resolved: 'Coins move from the fans who had the old result to the fans who had the new one.',
};

export function ResolveSheet({ prediction, onClose }: { prediction: Prediction; onClose(): void }) {
  const { question, options, state, correctOptionIndex } = prediction;
  const [chosenIndex, setChosenIndex] = useState(correctOptionIndex);
  const resolvePrediction = useResolvePrediction(prediction);
  const footer = (
    <>
      <OfflineNotice action="save" />
      <Button
        label={state === 'resolved' ? 'Correct the result' : 'Confirm and pay out'}
        disabled={chosenIndex === correctOptionIndex}
        requiresNetwork
        busy={resolvePrediction.isPending}
        onPress={() =>
          chosenIndex !== undefined && resolvePrediction.mutate(chosenIndex, { onSuccess: onClose })
        }
      />
    </>
  );

  return (
    <Sheet title="What happened?" footer={footer} onClose={onClose}>
      <Text variant="headline">{question}</Text>
      <Notice color={state === 'locked' ? 'pink' : 'warning'}>{consequences[state]}</Notice>
      <Column gap="sm">
        {options.map((label, index) => (
          <AnswerOption
            key={label}
            label={label}
            color="pink"
            state={index === chosenIndex ? 'chosen' : 'open'}
            onPress={() => setChosenIndex(index)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
