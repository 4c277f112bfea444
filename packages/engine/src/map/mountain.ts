// A resort's pistes and lifts, and what the engine asks of them.
import type { TrackPoint } from '../results';

export type LonLat = [lon: number, lat: number];
export type Bounds = [west: number, south: number, east: number, north: number];

export const DIFFICULTIES = ['novice', 'easy', 'intermediate', 'advanced', 'expert', 'freeride', 'extreme'] as const;
export type Difficulty = (typeof DIFFICULTIES)[number];

/** Whose colours mark the difficulties. */
export const PISTE_CONVENTIONS = ['europe', 'north_america', 'japan'] as const;
export type PisteConvention = (typeof PISTE_CONVENTIONS)[number];

/** One feature of the map. A named piste is often many of these. */
export interface Piste {
  id: string;
  name: string | null;
  difficulty: Difficulty | null;
  convention: PisteConvention;
  /** `lines` are then the rings of a polygon. */
  isArea: boolean;
  lines: LonLat[][];
}

export interface Lift {
  id: string;
  name: string | null;
  /** OpenSkiMap's word, such as `chair_lift`, `gondola` or `magic_carpet`. */
  kind: string;
  line: LonLat[];
}

export interface MountainMap {
  pistes: Piste[];
  lifts: Lift[];
}

/** The part of a run that followed one piste. */
export interface RunPiste extends Pick<Piste, 'name' | 'difficulty' | 'convention'> {
  ids: string[];
  startT: number;
  endT: number;
  distanceM: number;
}

/** Where a position lies against a lift's line. */
export interface LiftOffset {
  lift: Lift;
  /** From the nearest point of the line. */
  offM: number;
  /** Of that point, from the line's first. */
  alongM: number;
  lengthM: number;
}

/** A map, made quick to ask. */
export interface MountainIndex {
  /** The nearest first. */
  liftsNear(position: Pick<TrackPoint, 'lat' | 'lon'>, radiusM: number): LiftOffset[];
  /** In riding order. */
  pistesAlong(points: readonly TrackPoint[]): RunPiste[];
}
