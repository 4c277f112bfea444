// Recordings as a worse phone would have made them.
import { range } from 'd3-array';
import { randomLcg, randomNormal } from 'd3-random';
import { MOTION_QUAT, MOTION_STRIDE, type Fix, type RideSamples } from '../src';
import { METRES_PER_DEG, RAD_PER_DEG } from '../src/track/geo';

export type Degrade = (samples: RideSamples) => RideSamples;

export function withoutAttitude(samples: RideSamples): RideSamples {
  return { ...samples, motion: samples.motion.map((value, i) => (i % MOTION_STRIDE < MOTION_QUAT ? value : NaN)) };
}

export function later({ fixes, motion, pressure }: RideSamples, byMs: number): RideSamples {
  return {
    fixes: fixes.map((fix) => ({ ...fix, t: fix.t + byMs })),
    motion: motion.map((value, i) => (i % MOTION_STRIDE === 0 ? value + byMs : value)),
    pressure: pressure.map((reading) => ({ ...reading, t: reading.t + byMs })),
  };
}

function thinned(stepMs: number): Degrade {
  return (samples) => {
    let lastT = -Infinity;
    return { ...samples, fixes: samples.fixes.filter(({ t }) => t - lastT >= stepMs && (lastT = t)) };
  };
}

/** What a blackout costs depends much on where it falls, so each is tried in this many places. */
const BLACKOUT_PLACES = 8;

function blackedOut(lostMs: number, everyMs: number): Degrade[] {
  return range(0, everyMs, everyMs / BLACKOUT_PLACES).map((shiftMs) => (samples) => ({
    ...samples,
    fixes: samples.fixes.filter(({ t }) => (t + shiftMs) % everyMs >= lostMs),
  }));
}

function noisier(positionM: number, altM: number): Degrade {
  return (samples) => {
    const noise = randomNormal.source(randomLcg(1))();
    const fixes = samples.fixes.map((fix) => ({
      ...fix,
      lat: fix.lat + (positionM * noise()) / METRES_PER_DEG,
      lon: fix.lon + (positionM * noise()) / (METRES_PER_DEG * Math.cos(fix.lat * RAD_PER_DEG)),
      altM: fix.altM === null ? null : fix.altM + altM * noise(),
    }));
    return { ...samples, fixes, pressure: [] };
  };
}

function heldAltitude(heldMs: number): Degrade {
  return (samples) => {
    let held = samples.fixes[0];
    const fixes = samples.fixes.map((fix) => {
      if (fix.t - held.t > heldMs) held = fix;
      return { ...fix, altM: held.altM };
    });
    return { ...samples, fixes, pressure: [] };
  };
}

function bare(fix: Fix): Fix {
  return { ...fix, hAccM: null, vAccM: null, speedMs: null, courseDeg: null };
}

export const DEGRADED: Record<string, Degrade | Degrade[]> = {
  'as recorded': (samples) => samples,
  'no barometer': (samples) => ({ ...samples, pressure: [] }),
  'positions only': (samples) => ({ ...samples, fixes: samples.fixes.map(bare), pressure: [] }),
  'a fix per 5 s at most': thinned(5000),
  'a fix per 10 s at most': thinned(10_000),
  '30 s of every 3 min lost': blackedOut(30_000, 180_000),
  '100 s of every 7 min lost': blackedOut(100_000, 420_000),
  'altitude held for 30 s': heldAltitude(30_000),
  'noise of 2 m, 5 m in altitude': noisier(2, 5),
};

/** Played backwards, at negated times from `pivotT`, every real lift is a ride downhill. */
export function backwards(samples: RideSamples, pivotT: number): RideSamples {
  const fixes = samples.fixes.map((fix) => ({
    ...fix,
    t: pivotT - fix.t,
    courseDeg: fix.courseDeg === null ? null : (fix.courseDeg + 180) % 360,
  }));
  const pressure = samples.pressure.map((reading) => ({ ...reading, t: pivotT - reading.t }));
  return { fixes: fixes.reverse(), motion: new Float64Array(), pressure: pressure.reverse() };
}
