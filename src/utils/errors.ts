import { ApiError, type ErrorCode } from '../api/ApiError';
import { errorMessages } from './errorMessages';

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof ApiError && error.code === code;
}

export function getErrorMessage(error: unknown): string {
  // A newer server can send a code that this release does not know.
  return (error instanceof ApiError && errorMessages[error.code]) || errorMessages.internal_error;
}

/** Cached content outlasts a failed refetch, but not the server's word that it is gone or off limits. */
export function isWithdrawn(error: Error | null): boolean {
  return (['not_found', 'forbidden', 'premium_required'] as const).some(code => hasErrorCode(error, code));
}
