import { STANDARD_GRAVITY_MS2 } from '../samples';
import { bell, blockMeans, delay, lowPass, perFrame } from './filters';
import { FRAME_S, type Frames } from './frames';
import { inPhoneAxes } from './phoneAxes';
import type { MotionSettings } from './settings';
import { horizontal, normalize, type Vectors } from './vectors';

/** A stretch may begin or end in mid-turn, so the frames this near its ends say less about the vertical. */
const TAPER_FRAMES = 30;
/** Three quarters of a circle in 2 s is a spin: no turn swings that far that fast. */
const SPIN_RAD = 1.5 * Math.PI;
const SPIN_FRAMES = 20;
/** The cosine of 60°. A greater tilt is not a lean, and its tangent would swamp the rest. */
const MIN_UPRIGHTNESS = 0.5;

/** What the rider did, whichever way the phone lay. Left is positive, and all but `shakeG` are low-passed. */
export interface RiderMotion {
  /** Acceleration across the direction of travel, in the horizontal plane. */
  lateralG: Float64Array;
  /** What the low-pass took out of `lateralG`. */
  shakeG: Float64Array;
  /** The tangent of the body's lean, which in a balanced turn follows the lateral g. */
  lean: Float64Array;
  /** Rotation about the vertical, delayed by the hips' lead. */
  headingRateRadS: Float64Array;
  /** The force as the phone felt it, in its own axes. */
  feltMs2: Vectors;
}

function taper(count: number): Float64Array {
  const weights = new Float64Array(count).fill(1);
  for (let i = 0; i < TAPER_FRAMES && 2 * i < count; i++) weights[i] = weights[count - 1 - i] = (i + 1) / TAPER_FRAMES;
  return weights;
}

/** The direction of the weighted mean around each frame. Several windows add their means. */
function meanDirections(values: Vectors, weights: Float64Array, ...windowsS: number[]): Vectors {
  const means = values.map((axis) => {
    const blocks = blockMeans(axis, weights);
    const [sums, ...others] = windowsS.map((windowS) => bell(blocks, windowS / FRAME_S));
    for (const other of others) for (let i = 0; i < sums.length; i++) sums[i] += other[i];
    return sums;
  }) as Vectors;
  return normalize(means).map((axis) => perFrame(axis, weights.length)) as Vectors;
}

function withoutSpins(rateRadS: Float64Array): Float64Array {
  const kept = rateRadS.slice();
  const spinSum = SPIN_RAD / FRAME_S;
  let sum = 0;
  for (let i = 0, count = rateRadS.length; i < count; i++) {
    sum += rateRadS[i] - (i < SPIN_FRAMES ? 0 : rateRadS[i - SPIN_FRAMES]);
    if (sum > spinSum || sum < -spinSum) kept.fill(0, Math.max(0, i - SPIN_FRAMES), i + 1);
  }
  return kept;
}

/** The acceleration and the body's lean along the level part of `left`. One pass, for speed. */
function towardsLeft(
  [accX, accY, accZ]: Vectors,
  [bodyX, bodyY, bodyZ]: Vectors,
  [leftX, leftY, leftZ]: Vectors,
  [upX, upY, upZ]: Vectors,
): { leftG: Float64Array; lean: Float64Array } {
  const count = accX.length;
  const leftG = new Float64Array(count);
  const lean = new Float64Array(count);
  const gPerMs2 = 1 / STANDARD_GRAVITY_MS2;
  for (let i = 0; i < count; i++) {
    const ux = upX[i];
    const uy = upY[i];
    const uz = upZ[i];
    let lx = leftX[i];
    let ly = leftY[i];
    let lz = leftZ[i];
    const upward = lx * ux + ly * uy + lz * uz;
    lx -= upward * ux;
    ly -= upward * uy;
    lz -= upward * uz;
    const length = Math.sqrt(lx * lx + ly * ly + lz * lz) || 1;
    const bx = bodyX[i];
    const by = bodyY[i];
    const bz = bodyZ[i];
    const upright = bx * ux + by * uy + bz * uz;
    leftG[i] = (gPerMs2 * (accX[i] * lx + accY[i] * ly + accZ[i] * lz)) / length;
    lean[i] = (bx * lx + by * ly + bz * lz) / length / (upright > MIN_UPRIGHTNESS ? upright : MIN_UPRIGHTNESS);
  }
  return { leftG, lean };
}

export function riderMotion(frames: Frames, settings: MotionSettings): RiderMotion {
  const { isLevel, sampleStepMs, forceMs2 } = frames;
  const count = forceMs2[0].length;
  const cutoff = settings.cutoffHz * FRAME_S;
  const weights = taper(count);

  // A rider's velocity is bounded, so over several turns the accelerations cancel and the mean force points up.
  // That corrects a phone's attitude, which tilts in hard turns, and a gyroscope's drift alike.
  const { verticalWindowS } =
    !isLevel && sampleStepMs > settings.slowGyroscope.stepMs ? settings.slowGyroscope : settings;
  const { feltMs2, up, twistRadS } = inPhoneAxes(frames, meanDirections(forceMs2, weights, verticalWindowS));
  const accelerationMs2 = horizontal(feltMs2, up);
  const headingRateRadS = delay(lowPass(withoutSpins(twistRadS), cutoff), Math.round(settings.headingLeadS / FRAME_S));

  // Left is where the acceleration points while the heading turns anticlockwise. It is fixed to the body, so it is
  // averaged in the phone's axes. That holds for a sideways stance too, and needs no GPS course.
  const left = meanDirections(accelerationMs2, headingRateRadS, ...settings.leftWindowsS);
  // A balanced rider feels the force along the body, so its mean in the phone's axes is the body's own axis.
  const body = meanDirections(feltMs2, weights, settings.postureWindowS);

  const { leftG: shakeG, lean } = towardsLeft(accelerationMs2, body, left, up);
  const lateralG = lowPass(shakeG, cutoff);
  for (let i = 0; i < count; i++) shakeG[i] -= lateralG[i];
  return { lateralG, shakeG, lean: lowPass(lean, cutoff), headingRateRadS, feltMs2 };
}
