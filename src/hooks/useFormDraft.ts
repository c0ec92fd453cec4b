import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { deleteDraft, loadDraft, saveDraft } from '../services/draftStorage';

/** Restores the form from its stored draft and stores every change. Returns the function that deletes the draft. */
export function useFormDraft<Values extends FieldValues>(
  key: string,
  form: UseFormReturn<Values>,
): () => Promise<void> {
  const { getValues, reset, subscribe } = form;

  useEffect(() => {
    let shouldRestore = true;
    void loadDraft<Values>(key).then(draft => {
      if (draft && shouldRestore) reset({ ...getValues(), ...draft }, { keepDefaultValues: true });
    });
    const unsubscribe = subscribe({
      formState: { values: true },
      callback({ values }) {
        shouldRestore = false;
        void saveDraft(key, values);
      },
    });
    return () => {
      shouldRestore = false;
      unsubscribe();
    };
  }, [key, getValues, reset, subscribe]);

  return () => deleteDraft(key);
}
