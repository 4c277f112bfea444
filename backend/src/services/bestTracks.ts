import type { BestTrack, BoardPeriod } from '@ski/contract';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Database } from '../core/database';
import { boardEntries } from '../models/boardEntries';
import { riders } from '../models/riders';
import { runs } from '../models/runs';
import { BEST_FIRST, mayBeMinor, onBoard } from './boards';
import { RIDER_LABEL, showTo } from './moderation';

const MAX_BEST_TRACKS = 200;

/** The tracks behind a resort's G-Rank board, best first: the top ones, or that of one rider. */
export async function readBestTracks(
  db: Database,
  viewerId: string,
  resortId: string,
  query: BoardPeriod,
  profileId?: string,
): Promise<BestTrack[]> {
  const tracks = await db
    .select({
      ...RIDER_LABEL,
      gRank: boardEntries.value,
      dayKey: sql<string | null>`case when not ${mayBeMinor()} then ${runs.dayKey} end`,
      polyline: sql<string>`${runs.bestTrack}`,
    })
    .from(boardEntries)
    .innerJoin(riders, eq(riders.id, boardEntries.riderId))
    .innerJoin(runs, and(eq(runs.riderId, boardEntries.riderId), eq(runs.id, boardEntries.runId)))
    .where(
      and(
        onBoard({ ...query, metric: 'grank', resortId }),
        isNotNull(runs.bestTrack),
        profileId ? eq(boardEntries.riderId, profileId) : undefined,
      ),
    )
    .orderBy(...BEST_FIRST)
    .limit(MAX_BEST_TRACKS);
  return showTo(db, viewerId, tracks);
}
