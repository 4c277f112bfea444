// The rider's corrections. Each derives the day again and saves the one run and the segments around it, all or nothing.
import { ALGORITHM_VERSION, type DerivedDay, type ScoredRun, type TimeSpan } from '@ski/engine';
import { greatest } from 'd3-array';
import { listPartSpans } from '../../db/recordings';
import { getRidersRun, getScoredRun, setCorrection } from '../../db/runs';
import { saveDerivedDay } from '../../db/saveDerivedDay';
import type { Run } from '../../db/schema';
import { getUntrimmedSpan } from '../../db/segments';
import { listAllSessionRuns } from '../../db/sessions';
import { overlaps, sharedMs, spanning } from '../../db/timeSpans';
import { correctionsOf, counts, type RunWord } from './corrections';
import { areRunsAsBefore, deriveStored, type RederiveParts } from './deriveStored';

/** Each rejects, and changes nothing, if the run is gone or the span cannot be a run. */
export interface RunEditor {
  /** A run that counted only at the rider's word goes back to what the engine made of it, which needs its recording. */
  dismiss(runId: string): Promise<void>;
  /** Makes a run of a segment, or of any span between runs. A dismissed or lapsed run there comes back, with its name. */
  count(sessionId: string, span: TimeSpan): Promise<void>;
  /** Brings back a dismissed run. It is `found`, unless the engine no longer finds it in its recording. */
  restore(runId: string): Promise<void>;
  /** `trim` lies within the run, and null gives back the ends that were cut. It needs the run's recording. */
  trim(runId: string, trim: TimeSpan | null): Promise<void>;
}

/** A run as it is to be. */
interface Wanted extends RunWord, Pick<Run, 'id' | 'sessionId'> {
  /** The engine places its ends. */
  isUnpinned?: boolean;
  /** Saved in place of what deriving gives, unless null. */
  figures?: ScoredRun | null;
}

const NO_RECORDING = 'The run has no recording on this phone.';

/** Without its recording, a run that the rider counted would leave no descent behind to count again. */
export function canDismiss({ standing }: Pick<Run, 'standing'>, hasRecording: boolean): boolean {
  return hasRecording || standing !== 'counted';
}

export function createRunEditor({ database, newId }: RederiveParts): RunEditor {
  async function read(runId: string): Promise<Run> {
    const run = await database.read((db) => getRidersRun(db, runId));
    if (!run) throw new Error('The run is no longer on this phone.');
    return run;
  }

  async function hasRecording(run: Run): Promise<boolean> {
    return (await database.read((db) => listPartSpans(db, run.sessionId, run))).length > 0;
  }

  /** Every other run is pinned, so that it can neither move nor take the place of this one. */
  async function deriveWith(wanted: Wanted): Promise<DerivedDay & { stored: Run[]; run: ScoredRun | null }> {
    const stored = await database.read((db) => listAllSessionRuns(db, wanted.sessionId));
    const words: Wanted[] = [...stored.filter(({ id }) => id !== wanted.id), wanted];
    const corrections = correctionsOf(words, (word) => !word.isUnpinned);
    const derived = await deriveStored(database, wanted.sessionId, corrections);
    const candidates = derived.runs.filter((run) => overlaps(run, wanted));
    return { ...derived, stored, run: greatest(candidates, (run) => sharedMs(run, wanted)) ?? null };
  }

  async function save(wanted: Wanted): Promise<void> {
    const { id, sessionId } = wanted;
    const { stored, segments, run } = await deriveWith(wanted);
    const figures = wanted.figures ?? run;
    if (counts(wanted) && !figures) throw new Error('The recording has no track there.');
    const before = stored.filter((each) => each.id === id);
    const runs = figures && counts(wanted) ? [figures] : [];
    const changed = spanning([wanted, ...before, ...runs]);
    const derived = { runs, segments: segments.filter((segment) => overlaps(segment, changed)) };
    const isSaved = await database.write(async (db) => {
      if (!(await areRunsAsBefore(db, sessionId, stored))) return false;
      await saveDerivedDay(db, sessionId, derived, { newId: () => id, replacing: runs.length > 0 ? before : [] });
      await setCorrection(db, id, wanted);
      return true;
    });
    if (isSaved) return;
    if (before.length > 0) await read(id);
    await save(wanted);
  }

  async function edit(run: Run, changes: Partial<Wanted>): Promise<void> {
    const figures = await database.read((db) => getScoredRun(db, run.id));
    await save({ ...run, figures, ...changes });
  }

  async function refuseOverlap(sessionId: string, span: TimeSpan): Promise<Run[]> {
    const runs = await database.read((db) => listAllSessionRuns(db, sessionId));
    const there = runs.filter((run) => !run.deleted && overlaps(run, span));
    if (there.some(counts)) throw new Error('There is a run at that time already.');
    return there;
  }

  async function restore(runId: string): Promise<void> {
    const run = await read(runId);
    if (run.standing !== 'dismissed') throw new Error('The run was not dismissed.');
    await refuseOverlap(run.sessionId, run);
    // Only a found run is ever dismissed, so with no recording to say otherwise it is found again.
    if (!(await hasRecording(run))) return edit(run, { standing: 'found' });
    const { run: found } = await deriveWith({ ...run, standing: 'found', trim: null, isUnpinned: true });
    const isFound = found !== null && sharedMs(found, run) > (run.endedAt - run.startedAt) / 2;
    const standing = isFound ? 'found' : 'counted';
    // Re-scoring passes over a run that does not count.
    const isOutdated = run.algorithmVersion < ALGORITHM_VERSION;
    return edit(run, isOutdated ? { standing, figures: null } : { standing });
  }

  return {
    async dismiss(runId) {
      const run = await read(runId);
      if (!canDismiss(run, await hasRecording(run))) throw new Error(NO_RECORDING);
      return edit(run, { standing: run.standing === 'counted' ? 'lapsed' : 'dismissed' });
    },
    restore,
    async count(sessionId, { startedAt, endedAt }) {
      const span = { startedAt, endedAt };
      const earlier = greatest(await refuseOverlap(sessionId, span), (run) => sharedMs(run, span));
      if (earlier?.standing === 'dismissed') return restore(earlier.id);
      if (earlier) return edit(earlier, { ...span, standing: 'counted', trim: null, figures: null });
      await save({ ...span, id: newId(), sessionId, standing: 'counted', trim: null, deleted: false });
    },
    async trim(runId, trim) {
      const run = await read(runId);
      if (!(await hasRecording(run))) throw new Error(NO_RECORDING);
      if (!trim) {
        const whole = await database.read((db) => getUntrimmedSpan(db, run));
        return edit(run, { ...whole, trim: null, isUnpinned: true, figures: null });
      }
      const span = { startedAt: Math.round(trim.startedAt), endedAt: Math.round(trim.endedAt) };
      if (span.startedAt < run.startedAt || span.endedAt > run.endedAt || span.startedAt >= span.endedAt) {
        throw new Error('A trim must lie within its run.');
      }
      return edit(run, { ...span, trim: span, figures: null });
    },
  };
}
