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

/** The moments around each block. */
export function localMoments(blocks: Blocks, mean: LocalMean): Moments[] {
  const [leanPower, headingPower, pathPower] = [blocks.leanPower, blocks.headingPower, blocks.pathPower].map(mean);
  const [accLean, accHeading, shakePower] = [blocks.accLean, blocks.accHeading, blocks.shakePower].map(mean);
  const [leanHeading, leanPath] = [blocks.leanHeading, blocks.leanPath].map(mean);
  return Array.from(mean(blocks.accPower), (accPower, i) => ({
    accPower,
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
