import type { MotionBuffer } from '../motion/motionBuffer';
import type { MissedDescent } from '../results';
import { withoutDisplaced } from '../track/jumps';
import { toRunTrack, type RunTrack } from '../track/runTrack';
import { greatestFall, type TrackSample } from '../track/trackSample';
import type { Tuning } from '../track/tuning';
import { findCableSpans, isShortCableRide } from './cableRides';
import { isRoadRide } from './roadRides';
import { meetsStartRule, MIN_RUN_MS, MIN_VERTICAL_M, START_SPEED_MPS } from './runRules';
import { isCalm } from './shaking';
import { trimDescent } from './trimDescent';

/** Fewer moving fixes show that the rider got lower, but not how: a cabin without reception does the same. */
const MIN_MOVING_FIXES = 5;

type Verdict = MissedDescent | { startedAt: number; endedAt: number; reason: null; track: RunTrack };

/** What a stretch is judged by, besides its own samples. */
interface Evidence {
  tuning: Tuning;
  /** True metres for each metre that the barometer reads. */
  airScale: number;
  motion: MotionBuffer;
}

function isCalmOver(part: readonly TrackSample[], motion: MotionBuffer): boolean | null {
  return isCalm(part, motion.between(part[0].t, part[part.length - 1].t));
}

function missedRule(
  descent: readonly TrackSample[],
  track: RunTrack,
  { tuning, motion }: Evidence,
): MissedDescent['reason'] | null {
  const [startT, endT] = [descent[0].t, descent[descent.length - 1].t];
  const isFastEnough = descent.some(({ paceMps }) => paceMps > START_SPEED_MPS);
  // A straight glide down a nursery slope moves like a cabin, and is no run either way.
  if (track.figures.verticalM < MIN_VERTICAL_M) return isFastEnough ? 'tooLittleVertical' : 'tooSlow';
  if (isRoadRide(descent, () => isCalmOver(descent, motion))) return 'ride';
  if (isShortCableRide(descent, tuning.cableStrayM) && isCalmOver(descent, motion) !== false) return 'ride';
  if (isFastEnough && endT - startT < MIN_RUN_MS) return 'tooShort';
  return descent.some((sample) => meetsStartRule(descent, sample)) ? null : 'tooSlow';
}

function judgeOnSnow(part: readonly TrackSample[], evidence: Evidence): Verdict[] {
  const descent = trimDescent(part);
  if (descent.filter(({ isMoving }) => isMoving).length < MIN_MOVING_FIXES) return [];
  const [startedAt, endedAt] = [descent[0].t, descent[descent.length - 1].t];
  const track = toRunTrack(descent, startedAt, endedAt, evidence.airScale);
  if (track.figures.verticalM <= descent[0].noiseM) return [];
  const reason = missedRule(descent, track, evidence);
  return [reason === null ? { startedAt, endedAt, reason, track } : { startedAt, endedAt, reason }];
}

/** The runs and missed descents in a stretch between rests and lifts, in order. */
export function judgeStretch(stretch: readonly TrackSample[], evidence: Evidence): Verdict[] {
  const samples = withoutDisplaced(stretch);
  const verdicts: Verdict[] = [];
  let next = 0;
  for (const { from, to } of findCableSpans(samples, evidence.tuning.cableStrayM)) {
    const span = samples.slice(from, to + 1);
    if (isCalmOver(span, evidence.motion) === false) continue;
    verdicts.push(...judgeOnSnow(samples.slice(next, from + 1), evidence));
    if (greatestFall(span).fallM >= MIN_VERTICAL_M) {
      verdicts.push({ startedAt: samples[from].t, endedAt: samples[to].t, reason: 'ride' });
    }
    next = to;
  }
  return [...verdicts, ...judgeOnSnow(samples.slice(next), evidence)];
}
