import { haversineM, type Fix } from '@ski/engine';
import { bisector } from 'd3-array';
import { RideFileError } from '../rideFileError';

/** Two tracks were recorded at once where one has fixes this close on both sides of the other's. */
const AT_ONCE_MS = 30_000;
/** A thinned or rounded copy of a track stays this near to it. */
const SAME_PLACE_M = 10;
/** Fewer are a seam between two tracks, and not a second rider. */
const MIN_ELSEWHERE = 10;

const byTime = (a: Fix, b: Fix): number => a.t - b.t;
const indexAtOrAfter = bisector((fix: Fix) => fix.t).left;

/** How far `fix` is from where `track` was at that time. Null where the track was not recording. */
function offTrackM(track: Fix[], fix: Fix): number | null {
  const index = indexAtOrAfter(track, fix.t);
  const after = track[index];
  if (after.t === fix.t) return haversineM(after, fix);
  const before = track[index - 1];
  if (after.t - before.t > AT_ONCE_MS) return null;
  const share = (fix.t - before.t) / (after.t - before.t);
  const lat = before.lat + share * (after.lat - before.lat);
  return haversineM({ lat, lon: before.lon + share * (after.lon - before.lon) }, fix);
}

/** One track in time order. Some apps write the day and then each run again: such a copy is left out. */
export function mergeTracks(tracks: Fix[][]): Fix[] {
  const ordered = tracks.filter((track) => track.length > 0).map((track) => track.sort(byTime));
  ordered.sort((a, b) => byTime(a[0], b[0]) || b.length - a.length);
  const merged: Fix[] = [];
  const inGaps: Fix[] = [];

  for (const track of ordered) {
    const mergedUntilT = merged[merged.length - 1]?.t ?? -Infinity;
    let copyCount = 0;
    let elsewhereCount = 0;
    for (const fix of track) {
      if (fix.t > mergedUntilT) {
        merged.push(fix);
        continue;
      }
      const offM = offTrackM(merged, fix);
      if (offM === null) inGaps.push(fix);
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
