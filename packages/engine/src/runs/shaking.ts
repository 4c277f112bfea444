// Snow shakes a phone all the way down, and the harder the faster. A passenger fidgets, but is still for part of the ride.
import { quantileSorted } from 'd3-array';
import { MOTION_ACC, MOTION_STRIDE, type MotionBatch } from '../samples';
import { medianInPlace } from '../track/numbers';
import { REST_SPEED_MPS } from '../track/smoother';
import { indexAfter } from '../track/timeOrder';
import { ownSpeedMps, type TrackSample } from '../track/trackSample';

// Metro reads an import through a getter, which is too slow for a loop over every sample.
const STRIDE = MOTION_STRIDE;
const ACC = MOTION_ACC;

/** On the clock's fifths, so that any sampling rate, and a run's kept samples, give the same jolts. */
const STEP_MS = 200;
const BLOCK_STEPS = 10;
/** 20 s of motion. Less may be only the wait before pushing off. */
const MIN_BLOCKS = 10;
const CALMEST_SHARE = 0.1;
/** For each m/s. Recorded riders have over twice this on the chest, and over four times in a pocket. */
const MAX_CARRIED_JOLT_MS2 = 0.1;

/** For each 2 s on the move, the median change of the felt force from step to step, over the speed. */
function joltsPerSpeed(track: readonly TrackSample[], motion: MotionBatch): number[] {
  const blocks: number[] = [];
  const joltsMs2: number[] = [];
  let [count, last, nextT] = [0, 0, -Infinity];
  for (let row = 0; row < motion.length; row += STRIDE) {
    const t = motion[row];
    if (t < nextT) continue;
    nextT = (Math.floor(t / STEP_MS) + 1) * STEP_MS;
    const [at, before] = [row + ACC, last + ACC];
    const joltMs2 = Math.hypot(
      motion[at] - motion[before],
      motion[at + 1] - motion[before + 1],
      motion[at + 2] - motion[before + 2],
    );
    last = row;
    // A reading that only repeats, or is not a number, says nothing.
    if (joltMs2 > 0) joltsMs2[count++] = joltMs2;
    if (count < BLOCK_STEPS) continue;
    count = 0;
    const next = Math.max(1, Math.min(track.length - 1, indexAfter(track, t - (BLOCK_STEPS * STEP_MS) / 2)));
    const speedMs = Math.min(ownSpeedMps(track[next - 1]), ownSpeedMps(track[next]));
    if (speedMs >= REST_SPEED_MPS) blocks.push((medianInPlace(joltsMs2, BLOCK_STEPS) ?? 0) / speedMs);
  }
  return blocks;
}

/** Whether the phone lay as still as only a vehicle lets it. Null where there is too little motion to tell. */
export function isCalm(track: readonly TrackSample[], motion: MotionBatch): boolean | null {
  const blocks = joltsPerSpeed(track, motion).sort((a, b) => a - b);
  return blocks.length < MIN_BLOCKS ? null : (quantileSorted(blocks, CALMEST_SHARE) ?? 0) <= MAX_CARRIED_JOLT_MS2;
}
