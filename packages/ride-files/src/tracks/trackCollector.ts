// What all other apps' formats share: points are checked, put in order, and rid of values that were never measured.
import type { Fix, PressureSample, RideSamples } from '@ski/engine';
import { ALTITUDE, LATITUDE, LONGITUDE, UNIX_TIME, rangeFault, reportedOrNull } from '../quantities';
import { RideFileError, noHeights } from '../rideFileError';
import { mergeTracks } from './mergeTracks';
import { createPointTable, type FilePoint } from './pointTable';
import { trackPieces } from './trackPieces';

/** A few bad points cost a ride nothing. More mean that the file is written in a way that we would misread. */
const MAX_BAD_SHARE = 0.05;
/** A longer step back in time starts another track. */
const MAX_STEP_BACK_MS = 60_000;
/** The true geoid changes by less over a ski area. A `geoidheight` that changes more is the rider's, as in SkiApp PRO. */
const MAX_GEOID_RANGE_M = 10;
/** Suunto writes heights and positions as points of their own. A height belongs to a position this soon after it. */
const MAX_HEIGHT_AGE_MS = 3000;

export interface TrackCollector {
  startTrack(): void;
  /** Returns whether the point was kept. */
  add(point: FilePoint): boolean;
  /** Counts a point that could not be read. */
  addBad(fault: string): void;
  finish(pressure?: PressureSample[]): Iterable<RideSamples>;
}

function pointFault({ t, lat, lon }: FilePoint): string | null {
  const latFault = rangeFault(lat, LATITUDE);
  if (latFault) return `lat "${lat}" ${latFault}`;
  const lonFault = rangeFault(lon, LONGITUDE);
  if (lonFault) return `lon "${lon}" ${lonFault}`;
  return rangeFault(t, UNIX_TIME) && 'the time is not between 1973 and 2286';
}

const altitudeOrNull = (altM: number): number | null => (altM >= ALTITUDE.min && altM <= ALTITUDE.max ? altM : null);

/** `format` is the file's kind, as messages name it. */
export function createTrackCollector(format: string): TrackCollector {
  const table = createPointTable();
  const tracks: number[][] = [];
  let lastT = Infinity;
  const counts = { all: 0, timeless: 0, bad: 0 };
  let firstFault = '';
  let lastPlaceless: FilePoint | null = null;
  // Some apps write 0 for what they do not measure.
  const measured = { altitude: false, speed: false, course: false };
  const geoid = { lowestM: Infinity, highestM: -Infinity };

  function addBad(fault: string): void {
    counts.all++;
    if (counts.bad++ === 0) firstFault = `track point ${counts.all}: ${fault}`;
  }

  function withHeight(point: FilePoint): FilePoint {
    if (!lastPlaceless || !Number.isNaN(point.altM)) return point;
    const { t, altM, speed } = lastPlaceless;
    if (Math.abs(point.t - t) > MAX_HEIGHT_AGE_MS) return point;
    return { ...point, altM, speed: Number.isNaN(point.speed) ? speed : point.speed };
  }

  function keep(point: FilePoint): void {
    if (point.t < lastT - MAX_STEP_BACK_MS) tracks.push([]);
    lastT = point.t;
    tracks[tracks.length - 1].push(table.push(point));
    measured.altitude ||= Boolean(altitudeOrNull(point.altM));
    measured.speed ||= point.speed > 0;
    measured.course ||= point.courseDeg > 0;
    if (!point.geoidM) return;
    geoid.lowestM = Math.min(geoid.lowestM, point.geoidM);
    geoid.highestM = Math.max(geoid.highestM, point.geoidM);
  }

  function add(point: FilePoint): boolean {
    const { t, lat, lon } = point;
    // Before its first fix, and indoors, a receiver gives no position or writes 0, 0.
    if ((Number.isNaN(lat) && Number.isNaN(lon)) || (lat === 0 && lon === 0)) {
      if (!Number.isNaN(t + point.altM)) lastPlaceless = point;
      return false;
    }
    const fault = Number.isNaN(t) ? null : pointFault(point);
    if (fault) addBad(fault);
    else counts.all++;
    if (Number.isNaN(t)) counts.timeless++;
    if (fault || Number.isNaN(t)) return false;
    keep(withHeight(point));
    return true;
  }

  function toFix(index: number): Fix {
    const point = table.at(index);
    const fix: Fix = {
      t: point.t,
      lat: point.lat,
      lon: point.lon,
      altM: altitudeOrNull(measured.altitude ? point.altM : point.geoidM),
      hAccM: reportedOrNull(point.hAccM),
      vAccM: reportedOrNull(point.vAccM),
      speedMs: measured.speed ? reportedOrNull(point.speed) : null,
      courseDeg: measured.course ? reportedOrNull(point.courseDeg) : null,
    };
    if (point.resumed) fix.resumed = true;
    return fix;
  }

  function finish(pressure: PressureSample[] = []): Iterable<RideSamples> {
    if (counts.all === 0) throw new RideFileError('noTrack', `the ${format} has no track points with a position`);
    if (counts.timeless === counts.all) {
      throw new RideFileError('noTimes', `the ${format} has no times: it is a planned route, not a recording`);
    }
    if (counts.bad > MAX_BAD_SHARE * (counts.all - counts.timeless)) throw new RideFileError('badPoints', firstFault);
    if (!measured.altitude && geoid.highestM - geoid.lowestM <= MAX_GEOID_RANGE_M) throw noHeights(format);
    const order = mergeTracks(table, tracks.splice(0));
    return trackPieces(
      { length: order.length, timeAt: (place) => table.timeAt(order[place]), fixAt: (place) => toFix(order[place]) },
      pressure,
    );
  }

  return { startTrack: () => void (lastT = Infinity), add, addBad, finish };
}
