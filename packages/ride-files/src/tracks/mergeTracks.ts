import { groundDistanceM } from '@ski/engine';
import { bisector } from 'd3-array';
import { RideFileError } from '../rideFileError';
import type { FilePoint, PointTable } from './pointTable';

/** Two tracks were recorded at once where one has points this close on both sides of the other's. */
const AT_ONCE_MS = 30_000;
/** A thinned or rounded copy of a track stays this near to it. */
const SAME_PLACE_M = 10;
/** Fewer are a seam between two tracks, and not a second rider. */
const MIN_ELSEWHERE = 10;

/** How far `point` is from where `track` was at that time. Null where the track was not recording. */
function offTrackM(table: PointTable, track: number[], point: FilePoint): number | null {
  const place = bisector(table.timeAt).left(track, point.t);
  const after = table.at(track[place]);
  if (after.t === point.t) return groundDistanceM(after, point);
  const before = table.at(track[place - 1]);
  if (after.t - before.t > AT_ONCE_MS) return null;
  const share = (point.t - before.t) / (after.t - before.t);
  const lat = before.lat + share * (after.lat - before.lat);
  return groundDistanceM({ lat, lon: before.lon + share * (after.lon - before.lon) }, point);
}

/**
 * Makes one track in time order. A track is a list of the table's points.
 * Some apps write the day and then each run again: such a copy is left out.
 */
export function mergeTracks(table: PointTable, tracks: number[][]): number[] {
  const { timeAt } = table;
  const byTime = (a: number, b: number): number => timeAt(a) - timeAt(b);
  const ordered = tracks.map((track) => track.sort(byTime)).sort((a, b) => byTime(a[0], b[0]) || b.length - a.length);
  const merged: number[] = [];
  const inGaps: number[] = [];

  for (const track of ordered) {
    const mergedUntilT = merged.length > 0 ? timeAt(merged[merged.length - 1]) : -Infinity;
    let copyCount = 0;
    let elsewhereCount = 0;
    for (const index of track) {
      if (timeAt(index) > mergedUntilT) {
        merged.push(index);
        continue;
      }
      const offM = offTrackM(table, merged, table.at(index));
      if (offM === null) inGaps.push(index);
      else if (offM <= SAME_PLACE_M) copyCount++;
      else elsewhereCount++;
    }
    if (elsewhereCount >= MIN_ELSEWHERE && elsewhereCount > copyCount / 2) {
      throw new RideFileError(
        'twoRiders',
        "two tracks overlap in time at different places, as two riders' would. Save each rider's track as its own file",
      );
    }
  }
  return inGaps.length === 0 ? merged : merged.concat(inGaps).sort(byTime);
}
