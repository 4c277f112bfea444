import { normalizeIP } from '@fastify/rate-limit';
import {
  issuedCodeSchema,
  passwordCheckSchema,
  passwordResetSchema,
  signedInSchema,
  signedInWithCodeSchema,
  signInSchema,
  signUpSchema,
} from '@ski/contract';
import { replaceRecoveryCode, resetPassword, signIn, signUp } from '../../services/auth';
import { revokeToken } from '../../services/tokens';
import { bearerToken, PUBLIC } from '../authentication';
import type { Routes } from '../context';
import { NO_CONTENT } from './noContent';

export const authRoutes: Routes = async (app, { db, settings }) => {
  // Each of these costs a slow hash.
  const config = { rateLimit: { max: settings.AUTH_REQUESTS_PER_MINUTE } };

  app.post('/auth/sign-up', {
    config,
    schema: { ...PUBLIC, summary: 'Create an account', body: signUpSchema, response: { 200: signedInWithCodeSchema } },
    handler: ({ body }) => signUp(db, settings, body),
  });

  app.post('/auth/sign-in', {
    config,
    schema: { ...PUBLIC, summary: 'Get a token', body: signInSchema, response: { 200: signedInSchema } },
    handler: ({ body, ip }) => signIn(db, settings, { ...body, address: normalizeIP(ip) }),
  });

  app.post('/auth/reset', {
    config,
    schema: {
      ...PUBLIC,
      summary: 'Set a new password with the recovery code, and revoke every token. Safe to repeat',
      body: passwordResetSchema,
      response: { 200: signedInWithCodeSchema },
    },
    handler: ({ body, ip }) => resetPassword(db, settings, { ...body, address: normalizeIP(ip) }),
  });

  app.post('/auth/recovery-code', {
    config,
    schema: {
      summary: 'Replace the recovery code, given the password',
      body: passwordCheckSchema,
      response: { 200: issuedCodeSchema },
    },
    handler: async ({ riderId, body, ip }) => ({
      recoveryCode: await replaceRecoveryCode(db, settings, riderId, { ...body, address: normalizeIP(ip) }),
    }),
  });

  app.post('/auth/sign-out', {
    schema: { summary: 'Revoke this token', response: NO_CONTENT },
    handler: async (request, reply) => reply.status(204).send(await revokeToken(db, bearerToken(request))),
  });
};
