// Movements that swing the lateral acceleration as a turn does, and are not one.
import { deviation, sum } from 'd3-array';
import { vec3 } from 'gl-matrix';
import { blockOf } from '../motion/filters';
import { FRAME_S } from '../motion/frames';
import type { RiderMotion } from '../motion/riderMotion';
import type { TrackPoint, Turn } from '../results';
import { STANDARD_GRAVITY_MPS2 } from '../samples';
import { REST_SPEED_MPS } from '../track/smoother';
import { positionAt } from '../track/trackPoints';
import { peakOver, sumOver, type Arc } from './arcs';
import type { Fused } from './fusion';
import { USUAL_SPEED_MPS, type Pace } from './pace';

/** A chest pocket shows about 0.8 of the acceleration by turning and leaning, and a thigh pocket 1.6. */
const MIN_BODY_SHARE = 0.5;
/** A receiver that has just woken reads too slow, so no rider is taken to be slower than this. */
const SLOWEST_MPS = 4;
/** Skidding swings the hips up to about three times as far as the path. */
const MAX_HEADING_EXCESS = 3.5;
/** A snowplough needs no lean, but nobody holds this much without one. */
const LEANING_G = 0.6;
const MIN_LEAN_SHARE = 0.1;
/** Even a chest's heading follows the acceleration this closely through turns. */
const MIN_HEADING_CORRELATION = 0.5;

/** Skating is slow and gentle, on ground too flat to keep up quick turns. Its strides are quick, except at a crawl. */
export const SKATING = { belowMps: 5, belowG: 0.4, strideMs: 1700, crawlMps: 2, belowGrade: 0.08, gradeSpanMs: 20_000 };

/** After a fall the rider is at rest, and lies at a large angle to how they stood. */
const FALL = { tiltRad: (55 * Math.PI) / 180, spanFrames: 1 / FRAME_S };
/** Where GPS cannot show the rest, the felt force must stay this steady from 2 to 4 s after the tumble. */
const LYING = { fromFrames: 2 / FRAME_S, toFrames: 4 / FRAME_S, deviationMps2: 0.3 };

/** The share of the acceleration that the body shows, from its heading rate and its lean for each g. */
function bodyShare(headingRadSPerG: number, leanPerG: number, speedMps: number): number {
  // On a path, the lateral acceleration is the speed times the heading rate.
  return Math.min(1, (headingRadSPerG * Math.max(speedMps, SLOWEST_MPS)) / STANDARD_GRAVITY_MPS2) + leanPerG;
}

/**
 * In a turn the body turns with the acceleration, leans into it, or both. Shaking the phone and braking in a straight
 * line give acceleration with neither, and twisting it gives a heading that the acceleration does not follow.
 */
export function lacksBody(
  { headingRateRadS, lean }: RiderMotion,
  { latG, moments }: Fused,
  arc: Arc,
  peakG: number,
  pace: Pace | null,
): boolean {
  const { accPower, accHeading, accLean, headingPower } = moments[blockOf((arc.from + arc.to) / 2)];
  const speedMps = pace?.highestMps ?? USUAL_SPEED_MPS;
  // A slow rider's heading swings far, so neither a gap nor a jump in the track nearby may count as speed.
  const isTwisting =
    Math.sqrt(headingPower / accPower) * Math.max(pace?.middleMps ?? 0, SLOWEST_MPS) >
    MAX_HEADING_EXCESS * STANDARD_GRAVITY_MPS2;
  const area = Math.abs(sumOver(latG, arc));
  const headingRadSPerG = sumOver(headingRateRadS, arc) / area;
  // Pushing off and stopping tilt the body with the acceleration too, but the heading takes no part.
  const followsHeading = accHeading >= MIN_HEADING_CORRELATION * Math.sqrt(accPower * headingPower);
  if (!followsHeading && bodyShare(headingRadSPerG, 0, speedMps) < MIN_BODY_SHARE) return true;

  const around = bodyShare(isTwisting ? 0 : accHeading / accPower, accLean / accPower, speedMps);
  const within = bodyShare(headingRadSPerG, sumOver(lean, arc) / area, speedMps);
  const isUpright = accLean / accPower < MIN_LEAN_SHARE && peakG > LEANING_G;
  // One turn is a noisy witness, so little is asked of it. A faint one may be a trace of braking, and must show more.
  const isFaint = peakG < Math.sqrt(accPower) / 2;
  return !(around >= MIN_BODY_SHARE && within >= (isFaint ? around : MIN_BODY_SHARE) / 2) || isUpright;
}

/**
 * A chest stays facing downhill while the skis brake across the slope, so a stop can look like more of the last turn.
 * Where the rider comes to rest, the turn ends once its acceleration has died away.
 */
export function withoutBraking(latG: Float64Array, arc: Arc, pace: Pace | null, traverseShare: number): Arc {
  if (!pace || pace.lowestMps > REST_SPEED_MPS) return arc;
  const peakG = peakOver(latG, arc);
  let to = arc.from;
  while (to < arc.to && arc.side * latG[to] < peakG) to++;
  while (to < arc.to && arc.side * latG[to] > traverseShare * peakG) to++;
  return { ...arc, to };
}

export function isSkating(
  points: readonly TrackPoint[],
  { startT, endT }: Pick<Turn, 'startT' | 'endT'>,
  peakG: number,
  pace: Pace | null,
): boolean {
  if (!pace || pace.highestMps >= SKATING.belowMps || peakG >= SKATING.belowG) return false;
  if (endT - startT >= SKATING.strideMs && pace.middleMps >= SKATING.crawlMps) return false;
  return sinksSlowerThan(SKATING.belowGrade * pace.highestMps, points, startT, endT);
}

/** Around a time, or only on one side of it: a flat begins and ends at a slope. */
export function sinksSlowerThan(sinkMps: number, points: readonly TrackPoint[], startT: number, endT: number): boolean {
  return [0, 0.5, 1].some((shareBefore) => {
    const fromT = Math.max(points[0].t, startT - shareBefore * SKATING.gradeSpanMs);
    const toT = Math.min(points[points.length - 1].t, endT + (1 - shareBefore) * SKATING.gradeSpanMs);
    const dropM = positionAt(points, fromT).altM - positionAt(points, toT).altM;
    return dropM < (sinkMps * (toT - fromT)) / 1000;
  });
}

/** The felt force over some frames, as an array for each axis. */
function feltOver(feltMps2: Float64Array, from: number, to: number): Float64Array[] {
  const values = feltMps2.subarray(3 * Math.max(0, from), 3 * to);
  return [0, 1, 2].map((axis) => values.filter((_, i) => i % 3 === axis));
}

function liesStillAfter(feltMps2: Float64Array, frame: number): boolean {
  return feltOver(feltMps2, frame + LYING.fromFrames, frame + LYING.toFrames).every(
    (axis) => (deviation(axis) ?? Infinity) < LYING.deviationMps2,
  );
}

export function isFall(feltMps2: Float64Array, { from, to }: Arc, pace: Pace | null): boolean {
  if (pace ? pace.lowestMps > REST_SPEED_MPS : !liesStillAfter(feltMps2, to)) return false;
  const sumOf = (first: number, end: number): vec3 => feltOver(feltMps2, first, end).map((axis) => sum(axis)) as vec3;
  return vec3.angle(sumOf(from - FALL.spanFrames, from + 1), sumOf(to - 1, to + FALL.spanFrames)) > FALL.tiltRad;
}
