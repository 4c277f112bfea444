import { accountSchema, profileFieldsSchema } from '@ski/contract';
import { deleteAccount, getAccount, putProfile } from '../../services/accounts';
import type { Routes } from '../context';
import { NO_CONTENT } from './noContent';

export const accountRoutes: Routes = async (app, { db }) => {
  app.get('/profile', {
    schema: { summary: 'Read the own account', response: { 200: accountSchema } },
    handler: ({ riderId }) => getAccount(db, riderId),
  });

  app.put('/profile', {
    schema: { summary: 'Replace the own profile', body: profileFieldsSchema, response: { 200: accountSchema } },
    handler: ({ riderId, body }) => putProfile(db, riderId, body),
  });

  app.delete('/account', {
    schema: { summary: 'Delete the own account and all that it holds', response: NO_CONTENT },
    handler: async ({ riderId }, reply) => reply.status(204).send(await deleteAccount(db, riderId)),
  });
};
