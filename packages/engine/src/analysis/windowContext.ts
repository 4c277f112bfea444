// What kind of riding the best 8 were, since the formula sees only force and rhythm.
import { greatest, mean, pairs, sum } from 'd3-array';

import type { ScoredRun, TrackPoint, Turn } from '../results';
import { median } from '../track/numbers';
import { groundDistanceM } from '../track/geo';
import { REST_SPEED_MPS } from '../track/smoother';
import { pointsBetween, speedAtMps } from '../track/trackPoints';
import { pitchDeg } from './pitch';
import { steadySpeedMps } from './profile';
import { middleT } from './turnAverages';

/** Turns with more straight running than this between them are not linked. */
const MAX_LINK_MS = 1000;
/** Longer than most turns, and enough to halt and set off again. */
const MIN_BREAK_MS = 3000;
/** Such a turn takes the rider at most 12° off a straight line. */
const MAX_WIGGLE_DEG = 24;
/** Over less ground, the error of the altitude is as large as the drop. */
const MIN_SLOPE_DISTANCE_M = 30;

export interface WindowBreak {
  afterTurnIndex: number;
  /** From the end of that turn to the start of the next. */
  breakMs: number;
  /** The rider came to rest. */
  isStop: boolean;
}

/** A figure is null where the track or the motion could not give it. */
export interface WindowContext {
  speedMps: number | null;
  slopeDeg: number | null;
  angleDeg: number | null;
  radiusM: number | null;
  /** The turns hardly left a straight line. */
  isWiggle: boolean;
  isLinked: boolean;
  longestBreak: WindowBreak | null;
}

function findLongestBreak(turns: readonly Turn[], points: readonly TrackPoint[]): WindowBreak | null {
  const [before, after] = greatest(pairs(turns), ([first, second]) => second.startT - first.endT) ?? [];
  if (!before || !after || after.startT - before.endT < MIN_BREAK_MS) return null;
  return {
    afterTurnIndex: before.index,
    breakMs: after.startT - before.endT,
    isStop: pointsBetween(points, before.endT, after.startT).some(({ t }) => speedAtMps(points, t) < REST_SPEED_MPS),
  };
}

/** Along the fall line, taken as straight from the first point to the last, or along the track where that winds. */
function slopeDegOf(track: readonly TrackPoint[]): number | null {
  if (track.length === 0) return null;
  const [first, last] = [track[0], track[track.length - 1]];
  const distanceM = Math.max(groundDistanceM(first, last), sum(pairs(track, groundDistanceM)) / 2);
  if (distanceM < MIN_SLOPE_DISTANCE_M) return null;
  return pitchDeg({ verticalM: first.altM - last.altM, distanceM });
}

/** `turns` must not be empty. */
export function contextOfWindow(run: Pick<ScoredRun, 'points' | 'maxSpeedMs'>, turns: readonly Turn[]): WindowContext {
  const { points } = run;
  const angleDeg = median(turns.flatMap((turn) => turn.angleDeg ?? []));
  return {
    speedMps: points.length < 2 ? null : (mean(turns, (turn) => steadySpeedMps(run, middleT(turn))) ?? null),
    slopeDeg: slopeDegOf(pointsBetween(points, turns[0].startT, turns[turns.length - 1].endT)),
    angleDeg,
    radiusM: median(turns.flatMap((turn) => turn.shape?.radiusM ?? [])),
    isWiggle: angleDeg !== null && angleDeg <= MAX_WIGGLE_DEG,
    isLinked: pairs(turns).every(([before, after]) => after.startT - before.endT <= MAX_LINK_MS),
    longestBreak: findLongestBreak(turns, points),
  };
}
