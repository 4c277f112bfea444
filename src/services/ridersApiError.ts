import type { ErrorCode } from '@ski/contract';

/** Beside the server's own codes: no answer in time, or one that our server would not give, such as a Wi-Fi login page. */
export type ApiErrorCode = ErrorCode | 'unreachable' | 'unexpectedAnswer';

export class RidersApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string = code,
  ) {
    super(message);
    this.name = 'RidersApiError';
  }
}

export function isApiError(error: unknown, ...codes: ApiErrorCode[]): error is RidersApiError {
  return error instanceof RidersApiError && codes.includes(error.code);
}
