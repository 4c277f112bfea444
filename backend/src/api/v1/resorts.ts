import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import {
  cellResortsSchema,
  cellSchema,
  latSchema,
  lineOfText,
  lonSchema,
  mapDownloadSchema,
  resortIdSchema,
  resortLookupSchema,
  resortSearchSchema,
} from '@ski/contract';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { getMapDownload } from '../../services/resortMaps';
import { listResortsInCell, resolveResort, searchResorts } from '../../services/resorts';
import { PUBLIC } from '../authentication';
import type { Routes } from '../context';

const degreesSchema = z.string().trim().min(1).transform(Number);
const positionQuerySchema = z.object({ lat: degreesSchema.pipe(latSchema), lon: degreesSchema.pipe(lonSchema) });
const searchQuerySchema = z.object({ q: lineOfText(0, 200, 'At most 200 characters') });
/** Resorts change only with an import, and are the same for every caller. */
const CACHED_FOR_AN_HOUR = 'public, max-age=3600';

export const resortRoutes: Routes = async (app, { db }) => {
  app.get('/resorts', {
    schema: {
      ...PUBLIC,
      summary: 'Find the resort at a position',
      querystring: positionQuerySchema,
      response: { 200: resortLookupSchema },
    },
    handler: async ({ query }) => ({ resort: await resolveResort(db, query) }),
  });

  app.get('/resorts/cells/:cell', {
    schema: {
      ...PUBLIC,
      summary: 'List the resorts in a cell of about 50 km, with their boundaries',
      params: z.object({ cell: cellSchema }),
      response: { 200: cellResortsSchema },
    },
    handler: async ({ params }) => ({ resorts: await listResortsInCell(db, params.cell) }),
  });

  app.get('/resorts/:resortId/map', {
    schema: {
      ...PUBLIC,
      summary: "Download a resort's pistes and lifts",
      params: z.object({ resortId: resortIdSchema }),
      querystring: z.object({
        version: z.string().optional().describe('Only gets past a cache that holds an older map'),
      }),
      response: { 200: mapDownloadSchema },
    },
    // The stored bytes go out as they are, so the reply is not bound to the schema's type.
    async handler({ params, headers }, reply: FastifyReply) {
      const { version, gzipped } = await getMapDownload(db, params.resortId);
      reply.headers({ etag: `W/"${version}"`, 'cache-control': CACHED_FOR_AN_HOUR, vary: 'origin, accept-encoding' });
      if (headers['if-none-match']?.includes(`"${version}"`)) return reply.code(304).send();
      reply.type('application/json; charset=utf-8');
      if (!headers['accept-encoding']?.includes('gzip')) return reply.send(await promisify(gunzip)(gzipped));
      return reply.header('content-encoding', 'gzip').send(gzipped);
    },
  });

  app.get('/resorts/search', {
    schema: {
      ...PUBLIC,
      summary: 'Search resorts by name',
      querystring: searchQuerySchema,
      response: { 200: resortSearchSchema },
    },
    handler: async ({ query }) => ({ resorts: await searchResorts(db, query.q) }),
  });
};
