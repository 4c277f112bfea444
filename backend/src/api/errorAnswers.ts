import type { ErrorBody } from '@ski/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { RequestRefusal, HTTP_STATUS } from '../core/errors';

function asApiError(error: FastifyError | RequestRefusal): RequestRefusal {
  if (error instanceof RequestRefusal) return error;
  const { statusCode = HTTP_STATUS.internal } = error;
  if (statusCode === HTTP_STATUS.tooLarge) return new RequestRefusal('tooLarge', 'The request is too large.');
  if (statusCode === HTTP_STATUS.rateLimited) return new RequestRefusal('rateLimited', error.message);
  if (statusCode < HTTP_STATUS.internal) return new RequestRefusal('invalidRequest', error.message);
  return new RequestRefusal('internal', 'The server failed. Try again later.');
}

/** Gives every failure the one JSON shape. */
export function answerError(error: FastifyError | RequestRefusal, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, retryAfterS } = asApiError(error);
  if (code === 'internal') request.log.error({ err: error }, 'failed');
  if (retryAfterS) reply.header('retry-after', retryAfterS);
  reply.status(HTTP_STATUS[code]).send({ error: { code, message } } satisfies ErrorBody);
}
