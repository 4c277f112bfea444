// A resort's pistes and lifts as they are downloaded and stored. Each line is an encoded polyline, good to about a metre.
import {
  DIFFICULTIES,
  PISTE_CONVENTIONS,
  boundsAround,
  boundsOf,
  boundsOfPositions,
  boundsOverlap,
  indexMountain,
  widenBounds,
  type Bounds,
  type LonLat,
  type MountainIndex,
  type MountainMap,
} from '@ski/engine';
import { z } from 'zod';
import { fromPolyline, toPolyline } from './polyline';
import { latSchema, lonSchema } from './resort';

/** Two or more pairs of numbers, each of which ends on a character from `?` to `^`. */
const lineSchema = z.string().regex(/^(?:[_-~]{0,5}[?-^][_-~]{0,5}[?-^]){2,}$/);
const featureSchema = z.object({ id: z.string(), name: z.string().nullable() });

export const resortMapSchema = z.object({
  bounds: z.tuple([lonSchema, latSchema, lonSchema, latSchema]),
  pistes: z.array(
    featureSchema.extend({
      difficulty: z.enum(DIFFICULTIES).nullable(),
      convention: z.enum(PISTE_CONVENTIONS),
      isArea: z.boolean(),
      lines: z.array(lineSchema).min(1),
    }),
  ),
  lifts: z.array(featureSchema.extend({ kind: z.string(), line: lineSchema })),
});
export type ResortMap = z.infer<typeof resortMapSchema>;

export const mapDownloadSchema = z.object({ version: z.string(), map: resortMapSchema });
export type MapDownload = z.infer<typeof mapDownloadSchema>;

export function packLine(line: readonly LonLat[]): string {
  return toPolyline(line.map(([lon, lat]) => ({ lat, lon })));
}

function unpackLine(line: string): LonLat[] {
  return fromPolyline(line).map(({ lat, lon }) => [lon, lat]);
}

/** There must be at least one piste or lift. */
export function toResortMap({ pistes, lifts }: Omit<ResortMap, 'bounds'>): ResortMap {
  const lines = [...pistes.flatMap((piste) => piste.lines), ...lifts.map((lift) => lift.line)];
  return { bounds: boundsOf(lines.flatMap(unpackLine)), pistes, lifts };
}

export function packMap({ pistes, lifts }: MountainMap): ResortMap {
  return toResortMap({
    pistes: pistes.map((piste) => ({ ...piste, lines: piste.lines.map(packLine) })),
    lifts: lifts.map((lift) => ({ ...lift, line: packLine(lift.line) })),
  });
}

function onceEach<T extends { id: string }>(features: T[]): T[] {
  return [...new Map(features.map((feature) => [feature.id, feature])).values()];
}

/** Linked resorts share pistes and lifts, which are taken once. */
export function unpackMaps(maps: readonly ResortMap[]): MountainMap {
  return {
    pistes: onceEach(maps.flatMap((map) => map.pistes)).map((piste) => ({
      ...piste,
      lines: piste.lines.map(unpackLine),
    })),
    lifts: onceEach(maps.flatMap((map) => map.lifts)).map((lift) => ({ ...lift, line: unpackLine(lift.line) })),
  };
}

/** Maps are opened this far ahead of the rider, so that most questions need no look through the others. */
const OPEN_AHEAD_M = 1000;

/** One index over any number of maps. A map is unpacked only once it is asked about. */
export function indexResortMaps(maps: readonly ResortMap[]): MountainIndex {
  let openMaps: ResortMap[] = [];
  let index = indexMountain(unpackMaps(openMaps));
  let covered: Bounds = boundsOf([]);

  function indexFor(area: Bounds): MountainIndex {
    if (area[0] >= covered[0] && area[1] >= covered[1] && area[2] <= covered[2] && area[3] <= covered[3]) return index;
    covered = widenBounds(area, OPEN_AHEAD_M);
    const reached = maps.filter((map) => boundsOverlap(map.bounds, covered) && !openMaps.includes(map));
    if (reached.length > 0) {
      openMaps = [...openMaps, ...reached];
      index = indexMountain(unpackMaps(openMaps));
    }
    return index;
  }

  return {
    liftsNear: (position, radiusM) => indexFor(boundsAround(position, radiusM)).liftsNear(position, radiusM),
    pistesAlong: (points) => (points.length === 0 ? [] : indexFor(boundsOfPositions(points)).pistesAlong(points)),
  };
}
