import type { FastifyInstance, FastifyRequest } from 'fastify';

// Logs are built from what is known to be harmless. A URL can hold a position, and an error's message can quote a
// query's parameters or a request's body, so neither is ever written.

type LoggedError = { type: string; message: string; stack: string; code?: string; cause?: LoggedError };

function describeError(error: Error & { code?: string }): LoggedError {
  const { stack = '', message, code, cause } = error;
  const messageAt = stack.indexOf(message);
  return {
    type: error.constructor.name,
    code,
    message: '[withheld]',
    stack: messageAt < 0 ? '' : stack.slice(messageAt + message.length),
    cause: cause instanceof Error ? describeError(cause) : undefined,
  };
}

function describeRequest(request: FastifyRequest): { method: string; route?: string } {
  return { method: request.method, route: request.routeOptions.url };
}

export const LOG_SERIALIZERS = { err: describeError, req: describeRequest };

export function logAnswers(app: FastifyInstance): void {
  app.addHook('onResponse', async (request, reply) => {
    request.log.info({ req: request, status: reply.statusCode, durationMs: Math.round(reply.elapsedTime) }, 'answered');
  });
}
