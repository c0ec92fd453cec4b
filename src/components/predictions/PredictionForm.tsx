import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { inputRules } from '../../api/inputRules';
import type { Prediction, PredictionInput } from '../../api/schema';
import { useDeletePrediction, useSavePrediction } from '../../hooks/predictions/useManagedPredictions';
import { useSports } from '../../hooks/sports/useSports';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePlatform } from '../../platform';
import { FOOTBALL_ID } from '../../utils/gameFormat';
import { getServerTime } from '../../utils/serverClock';
import { DAY_MS, HOUR_MS } from '../../utils/time';
import { buildSportOptions } from '../sports/sportOptions';
import { Button, ChipPicker, DateRow, Field, FormTextField, OfflineNotice, RowGroup, Screen } from '../ui';
import { OptionFields } from './OptionFields';

const DEFAULT_OPEN_DURATION_MS = 7 * DAY_MS;

function buildDefaultValues(prediction: Prediction | undefined, nowMs: number): PredictionInput {
  const defaultLockMs = Math.ceil((nowMs + DEFAULT_OPEN_DURATION_MS) / HOUR_MS) * HOUR_MS;
  return {
    sportId: prediction?.sportId ?? FOOTBALL_ID,
    question: prediction?.question ?? '',
    options: (prediction?.options ?? ['', '']).map(label => ({ label })),
    locksAt: prediction?.locksAt ?? new Date(defaultLockMs).toISOString(),
  };
}

function DeleteButton({ predictionId, onDeleted }: { predictionId: string; onDeleted(): void }) {
  const { dialogs } = usePlatform();
  const deletePrediction = useDeletePrediction(predictionId);

  async function confirmDeletion() {
    const isConfirmed = await dialogs.confirm({
      title: 'Delete this question?',
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (isConfirmed) deletePrediction.mutate(undefined, { onSuccess: onDeleted });
  }

  return (
    <Button
      label="Delete question"
      variant="danger"
      requiresNetwork
      busy={deletePrediction.isPending}
      onPress={confirmDeletion}
    />
  );
}

/** The screen that edits `prediction`, or publishes a new one without it. */
export function PredictionForm({ prediction }: { prediction?: Prediction }) {
  const [openedAtMs] = useState(getServerTime);
  const { control, handleSubmit, formState } = useForm<PredictionInput>({
    defaultValues: buildDefaultValues(prediction, openedAtMs),
  });
  const { field: sportId } = useController({ control, name: 'sportId' });
  const { field: locksAt, fieldState: locksAtState } = useController({
    control,
    name: 'locksAt',
    rules: { validate: value => Date.parse(value) > getServerTime() || 'Choose a time in the future.' },
  });
  const sportOptions = buildSportOptions(useSports().data ?? []);
  const leaveAfterSave = useDiscardGuard(formState.isDirty);
  const savePrediction = useSavePrediction(prediction?.id);
  const submitForm = handleSubmit(input => savePrediction.mutate(input, { onSuccess: leaveAfterSave }));
  const footer = (
    <>
      <OfflineNotice action="save" />
      <Button
        label={prediction ? 'Save changes' : 'Publish question'}
        requiresNetwork
        busy={savePrediction.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen title={prediction ? 'Edit question' : 'New question'} footer={footer}>
      <Field label="Sport">
        <ChipPicker options={sportOptions} value={sportId.value} onChange={sportId.onChange} />
      </Field>
      <FormTextField
        control={control}
        name="question"
        label="Question"
        placeholder="How will the season turn out?"
        rule={inputRules.PredictionInput.question}
        multiline
        showsCounter
      />
      <Field
        label="Deadline"
        hint="You can edit the question until the first fan answers."
        error={locksAtState.error?.message}
      >
        <RowGroup>
          <DateRow
            title="Locks"
            mode="datetime"
            value={new Date(locksAt.value)}
            minimumDate={new Date(openedAtMs)}
            onChange={date => locksAt.onChange(date.toISOString())}
          />
        </RowGroup>
      </Field>
      <OptionFields control={control} isSubmitted={formState.isSubmitted} />
      {prediction && <DeleteButton predictionId={prediction.id} onDeleted={leaveAfterSave} />}
    </Screen>
  );
}
