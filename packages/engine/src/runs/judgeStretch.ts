import type { MissedDescent } from '../results';
import { withoutDisplaced } from '../track/jumps';
import { toRunTrack, type RunTrack } from '../track/runTrack';
import { greatestFall, type TrackSample } from '../track/trackSample';
import type { Tuning } from '../track/tuning';
import { findCableSpans, isShortCableRide } from './cableRides';
import { isRoadRide } from './roadRides';
import { meetsStartRule, MIN_RUN_MS, MIN_VERTICAL_M, START_SPEED_MS } from './runRules';
import type { Shaking } from './shaking';
import { trimDescent } from './trimDescent';

/** Fewer moving fixes show that the rider got lower, but not how: a cabin without reception does the same. */
const MIN_MOVING_FIXES = 5;

export type Verdict = MissedDescent | { startedAt: number; endedAt: number; reason: null; track: RunTrack };

type ShakingBetween = (startT: number, endT: number) => Shaking;

function missedRule(descent: readonly TrackSample[], track: RunTrack): MissedDescent['reason'] | null {
  if (!descent.some(({ paceMs }) => paceMs > START_SPEED_MS)) return 'tooSlow';
  if (track.figures.verticalM < MIN_VERTICAL_M) return 'tooLittleVertical';
  if (descent[descent.length - 1].t - descent[0].t < MIN_RUN_MS) return 'tooShort';
  return descent.some((sample) => meetsStartRule(descent, sample)) ? null : 'tooSlow';
}

function judgeOnSnow(part: readonly TrackSample[], tuning: Tuning, shakingBetween: ShakingBetween): Verdict[] {
  const descent = trimDescent(part);
  if (descent.filter(({ isMoving }) => isMoving).length < MIN_MOVING_FIXES) return [];
  const [startedAt, endedAt] = [descent[0].t, descent[descent.length - 1].t];
  const track = toRunTrack(descent, startedAt, endedAt);
  if (track.figures.verticalM <= descent[0].noiseM) return [];
  const shaking = (): Shaking => shakingBetween(startedAt, endedAt);
  const isRide =
    isRoadRide(descent, shaking) || (isShortCableRide(descent, tuning.cableStrayM) && shaking() !== 'shaken');
  const reason = isRide ? 'ride' : missedRule(descent, track);
  return [reason === null ? { startedAt, endedAt, reason, track } : { startedAt, endedAt, reason }];
}

/** The runs and missed descents in a stretch between rests and lifts, in order. */
export function judgeStretch(
  stretch: readonly TrackSample[],
  tuning: Tuning,
  shakingBetween: ShakingBetween,
): Verdict[] {
  const samples = withoutDisplaced(stretch);
  const verdicts: Verdict[] = [];
  let next = 0;
  for (const { from, to } of findCableSpans(samples, tuning.cableStrayM)) {
    const [startedAt, endedAt] = [samples[from].t, samples[to].t];
    if (shakingBetween(startedAt, endedAt) === 'shaken') continue;
    verdicts.push(...judgeOnSnow(samples.slice(next, from + 1), tuning, shakingBetween));
    if (greatestFall(samples.slice(from, to + 1)).fallM >= MIN_VERTICAL_M) {
      verdicts.push({ startedAt, endedAt, reason: 'ride' });
    }
    next = to;
  }
  return [...verdicts, ...judgeOnSnow(samples.slice(next), tuning, shakingBetween)];
}
