import {
  runChangesSchema,
  runComparisonSchema,
  runRenameSchema,
  runUploadSchema,
  uploadResultSchema,
  visibleOrNull,
} from '@ski/contract';
import { z } from 'zod';
import { RequestRefusal } from '../../core/errors';
import { compareRuns, readRunChanges } from '../../services/runChanges';
import { deleteRun, renameRun, uploadRun } from '../../services/runs';
import type { Routes } from '../context';
import { NO_CONTENT } from './noContent';

/** A run of about half an hour. */
const LARGE_UPLOAD_BYTES = 2 ** 19;

const runParamsSchema = z.object({ id: z.uuid() });
const changesQuerySchema = z.object({ cursor: z.coerce.number().pipe(z.int().nonnegative()).default(0) });

export const runRoutes: Routes = async (app, { db, settings }) => {
  // Reading a large body holds up everybody's requests, so these have a lower rate of their own.
  const countLargeUpload = app.createRateLimit({ max: settings.LARGE_UPLOADS_PER_MINUTE });

  app.post('/runs', {
    async preParsing(request) {
      if (Number(request.headers['content-length'] ?? Infinity) <= LARGE_UPLOAD_BYTES) return;
      const count = await countLargeUpload(request);
      if (!count.isAllowed && count.isExceeded) {
        throw new RequestRefusal('rateLimited', 'Too many large uploads. Try again in a minute.', count.ttlInSeconds);
      }
    },
    bodyLimit: settings.MAX_UPLOAD_BYTES,
    schema: {
      summary: 'Upload a run or a revision of it. Safe to repeat',
      body: runUploadSchema,
      response: { 200: uploadResultSchema },
    },
    handler: ({ riderId, body }) =>
      uploadRun(db, riderId, { ...body, name: visibleOrNull(body.name) }, settings.MAX_ACCOUNT_BYTES),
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
    schema: {
      summary: 'Rename a run without revising it',
      params: runParamsSchema,
      body: runRenameSchema,
      response: NO_CONTENT,
    },
    handler: async ({ riderId, params, body }, reply) =>
      reply.status(204).send(await renameRun(db, riderId, params.id, visibleOrNull(body.name))),
  });

  app.delete('/runs/:id', {
    schema: { summary: 'Delete a run, even before its upload', params: runParamsSchema, response: NO_CONTENT },
    handler: async ({ riderId, params }, reply) =>
      reply.status(204).send(await deleteRun(db, riderId, params.id, settings.MAX_ACCOUNT_BYTES)),
  });
};
