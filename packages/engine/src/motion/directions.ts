import { bell, blockCount } from './filters';

/** One vector for each block, as an array for each axis. */
export type BlockVectors = [x: Float64Array, y: Float64Array, z: Float64Array];

export function blockVectors(frames: number): BlockVectors {
  const count = blockCount(frames);
  return [new Float64Array(count), new Float64Array(count), new Float64Array(count)];
}

/** The direction of the mean around each block, at length 1. Several windows add their means. */
export function meanDirections(sums: BlockVectors, ...windowsS: number[]): BlockVectors {
  const [x, y, z] = sums.map((axis) => {
    const [means, ...others] = windowsS.map((windowS) => bell(axis, windowS));
    for (const other of others) for (let i = 0, count = means.length; i < count; i++) means[i] += other[i];
    return means;
  });
  for (let i = 0, count = x.length; i < count; i++) {
    const length = Math.sqrt(x[i] * x[i] + y[i] * y[i] + z[i] * z[i]) || 1;
    x[i] /= length;
    y[i] /= length;
    z[i] /= length;
  }
  return [x, y, z];
}
