import { unpackMaps, type Boundary, type ResortMap } from '@ski/contract';
import { boundsOf, boundsOverlap, widenBounds, type Bounds, type LonLat } from '@ski/engine';
import { polygonHull } from 'd3-polygon';

/** Room for the width of the outermost pistes. */
const PADDING_M = 50;
/** Slopes further apart than this are outlined apart, so that a ski pass's outline holds no towns between them. */
const MAX_GAP_M = 500;

interface Slope {
  bounds: Bounds;
  places: LonLat[];
}

function groupIntoSlopes(lines: LonLat[][]): Slope[] {
  let slopes: Slope[] = [];
  for (const line of lines) {
    let slope = { bounds: boundsOf(line), places: line };
    // A slope that has grown may reach others that its parts did not.
    for (;;) {
      const reach = widenBounds(slope.bounds, MAX_GAP_M);
      const linked = slopes.filter(({ bounds }) => boundsOverlap(bounds, reach));
      if (linked.length === 0) break;
      slopes = slopes.filter((other) => !linked.includes(other));
      const places = [slope, ...linked].flatMap((part) => part.places);
      slope = { bounds: boundsOf(places), places: polygonHull(places) ?? places };
    }
    slopes.push(slope);
  }
  return slopes;
}

function paddedRing(places: LonLat[]): LonLat[] {
  const corners = places.flatMap(([lon, lat]): LonLat[] => {
    const [west, south, east, north] = widenBounds([lon, lat, lon, lat], PADDING_M).map((deg) =>
      Number(deg.toFixed(5)),
    );
    return [
      [west, south],
      [east, south],
      [east, north],
      [west, north],
    ];
  });
  const hull = polygonHull(corners) ?? corners;
  return [...hull, hull[0]];
}

/** A boundary for a ski area that the map has only as a point: the convex hull of each group of its pistes and lifts. */
export function outlineMap(map: ResortMap): Boundary {
  const { pistes, lifts } = unpackMaps([map]);
  const lines = [...lifts.map((lift) => lift.line), ...pistes.flatMap((piste) => piste.lines)];
  return groupIntoSlopes(lines).map(({ places }) => [paddedRing(places)]);
}
