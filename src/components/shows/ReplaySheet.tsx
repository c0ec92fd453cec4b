import { useForm } from 'react-hook-form';
import { inputRules } from '../../api/inputRules';
import type { Show } from '../../api/schema';
import { useSaveReplay } from '../../hooks/shows/useShowMutations';
import { useConfirmDiscard } from '../../hooks/useDiscardGuard';
import { Button, FormTextField, OfflineNotice, Sheet, Text } from '../ui';
import { videoLinkFieldProps } from './videoLinkFieldProps';

export function ReplaySheet({ show, onClose }: { show: Show; onClose(): void }) {
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({ defaultValues: { replayUrl: show.replayUrl ?? '' } });
  const saveReplay = useSaveReplay(show.id);
  const confirmDiscard = useConfirmDiscard();
  const hasReplay = show.replayUrl !== undefined;
  const submitForm = handleSubmit(({ replayUrl }) =>
    saveReplay.mutate({ replayUrl: replayUrl.trim() || undefined }, { onSuccess: onClose }),
  );

  async function dismissSheet() {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  const footer = (
    <>
      <OfflineNotice action="save" />
      <Button label="Save replay" requiresNetwork busy={saveReplay.isPending} onPress={submitForm} />
    </>
  );
  return (
    <Sheet title="Replay" onClose={dismissSheet} footer={footer}>
      <Text color="muted">{show.title}</Text>
      <FormTextField
        control={control}
        name="replayUrl"
        label="Replay link"
        hint={hasReplay ? 'Clear the link to take the replay down.' : 'An MP4 file or an HLS playlist.'}
        rule={inputRules.ShowReplayInput.replayUrl}
        optional={hasReplay}
        {...videoLinkFieldProps}
      />
    </Sheet>
  );
}
