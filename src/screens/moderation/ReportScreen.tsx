import { ChatCircleDotsIcon } from 'phosphor-react-native/src/icons/ChatCircleDots';
import { EyeSlashIcon } from 'phosphor-react-native/src/icons/EyeSlash';
import { HandPalmIcon } from 'phosphor-react-native/src/icons/HandPalm';
import { IdentificationCardIcon } from 'phosphor-react-native/src/icons/IdentificationCard';
import { MegaphoneIcon } from 'phosphor-react-native/src/icons/Megaphone';
import { WarningOctagonIcon } from 'phosphor-react-native/src/icons/WarningOctagon';
import { useController, useForm } from 'react-hook-form';
import { inputRules } from '../../api/inputRules';
import {
  Button,
  ErrorNotice,
  FormTextField,
  OfflineNotice,
  Sheet,
  Text,
  TilePicker,
} from '../../components/ui';
import { useCreateReport, useRemoveContent } from '../../hooks/moderation/useReports';
import { useProfile } from '../../hooks/profile/useProfile';
import { useFormDraft } from '../../hooks/useFormDraft';
import type { ScreenProps } from '../../navigation/types';
import { getErrorMessage } from '../../utils/errors';

const OTHER_REASON = 'Something else';

const reasonOptions = [
  { label: 'Spam or scam', icon: MegaphoneIcon },
  { label: 'Harassment or bullying', icon: HandPalmIcon },
  { label: 'Hate or threats', icon: WarningOctagonIcon },
  { label: 'Sexual or graphic', icon: EyeSlashIcon },
  { label: 'Private information', icon: IdentificationCardIcon },
  { label: OTHER_REASON, icon: ChatCircleDotsIcon },
].map(option => ({ ...option, value: option.label }));

export function ReportScreen({ navigation, route }: ScreenProps<'Report'>) {
  const { targetId } = route.params;
  const isModerator = useProfile().role === 'moderator';
  const form = useForm({ defaultValues: { reason: '', description: '' } });
  const { value: selectedReason, onChange: selectReason } = useController({
    control: form.control,
    name: 'reason',
  }).field;
  const deleteDraft = useFormDraft(`report:${targetId}`, form);
  const createReport = useCreateReport(targetId);
  const removeContent = useRemoveContent(targetId);

  function sendReport(reason: string) {
    createReport.mutate(reason, {
      onSuccess() {
        void deleteDraft();
        navigation.goBack();
      },
    });
  }

  const needsDescription = selectedReason === OTHER_REASON;
  const submitReport = needsDescription
    ? form.handleSubmit(({ description }) => sendReport(description))
    : () => sendReport(selectedReason);

  return (
    <Sheet
      title="What's wrong?"
      onClose={navigation.goBack}
      footer={
        <>
          {createReport.error && <ErrorNotice message={getErrorMessage(createReport.error)} />}
          <OfflineNotice action="send a report" />
          <Button
            label="Send report"
            requiresNetwork
            disabled={!selectedReason}
            busy={createReport.isPending}
            onPress={submitReport}
          />
        </>
      }
    >
      <Text color="muted">Only moderators see your report. The author won't know who sent it.</Text>
      {needsDescription ? (
        <>
          <FormTextField
            control={form.control}
            name="description"
            label="Tell us more"
            placeholder="What should a moderator look at?"
            rule={inputRules.ReportInput.reason}
            autoFocus
            multiline
            showsCounter
          />
          <Button label="Pick another reason" variant="plain" size="small" onPress={() => selectReason('')} />
        </>
      ) : (
        <TilePicker
          role="radio"
          options={reasonOptions}
          selectedValues={[selectedReason]}
          onToggle={selectReason}
        />
      )}
      {isModerator && (
        <Button
          label="Remove it now"
          variant="danger"
          requiresNetwork
          busy={removeContent.isPending}
          onPress={() =>
            removeContent.mutate(undefined, { onSuccess: isRemoved => isRemoved && navigation.goBack() })
          }
        />
      )}
    </Sheet>
  );
}
