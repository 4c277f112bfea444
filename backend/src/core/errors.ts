import type { ErrorCode } from '@ski/contract';

export const HTTP_STATUS: Record<ErrorCode, number> = {
  invalidRequest: 400,
  unauthorized: 401,
  wrongCredentials: 401,
  notFound: 404,
  emailTaken: 409,
  tooLarge: 413,
  rateLimited: 429,
  internal: 500,
};

/** A refusal whose message is meant for the caller. */
export class RequestRefusal extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly retryAfterS?: number,
  ) {
    super(message);
  }
}

export function notSignedIn(): RequestRefusal {
  return new RequestRefusal('unauthorized', 'Sign in first.');
}

/** A problem that whoever runs the server can mend. It is printed without a stack. */
export class OperatorError extends Error {}
