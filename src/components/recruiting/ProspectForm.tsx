import { useForm } from 'react-hook-form';
import { useDeleteProspect, useSaveProspect } from '../../hooks/recruiting/useProspects';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { usePlatform } from '../../platform';
import { showToast } from '../../services/toast';
import { Button, OfflineNotice, Screen } from '../ui';
import { ProspectFields } from './ProspectFields';
import type { ProspectFormValues } from './prospectFormValues';

interface ProspectFormProps {
  title: string;
  defaultValues: ProspectFormValues;
  /** Absent for a new prospect. */
  prospectId?: string;
}

export function ProspectForm({ title, defaultValues, prospectId }: ProspectFormProps) {
  const { dialogs } = usePlatform();
  const { control, formState, handleSubmit } = useForm({ defaultValues });
  const leaveAfterSave = useDiscardGuard(formState.isDirty);
  const saveProspect = useSaveProspect(prospectId);
  const deleteProspect = useDeleteProspect();

  function finishEditing(message: string) {
    showToast(message);
    leaveAfterSave();
  }

  function saveValues(values: ProspectFormValues) {
    saveProspect.mutate(
      { ...values, classYear: Number(values.classYear) },
      { onSuccess: () => finishEditing('Board updated') },
    );
  }

  async function confirmRemoval(id: string) {
    const isConfirmed = await dialogs.confirm({
      title: `Remove ${defaultValues.name}?`,
      message: 'The notes are deleted too.',
      confirmLabel: 'Remove',
      destructive: true,
    });
    if (isConfirmed) deleteProspect.mutate(id, { onSuccess: () => finishEditing('Prospect removed') });
  }

  return (
    <Screen
      title={title}
      footer={
        <>
          <OfflineNotice action="update the board" />
          <Button
            label={prospectId ? 'Save changes' : 'Add to the board'}
            requiresNetwork
            busy={saveProspect.isPending}
            onPress={handleSubmit(saveValues)}
          />
        </>
      }
    >
      <ProspectFields control={control} />
      {prospectId !== undefined && (
        <Button
          label="Remove from the board"
          variant="danger"
          requiresNetwork
          busy={deleteProspect.isPending}
          onPress={() => confirmRemoval(prospectId)}
        />
      )}
    </Screen>
  );
}
