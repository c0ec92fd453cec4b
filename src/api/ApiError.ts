import { isAxiosError } from 'axios';
import type { Problem, ProblemCode } from './schema';

export type ErrorCode = ProblemCode | 'network_error';

export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    /** The HTTP status, or 0 when no response arrived. */
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

export function convertToApiError(error: unknown): unknown {
  if (!isAxiosError<Partial<Problem> | undefined>(error)) return error;
  if (!error.response) return new ApiError('network_error', 0, error.message);
  const { status, data } = error.response;
  return new ApiError(data?.code ?? 'internal_error', status, data?.detail ?? error.message);
}
