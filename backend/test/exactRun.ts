import type { LatLon, RunUpload } from '@ski/contract';
import { ALGORITHM_VERSION, measureTrack } from '@ski/engine';
import { SIMULATED_RESORT } from '@ski/engine/simulator';
import { paperRun, paperTrack, paperTurns } from '../../tests/support/paperRuns';
import { HOUR_MS } from '../../tests/support/units';
import { newUpload } from '../src/services/newUpload';

const IN_RESORT = { lat: SIMULATED_RESORT.centerLat, lon: SIMULATED_RESORT.centerLon };
export const NO_RESORT = { lat: 10, lon: 10 };

interface Options {
  dayKey?: string;
  /** Hours after midnight UTC. */
  hour?: number;
  start?: LatLon;
  durationS?: number;
  speedMps?: number;
  sinkMps?: number;
  /** One for each turn of 2 s. They begin 10 s into the run. */
  peaksG?: number[];
}

export function evenTurns(peakG: number, count = 8) {
  return Array<number>(count).fill(peakG);
}

/** An honest run straight to the south, whose figures a test can work out by hand. */
export function exactRun(options: Options = {}): RunUpload {
  const { dayKey = '2025-01-15', hour = 10, start = IN_RESORT, durationS = 60 } = options;
  const { speedMps = 10, sinkMps = 2, peaksG = evenTurns(0.5) } = options;
  const startedAt = Date.parse(dayKey) + Math.round(hour * HOUR_MS);
  const points = paperTrack(durationS, startedAt, { ...start, altM: 4000, speedMps, sinkMps });
  const turns = paperTurns(peaksG, undefined, startedAt + 10_000);
  const endedAt = startedAt + durationS * 1000;
  const run = { ...paperRun(turns, startedAt), algorithmVersion: ALGORITHM_VERSION, endedAt, points };
  return { ...newUpload({ ...run, ...measureTrack(points), bestWindowTrace: null }), dayKey };
}
