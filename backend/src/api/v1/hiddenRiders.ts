import { hiddenRidersSchema, hidingSchema } from '@ski/contract';
import { z } from 'zod';
import { hideRider, listHiddenRiders, showRider } from '../../services/moderation';
import type { Routes } from '../context';
import { NO_CONTENT } from './noContent';

const params = z.object({ profileId: z.uuid().toLowerCase() });

export const hiddenRiderRoutes: Routes = async (app, { db }) => {
  app.get('/hidden-riders', {
    schema: { summary: 'List the riders whom the caller has hidden', response: { 200: hiddenRidersSchema } },
    handler: async ({ riderId }) => ({ riders: await listHiddenRiders(db, riderId) }),
  });

  app.put('/hidden-riders/:profileId', {
    schema: {
      summary: 'Hide a rider from the caller, or also report them',
      params,
      body: hidingSchema,
      response: NO_CONTENT,
    },
    handler: async (request, reply) =>
      reply.status(204).send(await hideRider(db, request.riderId, request.params.profileId, request.body)),
  });

  app.delete('/hidden-riders/:profileId', {
    schema: { summary: 'Show a hidden rider again', params, response: NO_CONTENT },
    handler: async (request, reply) =>
      reply.status(204).send(await showRider(db, request.riderId, request.params.profileId)),
  });
};
