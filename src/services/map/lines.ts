import type { LatLon } from '@ski/contract';
import { clamp } from '@ski/engine';
import { least, min, pairs } from 'd3-array';
import { line as svgLine } from 'd3-shape';
import { toScreen, type Camera, type Point, type Size } from './camera';

export interface MapLine {
  /** What `onLinePress` reports. The parts of one route share it. */
  id: string;
  coordinates: readonly LatLon[];
  color: string;
  width?: number;
  /** For a part that was not measured. */
  isDashed?: boolean;
}

const LINE_WIDTH = 4;
const GAP_WIDTH = 2;
const CASING_WIDTH = 3;
const GAP_DASHES = [2, 8];
/** A step shorter than this many points cannot be seen. */
const SMALLEST_STEP = 1;

/** One route as lines: its measured parts, joined by dashes where there were no fixes. */
export function routeLines(id: string, parts: readonly LatLon[][], color: string, width?: number): MapLine[] {
  const gaps = pairs(parts, (before, after) => [before[before.length - 1], after[0]]);
  return [
    ...gaps.map((coordinates) => ({ id, coordinates, color, width: GAP_WIDTH, isDashed: true })),
    ...parts.map((coordinates) => ({ id, coordinates, color, width })),
  ];
}

export interface Stroke {
  color: string;
  width: number;
  dashes?: number[];
}

/** The two strokes that draw a line: first the casing that makes it show on snow. */
export function strokesOf({ color, width = LINE_WIDTH, isDashed }: MapLine, casingColor: string): Stroke[] {
  const dashes = isDashed ? GAP_DASHES : undefined;
  return [
    { color: casingColor, width: width + CASING_WIDTH, dashes },
    { color, width, dashes },
  ];
}

const drawPath = svgLine<Point>(
  ({ x }) => x,
  ({ y }) => y,
).digits(1);

export function svgPath(camera: Camera, size: Size, coordinates: readonly LatLon[]): string {
  const points: Point[] = [];
  coordinates.forEach((position, index) => {
    const point = toScreen(camera, size, position);
    const last = points[points.length - 1];
    const isEnd = index === 0 || index === coordinates.length - 1;
    if (isEnd || Math.hypot(point.x - last.x, point.y - last.y) >= SMALLEST_STEP) points.push(point);
  });
  return drawPath(points) ?? '';
}

function distanceToSegment(point: Point, from: Point, to: Point): number {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const along = ((point.x - from.x) * dx + (point.y - from.y) * dy) / (dx * dx + dy * dy || 1);
  const fraction = clamp(along, 0, 1);
  return Math.hypot(from.x + fraction * dx - point.x, from.y + fraction * dy - point.y);
}

export type Shape = Pick<MapLine, 'id' | 'coordinates'>;

/** The id of the shape nearest to a tap, if one is within `reach` points of it. A shape may be a single position. */
export function shapeNear(
  camera: Camera,
  size: Size,
  shapes: readonly Shape[],
  tap: LatLon,
  reach: number,
): string | null {
  const point = toScreen(camera, size, tap);
  const distances = shapes.map(({ id, coordinates }) => {
    const points = coordinates.map((position) => toScreen(camera, size, position));
    return {
      id,
      distance: min(points, (from, i) => distanceToSegment(point, from, points[i + 1] ?? from)) ?? Infinity,
    };
  });
  const nearest = least(distances, ({ distance }) => distance);
  return nearest && nearest.distance <= reach ? nearest.id : null;
}
