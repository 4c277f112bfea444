// A cable carries its cabin along a straight line at one speed. No rider keeps to both for long on a slope.
import { max, min } from 'd3-array';
import { STANDARD_GRAVITY_MS2 } from '../samples';
import { eastOfM, haversineM, northOfM, paceBetweenMps, RAD_PER_DEG } from '../track/geo';
import { indexAfter } from '../track/timeOrder';
import { greatestFall, type TrackSample } from '../track/trackSample';
import { swingsOff } from './course';
import { followLine, type Span } from './stations';

const WINDOW_MS = 45_000;
const WINDOW_STEP_MS = 10_000;
const MIN_WINDOW_FIXES = 5;
/** From a fixed-grip chair to the fastest cable car. */
const SLOWEST_CABLE_MS = 1.5;
const FASTEST_CABLE_MS = 12.5;
/** On a gentler slope friction can hold a rider at one speed, as on a cat track. */
const MIN_CABLE_GRADE = 0.1;
/** At speed the air holds one on a steeper slope too: these are for a soft piste, and a rider who stands upright. */
const MOST_RESISTANCE = { friction: 0.08, dragPerM: 0.006 };
/** Next to a window that is surely on a cable, this much more stray is put down to poor reception in the cabin. */
const DOUBT_FACTOR = 2.5;
/** So it is after this many such windows in a row, a minute and a half, on a slope too steep for a cat track. */
const DOUBTFUL = { windows: 6, grade: 0.2 };
/** Fewer sure windows could be a rider who keeps straight by chance, so they need a station as well. */
const PROVING_WINDOWS = 6;
/** A cabin needs this long to reach its speed or to stop. */
const STATION_MS = 6000;

/** The least-squares line through `values` over centred `times`, and the sum of squares that it leaves. */
function fitLine(times: Float64Array, values: readonly number[]): { slope: number; leftOver: number } {
  let sum = 0;
  let squares = 0;
  let products = 0;
  let timeSquares = 0;
  for (let i = 0, count = values.length; i < count; i++) {
    const value = values[i];
    const time = times[i];
    sum += value;
    squares += value * value;
    products += value * time;
    timeSquares += time * time;
  }
  const slope = products / timeSquares;
  return { slope, leftOver: Math.max(0, squares - (sum * sum) / values.length - slope * products) };
}

/** Samples with their metres east and north of one origin. */
interface Plan {
  samples: readonly TrackSample[];
  eastsM: number[];
  northsM: number[];
}

function planOf(samples: readonly TrackSample[]): Plan {
  return {
    samples,
    eastsM: samples.map((sample) => eastOfM(samples[0], sample)),
    northsM: samples.map((sample) => northOfM(samples[0], sample)),
  };
}

/** How far the samples stray from a cabin's motion. Infinity beyond `limitM`, or where no cable would move so. */
function cableStrayM({ samples, eastsM, northsM }: Plan, limitM: number): number {
  const count = samples.length;
  if (count < MIN_WINDOW_FIXES) return Infinity;
  const firstT = samples[0].t;
  let meanMs = 0;
  for (let i = 0; i < count; i++) meanMs += (samples[i].t - firstT) / count;
  const timesS = new Float64Array(count);
  for (let i = 0; i < count; i++) timesS[i] = (samples[i].t - firstT - meanMs) / 1000;
  const east = fitLine(timesS, eastsM);
  const north = fitLine(timesS, northsM);
  const speedMs = Math.hypot(east.slope, north.slope);
  const strayM = Math.sqrt((east.leftOver + north.leftOver) / samples.length);
  if (strayM > limitM || speedMs < SLOWEST_CABLE_MS || speedMs > FASTEST_CABLE_MS) return Infinity;

  const lineDeg = Math.atan2(east.slope, north.slope) / RAD_PER_DEG;
  const swinging = samples.filter((sample, i) => i > 0 && swingsOff(lineDeg, samples[i - 1], sample));
  return 2 * swinging.length < samples.length ? strayM : Infinity;
}

/** Up or down, less what noise could give. */
function gradeOf(samples: readonly TrackSample[]): number {
  const heightsM = samples.map(({ heightM }) => heightM);
  const lengthM = haversineM(samples[0], samples[samples.length - 1]);
  return ((max(heightsM) ?? 0) - (min(heightsM) ?? 0) - samples[0].noiseM) / lengthM;
}

/** Whether a rider going straight would speed up here. */
function isTooSteepToGlide(samples: readonly TrackSample[]): boolean {
  const speedMs = paceBetweenMps(samples[0], samples[samples.length - 1]);
  const { friction, dragPerM } = MOST_RESISTANCE;
  return gradeOf(samples) > Math.max(MIN_CABLE_GRADE, friction + (dragPerM * speedMs ** 2) / STANDARD_GRAVITY_MS2);
}

/** Windows begin in steps and stop short of where the cabin slows down, so a span is carried on to a halt close by. */
function stationNear(samples: readonly TrackSample[], index: number, outward: -1 | 1): number {
  for (let i = index; Math.abs(samples[i].t - samples[index].t) <= WINDOW_STEP_MS + STATION_MS; i += outward) {
    if (!samples[i].isMoving || !samples[i + outward]) return i;
  }
  return index;
}

/** Windows in a row that could be on one cable. */
interface Chain extends Span {
  sureWindows: number;
  isSteep: boolean;
}

/** The whole ride that a chain is part of, if it is one. */
function rideOf(samples: readonly TrackSample[], chain: Chain): Span | null {
  if (chain.sureWindows < 2 || !chain.isSteep) return null;
  const near = { from: stationNear(samples, chain.from, -1), to: stationNear(samples, chain.to, 1) };
  // A lift up is not followed, since the piste may lead back down under it.
  if (greatestFall(samples.slice(chain.from, chain.to + 1)).fallM <= samples[chain.from].noiseM) return near;
  const line = followLine(samples, chain);
  if (!line.hasStation && (line.needsStation || chain.sureWindows < PROVING_WINDOWS)) return null;
  return joined(near, line);
}

function joined(a: Span, b: Span): Span {
  return { from: Math.min(a.from, b.from), to: Math.max(a.to, b.to) };
}

/** The parts of a stretch that move like a cabin for more than one window, in order. */
export function findCableSpans(samples: readonly TrackSample[], maxStrayM: number): Span[] {
  const chains: Chain[] = [];
  const { eastsM, northsM } = planOf(samples);
  let inARow = 0;
  for (let from = 0; from < samples.length; from = indexAfter(samples, samples[from].t + WINDOW_STEP_MS - 1)) {
    const to = Math.max(from + MIN_WINDOW_FIXES - 1, indexAfter(samples, samples[from].t + WINDOW_MS - 1));
    if (to >= samples.length) break;
    const window = samples.slice(from, to + 1);
    const strayM = cableStrayM(
      { samples: window, eastsM: eastsM.slice(from, to + 1), northsM: northsM.slice(from, to + 1) },
      DOUBT_FACTOR * maxStrayM,
    );
    inARow = strayM === Infinity ? 0 : inARow + 1;
    if (inARow === 0) continue;
    if (!(from <= chains[chains.length - 1]?.to)) chains.push({ from, to, sureWindows: 0, isSteep: false });
    const chain = chains[chains.length - 1];
    chain.to = to;
    if (strayM > maxStrayM && (inARow < DOUBTFUL.windows || gradeOf(window) < DOUBTFUL.grade)) continue;
    chain.sureWindows++;
    chain.isSteep ||= isTooSteepToGlide(window);
  }
  const rides: Span[] = [];
  for (const chain of chains) {
    let ride = rideOf(samples, chain);
    while (ride && ride.from <= rides[rides.length - 1]?.to) ride = joined(rides.splice(-1)[0], ride);
    if (ride) rides.push(ride);
  }
  return rides;
}

/** Whether a descent too short for the windows moves like a cabin from one station to the next. */
export function isShortCableRide(descent: readonly TrackSample[], maxStrayM: number): boolean {
  const [startT, endT] = [descent[0].t + STATION_MS, descent[descent.length - 1].t - STATION_MS];
  const [from, end] = [indexAfter(descent, startT), indexAfter(descent, endT)];
  const between = descent.slice(from, end);
  return (
    cableStrayM(planOf(between), maxStrayM) < Infinity &&
    isTooSteepToGlide(between) &&
    followLine(descent, { from, to: end - 1 }).hasStation
  );
}
