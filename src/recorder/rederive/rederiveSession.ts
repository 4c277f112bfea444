import { ALGORITHM_VERSION } from '@ski/engine';
import { listPartSpans } from '../../db/recordings';
import { saveDerivedDay } from '../../db/saveDerivedDay';
import type { Run } from '../../db/schema';
import { listSessionSegments } from '../../db/segments';
import { getSession, listAllSessionRuns, markDerived } from '../../db/sessions';
import { coveredShare, overlaps } from '../../db/timeSpans';
import { correctionsOf, counts, leftOutOf } from './corrections';
import { areRunsAsBefore, deriveStored, type RederiveParts } from './deriveStored';
import { withoutRemnants, withUnrecorded } from './firstReleaseDays';
import { findLiftRides } from './liftRides';

/** A run with less of its samples would be scored by a part of itself, so it keeps its figures. */
const MIN_RECORDED_SHARE = 0.95;

/**
 * Derives a finished session again, and returns how many runs were scored anew.
 * If it is cancelled or its runs change meanwhile, nothing is saved and the session stays due.
 */
export async function rederiveSession(
  { database, newId }: RederiveParts,
  sessionId: string,
  isCancelled: () => boolean = () => false,
): Promise<number> {
  const { session, runs, partSpans, timeline } = await database.read(async (db) => ({
    session: await getSession(db, sessionId),
    runs: await listAllSessionRuns(db, sessionId),
    partSpans: await listPartSpans(db, sessionId),
    timeline: await listSessionSegments(db, sessionId),
  }));
  const liftRides = await findLiftRides(database, runs, timeline, isCancelled);
  const isDue = (run: Run): boolean => run.algorithmVersion < ALGORITHM_VERSION || liftRides.includes(run);
  const isPinned = (run: Run): boolean =>
    counts(run) && (!isDue(run) || coveredShare(run, partSpans) < MIN_RECORDED_SHARE);
  const corrections = [...leftOutOf(timeline, runs), ...correctionsOf(runs, isPinned)];
  const found = await deriveStored(database, sessionId, corrections, isCancelled);
  // Every later session has an offset.
  const isFirstRelease = session?.utcOffsetMin === null;
  const knownDescents = [...runs, ...timeline.filter(({ isDescent }) => isDescent)];
  const derived = isFirstRelease ? withoutRemnants(found, knownDescents) : found;
  const pinned = runs.filter(isPinned);
  const scored = derived.runs.filter((run) => !pinned.some((kept) => overlaps(kept, run)));
  const replacing = runs.filter((run) => !run.deleted && run.standing !== 'dismissed' && !isPinned(run));

  return database.write(async (db) => {
    if (isCancelled() || !(await areRunsAsBefore(db, sessionId, runs))) return 0;
    const segments = withUnrecorded(derived.segments, await listSessionSegments(db, sessionId));
    await saveDerivedDay(db, sessionId, { segments, runs: scored }, { newId, replacing });
    await markDerived(db, sessionId);
    return replacing.filter(counts).length;
  });
}
