// How well each nearby piste explains one step of a run. A cost is from 0, right on it, to 1, as good as off piste.
import { polygonContains } from 'd3-polygon';
import type { Position } from '../track/geo';
import { createBoxSearch } from './boxSearch';
import type { LonLat, Piste } from './mountain';
import { pisteKey } from './pisteKey';
import { boundsAround, boundsOf, nearestOnLine } from './plane';

export const OFF_PISTE_COST = 1;
/** Half the width of a wide piste, and the error of a fix. */
const REACH_M = 48;
/** Riding straight across a line explains nothing, however near it is. */
const CROSSING_COST = 1;
/** Being inside a piste's area counts as being 25 m from its line, so a line that is followed closely wins. */
const AREA_COST = 0.3;
/** An unnamed feature is often the outline or a side way of a named piste, which says more. */
const UNNAMED_COST = 0.3;
/** A long line's bounds hold much that is far from it, so lines are looked up in pieces. */
const STEPS_PER_PIECE = 8;

export interface Heading extends Position {
  /** The direction of travel, as a unit vector. */
  east: number;
  north: number;
}

export interface PisteFit {
  piste: Piste;
  key: string;
  cost: number;
}

interface Piece {
  piste: Piste;
  key: string;
  line: LonLat[];
}

function toPieces(pistes: readonly Piste[]): Piece[] {
  const pieces: Piece[] = [];
  for (const piste of pistes) {
    const key = pisteKey(piste);
    if (piste.isArea) {
      pieces.push({ piste, key, line: piste.lines.flat() });
      continue;
    }
    for (const line of piste.lines) {
      for (let i = 0; i < line.length - 1; i += STEPS_PER_PIECE) {
        pieces.push({ piste, key, line: line.slice(i, i + STEPS_PER_PIECE + 1) });
      }
    }
  }
  return pieces;
}

function areaCost(rings: LonLat[][], { lat, lon }: Position): number {
  // Inside an outer ring and one of its holes makes two.
  const isInside = rings.filter((ring) => polygonContains(ring, [lon, lat])).length % 2 === 1;
  return isInside ? AREA_COST : Infinity;
}

function lineCost(line: LonLat[], heading: Heading): number {
  const { offM, east, north } = nearestOnLine(line, heading);
  if (offM > REACH_M) return Infinity;
  const across = east * heading.north - north * heading.east;
  return 0.9 * (offM / REACH_M) ** 2 + CROSSING_COST * across ** 4;
}

/** A piste may come up more than once, for several of its pieces. */
export function createPisteFitter(pistes: readonly Piste[]): (heading: Heading) => PisteFit[] {
  const search = createBoxSearch(toPieces(pistes), ({ line }) => boundsOf(line));
  return (heading) => {
    const fits: PisteFit[] = [];
    for (const { piste, key, line } of search(boundsAround(heading, REACH_M))) {
      const cost = piste.isArea ? areaCost(piste.lines, heading) : lineCost(line, heading);
      if (cost < Infinity)
        fits.push({ piste, key, cost: piste.name ? cost : UNNAMED_COST + (1 - UNNAMED_COST) * cost });
    }
    return fits;
  };
}
