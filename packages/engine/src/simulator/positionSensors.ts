import type { Fix, PressureSample } from '../samples';
import { RAD_PER_DEG } from './maths';
import { isWithin } from './motionSensors';
import { EAST_M, HEADING_RAD, NORTH_M, SPEED_MPS, UP_M } from './path';
import { randomStream, wander } from './random';
import type { Origin, Sensors } from './script';
import type { Table } from './table';

const METRES_PER_DEG = 6_371_000 * RAD_PER_DEG;
const READING_MS = 1000;
const USUAL_GPS_NOISE_M = 2;
/** A receiver's error changes slowly: this many fixes share most of it. */
const GPS_MEMORY_FIXES = 60;
const SPEED_NOISE_MPS = 0.12;
const COURSE_NOISE_DEG = 2;
const COURSE_LAG_MS = 1600;
/** Receivers give no course below this speed. */
const COURSE_FROM_MPS = 0.5;
const USUAL_FLUTTER_M = 0.3;

export function toLatLon(origin: Origin, eastM: number, northM: number): Pick<Fix, 'lat' | 'lon'> {
  return {
    lat: origin.lat + northM / METRES_PER_DEG,
    lon: origin.lon + eastM / (METRES_PER_DEG * Math.cos(origin.lat * RAD_PER_DEG)),
  };
}

export function senseFixes(path: Table, startT: number, origin: Origin, sensors: Sensors, seed: number): Fix[] {
  const { gpsNoiseM = USUAL_GPS_NOISE_M } = sensors;
  const random = randomStream(seed, 'gps');
  const [east, north, up, accuracy] = [0, 1, 2, 3].map(() => wander(random, GPS_MEMORY_FIXES));
  const fixes: Fix[] = [];
  for (let elapsedMs = 0; elapsedMs <= path.durationMs; elapsedMs += READING_MS) {
    const speedMps = path.at(elapsedMs, SPEED_MPS);
    const headingDeg = path.at(Math.max(0, elapsedMs - COURSE_LAG_MS), HEADING_RAD) / RAD_PER_DEG;
    const courseDeg = 90 - headingDeg + COURSE_NOISE_DEG * random.normal();
    const hAccM = 3 + gpsNoiseM * (1 + Math.abs(accuracy()) / 2);
    const fix = {
      t: startT + elapsedMs,
      ...toLatLon(
        origin,
        path.at(elapsedMs, EAST_M) + gpsNoiseM * east(),
        path.at(elapsedMs, NORTH_M) + gpsNoiseM * north(),
      ),
      altM: origin.altM + path.at(elapsedMs, UP_M) + 2 * gpsNoiseM * up(),
      hAccM,
      vAccM: 1.5 * hAccM,
      speedMs: Math.max(0, speedMps + SPEED_NOISE_MPS * random.normal()),
      courseDeg: speedMps < COURSE_FROM_MPS ? null : ((courseDeg % 360) + 360) % 360,
    };
    if (!isWithin(sensors.gpsOutages, elapsedMs)) fixes.push(fix);
  }
  return fixes;
}

/** The standard atmosphere, under the day's own pressure at sea level. */
export function sensePressure(
  path: Table,
  startT: number,
  origin: Origin,
  { barometerFlutterM = USUAL_FLUTTER_M }: Sensors,
  seed: number,
): PressureSample[] {
  const random = randomStream(seed, 'barometer');
  const seaLevelHpa = random.between(1003, 1023);
  const pressure: PressureSample[] = [];
  for (let elapsedMs = 0; elapsedMs <= path.durationMs; elapsedMs += READING_MS) {
    const altM = origin.altM + path.at(elapsedMs, UP_M) + random.between(-barometerFlutterM, barometerFlutterM);
    pressure.push({ t: startT + elapsedMs, pressureHpa: seaLevelHpa * (1 - altM / 44_330) ** 5.255 });
  }
  return pressure;
}
