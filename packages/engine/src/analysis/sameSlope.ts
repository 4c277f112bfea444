// Whether two runs went down the same slope, from their tracks alone.
import { bisectLeft, cumsum, range } from 'd3-array';

import { clamp } from '../score';
import { eastOfM, groundDistanceM, METRES_PER_DEG, northOfM, RAD_PER_DEG, type Position } from '../track/geo';

/** The places in a sketch. On a run of 2 km they are under 100 m apart. */
const SKETCH_PLACES = 24;
/** Two lines down one piste stay this close: its width, and the error of two receivers. */
const PISTE_WIDTH_M = 50;
/** The share of each run that must lie along the other. Riders set off and pull up in different spots. */
const SHARED_SHARE = 0.8;
const MAX_STRAY_PLACES = Math.floor(SKETCH_PLACES * (1 - SHARED_SHARE));
/** The places of twins are out of step by at most this many. A run the other way along the line is thus no twin. */
const MAX_PLACE_SHIFT = MAX_STRAY_PLACES + 1;

/** A track boiled down for matching. Its `lat` and `lon` are the mean of its places. */
export interface TrackSketch extends Position {
  /** Whole metres east and north of that centre, in turn, of places at even distances along the track. */
  offsetsM: ArrayLike<number>;
}

/** Null for a track that goes nowhere. */
export function sketchTrack(points: readonly Position[]): TrackSketch | null {
  const alongM = cumsum(points.map((point, i) => groundDistanceM(points[Math.max(0, i - 1)], point)));
  const lengthM = alongM[alongM.length - 1] ?? 0;
  if (lengthM === 0) return null;
  const places = range(SKETCH_PLACES).map((place): Position => {
    const wantedM = (lengthM * place) / (SKETCH_PLACES - 1);
    const after = clamp(bisectLeft(alongM, wantedM), 1, points.length - 1);
    const share = (wantedM - alongM[after - 1]) / (alongM[after] - alongM[after - 1] || 1);
    const [from, to] = [points[after - 1], points[after]];
    return { lat: from.lat + share * (to.lat - from.lat), lon: from.lon + share * (to.lon - from.lon) };
  });
  const meanOf = (axis: keyof Position): number =>
    places.reduce((total, place) => total + place[axis], 0) / SKETCH_PLACES;
  const centre = { lat: meanOf('lat'), lon: meanOf('lon') };
  const offsetsM = places.flatMap((place) => [eastOfM(centre, place), northOfM(centre, place)]).map(Math.round);
  return { ...centre, offsetsM };
}

/** Where the centres of a run's twins lie, so that a store can pass over all other runs: a strip, inside a box. */
export interface TwinSearchArea extends Record<'south' | 'north' | 'west' | 'east', number> {
  /** Metres across the run's line for each degree north, and east, of its centre. */
  acrossPerLatM: number;
  acrossPerLonM: number;
  maxAcrossM: number;
}

/** Setting off lower moves a centre far along the line from top to bottom, but across it only as far as the run winds. */
export function twinSearchArea({ lat, lon, offsetsM }: TrackSketch): TwinSearchArea {
  const last = offsetsM.length - 2;
  const [eastM, northM] = [offsetsM[last] - offsetsM[0], offsetsM[last + 1] - offsetsM[1]];
  const spanM = Math.hypot(eastM, northM) || 1;
  const windingsM = range(SKETCH_PLACES).map(
    (place) => Math.abs(offsetsM[2 * place] * northM - offsetsM[2 * place + 1] * eastM) / spanM,
  );
  const latDeg = (PISTE_WIDTH_M + (1 - SHARED_SHARE) * spanM) / METRES_PER_DEG;
  const lonShrink = Math.cos(lat * RAD_PER_DEG);
  return {
    south: lat - latDeg,
    north: lat + latDeg,
    west: lon - latDeg / lonShrink,
    east: lon + latDeg / lonShrink,
    acrossPerLatM: (-METRES_PER_DEG * eastM) / spanM,
    acrossPerLonM: (METRES_PER_DEG * lonShrink * northM) / spanM,
    maxAcrossM: PISTE_WIDTH_M + (1 - SHARED_SHARE) * Math.max(...windingsM),
  };
}

/** Whether a place is near the leg from place number `leg` of a sketch to the next. */
function isNearLeg(eastM: number, northM: number, offsetsM: ArrayLike<number>, leg: number): boolean {
  const legEastM = offsetsM[2 * leg + 2] - offsetsM[2 * leg];
  const legNorthM = offsetsM[2 * leg + 3] - offsetsM[2 * leg + 1];
  const toEastM = eastM - offsetsM[2 * leg];
  const toNorthM = northM - offsetsM[2 * leg + 1];
  const share = clamp((toEastM * legEastM + toNorthM * legNorthM) / (legEastM ** 2 + legNorthM ** 2 || 1), 0, 1);
  return (toEastM - share * legEastM) ** 2 + (toNorthM - share * legNorthM) ** 2 <= PISTE_WIDTH_M ** 2;
}

function liesAlong(sketch: TrackSketch, other: TrackSketch): boolean {
  const [shiftEastM, shiftNorthM] = [eastOfM(other, sketch), northOfM(other, sketch)];
  let strays = 0;
  for (let place = 0; place < SKETCH_PLACES && strays <= MAX_STRAY_PLACES; place++) {
    const eastM = sketch.offsetsM[2 * place] + shiftEastM;
    const northM = sketch.offsetsM[2 * place + 1] + shiftNorthM;
    const lastLeg = Math.min(SKETCH_PLACES - 2, place + MAX_PLACE_SHIFT);
    let leg = Math.max(0, place - MAX_PLACE_SHIFT);
    while (leg <= lastLeg && !isNearLeg(eastM, northM, other.offsetsM, leg)) leg++;
    if (leg > lastLeg) strays++;
  }
  return strays <= MAX_STRAY_PLACES;
}

/** Twins: most of each run lies along the other. */
export function isSameSlope(first: TrackSketch, second: TrackSketch): boolean {
  return liesAlong(first, second) && liesAlong(second, first);
}
