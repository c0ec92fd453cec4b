import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { inputRules } from '../../api/inputRules';
import type { Show, ShowInput } from '../../api/schema';
import { useCancelShow, useSaveShow } from '../../hooks/shows/useShowMutations';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { getServerTime } from '../../utils/serverClock';
import { HOUR_MS } from '../../utils/time';
import { Button, DateRow, FormTextField, OfflineNotice, RowGroup, Screen } from '../ui';
import { videoLinkFieldProps } from './videoLinkFieldProps';

const rules = inputRules.ShowInput;

function CancelShowButton({ showId, onCanceled }: { showId: string; onCanceled(): void }) {
  const cancelShow = useCancelShow(showId);
  return (
    <Button
      label="Cancel show"
      variant="danger"
      requiresNetwork
      busy={cancelShow.isPending}
      onPress={() => cancelShow.mutate(undefined, { onSuccess: isCanceled => isCanceled && onCanceled() })}
    />
  );
}

/** The screen that edits `show`, or schedules a new show without it. */
export function ShowForm({ show }: { show?: Show }) {
  const [openedAtMs] = useState(getServerTime);
  const { control, handleSubmit, formState } = useForm<ShowInput>({
    defaultValues: {
      title: show?.title ?? '',
      description: show?.description ?? '',
      startAt: show?.startAt ?? new Date(Math.ceil(openedAtMs / HOUR_MS) * HOUR_MS).toISOString(),
      streamUrl: show?.streamUrl ?? '',
    },
  });
  const { field: startAt } = useController({ control, name: 'startAt' });
  const leaveAfterSave = useDiscardGuard(formState.isDirty);
  const saveShow = useSaveShow(show?.id);
  const submitForm = handleSubmit(input => saveShow.mutate(input, { onSuccess: leaveAfterSave }));
  const footer = (
    <>
      <OfflineNotice action="save" />
      <Button
        label={show ? 'Save changes' : 'Schedule show'}
        requiresNetwork
        busy={saveShow.isPending}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Screen title={show ? 'Edit show' : 'New show'} footer={footer}>
      <FormTextField
        control={control}
        name="title"
        label="Title"
        placeholder="Name your show"
        rule={rules.title}
        showsCounter
      />
      <FormTextField
        control={control}
        name="description"
        label="Description"
        placeholder="What will you cover? (optional)"
        rule={rules.description}
        multiline
        showsCounter
      />
      {(!show || show.state === 'scheduled') && (
        <RowGroup>
          <DateRow
            title="Starts"
            mode="datetime"
            value={new Date(startAt.value)}
            minimumDate={new Date(openedAtMs)}
            onChange={date => startAt.onChange(date.toISOString())}
          />
        </RowGroup>
      )}
      <FormTextField
        control={control}
        name="streamUrl"
        label="Stream link"
        hint="The HLS playback link from your streaming service. Fans get it only when you go live."
        rule={rules.streamUrl}
        {...videoLinkFieldProps}
      />
      {show?.state === 'scheduled' && <CancelShowButton showId={show.id} onCanceled={leaveAfterSave} />}
    </Screen>
  );
}
