import { boundaryBounds, boundaryContains, type Resort } from '@ski/contract';
import { boundsOverlap, widenBounds } from '@ski/engine';

/** Resorts this close usually share a lift or a piste. */
const LINK_M = 500;

function areLinked(a: Resort, b: Resort): boolean {
  const reaches = a.boundary.map((part) => widenBounds(boundaryBounds([part]), LINK_M));
  return b.boundary.some((part) => reaches.some((reach) => boundsOverlap(reach, boundaryBounds([part]))));
}

/**
 * The resorts whose maps a day at `resort` may need, itself first. Those inside a larger one are left to its map.
 * The choice does not depend on where the rider is, so the downloads tell the server no more than the resort.
 */
export function withLinkedResorts<T extends Resort>(resort: T, known: readonly T[]): T[] {
  const linked = known.filter((other) => areLinked(resort, other));
  const isInsideAnother = ({ areaM2, centerLat, centerLon }: T): boolean =>
    linked.some(
      (other) => other.areaM2 > areaM2 && boundaryContains(other.boundary, { lat: centerLat, lon: centerLon }),
    );
  return [resort, ...linked.filter((other) => other.id !== resort.id && !isInsideAnother(other))];
}
