import { and, asc, desc, eq, isNotNull, lt, ne, sql, type SQL } from 'drizzle-orm';
import type { Db } from './database';
import { isKept } from './riderScope';
import { getRunWithDetail, numberInDay, type RunWithDetail } from './runs';
import { resorts, runs, type Run } from './schema';

/** The run that another is held against by default: the personal best or, for the personal best, the next best. */
export interface Rival {
  run: RunWithDetail;
  standing: 'personalBest' | 'nextBest';
}

export interface RunReport {
  run: RunWithDetail;
  /** G-Rank less that of the previous scored run, and of the best before this run. Null without both G-Ranks. */
  deltas: { previous: number; bestBefore: number } | null;
  rival: Rival | null;
}

export type RunOrder = 'best' | 'recent';
type RunChoice = Pick<Run, 'id' | 'name' | 'dayKey' | 'gRank'> & {
  numberInDay: number;
  resortName: string | null;
};

const isScored = and(isKept, isNotNull(runs.gRank));
/** Of equal runs, the one that set the score first is the best. */
const ORDERS: Record<RunOrder, SQL[]> = {
  best: [desc(runs.gRank), asc(runs.startedAt)],
  recent: [desc(runs.startedAt)],
};

async function firstScored(db: Db, order: RunOrder, condition?: SQL): Promise<Pick<Run, 'id' | 'gRank'> | undefined> {
  const [first] = await db
    .select({ id: runs.id, gRank: runs.gRank })
    .from(runs)
    .where(and(isScored, condition))
    .orderBy(...ORDERS[order])
    .limit(1);
  return first;
}

async function getDeltas(db: Db, { gRank, startedAt }: Run): Promise<RunReport['deltas']> {
  const previous = (await firstScored(db, 'recent', lt(runs.startedAt, startedAt)))?.gRank ?? null;
  if (gRank === null || previous === null) return null;
  // The plus keeps SQLite on the G-Rank index. It would otherwise read and sort every earlier run.
  const bestBefore = (await firstScored(db, 'best', sql`+${runs.startedAt} < ${startedAt}`))?.gRank ?? previous;
  return { previous: gRank - previous, bestBefore: gRank - bestBefore };
}

async function getRival(db: Db, runId: string): Promise<Rival | null> {
  const best = await firstScored(db, 'best');
  const isPersonalBest = best?.id !== runId;
  const rival = isPersonalBest ? best : await firstScored(db, 'best', ne(runs.id, runId));
  const run = rival && (await getRunWithDetail(db, rival.id));
  return run ? { run, standing: isPersonalBest ? 'personalBest' : 'nextBest' } : null;
}

/** A run and how it stands among the rider's others. Null for a run that is gone. */
export async function getRunReport(db: Db, runId: string): Promise<RunReport | null> {
  const run = await getRunWithDetail(db, runId);
  return run && { run, deltas: await getDeltas(db, run), rival: await getRival(db, runId) };
}

export interface RunPair {
  run: RunWithDetail;
  /** Null when no other run has a G-Rank. */
  other: RunWithDetail | null;
  otherIs: Rival['standing'] | 'otherRun';
}

/** Two runs to compare. Without `otherRunId`, or if that run is gone, the other is the run's rival. */
export async function getRunPair(db: Db, runId: string, otherRunId?: string): Promise<RunPair | null> {
  const run = await getRunWithDetail(db, runId);
  if (!run) return null;
  const chosen = otherRunId ? await getRunWithDetail(db, otherRunId) : null;
  const rival = await getRival(db, runId);
  return rival && (!chosen || chosen.id === rival.run.id)
    ? { run, other: rival.run, otherIs: rival.standing }
    : { run, other: chosen, otherIs: 'otherRun' };
}

/** The scored runs that a run can be compared with. */
export function listRunChoices(db: Db, runId: string, order: RunOrder, limit: number): Promise<RunChoice[]> {
  const { id, name, dayKey, gRank } = runs;
  return db
    .select({ id, name, dayKey, gRank, numberInDay, resortName: resorts.name })
    .from(runs)
    .leftJoin(resorts, eq(resorts.id, runs.resortId))
    .where(and(isScored, ne(runs.id, runId)))
    .orderBy(...ORDERS[order])
    .limit(limit);
}
