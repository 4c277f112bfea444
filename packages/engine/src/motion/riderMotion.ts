import { STANDARD_GRAVITY_MPS2 } from '../samples';
import { bodySums, taperedSums } from './blockSums';
import { meanDirections, type BlockVectors } from './directions';
import { BLOCK_FRAMES, delay, lowPass } from './filters';
import { FRAME_S, type Frames } from './frames';
import { inPhoneAxes, type PhoneView } from './phoneAxes';
import type { MotionSettings } from './settings';

/** Three quarters of a circle in 2 s is a spin: no turn swings that far that fast. */
const SPIN_RAD = 1.5 * Math.PI;
const SPIN_FRAMES = 20;
/** The cosine of 60°. A greater tilt is not a lean, and its tangent would swamp the rest. */
const MIN_UPRIGHTNESS = 0.5;

/** What the rider did, whichever way the phone lay. Left is positive, and all but the raw ones are low-passed. */
export interface RiderMotion {
  /** Acceleration across the direction of travel, in the horizontal plane. */
  lateralG: Float64Array;
  /** The same with its shaking. */
  rawLateralG: Float64Array;
  /** Acceleration along the direction of travel, with its shaking. */
  rawForwardG: Float64Array;
  /** The tangent of the body's lean, which in a balanced turn follows the lateral g. */
  lean: Float64Array;
  /** Rotation about the vertical, delayed by the hips' lead. */
  headingRateRadS: Float64Array;
  /** The force as the phone felt it, in its own axes: x, y, z of each frame in turn. */
  feltMps2: Float64Array;
  /** The mean time between the phone's samples. */
  sampleStepMs: number;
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

/** The acceleration and the body's lean along the level part of `lefts`, and the acceleration across it. One pass, for speed. */
function towardsLeft(
  { feltMps2, ups }: PhoneView,
  bodies: BlockVectors,
  lefts: BlockVectors,
): { leftG: Float64Array; forwardG: Float64Array; lean: Float64Array } {
  const count = ups.length / 3;
  const leftG = new Float64Array(count);
  const forwardG = new Float64Array(count);
  const lean = new Float64Array(count);
  const gravityMps2 = STANDARD_GRAVITY_MPS2;
  const { sqrt } = Math;
  for (let block = 0, i = 0; i < count; block++) {
    const bodyX = bodies[0][block];
    const bodyY = bodies[1][block];
    const bodyZ = bodies[2][block];
    const leftX = lefts[0][block];
    const leftY = lefts[1][block];
    const leftZ = lefts[2][block];
    for (const end = Math.min(count, i + BLOCK_FRAMES); i < end; i++) {
      const offset = 3 * i;
      const upX = ups[offset];
      const upY = ups[offset + 1];
      const upZ = ups[offset + 2];
      const upward = leftX * upX + leftY * upY + leftZ * upZ;
      const x = leftX - upward * upX;
      const y = leftY - upward * upY;
      const z = leftZ - upward * upZ;
      const length = sqrt(x * x + y * y + z * z) || 1;
      const upright = bodyX * upX + bodyY * upY + bodyZ * upZ;
      const feltX = feltMps2[offset];
      const feltY = feltMps2[offset + 1];
      const feltZ = feltMps2[offset + 2];
      const toG = 1 / (length * gravityMps2);
      leftG[i] = toG * (feltX * x + feltY * y + feltZ * z);
      forwardG[i] = toG * (feltX * (y * upZ - z * upY) + feltY * (z * upX - x * upZ) + feltZ * (x * upY - y * upX));
      lean[i] = (bodyX * x + bodyY * y + bodyZ * z) / length / (upright > MIN_UPRIGHTNESS ? upright : MIN_UPRIGHTNESS);
    }
  }
  return { leftG, forwardG, lean };
}

/** `ridingShares` says how much each block counts in finding the rider's left. Null counts all in full. */
export function riderMotion(frames: Frames, ridingShares: Float64Array | null, settings: MotionSettings): RiderMotion {
  const { isLevel, firstSampleT, lastSampleT, sampleCount, forcesMps2 } = frames;
  const cutoff = settings.cutoffHz * FRAME_S;

  // A rider's velocity is bounded, so over several turns the accelerations cancel and the mean force points up.
  // That corrects a phone's attitude, which tilts in hard turns, and a gyroscope's drift alike.
  const sampleStepMs = (lastSampleT - firstSampleT) / (sampleCount - 1);
  const { verticalWindowS } =
    !isLevel && sampleStepMs > settings.slowGyroscope.stepMs ? settings.slowGyroscope : settings;
  const view = inPhoneAxes(frames, meanDirections(taperedSums(forcesMps2), verticalWindowS));
  const leadFrames = Math.round(settings.headingLeadS / FRAME_S);
  const headingRateRadS = delay(lowPass(withoutSpins(view.twistRadS), cutoff), leadFrames);

  const { felt, turning } = bodySums(view, headingRateRadS, ridingShares);
  // Left is where the acceleration points while the heading turns anticlockwise. It is fixed to the body, so it is
  // averaged in the phone's axes. That holds for a sideways stance too, and needs no GPS course.
  const lefts = meanDirections(turning, ...settings.leftWindowsS);
  // A balanced rider feels the force along the body, so its mean in the phone's axes is the body's own axis.
  const bodies = meanDirections(felt, settings.postureWindowS);

  const { leftG, forwardG, lean } = towardsLeft(view, bodies, lefts);
  return {
    lateralG: lowPass(leftG, cutoff),
    rawLateralG: leftG,
    rawForwardG: forwardG,
    lean: lowPass(lean, cutoff),
    headingRateRadS,
    feltMps2: view.feltMps2,
    sampleStepMs,
  };
}
