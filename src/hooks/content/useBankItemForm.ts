import { useForm } from 'react-hook-form';
import type { BankItem, BankItemInput, BankName } from '../../api/schema';
import { getServerTime } from '../../utils/serverClock';
import { DAY_MS, formatDate } from '../../utils/time';
import { useDiscardGuard } from '../useDiscardGuard';
import { useSaveBankItem } from './useBanks';

/** The fields of every bank. Each bank's form shows the ones that it needs. */
export interface BankItemFormValues {
  text: string;
  category: string;
  optionA: string;
  optionB: string;
  optionC: string;
  optionD: string;
  /** Negative until the right answer is marked. */
  correctOptionIndex: number;
  note: string;
  isScheduled: boolean;
  scheduledOn: string;
}

function getDefaultValues(item: BankItem | undefined, scheduledOn = item?.scheduledOn): BankItemFormValues {
  const [optionA = '', optionB = '', optionC = '', optionD = ''] = item?.options ?? [];
  return {
    text: item?.text ?? '',
    category: item?.category ?? '',
    optionA,
    optionB,
    optionC,
    optionD,
    correctOptionIndex: item?.correctOptionIndex ?? -1,
    note: item?.note ?? '',
    isScheduled: scheduledOn !== undefined,
    scheduledOn: scheduledOn ?? formatDate(new Date(getServerTime() + DAY_MS), 'isoDate'),
  };
}

function buildInput(bank: BankName, values: BankItemFormValues): BankItemInput {
  const { text, category, correctOptionIndex, note, isScheduled, scheduledOn, ...options } = values;
  const contentByBank = {
    questions: { question: { text, category, ...options, correctOptionIndex, explanation: note } },
    words: { word: { text, definition: note } },
    polls: { poll: { text, ...options } },
  };
  return { ...contentByBank[bank], scheduledOn: isScheduled ? scheduledOn : undefined };
}

/** The editor's form. `item` is absent for a new item, which starts out scheduled when `scheduledOn` is given. */
export function useBankItemForm(bank: BankName, item: BankItem | undefined, scheduledOn: string | undefined) {
  const { control, handleSubmit, formState } = useForm({
    defaultValues: getDefaultValues(item, scheduledOn),
  });
  const leaveAfterSave = useDiscardGuard(formState.isDirty);
  const saveItem = useSaveBankItem(bank, item?.id);
  const submitForm = handleSubmit(values =>
    saveItem.mutate(buildInput(bank, values), { onSuccess: leaveAfterSave }),
  );
  return {
    control,
    submitForm,
    hasUnsavedChanges: formState.isDirty,
    isSaving: saveItem.isPending,
    saveError: saveItem.error,
  };
}
