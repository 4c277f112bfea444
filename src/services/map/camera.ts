// A north-up Web Mercator view. The world is 512 points wide at zoom 0, as supercluster counts it.
import type { LatLon } from '@ski/contract';
import { boundsOfPositions, clamp, type Bounds } from '@ski/engine';

export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** `x` and `y` are the centre of the view, as fractions of the world from its north-west corner. */
export interface Camera extends Point {
  zoom: number;
}

const WORLD_POINTS = 512;
const EQUATOR_M = 40_075_017;
const RADIANS = Math.PI / 180;
const MIN_ZOOM = 2;
export const MAX_ZOOM = 19;

const scaleAt = (zoom: number): number => WORLD_POINTS * 2 ** zoom;
const clampZoom = (zoom: number): number => clamp(zoom, MIN_ZOOM, MAX_ZOOM);

function toWorld({ lat, lon }: LatLon): Point {
  return { x: lon / 360 + 0.5, y: 0.5 - Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI) };
}

function fromWorld({ x, y }: Point): LatLon {
  return { lat: Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS, lon: (x - 0.5) * 360 };
}

export function toScreen(camera: Camera, size: Size, position: LatLon): Point {
  const { x, y } = toWorld(position);
  const scale = scaleAt(camera.zoom);
  return { x: (x - camera.x) * scale + size.width / 2, y: (y - camera.y) * scale + size.height / 2 };
}

export function fromScreen(camera: Camera, size: Size, { x, y }: Point): LatLon {
  return fromWorld(panned(camera, size.width / 2 - x, size.height / 2 - y));
}

/** The view after the ground is dragged by so many points. */
export function panned(camera: Camera, dx: number, dy: number): Camera {
  const scale = scaleAt(camera.zoom);
  return { x: camera.x - dx / scale, y: camera.y - dy / scale, zoom: camera.zoom };
}

export function zoomed(camera: Camera, steps: number): Camera {
  return { ...camera, zoom: clampZoom(camera.zoom + steps) };
}

/** With no positions, any place will do. */
export function viewBounds(positions: readonly LatLon[]): Bounds {
  return positions.length > 0 ? boundsOfPositions(positions) : [0, 0, 0, 0];
}

/** The closest view that holds `bounds` with `padding` points to spare on each side. */
export function cameraFitting([west, south, east, north]: Bounds, size: Size, padding: number): Camera {
  const from = toWorld({ lat: north, lon: west });
  const to = toWorld({ lat: south, lon: east });
  const room = (length: number): number => Math.max(1, length - 2 * padding);
  const scale = Math.min(room(size.width) / (to.x - from.x), room(size.height) / (to.y - from.y));
  return { x: (from.x + to.x) / 2, y: (from.y + to.y) / 2, zoom: clampZoom(Math.log2(scale / WORLD_POINTS)) };
}

export function visibleBounds(camera: Camera, size: Size): Bounds {
  const northWest = fromScreen(camera, size, { x: 0, y: 0 });
  const southEast = fromScreen(camera, size, { x: size.width, y: size.height });
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

export function metresPerPoint(camera: Camera): number {
  return (EQUATOR_M * Math.cos(fromWorld(camera).lat * RADIANS)) / scaleAt(camera.zoom);
}

/**
 * A view near `camera` that stays the same until it has moved by `step` points. What is drawn for it can be moved as
 * a whole meanwhile, if it is `step` points wider and higher.
 */
export function snapped(camera: Camera, step: number, zoom: number = camera.zoom): Camera {
  const cells = scaleAt(zoom) / step;
  return { x: Math.round(camera.x * cells) / cells, y: Math.round(camera.y * cells) / cells, zoom };
}

/** How far the middle of one view lies from that of another, in the other's points. */
export function offsetFrom(camera: Camera, other: Camera): Point {
  const scale = scaleAt(camera.zoom);
  return { x: (other.x - camera.x) * scale, y: (other.y - camera.y) * scale };
}
