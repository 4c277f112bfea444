// What all other apps' formats share: points are checked, put in order, and rid of values that were never measured.
import type { Fix } from '@ski/engine';
import { ALTITUDE, LATITUDE, LONGITUDE, UNIX_TIME, rangeFault, reportedOrNull } from '../quantities';
import { RideFileError } from '../rideFileError';
import { mergeTracks } from './mergeTracks';
import { convertSpeeds, createSpeedCheck } from './speedUnit';

/** A few bad points cost a ride nothing. More mean that the file is written in a way that we would misread. */
const MAX_BAD_SHARE = 0.05;
/** A longer step back in time starts another track. */
const MAX_STEP_BACK_MS = 60_000;
/** A longer break parts two days on the snow. */
export const NIGHT_MS = 6 * 3_600_000;

/** NaN stands for a value that the file lacks. */
export type FilePoint = Record<'t' | 'lat' | 'lon' | 'altM' | 'hAccM' | 'vAccM' | 'speed' | 'courseDeg', number>;

export interface TrackCollector {
  startTrack(): void;
  /** Returns the fix that was made of the point, or null where it was left out. */
  add(point: FilePoint): Fix | null;
  /** Counts a point that could not be read. */
  addBad(fault: string): null;
  /** `fallBackHeights` may fill in the heights of a file that has none. */
  finish(fallBackHeights?: () => void): Fix[];
}

function pointFault({ t, lat, lon }: FilePoint): string | null {
  const [latFault, lonFault] = [rangeFault(lat, LATITUDE), rangeFault(lon, LONGITUDE)];
  if (latFault) return `lat "${lat}" ${latFault}`;
  if (lonFault) return `lon "${lon}" ${lonFault}`;
  return rangeFault(t, UNIX_TIME) && 'the time is not between 1973 and 2286';
}

/** Day by day, since a file of many days may join what several apps wrote. */
function mendSpeeds(fixes: Fix[]): void {
  let check = createSpeedCheck();
  let dayStart = 0;
  for (let i = 0; i < fixes.length; i++) {
    check.add(fixes[i]);
    if (i + 1 < fixes.length && fixes[i + 1].t - fixes[i].t < NIGHT_MS) continue;
    convertSpeeds(fixes.slice(dayStart, i + 1), check.unit());
    check = createSpeedCheck();
    dayStart = i + 1;
  }
}

/** `format` is the file's kind, as messages name it. */
export function createTrackCollector(format: string): TrackCollector {
  const tracks: Fix[][] = [];
  let track: Fix[] = [];
  const counts = { all: 0, timeless: 0, bad: 0 };
  let firstFault = '';

  function startTrack(): void {
    if (track.length > 0) tracks.push(track);
    track = [];
  }

  function addBad(fault: string): null {
    counts.all++;
    if (counts.bad++ === 0) firstFault = `track point ${counts.all}: ${fault}`;
    return null;
  }

  function add(point: FilePoint): Fix | null {
    const { t, lat, lon, altM } = point;
    // Before its first fix, and indoors, a receiver gives no position or writes 0, 0.
    if ((Number.isNaN(lat) && Number.isNaN(lon)) || (lat === 0 && lon === 0)) return null;
    const fault = Number.isNaN(t) ? null : pointFault(point);
    if (fault) return addBad(fault);
    counts.all++;
    if (Number.isNaN(t)) {
      counts.timeless++;
      return null;
    }
    if (track.length > 0 && t < track[track.length - 1].t - MAX_STEP_BACK_MS) startTrack();
    const fix: Fix = {
      t,
      lat,
      lon,
      altM: rangeFault(altM, ALTITUDE) ? null : altM,
      hAccM: reportedOrNull(point.hAccM),
      vAccM: reportedOrNull(point.vAccM),
      speedMs: reportedOrNull(point.speed),
      courseDeg: reportedOrNull(point.courseDeg),
    };
    track.push(fix);
    return fix;
  }

  function finish(fallBackHeights?: () => void): Fix[] {
    startTrack();
    if (counts.all === 0) throw new RideFileError('noTrack', `the ${format} has no track points with a position`);
    if (counts.timeless === counts.all) {
      throw new RideFileError('noTimes', `the ${format} has no times: it is a planned route, not a recording`);
    }
    if (counts.bad > MAX_BAD_SHARE * (counts.all - counts.timeless)) throw new RideFileError('badPoints', firstFault);
    const fixes = mergeTracks(tracks.splice(0));
    // Some apps write 0 for what they do not measure.
    const lacks = (name: 'altM' | 'speedMs' | 'courseDeg'): boolean => fixes.every((fix) => !fix[name]);
    if (lacks('altM')) fallBackHeights?.();
    if (lacks('altM')) throw noHeights(format);
    for (const name of ['speedMs', 'courseDeg'] as const) if (lacks(name)) for (const fix of fixes) fix[name] = null;
    mendSpeeds(fixes);
    return fixes;
  }

  return { startTrack, add, addBad, finish };
}

export function noHeights(format: string): RideFileError {
  return new RideFileError(
    'noHeights',
    `the ${format} has no elevations, which runs need: every height is missing or 0`,
  );
}
