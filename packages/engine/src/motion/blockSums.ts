import { blockVectors, type BlockVectors } from './directions';
import { BLOCK_FRAMES } from './filters';
import type { PhoneView } from './phoneAxes';

/** A piece may begin or end in mid-turn, so the blocks this near its ends say less about the vertical. */
const TAPER_BLOCKS = 3;

/** The weight of a block, which fades towards the ends of a piece of `count` frames. */
function taper(block: number, count: number): number {
  return Math.min(TAPER_BLOCKS, block + 0.5, Math.max(0.25, count / BLOCK_FRAMES - block - 0.5));
}

/** The sums over each block of x, y, z in turn. */
export function taperedSums(vectors: Float64Array): BlockVectors {
  const sums = blockVectors(vectors.length / 3);
  for (let block = 0, i = 0, length = vectors.length; i < length; block++) {
    let x = 0;
    let y = 0;
    let z = 0;
    for (const end = Math.min(length, i + 3 * BLOCK_FRAMES); i < end; i += 3) {
      x += vectors[i];
      y += vectors[i + 1];
      z += vectors[i + 2];
    }
    const weight = taper(block, length / 3);
    sums[0][block] = weight * x;
    sums[1][block] = weight * y;
    sums[2][block] = weight * z;
  }
  return sums;
}

/** The sums over each block of the felt force, and of its level part times the heading rate. One pass, for speed. */
export function bodySums(
  { feltMps2, ups }: PhoneView,
  headingRateRadS: Float64Array,
  turningWeights: Float64Array | null,
): Record<'felt' | 'turning', BlockVectors> {
  const felt = blockVectors(headingRateRadS.length);
  const turning = blockVectors(headingRateRadS.length);
  for (let block = 0, i = 0, count = headingRateRadS.length; i < count; block++) {
    let sumX = 0;
    let sumY = 0;
    let sumZ = 0;
    let turningX = 0;
    let turningY = 0;
    let turningZ = 0;
    for (const end = Math.min(count, i + BLOCK_FRAMES); i < end; i++) {
      const x = feltMps2[3 * i];
      const y = feltMps2[3 * i + 1];
      const z = feltMps2[3 * i + 2];
      const upX = ups[3 * i];
      const upY = ups[3 * i + 1];
      const upZ = ups[3 * i + 2];
      const upward = x * upX + y * upY + z * upZ;
      const rateRadS = headingRateRadS[i];
      sumX += x;
      sumY += y;
      sumZ += z;
      turningX += rateRadS * (x - upward * upX);
      turningY += rateRadS * (y - upward * upY);
      turningZ += rateRadS * (z - upward * upZ);
    }
    const weight = taper(block, count);
    felt[0][block] = weight * sumX;
    felt[1][block] = weight * sumY;
    felt[2][block] = weight * sumZ;
    const turningWeight = turningWeights ? turningWeights[block] : 1;
    turning[0][block] = turningWeight * turningX;
    turning[1][block] = turningWeight * turningY;
    turning[2][block] = turningWeight * turningZ;
  }
  return { felt, turning };
}
