import { useForm } from 'react-hook-form';
import { inputRules } from '../../api/inputRules';
import { RedemptionRow } from '../../components/rewards/RedemptionRow';
import { Button, FormTextField, OfflineNotice, Sheet } from '../../components/ui';
import { useReviewRedemption } from '../../hooks/rewards/useRedemptionQueue';
import { useFormDraft } from '../../hooks/useFormDraft';
import type { ScreenProps } from '../../navigation/types';
import { getErrorMessage } from '../../utils/errors';

const reviewForms = {
  approve: {
    action: 'Approve request',
    label: 'Note (optional)',
    placeholder: 'Who to ask for at pickup',
    rule: inputRules.RedemptionApprovalInput.note,
    outcome: 'gets a claim code and sees your note.',
    variant: 'primary',
  },
  reject: {
    action: 'Reject request',
    label: 'Reason',
    placeholder: "Why it can't be approved",
    rule: inputRules.RedemptionRejectionInput.reason,
    outcome: 'gets the coins back and sees your reason.',
    variant: 'danger',
  },
} as const;

export function ReviewRedemptionScreen({ navigation, route }: ScreenProps<'ReviewRedemption'>) {
  const { redemption, handle, decision } = route.params;
  const { action, label, placeholder, rule, outcome, variant } = reviewForms[decision];
  const form = useForm({ defaultValues: { text: '' } });
  const deleteDraft = useFormDraft(`redemption:${redemption.id}:${decision}`, form);
  const review = useReviewRedemption(redemption.id, decision);

  const submitReview = form.handleSubmit(({ text }) =>
    review.mutate(text, {
      onSuccess() {
        void deleteDraft();
        navigation.goBack();
      },
    }),
  );

  return (
    <Sheet
      title={action}
      onClose={navigation.goBack}
      footer={
        <>
          <OfflineNotice action={decision} />
          <Button
            label={action}
            variant={variant}
            requiresNetwork
            busy={review.isPending}
            onPress={submitReview}
          />
        </>
      }
    >
      <RedemptionRow redemption={redemption} />
      <FormTextField
        control={form.control}
        name="text"
        label={label}
        placeholder={placeholder}
        rule={rule}
        hint={`${handle} ${outcome}`}
        error={review.error ? getErrorMessage(review.error) : undefined}
        multiline
        showsCounter
      />
    </Sheet>
  );
}
