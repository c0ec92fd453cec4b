import { FormProvider, useController, useForm } from 'react-hook-form';
import { PostButton } from '../../components/community/PostButton';
import { ThreadFields } from '../../components/community/ThreadFields';
import { MediaGrid } from '../../components/media/MediaGrid';
import { RowGroup, Screen, SwitchRow } from '../../components/ui';
import { useUpdateThread } from '../../hooks/community/useThreads';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';

export function EditThreadScreen({ route }: ScreenProps<'EditThread'>) {
  const { id, title, body, media } = route.params.thread;
  const form = useForm({ defaultValues: { title, body, keepsMedia: true } });
  const keepsMediaField = useController({ control: form.control, name: 'keepsMedia' }).field;
  const update = useUpdateThread(id);
  const leaveAfterSave = useDiscardGuard(form.formState.isDirty);

  const saveThread = form.handleSubmit(({ keepsMedia, ...text }) =>
    update.mutate(keepsMedia ? text : { ...text, mediaIds: [] }, { onSuccess: leaveAfterSave }),
  );

  return (
    <Screen
      kind="cover"
      title="Edit thread"
      footer={<PostButton label="Save" busy={update.isPending} onPress={saveThread} />}
    >
      <FormProvider {...form}>
        <ThreadFields isEditable={!update.isPending} />
      </FormProvider>
      {media.length > 0 && (
        <RowGroup>
          <SwitchRow
            title="Keep attachments"
            value={keepsMediaField.value}
            onChange={keepsMediaField.onChange}
          />
        </RowGroup>
      )}
      {keepsMediaField.value && <MediaGrid media={media} />}
    </Screen>
  );
}
