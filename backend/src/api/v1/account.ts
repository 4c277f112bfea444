import { accountCheckSchema, accountSchema, profileChangeSchema } from '@ski/contract';
import { z } from 'zod';
import { accountExists, deleteAccount, getAccount, putProfile } from '../../services/accounts';
import { PUBLIC } from '../authentication';
import type { Routes } from '../context';
import { NO_CONTENT } from './noContent';

export const accountRoutes: Routes = async (app, { db }) => {
  app.get('/profile', {
    schema: { summary: 'Read the own account', response: { 200: accountSchema } },
    handler: ({ riderId }) => getAccount(db, riderId),
  });

  app.put('/profile', {
    schema: {
      summary: 'Set some fields of the own profile',
      body: profileChangeSchema,
      response: { 200: accountSchema },
    },
    handler: ({ riderId, body }) => putProfile(db, riderId, body),
  });

  app.delete('/account', {
    schema: { summary: 'Delete the own account and all that it holds', response: NO_CONTENT },
    handler: async ({ riderId }, reply) => reply.status(204).send(await deleteAccount(db, riderId)),
  });

  app.get('/accounts/:id', {
    schema: {
      // A phone whose token was refused asks this, and an id is too long to guess.
      ...PUBLIC,
      summary: 'Check whether an account still exists',
      params: z.object({ id: z.uuid() }),
      response: { 200: accountCheckSchema },
    },
    handler: async ({ params }) => ({ exists: await accountExists(db, params.id) }),
  });
};
