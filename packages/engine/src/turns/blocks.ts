import { BLOCK_FRAMES } from '../motion/filters';
import { FRAME_S } from '../motion/frames';
import type { RiderMotion } from '../motion/riderMotion';
import { STANDARD_GRAVITY_MPS2 } from '../samples';

/**
 * `acc` is the lateral acceleration in g, `heading` the heading rate, and `path` the g that this rate gives at the
 * rider's speed. A signal's power is the mean of its square.
 */
export interface Products<Value> {
  accPower: Value;
  leanPower: Value;
  headingPower: Value;
  pathPower: Value;
  accLean: Value;
  accHeading: Value;
  leanHeading: Value;
  leanPath: Value;
  /** The power of what the low-pass took out of the acceleration. */
  shakePower: Value;
}

/** The means over each block. */
export interface Blocks extends Products<Float64Array> {
  /** 1, except in a last block that is not full. */
  fullness: Float64Array;
  acc: Float64Array;
  lean: Float64Array;
  heading: Float64Array;
  /** The powers of the rates of change, per second. */
  leanChangePower: Float64Array;
  headingChangePower: Float64Array;
  /** The power of the forward acceleration's means over half a block. */
  forwardPower: Float64Array;
  /** The shaking times itself one frame earlier, and two. */
  shakeLagOne: Float64Array;
  shakeLagTwo: Float64Array;
}

export function toBlocks(motion: RiderMotion, speedsMps: Float64Array): Blocks {
  const { lateralG, rawLateralG, rawForwardG, lean: leans, headingRateRadS } = motion;
  const column = (): Float64Array => new Float64Array(speedsMps.length);
  const blocks: Blocks = {
    fullness: column(),
    acc: column(),
    lean: column(),
    heading: column(),
    accPower: column(),
    leanPower: column(),
    headingPower: column(),
    pathPower: column(),
    accLean: column(),
    accHeading: column(),
    leanHeading: column(),
    leanPath: column(),
    leanChangePower: column(),
    headingChangePower: column(),
    forwardPower: column(),
    shakePower: column(),
    shakeLagOne: column(),
    shakeLagTwo: column(),
  };
  const frames = BLOCK_FRAMES;
  const changeFrames = frames * FRAME_S ** 2;
  let lastLean = leans[0];
  let lastHeading = headingRateRadS[0];
  let lastShake = 0;
  let earlierShake = 0;
  for (let block = 0, i = 0, count = lateralG.length; i < count; block++) {
    const end = Math.min(count, i + frames);
    blocks.fullness[block] = (end - i) / frames;
    let accSum = 0;
    let leanSum = 0;
    let headingSum = 0;
    let accPower = 0;
    let leanPower = 0;
    let headingPower = 0;
    let accLean = 0;
    let accHeading = 0;
    let leanHeading = 0;
    let leanChange = 0;
    let headingChange = 0;
    let shakePower = 0;
    let shakeLagOne = 0;
    let shakeLagTwo = 0;
    let forwardSum = 0;
    let earlyForwardSum = 0;
    for (const middle = i + frames / 2; i < end; i++) {
      if (i === middle) earlyForwardSum = forwardSum;
      forwardSum += rawForwardG[i];
      const acc = lateralG[i];
      const lean = leans[i];
      const heading = headingRateRadS[i];
      const shake = rawLateralG[i] - acc;
      accSum += acc;
      leanSum += lean;
      headingSum += heading;
      accPower += acc * acc;
      leanPower += lean * lean;
      headingPower += heading * heading;
      accLean += acc * lean;
      accHeading += acc * heading;
      leanHeading += lean * heading;
      leanChange += (lean - lastLean) * (lean - lastLean);
      headingChange += (heading - lastHeading) * (heading - lastHeading);
      shakePower += shake * shake;
      shakeLagOne += shake * lastShake;
      shakeLagTwo += shake * earlierShake;
      lastLean = lean;
      lastHeading = heading;
      earlierShake = lastShake;
      lastShake = shake;
    }
    const gPerRadS = speedsMps[block] / STANDARD_GRAVITY_MPS2;
    blocks.acc[block] = accSum / frames;
    blocks.lean[block] = leanSum / frames;
    blocks.heading[block] = headingSum / frames;
    blocks.accPower[block] = accPower / frames;
    blocks.leanPower[block] = leanPower / frames;
    blocks.headingPower[block] = headingPower / frames;
    blocks.pathPower[block] = (gPerRadS * gPerRadS * headingPower) / frames;
    blocks.accLean[block] = accLean / frames;
    blocks.accHeading[block] = accHeading / frames;
    blocks.leanHeading[block] = leanHeading / frames;
    blocks.leanPath[block] = (gPerRadS * leanHeading) / frames;
    blocks.leanChangePower[block] = leanChange / changeFrames;
    blocks.headingChangePower[block] = headingChange / changeFrames;
    const lateForwardSum = forwardSum - earlyForwardSum;
    blocks.forwardPower[block] =
      (2 * (earlyForwardSum * earlyForwardSum + lateForwardSum * lateForwardSum)) / (frames * frames);
    blocks.shakePower[block] = shakePower / frames;
    blocks.shakeLagOne[block] = shakeLagOne / frames;
    blocks.shakeLagTwo[block] = shakeLagTwo / frames;
  }
  return blocks;
}
