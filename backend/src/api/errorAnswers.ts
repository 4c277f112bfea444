import type { ErrorBody } from '@ski/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { ApiError, HTTP_STATUS } from '../core/errors';

function asApiError(error: FastifyError | ApiError): ApiError {
  if (error instanceof ApiError) return error;
  const { statusCode = HTTP_STATUS.internal } = error;
  if (statusCode === HTTP_STATUS.tooLarge) return new ApiError('tooLarge', 'The request is too large.');
  if (statusCode === HTTP_STATUS.rateLimited) return new ApiError('rateLimited', error.message);
  if (statusCode < HTTP_STATUS.internal) return new ApiError('invalidRequest', error.message);
  return new ApiError('internal', 'The server failed. Try again later.');
}

/** Gives every failure the one JSON shape. */
export function answerError(error: FastifyError | ApiError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, retryAfterS } = asApiError(error);
  if (code === 'internal') request.log.error({ err: error }, 'failed');
  if (retryAfterS) reply.header('retry-after', retryAfterS);
  reply.status(HTTP_STATUS[code]).send({ error: { code, message } } satisfies ErrorBody);
}
