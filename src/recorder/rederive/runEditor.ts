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

export interface Edit {
  runId: string;
  /** Puts back the run as it was, with the very same figures. */
  undo(): Promise<void>;
}

/** Each rejects, and changes nothing, if the run is gone or the span cannot be a run. */
export interface RunEditor {
  /** A run that counted only at the rider's word goes back to what the engine made of it. */
  dismiss(runId: string): Promise<Edit>;
  /** Makes a run of a segment, or of any span between runs. A dismissed or lapsed run there comes back, with its name. */
  count(sessionId: string, span: TimeSpan): Promise<Edit>;
  /** Brings back a dismissed or lapsed run. It is `found` if the engine finds it, and otherwise `counted`. */
  restore(runId: string): Promise<Edit>;
  /** `trim` lies within the run, and null gives back the ends that were cut. It needs the run's recording. */
  trim(runId: string, trim: TimeSpan | null): Promise<Edit>;
}

/** A run as it is to be. */
interface Wanted extends RunWord, Pick<Run, 'id' | 'sessionId'> {
  /** The engine places its ends. */
  isUnpinned?: boolean;
  /** Saved in place of what deriving gives, unless null. */
  figures?: ScoredRun | null;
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

  async function edit(run: Run, changes: Partial<Wanted>): Promise<Edit> {
    const figures = await database.read((db) => getScoredRun(db, run.id));
    await save({ ...run, figures, ...changes });
    return { runId: run.id, undo: () => read(run.id).then(() => save({ ...run, figures })) };
  }

  async function refuseOverlap(sessionId: string, span: TimeSpan): Promise<Run[]> {
    const runs = await database.read((db) => listAllSessionRuns(db, sessionId));
    const there = runs.filter((run) => !run.deleted && overlaps(run, span));
    if (there.some(counts)) throw new Error('There is a run at that time already.');
    return there;
  }

  async function restore(runId: string): Promise<Edit> {
    const run = await read(runId);
    await refuseOverlap(run.sessionId, run);
    // Only the engine can say `found`, or counting, dismissing and restoring a span would put it on the boards.
    const { run: found } = await deriveWith({ ...run, standing: 'found', trim: null, isUnpinned: true });
    const isFound = found !== null && sharedMs(found, run) > (run.endedAt - run.startedAt) / 2;
    const standing = isFound ? 'found' : 'counted';
    // Re-scoring passes over a run that does not count.
    const isOutdated = run.algorithmVersion < ALGORITHM_VERSION && (await hasRecording(run));
    return edit(run, isOutdated ? { standing, figures: null } : { standing });
  }

  return {
    async dismiss(runId) {
      const run = await read(runId);
      const isTakenBack = run.standing === 'counted' && (await hasRecording(run));
      return edit(run, { standing: isTakenBack ? 'lapsed' : 'dismissed' });
    },
    restore,
    async count(sessionId, { startedAt, endedAt }) {
      const span = { startedAt, endedAt };
      const earlier = greatest(await refuseOverlap(sessionId, span), (run) => sharedMs(run, span));
      if (earlier?.standing === 'dismissed') return restore(earlier.id);
      if (earlier) return edit(earlier, { ...span, standing: 'counted', trim: null, figures: null });
      const runId = newId();
      await save({ ...span, id: runId, sessionId, standing: 'counted', trim: null, deleted: false });
      return { runId, undo: async () => save({ ...(await read(runId)), standing: 'lapsed' }) };
    },
    async trim(runId, trim) {
      const run = await read(runId);
      if (!(await hasRecording(run))) {
        throw new Error('The run has no recording on this phone.');
      }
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
