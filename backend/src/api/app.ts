import cors from '@fastify/cors';
import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { errorBodySchema } from '@ski/contract';
import Fastify, { LogController, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import { RequestRefusal } from '../core/errors';
import { LOG_SERIALIZERS, logAnswers } from '../core/logging';
import { requireTokens } from './authentication';
import type { Context } from './context';
import { answerError } from './errorAnswers';
import { accountRoutes } from './v1/account';
import { authRoutes } from './v1/auth';
import { boardRoutes } from './v1/boards';
import { hiddenRiderRoutes } from './v1/hiddenRiders';
import { resortRoutes } from './v1/resorts';
import { runRoutes } from './v1/runs';
import { serviceRoutes } from './v1/service';
import { validateWithZod } from './validation';

const V1_ROUTES = [authRoutes, accountRoutes, runRoutes, resortRoutes, boardRoutes, hiddenRiderRoutes, serviceRoutes];
const LOCAL_PREVIEW_ORIGIN = /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;
/** For every body but a run's. */
const MAX_BODY_BYTES = 16 * 1024;
/** Long enough for the largest upload over a weak mountain signal. */
const REQUEST_TIMEOUT_MS = 120_000;
const PREFLIGHT_CACHE_S = 7200;

export interface LogStream {
  write(line: string): void;
}

/** A connection that was busy when shutdown began would otherwise be kept alive, and hold the shutdown up. */
function hangUpWhenClosing(app: FastifyInstance): void {
  let isClosing = false;
  app.addHook('preClose', async () => void (isClosing = true));
  app.addHook('onSend', async (_request, reply) => {
    if (isClosing) reply.header('connection', 'close');
  });
}

export async function buildApp(context: Context, logStream?: LogStream): Promise<FastifyInstance> {
  const { db, settings } = context;
  const app = Fastify({
    logger: { level: settings.LOG_LEVEL, serializers: LOG_SERIALIZERS, stream: logStream },
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: settings.TRUSTED_PROXIES,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    frameworkErrors: answerError,
    // A request that slips in during shutdown is served, since Fastify's own refusal has another shape.
    return503OnClosing: false,
  });
  app.setValidatorCompiler(validateWithZod).setSerializerCompiler(serializerCompiler).setErrorHandler(answerError);
  app.setNotFoundHandler(() => {
    throw new RequestRefusal('notFound', 'There is no such route.');
  });
  app.addHook('onRoute', ({ schema }) => {
    if (schema?.response) Object.assign(schema.response, { default: errorBodySchema });
  });
  logAnswers(app);
  hangUpWhenClosing(app);

  await app.register(cors, {
    origin: [LOCAL_PREVIEW_ORIGIN, ...settings.CORS_ORIGINS],
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: PREFLIGHT_CACHE_S,
  });
  requireTokens(app, db);
  await app.register(rateLimit, {
    max: settings.REQUESTS_PER_MINUTE,
    // By rider where there is one, because a whole resort can share one Wi-Fi address.
    keyGenerator: (request) => request.riderId || normalizeIP(request.ip),
  });
  await app.register(swagger, {
    transform: jsonSchemaTransform,
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Ski Run Tracker', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
      security: [{ token: [] }],
    },
  });
  for (const routes of V1_ROUTES) await app.register(routes, { ...context, prefix: '/api/v1' });
  return app;
}
