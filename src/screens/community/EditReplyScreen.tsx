import { useForm } from 'react-hook-form';
import { inputRules } from '../../api/inputRules';
import { PostButton } from '../../components/community/PostButton';
import { QuoteBlock } from '../../components/community/QuoteBlock';
import { FormTextField, Screen } from '../../components/ui';
import { useUpdateReply } from '../../hooks/community/useReplies';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import type { ScreenProps } from '../../navigation/types';

export function EditReplyScreen({ route }: ScreenProps<'EditReply'>) {
  const { id, body, quote } = route.params.reply;
  const { control, formState, handleSubmit } = useForm({ defaultValues: { body } });
  const update = useUpdateReply(id);
  const leaveAfterSave = useDiscardGuard(formState.isDirty);
  const saveReply = handleSubmit(values => update.mutate(values, { onSuccess: leaveAfterSave }));

  return (
    <Screen
      kind="cover"
      title="Edit reply"
      footer={<PostButton label="Save" busy={update.isPending} onPress={saveReply} />}
    >
      {quote && <QuoteBlock quote={quote} />}
      <FormTextField
        control={control}
        name="body"
        label="Reply"
        rule={inputRules.ReplyEditInput.body}
        showsCounter
        multiline
        autoFocus
      />
    </Screen>
  );
}
