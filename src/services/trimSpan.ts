import { clamp, MIN_RUN_MS, type TimeSpan } from '@ski/engine';

export type End = keyof TimeSpan;

/** Moves one end of the kept part, within the run and never so far that less than a run is left. */
export function withEndAt(kept: TimeSpan, run: TimeSpan, end: End, t: number): TimeSpan {
  const shortestMs = Math.min(MIN_RUN_MS, run.endedAt - run.startedAt);
  return end === 'startedAt'
    ? { ...kept, startedAt: clamp(Math.round(t), run.startedAt, kept.endedAt - shortestMs) }
    : { ...kept, endedAt: clamp(Math.round(t), kept.startedAt + shortestMs, run.endedAt) };
}

export function nearerEnd({ startedAt, endedAt }: TimeSpan, t: number): End {
  return t < (startedAt + endedAt) / 2 ? 'startedAt' : 'endedAt';
}
