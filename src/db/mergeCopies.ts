// Where two copies of a ride overlap, the richer stays whole. The poorer keeps only what the richer lacks.
import type { Segment, TimeSpan } from '@ski/engine';
import { greatest } from 'd3-array';
import { eq } from 'drizzle-orm';
import type { Db } from './database';
import { setDayGear } from './dayEdits';
import { isRidden } from './dayTimeline';
import { eraseSamples, listPartSpans } from './recordings';
import { accountsFor, getRideCopy, hasDescent, listRideCopies, type RideCopy } from './rideCopies';
import { deleteRun, renameRun } from './runs';
import { sessions, type Run } from './schema';
import { gapOver } from './segmentOverlay';
import { listSessionSegments, placeSegments } from './segments';
import { coveredShare, overlaps, sharedMs, spanning } from './timeSpans';

/** A correction that the rider made to a run of the poorer copy. Making it anew derives the day, which takes a while. */
export type PassedCorrection = { runId: string } & ({ kind: 'dismiss' } | { kind: 'trim'; trim: TimeSpan });

export interface MergedCopies {
  /** Of the runs that were there before. */
  replacedCount: number;
  corrections: PassedCorrection[];
}

/** A run that the rider named or counted goes only where another run takes its place. */
function givesWay(run: Run, richer: RideCopy): boolean {
  if (run.source === 'recorded') return false;
  const isVouchedFor = run.name !== null || run.standing === 'counted';
  return isVouchedFor ? richer.runs.some((other) => overlaps(other, run)) : hasDescent(richer, run);
}

/** The rider's edits go to the run that shares most time, unless the rider has had a say there too. */
async function passEditsOn(db: Db, run: Run, richer: RideCopy): Promise<PassedCorrection[]> {
  const heir = greatest(richer.runs, (other) => sharedMs(other, run));
  if (!heir || !overlaps(heir, run)) return [];
  if (run.name !== null && heir.name === null && heir.revisedIn.name === 0) await renameRun(db, heir.id, run.name);
  const { equipment, stance } = run;
  if (equipment && stance && !heir.equipment) await setDayGear(db, heir.dayKey, { equipment, stance });
  if (heir.revisedIn.correction > 0) return [];
  if (run.standing === 'dismissed') return coveredShare(heir, [run]) > 0.5 ? [{ runId: heir.id, kind: 'dismiss' }] : [];
  if (!run.trim || (await listPartSpans(db, heir.sessionId, heir)).length === 0) return [];
  const trim = { startedAt: Math.max(heir.startedAt, run.startedAt), endedAt: Math.min(heir.endedAt, run.endedAt) };
  return [{ runId: heir.id, kind: 'trim', trim }];
}

/** What lies between the unbroken rows of segments that are worth keeping. */
function spansToDrop(timeline: readonly Segment[], isDoubled: (segment: Segment) => boolean): TimeSpan[] {
  const rows: Segment[][] = [[]];
  for (const segment of timeline) {
    if (isDoubled(segment)) rows.push([]);
    else rows[rows.length - 1].push(segment);
  }
  if (rows.length === 1) return [];
  const kept = rows.filter((row) => row.some((each) => each.isDescent || each.kind === 'lift')).map(spanning);
  const whole = spanning(timeline);
  return [...kept, { startedAt: whole.endedAt }]
    .map((next, index) => ({ startedAt: kept[index - 1]?.endedAt ?? whole.startedAt, endedAt: next.startedAt }))
    .filter(({ startedAt, endedAt }) => startedAt < endedAt);
}

async function cutRecording(db: Db, poorer: RideCopy, richer: RideCopy, yielded: readonly Run[]): Promise<void> {
  const { session } = poorer;
  if (!session) return;
  const keptRuns = poorer.runs.filter((run) => !yielded.includes(run));
  const timeline = await listSessionSegments(db, session.id);
  const dropped = spansToDrop(timeline, (segment) => {
    if (keptRuns.some((run) => overlaps(run, segment))) return false;
    return segment.isDescent ? hasDescent(richer, segment) : accountsFor(richer, segment);
  });
  if (dropped.length === 0) return;
  const hasRideLeft = timeline.some((each) => isRidden(each) && !dropped.some((span) => overlaps(span, each)));
  if (keptRuns.length === 0 && !hasRideLeft) {
    await db.delete(sessions).where(eq(sessions.id, session.id));
    return;
  }
  for (const span of dropped) {
    // The fixes at its very ends belong to the segments that stay.
    await eraseSamples(db, session.id, { startedAt: span.startedAt + 1, endedAt: span.endedAt - 1 });
    await placeSegments(db, session, [gapOver(span)]);
  }
}

async function yieldTo(db: Db, poorer: RideCopy, richer: RideCopy): Promise<MergedCopies> {
  const yielded = poorer.runs.filter((run) => givesWay(run, richer));
  const corrections: PassedCorrection[] = [];
  // The samples go first and all at once, which leaves none to cut out run by run.
  await cutRecording(db, poorer, richer, yielded);
  for (const run of yielded) {
    corrections.push(...(await passEditsOn(db, run, richer)));
    await deleteRun(db, run.id);
  }
  return { replacedCount: yielded.length, corrections };
}

/** Merges a session that has just been stored with the other copies of its time. In a tie, they win. Call it in a transaction. */
export async function mergeCopies(db: Db, sessionId: string, span: TimeSpan): Promise<MergedCopies> {
  const merged: MergedCopies = { replacedCount: 0, corrections: [] };
  let worth: number | null = null;
  for (const held of await listRideCopies(db, span, sessionId)) {
    const arrived = await getRideCopy(db, sessionId);
    // What it loses to a richer copy does not make it poorer than the next.
    worth ??= arrived.worth;
    const isRicher = worth > held.worth;
    const { replacedCount, corrections } = isRicher
      ? await yieldTo(db, held, { ...arrived, barred: [] })
      : await yieldTo(db, arrived, held);
    if (isRicher) merged.replacedCount += replacedCount;
    merged.corrections.push(...corrections);
  }
  return merged;
}
