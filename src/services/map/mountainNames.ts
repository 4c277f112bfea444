// Where the names of pistes and lifts stand, so that none covers another. Lengths are in screen points.
import type { LatLon } from '@ski/contract';
import { mean, range } from 'd3-array';
import { fromScreen, metresPerPoint, toScreen, type Point } from './camera';
import { shapesInView, type MapView, type MountainShape } from './mountainShapes';

export const NAME_FONT_SIZE = 11;
/** Further out than this, a piste is shorter than its name. */
const MAX_METRES_PER_POINT = 8;
const MAX_NAME_LENGTH = 26;
const CHARACTER_WIDTH = 0.58 * NAME_FONT_SIZE;
/** From the line's furthest bend to the middle of its name, which a rider's track on that line then leaves readable. */
const ASIDE = 12;
const NAME_GAP = 18;
const SAME_NAME_GAP = 260;
/** Between the places along a line that are tried. */
const STEP = 12;
/** The ends of a name's part of the line must be this share of its length apart, or it bends too much. */
const MIN_STRAIGHTNESS = 0.85;

/** Kept free for the scale bar and the credit along the bottom, and for the north mark at the top left. */
const BOTTOM_STRIP = 36;
const NORTH_CORNER = 48;

export interface PlacedName extends Point {
  shape: MountainShape;
  text: string;
  position: LatLon;
  angleDeg: number;
}

interface Spot extends Point {
  angleRad: number;
}

const distance = (a: Point, b: Point): number => Math.hypot(a.x - b.x, a.y - b.y);

function evenlySpaced(line: Point[]): Point[] {
  const points: Point[] = [];
  let ahead = 0;
  for (let i = 1; i < line.length; i++) {
    const [from, to] = [line[i - 1], line[i]];
    const length = distance(from, to);
    for (; ahead < length; ahead += STEP) {
      points.push({ x: from.x + ((to.x - from.x) * ahead) / length, y: from.y + ((to.y - from.y) * ahead) / length });
    }
    ahead -= length;
  }
  return points;
}

/** Beside the straight parts of a line, those nearest to its middle first. */
function spotsAlong(line: Point[], width: number): Spot[] {
  const points = evenlySpaced(line);
  const reach = Math.ceil(width / 2 / STEP);
  const middle = (points.length - 1) / 2;
  return range(reach, points.length - reach)
    .sort((a, b) => Math.abs(a - middle) - Math.abs(b - middle))
    .flatMap((i) => {
      const [from, to] = [points[i - reach], points[i + reach]];
      if (distance(from, to) < MIN_STRAIGHTNESS * 2 * reach * STEP) return [];
      // The arctangent keeps the text from standing on its head.
      const angleRad = Math.atan((to.y - from.y) / (to.x - from.x));
      const up = { x: Math.sin(angleRad), y: -Math.cos(angleRad) };
      const bulges = points
        .slice(i - reach, i + reach + 1)
        .map(({ x, y }) => (x - points[i].x) * up.x + (y - points[i].y) * up.y);
      const aside = ASIDE + Math.max(...bulges);
      return { x: points[i].x + aside * up.x, y: points[i].y + aside * up.y, angleRad };
    });
}

function spotsIn(ring: Point[], width: number): Spot[] {
  const centre = { x: mean(ring, ({ x }) => x) ?? 0, y: mean(ring, ({ y }) => y) ?? 0 };
  return ring.some((point) => distance(point, centre) > width / 2) ? [{ ...centre, angleRad: 0 }] : [];
}

/** Points along a name, which stand for the room that it takes. */
function footprint({ x, y }: Point, angleRad: number, width: number): Point[] {
  const count = Math.ceil(width / NAME_GAP);
  return range(count + 1).map((i) => {
    const along = (i / count - 0.5) * width;
    return { x: x + along * Math.cos(angleRad), y: y + along * Math.sin(angleRad) };
  });
}

function shortened(name: string): string {
  const characters = [...name];
  return characters.length > MAX_NAME_LENGTH ? `${characters.slice(0, MAX_NAME_LENGTH - 1).join('')}…` : name;
}

/** Names that do not `followLines` are level. */
export function placeNames(
  mountain: readonly MountainShape[],
  view: MapView,
  maxCount: number,
  followLines: boolean,
): PlacedName[] {
  const { camera, size } = view;
  if (metresPerPoint(camera) > MAX_METRES_PER_POINT) return [];
  const names: PlacedName[] = [];
  const taken: Point[] = [];
  const isInView = ({ x, y }: Point): boolean =>
    x > NAME_FONT_SIZE &&
    y > NAME_FONT_SIZE &&
    x < size.width - NAME_FONT_SIZE &&
    y < size.height - BOTTOM_STRIP &&
    Math.max(x, y) > NORTH_CORNER;
  const isFree = (point: Point): boolean =>
    isInView(point) && taken.every((other) => distance(point, other) > NAME_GAP);

  for (const shape of shapesInView(mountain, view)) {
    if (!shape.name || names.length >= maxCount) continue;
    const text = shortened(shape.name);
    const width = text.length * CHARACTER_WIDTH;
    const line = shape.lines[0].map((position) => toScreen(camera, size, position));
    for (const spot of shape.kind === 'area' ? spotsIn(line, width) : spotsAlong(line, width)) {
      if (names.length >= maxCount || !isInView(spot)) continue;
      if (names.some((name) => name.text === text && distance(name, spot) < SAME_NAME_GAP)) continue;
      const angleRad = followLines ? spot.angleRad : 0;
      const room = footprint(spot, angleRad, width);
      if (!room.every(isFree)) continue;
      taken.push(...room);
      const { x, y } = spot;
      names.push({ shape, text, x, y, position: fromScreen(camera, size, spot), angleDeg: (angleRad * 180) / Math.PI });
    }
  }
  return names;
}
