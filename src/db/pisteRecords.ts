import {
  DIFFICULTIES,
  pisteDuring,
  pisteKey,
  recordsBy,
  WINDOW_TURNS,
  type PisteRecord,
  type PisteScore,
  type RunPiste,
} from '@ski/engine';
import { sort } from 'd3-array';
import { and, eq, isNotNull, sql } from 'drizzle-orm';
import type { Db } from './database';
import { isKept } from './riderScope';
import { runDetails, runs, type Run } from './schema';

const MAX_PISTE_ROWS = 8;

export interface PisteRecords {
  /** At the run's resort: its own pistes first, and then the most ridden. */
  byPiste: PisteRecord[];
  /** At every resort, the easiest first. */
  byDifficulty: PisteRecord[];
}

// The best 8's trace has their span, and is a small part of what their turns would take to read.
const { bestWindowTrace: trace, turns } = runDetails;
const startT = sql<number>`coalesce(${trace} ->> 'startT', ${turns} -> ${runs.bestWindowStartTurn} ->> 'startT')`;
const endT = sql<number>`coalesce(
  (${trace} ->> 'startT') + (${trace} ->> 'stepMs') * (json_array_length(${trace}, '$.latG') - 1),
  ${turns} -> (${runs.bestWindowStartTurn} + ${sql.raw(String(WINDOW_TURNS - 1))}) ->> 'endT')`;

async function listPisteScores(db: Db): Promise<(PisteScore & Pick<Run, 'resortId'>)[]> {
  const rows = await db
    .select({ resortId: runs.resortId, gRank: sql<number>`${runs.gRank}`, pistes: runs.pistes, startT, endT })
    .from(runs)
    .innerJoin(runDetails, eq(runDetails.runId, runs.id))
    .where(and(isKept, isNotNull(runs.gRank), isNotNull(runs.pistes)))
    .orderBy(runs.startedAt);
  return rows.flatMap((row) => {
    const piste = pisteDuring(row.pistes ?? [], row.startT, row.endT);
    return piste ? { piste, gRank: row.gRank, resortId: row.resortId } : [];
  });
}

/** The rider's G-Ranks, each counted for the piste that its best 8 were on. */
export async function getPisteRecords(db: Db, run: Pick<Run, 'resortId' | 'pistes'>): Promise<PisteRecords> {
  const scores = await listPisteScores(db);
  const here = scores.filter(({ resortId, piste }) => resortId === run.resortId && piste.name !== null);
  const isOfRun = (piste: RunPiste): boolean => (run.pistes ?? []).some((own) => pisteKey(own) === pisteKey(piste));
  const byDifficulty = recordsBy(scores, ({ difficulty }) => difficulty);
  return {
    byPiste: sort(
      recordsBy(here, pisteKey),
      ({ piste }) => !isOfRun(piste),
      ({ runCount }) => -runCount,
    ).slice(0, MAX_PISTE_ROWS),
    byDifficulty: DIFFICULTIES.flatMap((difficulty) =>
      byDifficulty.filter(({ piste }) => piste.difficulty === difficulty),
    ),
  };
}
