import type { Correction, Segment, TimeSpan } from '@ski/engine';
import type { Run } from '../../db/schema';
import { overlaps } from '../../db/timeSpans';

/** A run as far as deriving must respect it. */
export type RunWord = Pick<Run, 'startedAt' | 'endedAt' | 'standing' | 'trim' | 'deleted'>;

export function counts({ standing, deleted }: RunWord): boolean {
  return !deleted && (standing === 'found' || standing === 'counted');
}

/**
 * What a session's runs tell the engine, in time order. A pinned run is to come out with the span that it has.
 * A trimmed run does not say how long it once was, so no run may form between it and its neighbours.
 */
export function correctionsOf<Word extends RunWord>(
  runs: readonly Word[],
  isPinned: (run: Word) => boolean,
): Correction[] {
  const standing = runs
    .filter((run) => run.standing !== 'lapsed')
    .sort((one, other) => one.startedAt - other.startedAt);
  const corrections = standing.flatMap((run, index): Correction[] => {
    const [previous, next] = [standing[index - 1], standing[index + 1]];
    const { startedAt, endedAt } = run.trim ?? run;
    const isEnginesToFind = run.standing === 'found' && !run.deleted && !run.trim && !isPinned(run);
    if (isEnginesToFind) return [];
    const own: Correction = { startedAt, endedAt, verdict: counts(run) ? 'run' : 'notRun' };
    if (!run.trim) return [own];
    // Between two trimmed runs, the earlier has said it already.
    const fromT = previous?.trim ? startedAt : (previous?.endedAt ?? 0);
    const toT = next ? (next.trim ?? next).startedAt : Number.MAX_SAFE_INTEGER;
    return [
      { startedAt: fromT, endedAt: startedAt, verdict: 'notRun' },
      own,
      { startedAt: endedAt, endedAt: toT, verdict: 'notRun' },
    ];
  });
  return corrections.filter(({ startedAt, endedAt }) => startedAt < endedAt);
}

/** The descents that an imported file said were no runs. Only the timeline remembers that, as rests that descend. */
export function leftOutOf(timeline: readonly Segment[], runs: readonly TimeSpan[]): Correction[] {
  return timeline
    .filter((segment) => segment.kind === 'rest' && segment.isDescent && !runs.some((run) => overlaps(run, segment)))
    .map(({ startedAt, endedAt }) => ({ startedAt, endedAt, verdict: 'notRun' }));
}
