// Turns are measured against the means of the motion around them. Falling, fidgeting at rest, walking and skating move
// the phone more than many turns do, so left in those means they would put the scale off, and pass for a hand.
import { max } from 'd3-array';
import { BLOCK_MS } from '../motion/frames';
import type { TrackPoint } from '../results';
import { REST_SPEED_MPS } from '../track/smoother';
import type { Blocks } from './blocks';
import { sinksSlowerThan, SKATING } from './lookalikes';
import { ramp } from './ramp';

/** Not 0, so that ratios of means stay defined. */
const LEAST_SHARE = 0.002;
/** A receiver's speed runs up to this many blocks late. */
const LATE_BLOCKS = 3;
/** Faster than anyone walks in boots. */
const GLIDING_MPS = 2;
/** A snowplough is as slow as skating. So only ground this flat counts, where the rider is far slower than elsewhere. */
const FLAT = { grade: 0.04, topSpeedShare: 0.7 };
/** A lean of 35° or more that the acceleration holds up by less than this share is no turn. */
const TOPPLED = { leanPower: 0.5, heldShare: 0.3 };
/** The rider slides, so the rest shows up to this many blocks after the tumble. */
const SLIDE_BLOCKS = 8;

/** How much each block counts as riding, up to 1. `firstT` is the middle of the first. */
export function ridingShares(points: readonly TrackPoint[], speedsMps: Float64Array, firstT: number): Float64Array {
  const shares = new Float64Array(speedsMps.length).fill(1);
  // A receiver that has just woken reads 0 whatever the rider does, so it is believed from its first movement on.
  const awake = speedsMps.findIndex((speedMps) => speedMps >= REST_SPEED_MPS);
  const skatingMps = Math.min(SKATING.belowMps, FLAT.topSpeedShare * (max(speedsMps) ?? 0));
  for (let block = awake; awake >= 0 && block < shares.length; block++) {
    if (speedsMps[block] >= SKATING.belowMps) continue;
    const speedMps = Math.max(...speedsMps.subarray(block, block + LATE_BLOCKS + 1));
    const t = firstT + block * BLOCK_MS;
    const isSkating = speedMps < skatingMps && sinksSlowerThan(FLAT.grade * speedMps, points, t, t);
    shares[block] = Math.max(LEAST_SHARE, isSkating ? 0 : ramp(speedMps, REST_SPEED_MPS, GLIDING_MPS));
  }
  return shares;
}

/** The index of the first block at rest from `block` on, or -1 if none comes soon. */
function restAfter(speedsMps: Float64Array, block: number): number {
  const wait = speedsMps.subarray(block, block + SLIDE_BLOCKS + 1).findIndex((speedMps) => speedMps < REST_SPEED_MPS);
  return wait < 0 ? -1 : block + wait;
}

/** Scales each block to its share of riding. A fall has the least, from just before the tumble to the rest after it. */
export function keepRiding(blocks: Blocks, shares: Float64Array, speedsMps: Float64Array): void {
  const { accPower, leanPower, accLean, fullness } = blocks;
  const columns = Object.values(blocks).filter((column) => column !== fullness);
  // Skating is gentle. Anything harder under way is a turn or a hand, and must be seen.
  const isHard = (block: number): boolean =>
    speedsMps[block] >= GLIDING_MPS && accPower[block] > SKATING.belowG ** 2 / 2;
  const kept = shares.map((share, block) => (share < 1 && isHard(block) ? 1 : share));
  for (let block = 0; block < kept.length; block++) {
    if (leanPower[block] < TOPPLED.leanPower || accLean[block] > TOPPLED.heldShare * leanPower[block]) continue;
    kept.fill(LEAST_SHARE, Math.max(0, block - 1), restAfter(speedsMps, block) + 1);
  }
  for (let block = 0; block < kept.length; block++) {
    if (kept[block] < 1) for (let i = 0; i < columns.length; i++) columns[i][block] *= kept[block];
  }
}
