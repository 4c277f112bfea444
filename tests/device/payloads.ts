// A simulated ride as each system's native code hands it over. This shares no arithmetic with src/device.
import { MOTION_STRIDE, type Fix, type RideSamples } from '@ski/engine';
import type { SimulatedRide } from '@ski/engine/simulator';
import { clocks } from './nativeApp';
import { NO_READINGS, type NativePhone } from './nativePhone';

/** The rate to simulate at, so that each sensor can take its own instants out of it at 50 Hz. */
export const SOURCE_RATE_HZ = 200;
const UPTIME_MS = 987_654_321;
/** The systems measure from the ellipsoid, which lies this far under sea level in the Alps. */
const GEOID_M = 50;

export interface NativeEvent {
  /** When JavaScript receives it. */
  at: number;
  send(phone: NativePhone): void;
}

export function rowsOf({ motion }: RideSamples, phase: number): number[][] {
  const rows = [];
  for (let at = phase * MOTION_STRIDE; at < motion.length; at += (SOURCE_RATE_HZ / 50) * MOTION_STRIDE) {
    rows.push([...motion.subarray(at, at + MOTION_STRIDE)]);
  }
  return rows;
}

export function locationOf(fix: Fix, unknown: number) {
  const coords = {
    latitude: fix.lat,
    longitude: fix.lon,
    altitude: fix.altM === null ? 0 : fix.altM + GEOID_M,
    accuracy: fix.hAccM ?? unknown,
    altitudeAccuracy: fix.vAccM ?? unknown,
    speed: fix.speedMs ?? unknown,
    heading: fix.courseDeg ?? unknown,
  };
  return { coords, timestamp: fix.t };
}

function stampOf({ t }: Fix) {
  return t + (clocks.stampsFixes ? clocks.errorAtMs(t) : 0);
}

export function deviceMotionOf([, fx, fy, fz, rx, ry, rz, w, x, y, z]: number[], timestamp: number) {
  const degrees = (radians: number) => (radians * 180) / Math.PI;
  return {
    accelerationIncludingGravity: { x: -fx, y: -fy, z: -fz, timestamp },
    rotationRate: { alpha: degrees(rz), beta: degrees(ry), gamma: degrees(rx), timestamp },
    rotation: {
      alpha: Math.atan2(2 * (w * z - x * y), 1 - 2 * (x * x + z * z)),
      beta: Math.asin(2 * (w * x + y * z)),
      gamma: Math.atan2(2 * (w * y - x * z), 1 - 2 * (x * x + y * y)),
      timestamp,
    },
    interval: 0.02,
  };
}

/** One event a reading, some overtaking the one before, with JavaScript blocked for 2.5 s in every 20. */
function iosEvents(ride: RideSamples, startT: number): NativeEvent[] {
  const sinceBootS = (t: number) => (t - startT + UPTIME_MS) / 1000;
  const events: NativeEvent[] = [
    ...rowsOf(ride, 0).map((row, index) => ({
      at: row[0] + (index % 37 === 0 ? 34 : 3 + (index % 7)),
      send: ({ native }: NativePhone) =>
        native.ExponentDeviceMotion.emit('deviceMotionDidUpdate', deviceMotionOf(row, sinceBootS(row[0]))),
    })),
    ...ride.pressure.map(({ t, pressureHpa }) => ({
      at: t + 40,
      send: ({ native }: NativePhone) =>
        native.ExpoBarometer.emit('barometerDidUpdate', { pressure: pressureHpa, timestamp: sinceBootS(t) }),
    })),
    ...ride.fixes.map((fix) => ({
      at: fix.t + 150,
      send: (phone: NativePhone) => phone.locate(locationOf({ ...fix, t: stampOf(fix) + 0.3 }, -1)),
    })),
  ];
  return events
    .sort((a, b) => a.at - b.at)
    .map(({ at, send }) => {
      const untilFreeMs = 20_000 - ((at - startT) % 20_000);
      return { at: Math.floor(untilFreeMs < 2500 ? at + untilFreeMs : at), send };
    });
}

/** Sensors that tick out of step, in batches of a second with the fixes. No job ever runs, as when out of quota. */
function androidEvents(ride: RideSamples, startT: number, endT: number): NativeEvent[] {
  const sinceBootNs = (t: number) => Math.round((t - startT + UPTIME_MS) * 1e6);
  const streams = {
    accelerometer: rowsOf(ride, 1).map((row) => row.slice(0, 4)),
    gyroscope: rowsOf(ride, 2).map((row) => [row[0], ...row.slice(4, 7)]),
    attitude: rowsOf(ride, 3).map(([t, , , , , , , w, x, y, z]) => [t, ...[x, y, z, w].map((q) => q * Math.sign(w))]),
    pressure: ride.pressure.map(({ t, pressureHpa }) => [t, pressureHpa]),
  };
  const latencyMs = { accelerometer: 0, gyroscope: 12, attitude: 70, pressure: 30 };
  const events: NativeEvent[] = [];
  for (let t = startT + 1003; t < endT; t += 1003) {
    const readings: Record<string, unknown> = { ...NO_READINGS, bootNs: sinceBootNs(t + 0.4) };
    for (const [name, rows] of Object.entries(streams)) {
      const due = rows.splice(0, rows.filter(([rowT]) => rowT + latencyMs[name as keyof typeof streams] <= t).length);
      readings[name] = due.flatMap(([rowT, ...values]) => [sinceBootNs(rowT), ...values.map(Math.fround)]);
    }
    const fixes = ride.fixes.filter((fix) => fix.t + 200 <= t && fix.t + 200 > t - 1003);
    const fixRow = (fix: Fix) => {
      const values = [fix.altM && fix.altM + GEOID_M, fix.hAccM, fix.vAccM, fix.speedMs, fix.courseDeg];
      return [sinceBootNs(fix.t), stampOf(fix), fix.lat, fix.lon, ...values.map((value) => value ?? NaN), 0];
    };
    const send = ({ native }: NativePhone) =>
      native.RideMotion.emit('onReadings', {
        ...readings,
        fixes: fixes.flatMap(fixRow),
        wallMs: t + clocks.errorAtMs(t),
      });
    events.push({ at: t + 5, send });
  }
  return events;
}

export function eventsOf({ samples, truth }: SimulatedRide) {
  return { ios: iosEvents(samples, truth.startT), android: androidEvents(samples, truth.startT, truth.endT) };
}
