import {
  boardPeriodSchema,
  bestTracksSchema,
  boardPageSchema,
  boardQuerySchema,
  dayKeySchema,
  resortIdSchema,
  riderBestTrackSchema,
  type BoardPeriod,
} from '@ski/contract';
import { z } from 'zod';
import { readBestTracks } from '../../services/bestTracks';
import { readBoard } from '../../services/boards';
import { getResort } from '../../services/resorts';
import type { Routes } from '../context';

const keyFitsPeriod = z.refine<BoardPeriod>(
  ({ period, periodKey }) => dayKeySchema.safeParse(periodKey).success === (period === 'day'),
  { path: ['periodKey'], error: 'A day needs a key such as 2025-01-31, and a season one such as 2024/25' },
);
const tracksQuerySchema = boardPeriodSchema.check(keyFitsPeriod);
const resortParamsSchema = z.object({ resortId: resortIdSchema });

export const boardRoutes: Routes = async (app, { db }) => {
  app.get('/leaderboard', {
    schema: {
      summary: 'Read a page of a board, with the own row',
      querystring: boardQuerySchema.check(keyFitsPeriod),
      response: { 200: boardPageSchema },
    },
    handler: ({ riderId, query }) => readBoard(db, riderId, query),
  });

  app.get('/resorts/:resortId/best-tracks', {
    schema: {
      summary: "Read a resort's best tracks",
      params: resortParamsSchema,
      querystring: tracksQuerySchema,
      response: { 200: bestTracksSchema },
    },
    handler: async ({ riderId, params, query }) => ({
      resort: await getResort(db, params.resortId),
      tracks: await readBestTracks(db, riderId, params.resortId, query),
    }),
  });

  app.get('/resorts/:resortId/best-tracks/:profileId', {
    schema: {
      summary: "Read one rider's best track at a resort",
      params: resortParamsSchema.extend({ profileId: z.uuid() }),
      querystring: tracksQuerySchema,
      response: { 200: riderBestTrackSchema },
    },
    handler: async ({ riderId, params, query }) => {
      const [track = null] = await readBestTracks(db, riderId, params.resortId, query, params.profileId);
      return { track };
    },
  });
};
