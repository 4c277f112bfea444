import { boundaryContains, fromPolyline, toPolyline, type LatLon, type Resort } from '@ski/contract';
import { bestWindowTurns, pointsBetween, type ScoredRun } from '@ski/engine';

type Route = Pick<ScoredRun, 'points' | 'turns' | 'bestWindowStartTurn'>;

/** The longest unbroken part of the best window inside the resort: joining two would draw what lies between. */
function bestTrackIn(resort: Resort, { points, turns, bestWindowStartTurn }: Route): string | null {
  const window = bestWindowTurns(turns, bestWindowStartTurn);
  if (window.length === 0) return null;
  const ridden = pointsBetween(points, window[0].startT, window[window.length - 1].endT);
  let longest: LatLon[] = [];
  let inside: LatLon[] = [];
  // Tested as others will get them, since a polyline rounds to about a metre.
  for (const position of fromPolyline(toPolyline(ridden))) {
    if (boundaryContains(resort.boundary, position)) inside.push(position);
    else inside = [];
    if (inside.length > longest.length) longest = inside;
  }
  return longest.length < 2 ? null : toPolyline(longest);
}

/** The columns of a run that depend on its resort. */
export function placeRun(run: Route, resort: Resort | null): { resortId: string | null; bestTrack: string | null } {
  return { resortId: resort?.id ?? null, bestTrack: resort && bestTrackIn(resort, run) };
}
