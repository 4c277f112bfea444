// Means of the products of the rider's signals. All that weighs one signal against another is worked out from these.
import { bell } from '../motion/filters';
import type { Blocks, Products } from './blocks';

export type Moments = Products<number>;

/** Gives the mean around each block, of whatever has a value for each. */
export type LocalMean = (values: Float64Array) => Float64Array;

export function localMean({ fullness }: Blocks, windowS: number): LocalMean {
  const weights = bell(fullness, windowS);
  return (values) => {
    const means = bell(values, windowS);
    for (let i = 0, count = means.length; i < count; i++) means[i] /= weights[i];
    return means;
  };
}

/** Moments, and all that is worked out from them, change slowly. So this many blocks share those of their middle one. */
const SHARED_BLOCKS = 3;

/** A value for each of `count` blocks, worked out once for those that share it. */
export function sharedByBlocks<Value>(count: number, valueAt: (block: number) => Value): Value[] {
  const values = new Array<Value>(count);
  for (let first = 0; first < count; first += SHARED_BLOCKS) {
    const value = valueAt(first + 1 < count ? first + 1 : first);
    for (let i = first; i < first + SHARED_BLOCKS && i < count; i++) values[i] = value;
  }
  return values;
}

/** The moments around each block. */
export function localMoments(blocks: Blocks, mean: LocalMean): Moments[] {
  const [leanPower, headingPower, pathPower] = [blocks.leanPower, blocks.headingPower, blocks.pathPower].map(mean);
  const [accLean, accHeading, shakePower] = [blocks.accLean, blocks.accHeading, blocks.shakePower].map(mean);
  const [leanHeading, leanPath] = [blocks.leanHeading, blocks.leanPath].map(mean);
  const accPower = mean(blocks.accPower);
  return sharedByBlocks(accPower.length, (i) => ({
    accPower: accPower[i],
    leanPower: leanPower[i],
    headingPower: headingPower[i],
    pathPower: pathPower[i],
    accLean: accLean[i],
    accHeading: accHeading[i],
    leanHeading: leanHeading[i],
    leanPath: leanPath[i],
    shakePower: shakePower[i],
  }));
}
