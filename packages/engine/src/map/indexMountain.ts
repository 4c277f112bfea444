import { createBoxSearch } from './boxSearch';
import { matchPistes } from './matchPistes';
import type { MountainIndex, MountainMap } from './mountain';
import { createPisteFitter } from './pisteFit';
import { boundsAround, boundsOf, nearestOnLine } from './plane';

export function indexMountain({ pistes, lifts }: MountainMap): MountainIndex {
  const searchLifts = createBoxSearch(lifts, ({ line }) => boundsOf(line));
  const fit = createPisteFitter(pistes);
  return {
    liftsNear: (position, radiusM) =>
      searchLifts(boundsAround(position, radiusM))
        .map((lift) => {
          const { offM, alongM, lengthM } = nearestOnLine(lift.line, position);
          return { lift, offM, alongM, lengthM };
        })
        .filter(({ offM }) => offM <= radiusM)
        .sort((a, b) => a.offM - b.offM),
    pistesAlong: (points) => matchPistes(points, fit),
  };
}
