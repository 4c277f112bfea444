import { randomUUID } from 'node:crypto';
import { dayKeyAt, toPolyline, UNREVISED, type RunUpload } from '@ski/contract';
import type { ScoredRun } from '@ski/engine';

/** A run of the engine's as a phone would upload it, under new ids. */
export function newUpload(run: ScoredRun): RunUpload {
  const { pistes, ...ride } = run;
  const polyline = toPolyline(run.points);
  return {
    ...UNREVISED,
    ...ride,
    id: randomUUID(),
    sessionId: randomUUID(),
    name: null,
    dayKey: dayKeyAt(run.startedAt),
    polyline,
  };
}
