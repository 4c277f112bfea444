// A mountain as it is drawn.
import type { LatLon } from '@ski/contract';
import {
  boundsOf,
  boundsOverlap,
  groundDistanceM,
  pisteKey,
  type Bounds,
  type LonLat,
  type MountainMap,
} from '@ski/engine';
import { group, sort } from 'd3-array';
import { visibleBounds, type Camera, type Size } from './camera';
import { pisteColor, type PisteColor } from './pisteColors';

export interface MountainShape {
  kind: 'lift' | 'piste' | 'area';
  /** Null for a lift. */
  color: PisteColor | null;
  name: string | null;
  /** One line, or the rings of an area. */
  lines: LatLon[][];
  bounds: Bounds;
}

/** What a mountain is drawn for. */
export interface MapView {
  camera: Camera;
  size: Size;
}

/** A piste is often mapped as many short lines, each starting where another ends. */
function joinLines(lines: LonLat[][]): LonLat[][] {
  const byStart = group(lines, (line) => line[0].join());
  const endKey = (line: LonLat[]): string => line[line.length - 1].join();
  const ends = new Set(lines.map(endKey));
  const used = new Set<LonLat[]>();
  // The tops come first, so that a piste is followed from its start.
  return sort(lines, (line) => ends.has(line[0].join())).flatMap((first) => {
    const joined: LonLat[] = [];
    let line: LonLat[] | undefined = first;
    while (line && !used.has(line)) {
      used.add(line);
      joined.push(...line.slice(joined.length > 0 ? 1 : 0));
      line = byStart.get(endKey(line))?.find((next) => !used.has(next));
    }
    return joined.length > 0 ? [joined] : [];
  });
}

/** A lift counts for this many pistes of its length, and an area for less than a line, which it usually outlines. */
const WEIGHTS = { lift: 4, piste: 1, area: 0.4 };

function importanceOf({ kind, bounds: [west, south, east, north] }: MountainShape): number {
  return WEIGHTS[kind] * groundDistanceM({ lon: west, lat: south }, { lon: east, lat: north });
}

/** The most important come first, for when there is not room for all. */
export function toMountainShapes({ pistes, lifts }: MountainMap): MountainShape[] {
  const shapes: MountainShape[] = [];
  function add(kind: MountainShape['kind'], color: PisteColor | null, name: string | null, lines: LonLat[][]): void {
    const positions = lines.map((line) => line.map(([lon, lat]) => ({ lat, lon })));
    shapes.push({ kind, color, name, lines: positions, bounds: boundsOf(lines[0]) });
  }
  for (const { name, line } of lifts) add('lift', null, name, [line]);
  for (const parts of group(pistes, (piste) => `${piste.convention} ${pisteKey(piste)}`).values()) {
    const [color, name] = [pisteColor(parts[0]), parts[0].name];
    for (const { isArea, lines } of parts) if (isArea) add('area', color, name, lines);
    for (const line of joinLines(parts.flatMap(({ isArea, lines }) => (isArea ? [] : lines))))
      add('piste', color, name, [line]);
  }
  return sort(shapes, (shape) => -importanceOf(shape));
}

export function shapesInView(mountain: readonly MountainShape[], { camera, size }: MapView): MountainShape[] {
  const visible = visibleBounds(camera, size);
  return mountain.filter(({ bounds }) => boundsOverlap(bounds, visible));
}
