import { latSchema, lineOfText, lonSchema, resortLookupSchema, resortSearchSchema } from '@ski/contract';
import { z } from 'zod';
import { resolveResort, searchResorts } from '../../services/resorts';
import { PUBLIC } from '../authentication';
import type { Routes } from '../context';

const degreesSchema = z.string().trim().min(1).transform(Number);
const positionQuerySchema = z.object({ lat: degreesSchema.pipe(latSchema), lon: degreesSchema.pipe(lonSchema) });
const searchQuerySchema = z.object({ q: lineOfText(0, 200, 'At most 200 characters') });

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

  app.get('/resorts/search', {
    schema: {
      summary: 'Search resorts by name',
      querystring: searchQuerySchema,
      response: { 200: resortSearchSchema },
    },
    handler: async ({ query }) => ({ resorts: await searchResorts(db, query.q) }),
  });
};
