import { sql } from 'drizzle-orm';
import { z } from 'zod';
import { PUBLIC } from '../authentication';
import type { Routes } from '../context';

export const serviceRoutes: Routes = async (app, { db }) => {
  app.get('/health', {
    schema: {
      ...PUBLIC,
      summary: 'Check that the server and its database answer',
      response: { 200: z.object({ status: z.literal('ok') }) },
    },
    handler: async () => {
      await db.execute(sql`select 1`);
      return { status: 'ok' as const };
    },
  });

  app.get('/openapi.json', { schema: { ...PUBLIC, summary: 'This document' }, handler: async () => app.swagger() });
};
