import { usualGRank } from '@ski/engine';
import { sort } from 'd3-array';
import { and, asc, desc, eq, inArray, isNotNull, lt, ne, sql, type SQL } from 'drizzle-orm';
import type { Db } from './database';
import { isKept } from './riderScope';
import { getRunWithDetail, numberInDay, type RunWithDetail } from './runs';
import { resorts, runs, type Run } from './schema';
import { findTwins, type Twin } from './twins';

/** The run that another is held against by default: the personal best or, for the personal best, the next best. */
export interface Rival {
  run: RunWithDetail;
  standing: 'personalBest' | 'nextBest';
}

/** A run's G-Rank less those of others. Each is null without both G-Ranks. */
export interface Deltas {
  previous: number | null;
  /** Against the best of the earlier runs. Above 0, this run was a personal best when it was ridden. */
  bestBefore: number | null;
  /** Against today's personal best. Null for the run that holds it. */
  personalBest: number | null;
}

/** A run among the rider's earlier ones down the same slope. */
export interface SlopeStanding {
  /** From 1. */
  visit: number;
  /** Otherwise there were at least that many. */
  isVisitExact: boolean;
  /** G-Rank less the usual one there. Null without both. */
  againstUsual: number | null;
}

export interface RunReport {
  run: RunWithDetail;
  deltas: Deltas;
  rival: Rival | null;
}

export type RunOrder = 'best' | 'recent';
/** Which runs are offered for a comparison. */
export type RunChoiceList = RunOrder | 'sameSlope';
type RunChoice = Pick<Run, 'id' | 'name' | 'pistes' | 'distanceM' | 'dayKey' | 'gRank'> & {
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

function lead(gRank: number | null, other: number | null): number | null {
  return gRank === null || other === null ? null : gRank - other;
}

async function getDeltas(db: Db, { gRank, startedAt }: Run, rival: Rival | null): Promise<Deltas> {
  const previous = await firstScored(db, 'recent', lt(runs.startedAt, startedAt));
  // The plus keeps SQLite on the G-Rank index. It would otherwise read and sort every earlier run.
  const bestBefore = previous && (await firstScored(db, 'best', sql`+${runs.startedAt} < ${startedAt}`));
  return {
    previous: lead(gRank, previous?.gRank ?? null),
    bestBefore: lead(gRank, bestBefore?.gRank ?? null),
    personalBest: lead(gRank, rival?.standing === 'personalBest' ? rival.run.gRank : null),
  };
}

export async function getSlopeStanding(db: Db, { id, startedAt, gRank }: Run): Promise<SlopeStanding> {
  const twins = await findTwins(db, id);
  const earlier = twins.runs.filter((twin) => twin.startedAt < startedAt);
  const usual = usualGRank(earlier.flatMap((twin) => twin.gRank ?? []));
  return { visit: earlier.length + 1, isVisitExact: twins.isComplete, againstUsual: lead(gRank, usual) };
}

/** The scored twins of a run, best first. */
async function listRankedTwins(db: Db, runId: string): Promise<Twin[]> {
  const scored = (await findTwins(db, runId)).runs.filter((twin) => twin.gRank !== null);
  return sort(scored, (twin) => -(twin.gRank ?? 0));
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
  if (!run) return null;
  const rival = await getRival(db, runId);
  return { run, rival, deltas: await getDeltas(db, run, rival) };
}

export interface RunPair {
  run: RunWithDetail;
  /** Null when no other run has a G-Rank. */
  other: RunWithDetail | null;
  otherIs: Rival['standing'] | 'sameSlope' | 'otherRun';
  hasTwins: boolean;
  isSameSlope: boolean;
}

/** Two runs to compare. Without `otherRunId`, or if that run is gone, the other is the best twin, or else the rival. */
export async function getRunPair(db: Db, runId: string, otherRunId?: string): Promise<RunPair | null> {
  const run = await getRunWithDetail(db, runId);
  if (!run) return null;
  const twins = await listRankedTwins(db, runId);
  const rival = await getRival(db, runId);
  const open = async (id?: string): Promise<RunWithDetail | null> => (id ? getRunWithDetail(db, id) : null);
  const other = (await open(otherRunId)) ?? (await open(twins[0]?.id)) ?? rival?.run ?? null;
  const isSameSlope = twins.some((twin) => twin.id === other?.id);
  const otherIs = rival && rival.run.id === other?.id ? rival.standing : isSameSlope ? 'sameSlope' : 'otherRun';
  return { run, other, otherIs, hasTwins: twins.length > 0, isSameSlope };
}

/** The scored runs that a run can be compared with. */
export async function listRunChoices(db: Db, runId: string, list: RunChoiceList, limit: number): Promise<RunChoice[]> {
  const { id, name, pistes, distanceM, dayKey, gRank } = runs;
  const twins = list === 'sameSlope' ? (await listRankedTwins(db, runId)).slice(0, limit) : null;
  return db
    .select({ id, name, pistes, distanceM, dayKey, gRank, numberInDay, resortName: resorts.name })
    .from(runs)
    .leftJoin(resorts, eq(resorts.id, runs.resortId))
    .where(
      and(
        isScored,
        twins
          ? inArray(
              id,
              twins.map((twin) => twin.id),
            )
          : ne(id, runId),
      ),
    )
    .orderBy(...ORDERS[list === 'recent' ? 'recent' : 'best'])
    .limit(limit);
}
