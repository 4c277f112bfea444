import { greatest, pairs } from 'd3-array';

import type { TrackPoint, Turn } from '../results';
import { REST_SPEED_MPS } from '../track/smoother';
import { pointsBetween, speedAtMps } from '../track/trackPoints';

/** Nobody halts and sets off again in less. */
const MIN_STOP_MS = 3000;

export interface WindowStop {
  afterTurnIndex: number;
  /** From the end of that turn to the start of the next. */
  breakMs: number;
}

/** The longest break between two turns of the window during which the rider came to rest. */
export function findWindowStop(windowTurns: readonly Turn[], points: readonly TrackPoint[]): WindowStop | null {
  const stops = pairs(windowTurns).flatMap(([before, after]) => {
    const breakMs = after.startT - before.endT;
    const cameToRest =
      breakMs >= MIN_STOP_MS &&
      pointsBetween(points, before.endT, after.startT).some(({ t }) => speedAtMps(points, t) < REST_SPEED_MPS);
    return cameToRest ? [{ afterTurnIndex: before.index, breakMs }] : [];
  });
  return greatest(stops, (stop) => stop.breakMs) ?? null;
}
