import type { BestTrack, BestTracksQuery } from '@ski/contract';
import { and, eq, isNotNull, not, sql } from 'drizzle-orm';
import type { Database } from '../core/database';
import { boardEntries } from '../models/boardEntries';
import { riders } from '../models/riders';
import { runs } from '../models/runs';
import { BEST_FIRST, onBoard } from './boards';

const MAX_BEST_TRACKS = 200;
const ADULT_AGE = 18;

/** The tracks behind a resort's G-Rank board, best first: the top ones, or that of one rider. */
export function readBestTracks(
  db: Database,
  resortId: string,
  query: BestTracksQuery,
  profileId?: string,
): Promise<BestTrack[]> {
  // Someone who turns 18 this year may not have done so yet.
  const mayBeMinor = sql`coalesce(${boardEntries.birthYear} >= ${new Date().getFullYear() - ADULT_AGE}, false)`;
  return db
    .select({
      profileId: riders.id,
      displayName: riders.displayName,
      gRank: boardEntries.value,
      dayKey: sql<string | null>`case when not ${mayBeMinor} then ${runs.dayKey} end`,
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
        // A track among one day's tracks would give its date away.
        query.period === 'day' ? not(mayBeMinor) : undefined,
      ),
    )
    .orderBy(...BEST_FIRST)
    .limit(MAX_BEST_TRACKS);
}
