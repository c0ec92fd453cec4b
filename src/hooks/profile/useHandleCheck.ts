import { inputRules } from '../../api/inputRules';
import { getErrorMessage } from '../../utils/errors';
import { findInputError } from '../../utils/validation';
import { useApiQuery } from '../api';
import { useDebouncedValue } from '../useDebouncedValue';

export interface HandleCheck {
  isAvailable: boolean;
  error?: string;
}

/** Checks a handle's form and then its availability, once the user pauses typing. */
export function useHandleCheck(typedHandle: string): HandleCheck {
  const handle = useDebouncedValue(typedHandle.trim());
  const formatError = findInputError(
    handle,
    inputRules.ProfileInput.handle,
    'Use only letters, numbers and underscores.',
  );
  const { data, error } = useApiQuery(
    '/handles/{handle}',
    { path: { handle } },
    { enabled: !formatError, meta: { isTransient: true } },
  );

  if (handle === '' || handle !== typedHandle.trim()) return { isAvailable: false };
  if (formatError) return { isAvailable: false, error: formatError };
  if (error) return { isAvailable: false, error: getErrorMessage(error) };
  if (data?.available === false) return { isAvailable: false, error: "That handle isn't available." };
  return { isAvailable: data !== undefined };
}
