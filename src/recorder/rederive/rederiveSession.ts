import { ALGORITHM_VERSION, type Segment } from '@ski/engine';
import { listPartSpans } from '../../db/recordings';
import { saveDerivedDay } from '../../db/saveDerivedDay';
import type { Run } from '../../db/schema';
import { overlay } from '../../db/segmentOverlay';
import { listSessionSegments } from '../../db/segments';
import { listAllSessionRuns, markDerived } from '../../db/sessions';
import { overlaps } from '../../db/timeSpans';
import { correctionsOf, counts } from './corrections';
import { areRunsAsBefore, deriveStored, type RederiveParts } from './deriveStored';

/** Of a descent that missed the rules, 1.0.0 kept the times and no samples. It stays unless deriving found it again. */
function withUnrecorded(derived: Segment[], stored: readonly Segment[]): Segment[] {
  const descents = derived.filter(({ isDescent }) => isDescent);
  return stored
    .filter(({ isDescent, kind, outline }) => isDescent && kind !== 'run' && outline.length === 0)
    .filter((missed) => !descents.some((descent) => overlaps(descent, missed)))
    .reduce((timeline, missed) => overlay(timeline, [missed]), derived);
}

/**
 * Derives a finished session again, and returns how many runs were scored anew.
 * If it is cancelled or its runs change meanwhile, nothing is saved and the session stays due.
 */
export async function rederiveSession(
  { database, newId }: RederiveParts,
  sessionId: string,
  isCancelled: () => boolean = () => false,
): Promise<number> {
  const [runs, partSpans] = await database.read(
    async (db) => [await listAllSessionRuns(db, sessionId), await listPartSpans(db, sessionId)] as const,
  );
  const hasSamples = (run: Run): boolean => partSpans.some((part) => overlaps(part, run));
  const isPinned = (run: Run): boolean =>
    counts(run) && (run.algorithmVersion >= ALGORITHM_VERSION || !hasSamples(run));
  const derived = await deriveStored(database, sessionId, correctionsOf(runs, isPinned), isCancelled);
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
