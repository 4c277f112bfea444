// The rules for a run, applied to what the rider did on their own skis or board.
import { groundDistanceM, paceBetweenMps } from '../track/geo';
import { MAX_IMPLIED_SPEED_MPS, withoutDisplaced } from '../track/jumps';
import { toRunTrack } from '../track/runTrack';
import { indexAfter } from '../track/timeOrder';
import { greatestFall, type TrackSample } from '../track/trackSample';
import { meetsStartRule, MIN_RUN_MS, MIN_VERTICAL_M } from './runRules';
import { gapSpan, type Span } from './spans';
import { trimDescent } from './trimDescent';

/** Fewer moving fixes show that the rider got lower, but not how: a cabin without reception does the same. */
const MIN_MOVING_FIXES = 5;
/** A nursery slope may fall by less than the altitude's noise. Half of it counts where the rider clearly glides. */
const NURSERY = { noiseShare: 0.5, speedMps: 2, grade: 0.05 };
/**
 * Between two fixes, no rider covers `lengthM` at such a speed unless the slope falls. Fixes often lag and catch up, so
 * the fall is taken from `aroundMs` before to as long after.
 */
const LEAP = { lengthM: 300, speedMps: 15, grade: 0.12, aroundMs: 30_000 };

/** A run if the samples meet the start rule and the minimums as they are, else practice. Null if they hardly fall. */
export function judgeDescent(
  descent: readonly TrackSample[],
  startedAt: number,
  endedAt: number,
  airScale: number,
): Span | null {
  if (descent.filter(({ isMoving }) => isMoving).length < MIN_MOVING_FIXES) return null;
  const track = toRunTrack(descent, startedAt, endedAt, airScale);
  const { verticalM, distanceM, maxSpeedMs } = track.figures;
  const isGliding = maxSpeedMs >= NURSERY.speedMps && verticalM >= NURSERY.grade * distanceM;
  if (verticalM <= descent[0].noiseM * (isGliding ? NURSERY.noiseShare : 1)) return null;
  const isRun =
    verticalM >= MIN_VERTICAL_M &&
    endedAt - startedAt >= MIN_RUN_MS &&
    descent.some((sample) => meetsStartRule(descent, sample));
  return { kind: isRun ? 'run' : 'practice', startedAt, endedAt, isDescent: true, track };
}

function hasFall(samples: readonly TrackSample[]): boolean {
  return samples.length > 1 && greatestFall(samples).fallM > NURSERY.noiseShare * samples[0].noiseM;
}

/** The greatest descent, and then any before and after it. */
function descentsIn(samples: readonly TrackSample[], airScale: number): Span[] {
  const descent = hasFall(samples) ? trimDescent(samples) : [];
  if (descent.length === 0) return [];
  const [first, last] = [descent[0], descent[descent.length - 1]];
  const isUnseen = first.heightM - last.heightM > MIN_VERTICAL_M;
  const span = judgeDescent(descent, first.t, last.t, airScale) ?? (isUnseen ? gapSpan(first.t, last.t) : null);
  if (span === null) return [];
  return [
    ...descentsIn(samples.slice(0, indexAfter(samples, first.t)), airScale),
    span,
    ...descentsIn(samples.slice(indexAfter(samples, last.t) - 1), airScale),
  ];
}

function isLeap(samples: readonly TrackSample[], index: number): boolean {
  const from = samples[index - 1];
  const to = samples[index];
  if ((MAX_IMPLIED_SPEED_MPS * (to.t - from.t)) / 1000 < LEAP.lengthM) return false;
  const lengthM = groundDistanceM(from, to);
  if (lengthM < LEAP.lengthM || paceBetweenMps(from, to) < LEAP.speedMps) return false;
  const before = samples[indexAfter(samples, from.t - LEAP.aroundMs)];
  const after = samples[indexAfter(samples, to.t + LEAP.aroundMs) - 1];
  return before.heightM - after.heightM < LEAP.grade * lengthM;
}

/** The runs, practice and unseen travel in samples that hold no lift and no rest, in order. */
export function snowSpans(all: readonly TrackSample[], airScale: number): Span[] {
  if (!all.some(({ isMoving }) => isMoving) || !hasFall(all)) return [];
  const samples = withoutDisplaced(all);
  const spans: Span[] = [];
  let first = 0;
  for (let i = 1; i < samples.length; i++) {
    if (!isLeap(samples, i)) continue;
    spans.push(...descentsIn(samples.slice(first, i), airScale), gapSpan(samples[i - 1].t, samples[i].t));
    first = i;
  }
  return [...spans, ...descentsIn(samples.slice(first), airScale)];
}
