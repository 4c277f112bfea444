// Movements that swing the lateral acceleration as a turn does, and are not one.
import { deviation } from 'd3-array';
import { vec3 } from 'gl-matrix';
import { blockOf } from '../motion/filters';
import { FRAME_S } from '../motion/frames';
import type { RiderMotion } from '../motion/riderMotion';
import type { Vectors } from '../motion/vectors';
import type { TrackPoint, Turn } from '../results';
import { STANDARD_GRAVITY_MS2 } from '../samples';
import { REST_SPEED_MPS } from '../track/smoother';
import { positionAt } from '../track/trackPoints';
import { peakOver, sumOver, type Arc } from './arcs';
import type { Fused } from './fusion';
import type { Pace } from './pace';

/** A chest pocket shows about 0.8 of the acceleration by turning and leaning, and a thigh pocket 1.6. */
const MIN_BODY_SHARE = 0.5;
/** Stands in where the track has a gap. */
const USUAL_SPEED_MPS = 8;
/** A receiver that has just woken reads too slow, so no rider is taken to be slower than this. */
const SLOWEST_MS = 4;
/** Skidding swings the hips up to about three times as far as the path. */
const MAX_HEADING_EXCESS = 3.5;
/** A snowplough needs no lean, but nobody holds this much without one. */
const LEANING_G = 0.6;
const MIN_LEAN_SHARE = 0.1;
/** Even a chest's heading follows the acceleration this closely through turns. */
const MIN_HEADING_CORRELATION = 0.5;

/** Skating is slow and gentle, on ground too flat to keep up quick turns. Its strides are quick, except at a crawl. */
const SKATING = { belowMs: 5, belowG: 0.4, strideMs: 1500, crawlMs: 2, belowGrade: 0.08, gradeSpanMs: 20_000 };

/** After a fall the rider is at rest, and lies at a large angle to how they stood. */
const FALL = { tiltRad: (55 * Math.PI) / 180, spanFrames: 1 / FRAME_S };
/** Where GPS cannot show the rest, the felt force must stay this steady from 2 to 4 s after the tumble. */
const LYING = { fromFrames: 2 / FRAME_S, toFrames: 4 / FRAME_S, deviationMs2: 0.3 };

/** The share of the acceleration that the body shows, from its heading rate and its lean for each g. */
function bodyShare(headingRadSPerG: number, leanPerG: number, speedMs: number): number {
  // On a path, the lateral acceleration is the speed times the heading rate.
  return Math.min(1, (headingRadSPerG * Math.max(speedMs, SLOWEST_MS)) / STANDARD_GRAVITY_MS2) + leanPerG;
}

/**
 * In a turn the body turns with the acceleration, leans into it, or both. Shaking the phone and braking in a straight
 * line give acceleration with neither, and twisting it gives a heading that the acceleration does not follow.
 */
export function lacksBody(
  { headingRateRadS, lean }: RiderMotion,
  { latG, moments: { gg, gh, gl, hh } }: Fused,
  arc: Arc,
  pace: Pace | null,
): boolean {
  const i = blockOf((arc.from + arc.to) / 2);
  const speedMs = pace?.highestMs ?? USUAL_SPEED_MPS;
  // A slow rider's heading swings far, so neither a gap nor a jump in the track nearby may count as speed.
  const isTwisting =
    Math.sqrt(hh[i] / gg[i]) * Math.max(pace?.middleMs ?? 0, SLOWEST_MS) > MAX_HEADING_EXCESS * STANDARD_GRAVITY_MS2;
  const area = Math.abs(sumOver(latG, arc));
  const headingRadSPerG = sumOver(headingRateRadS, arc) / area;
  // Pushing off and stopping tilt the body with the acceleration too, but the heading takes no part.
  const followsHeading = gh[i] >= MIN_HEADING_CORRELATION * Math.sqrt(gg[i] * hh[i]);
  if (!followsHeading && bodyShare(headingRadSPerG, 0, speedMs) < MIN_BODY_SHARE) return true;

  const around = bodyShare(isTwisting ? 0 : gh[i] / gg[i], gl[i] / gg[i], speedMs);
  const within = bodyShare(headingRadSPerG, sumOver(lean, arc) / area, speedMs);
  const peakG = peakOver(latG, arc);
  const isUpright = gl[i] / gg[i] < MIN_LEAN_SHARE && peakG > LEANING_G;
  // One turn is a noisy witness, so little is asked of it. A faint one may be a trace of braking, and must show more.
  const isFaint = peakG < Math.sqrt(gg[i]) / 2;
  return !(around >= MIN_BODY_SHARE && within >= (isFaint ? around : MIN_BODY_SHARE) / 2) || isUpright;
}

/**
 * A chest stays facing downhill while the skis brake across the slope, so a stop can look like more of the last turn.
 * Where the rider comes to rest, the turn ends once its acceleration has died away.
 */
export function withoutBraking(latG: Float64Array, arc: Arc, pace: Pace | null, traverseShare: number): Arc {
  if (!pace || pace.lowestMs > REST_SPEED_MPS) return arc;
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
  if (!pace || pace.highestMs >= SKATING.belowMs || peakG >= SKATING.belowG) return false;
  if (endT - startT >= SKATING.strideMs && pace.middleMs >= SKATING.crawlMs) return false;
  // Around the stride, or only on one side of it: a flat begins and ends at a slope.
  return [0, 0.5, 1].some((shareBefore) => {
    const fromT = Math.max(points[0].t, startT - shareBefore * SKATING.gradeSpanMs);
    const toT = Math.min(points[points.length - 1].t, endT + (1 - shareBefore) * SKATING.gradeSpanMs);
    const dropM = positionAt(points, fromT).altM - positionAt(points, toT).altM;
    return dropM < (SKATING.belowGrade * pace.highestMs * (toT - fromT)) / 1000;
  });
}

function liesStillAfter(feltMs2: Vectors, frame: number): boolean {
  return feltMs2.every(
    (axis) =>
      (deviation(axis.subarray(frame + LYING.fromFrames, frame + LYING.toFrames)) ?? Infinity) < LYING.deviationMs2,
  );
}

export function isFall(feltMs2: Vectors, { from, to }: Arc, pace: Pace | null): boolean {
  if (pace ? pace.lowestMs > REST_SPEED_MPS : !liesStillAfter(feltMs2, to)) return false;
  const meanOver = (first: number, end: number): vec3 =>
    feltMs2.map((axis) => sumOver(axis, { side: 1, from: Math.max(0, first), to: Math.min(axis.length, end) })) as vec3;
  return vec3.angle(meanOver(from - FALL.spanFrames, from + 1), meanOver(to - 1, to + FALL.spanFrames)) > FALL.tiltRad;
}
