import { getCoaching, type RunCoaching } from './coaching';
import type { Db } from './database';
import { getRunReport, getSlopeStanding } from './runComparisons';
import type { Run } from './schema';

/** What a rider is told of a run on the way back up. */
export interface RunBrief extends Pick<Run, 'gRank' | 'verticalM' | 'equipment' | 'stance'> {
  isNewBest: boolean;
  /** Against the usual G-Rank on this slope where there is one, and otherwise against the previous run. */
  change: { against: 'usual' | 'previous'; points: number } | null;
  coaching: RunCoaching | null;
}

/** Null for a run that is gone. */
export async function getRunBrief(db: Db, runId: string): Promise<RunBrief | null> {
  const report = await getRunReport(db, runId);
  if (!report) return null;
  const { run, deltas } = report;
  const slope = await getSlopeStanding(db, run);
  const points = slope.againstUsual ?? deltas.previous;
  return {
    gRank: run.gRank,
    verticalM: run.verticalM,
    equipment: run.equipment,
    stance: run.stance,
    isNewBest: deltas.bestBefore !== null && deltas.bestBefore > 0,
    change: points === null ? null : { against: slope.againstUsual === null ? 'previous' : 'usual', points },
    coaching: await getCoaching(db, run),
  };
}
