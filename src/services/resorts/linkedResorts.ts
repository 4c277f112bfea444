import { boundaryBounds, boundaryContains, isNearEdge, type Boundary, type Resort } from '@ski/contract';
import { boundsOverlap, widenBounds } from '@ski/engine';
import { range } from 'd3-array';

/** Resorts this close usually share a lift or a piste. */
const LINK_M = 500;
/** A drawn boundary can have thousands of corners, and so many of them tell its shape well enough. */
const CORNERS_TRIED = 40;

/** Whether some corner of one boundary lies in or near the other. */
function reaches(from: Boundary, to: Boundary): boolean {
  return from.some(([ring]) =>
    range(0, ring.length, Math.ceil(ring.length / CORNERS_TRIED)).some((i) => {
      const corner = { lon: ring[i][0], lat: ring[i][1] };
      return boundaryContains(to, corner) || isNearEdge(to, corner, LINK_M);
    }),
  );
}

function areLinked({ boundary: one }: Resort, { boundary: other }: Resort): boolean {
  if (!boundsOverlap(widenBounds(boundaryBounds(one), LINK_M), boundaryBounds(other))) return false;
  return reaches(one, other) || reaches(other, one);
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
