import { BankItemFields } from '../../components/content/BankItemFields';
import { banks } from '../../components/content/banks';
import { ScheduleFields } from '../../components/content/ScheduleFields';
import { Button, ErrorNotice, Notice, OfflineNotice, Screen } from '../../components/ui';
import { useBankItemForm } from '../../hooks/content/useBankItemForm';
import { useToggleItemRetirement } from '../../hooks/content/useBanks';
import type { ScreenProps } from '../../navigation/types';
import { getErrorMessage } from '../../utils/errors';
import { formatDate } from '../../utils/time';

export function EditBankItemScreen({ navigation, route }: ScreenProps<'EditBankItem'>) {
  const { bank, item, scheduledOn } = route.params;
  const { itemName, color } = banks[bank];
  const { control, submitForm, hasUnsavedChanges, isSaving, saveError } = useBankItemForm(
    bank,
    item,
    scheduledOn,
  );
  const toggleRetirement = useToggleItemRetirement();
  return (
    <Screen
      title={`${item ? 'Edit' : 'New'} ${itemName}`}
      tint={color}
      footer={
        <>
          {saveError && <ErrorNotice message={getErrorMessage(saveError)} />}
          <OfflineNotice action="save" />
          <Button label={`Save ${itemName}`} requiresNetwork busy={isSaving} onPress={submitForm} />
        </>
      }
    >
      {item?.lastUsedOn ? (
        <Notice color="blue">
          Drawn on {formatDate(item.lastUsedOn, 'monthDay')}. Edits apply the next time it's drawn.
        </Notice>
      ) : null}
      <BankItemFields bank={bank} control={control} />
      {!item?.isRetired && <ScheduleFields control={control} />}
      {item && !hasUnsavedChanges && (
        <Button
          label={item.isRetired ? 'Return to the bank' : `Retire ${itemName}`}
          variant={item.isRetired ? 'secondary' : 'danger'}
          requiresNetwork
          busy={toggleRetirement.isPending}
          onPress={() =>
            toggleRetirement.mutate(item, { onSuccess: isChanged => isChanged && navigation.goBack() })
          }
        />
      )}
    </Screen>
  );
}
