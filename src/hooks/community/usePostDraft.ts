import { useEffect, useRef, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues } from 'react-hook-form';
import { createIdempotencyKey } from '../../utils/createIdempotencyKey';
import { hasErrorCode } from '../../utils/errors';
import { useFormDraft } from '../useFormDraft';
import { useRefreshMute } from './useMute';

/** A form that is stored with its idempotency key, so that a retry after a restart does not post twice. */
export function usePostDraft<Fields extends FieldValues>(storageKey: string, emptyFields: Fields) {
  type Values = Fields & { idempotencyKey: string };
  const addNewKey = (fields: Fields): Values => ({ ...fields, idempotencyKey: createIdempotencyKey() });
  const [defaultValues] = useState(() => addNewKey(emptyFields) as DefaultValues<Values>);
  const form = useForm<Values>({ defaultValues });

  // A link can give the screen another target. This effect precedes useFormDraft's, so the reset is never stored.
  const previousStorageKey = useRef(storageKey);
  useEffect(() => {
    if (previousStorageKey.current === storageKey) return;
    previousStorageKey.current = storageKey;
    form.reset(addNewKey(emptyFields));
  });

  const deleteDraft = useFormDraft(storageKey, form);
  const refreshMute = useRefreshMute();

  /** Keeps the fields, and makes the next send a new post. */
  function renewKey() {
    form.reset(addNewKey(form.getValues()));
  }

  function clearDraft() {
    form.reset(addNewKey(emptyFields));
    void deleteDraft();
  }

  function handleSendError(error: Error) {
    refreshMute(error);
    if (hasErrorCode(error, 'already_posted')) renewKey();
  }

  return { form, renewKey, clearDraft, handleSendError };
}
