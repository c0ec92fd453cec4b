import { FormProvider } from 'react-hook-form';
import { PostButton } from '../../components/community/PostButton';
import { ThreadFields } from '../../components/community/ThreadFields';
import { AttachmentsField } from '../../components/media/AttachmentsField';
import { Screen } from '../../components/ui';
import { useThreadEditor } from '../../hooks/community/useThreadEditor';
import type { ScreenProps } from '../../navigation/types';

export function EditThreadScreen({ route }: ScreenProps<'EditThread'>) {
  const { form, uploads, isSaving, saveThread } = useThreadEditor(route.params.thread);
  return (
    <Screen
      kind="cover"
      title="Edit thread"
      footer={<PostButton label="Save" busy={isSaving} onPress={saveThread} />}
    >
      <FormProvider {...form}>
        <ThreadFields isEditable={!isSaving} />
      </FormProvider>
      <AttachmentsField uploads={uploads} />
    </Screen>
  );
}
