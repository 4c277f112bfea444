import { leastIndex } from 'd3-array';

import type { TrackPoint, Turn } from '../results';
import { groundDistanceM, type Position } from '../track/geo';
import { positionAt } from '../track/trackPoints';
import { middleT } from './turnAverages';

/** The turn under way at `t`, else the one that began or ended closest to it. Null with no turns. */
export function turnIndexAt(turns: readonly Turn[], t: number): number | null {
  return nearest(turns, ({ startT, endT }) => Math.max(startT - t, t - endT));
}

/** The turn whose middle is closest to a place. Null with no turns. `points` must not be empty. */
export function turnIndexNear(turns: readonly Turn[], points: readonly TrackPoint[], place: Position): number | null {
  return nearest(turns, (turn) => groundDistanceM(place, positionAt(points, middleT(turn))));
}

function nearest(turns: readonly Turn[], distanceTo: (turn: Turn) => number): number | null {
  return turns.length === 0 ? null : (leastIndex(turns.map(distanceTo)) ?? null);
}
