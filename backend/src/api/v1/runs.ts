import {
  runChangesSchema,
  runComparisonSchema,
  runRenameSchema,
  runUploadSchema,
  uploadResultSchema,
} from '@ski/contract';
import { z } from 'zod';
import { compareRuns, readRunChanges } from '../../services/runChanges';
import { deleteRun, renameRun, uploadRun } from '../../services/runs';
import type { Routes } from '../context';
import { NO_CONTENT } from './noContent';

const runParamsSchema = z.object({ id: z.uuid() });
const changesQuerySchema = z.object({ cursor: z.coerce.number().pipe(z.int().nonnegative()).default(0) });

export const runRoutes: Routes = async (app, { db, settings }) => {
  app.post('/runs', {
    bodyLimit: settings.MAX_UPLOAD_BYTES,
    schema: { summary: 'Upload a run. Safe to repeat', body: runUploadSchema, response: { 200: uploadResultSchema } },
    handler: ({ riderId, body }) => uploadRun(db, riderId, body),
  });

  app.get('/runs', {
    schema: {
      summary: 'Fetch own runs and deletions after a cursor',
      querystring: changesQuerySchema,
      response: { 200: runChangesSchema },
    },
    handler: ({ riderId, query }) => readRunChanges(db, riderId, query.cursor),
  });

  app.get('/runs/index', {
    schema: {
      summary: 'List own runs, unless they have this digest',
      querystring: z.object({ digest: z.uuid() }),
      response: { 200: runComparisonSchema },
    },
    handler: async ({ riderId, query }) => ({ index: await compareRuns(db, riderId, query.digest) }),
  });

  app.patch('/runs/:id', {
    schema: { summary: 'Rename a run', params: runParamsSchema, body: runRenameSchema, response: NO_CONTENT },
    handler: async ({ riderId, params, body }, reply) =>
      reply.status(204).send(await renameRun(db, riderId, params.id, body.name)),
  });

  app.delete('/runs/:id', {
    schema: { summary: 'Delete a run, even before its upload', params: runParamsSchema, response: NO_CONTENT },
    handler: async ({ riderId, params }, reply) => reply.status(204).send(await deleteRun(db, riderId, params.id)),
  });
};
