// A cable carries its cabin along a straight line at one speed. No rider keeps to both for long on a slope.
import { max, min } from 'd3-array';
import { eastOfM, haversineM, northOfM, RAD_PER_DEG } from '../track/geo';
import { indexAfter } from '../track/timeOrder';
import type { TrackSample } from '../track/trackSample';

const WINDOW_MS = 45_000;
const WINDOW_STEP_MS = 10_000;
const MIN_WINDOW_FIXES = 5;
/** From a fixed-grip chair to the fastest cable car. */
const SLOWEST_CABLE_MS = 1.5;
const FASTEST_CABLE_MS = 12.5;
/** On a gentler slope friction can hold a rider at one speed, as on a cat track. */
const MIN_CABLE_GRADE = 0.1;
/** Short turns hardly leave the line, but they swing the course by more than this for half of the time. */
const MAX_SWING_DEG = { receiver: 8, betweenFixes: 12 };
/** Next to a window that is surely on a cable, this much more stray is put down to poor reception in the cabin. */
const DOUBT_FACTOR = 2.5;
/** So it is after this many such windows in a row, a minute and a half, on a slope too steep for a cat track. */
const DOUBTFUL = { windows: 6, grade: 0.2 };
/** A cabin needs this long to reach its speed or to stop. */
const STATION_MS = 6000;

/** Indexes, both included. */
interface Span {
  from: number;
  to: number;
}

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

function bearingDeg(eastM: number, northM: number): number {
  return Math.atan2(eastM, northM) / RAD_PER_DEG;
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

  const lineDeg = bearingDeg(east.slope, north.slope);
  const swinging = samples.filter(({ courseDeg }, i) => {
    if (i === 0) return false;
    const headingDeg = courseDeg ?? bearingDeg(eastsM[i] - eastsM[i - 1], northsM[i] - northsM[i - 1]);
    return (
      Math.abs(((headingDeg - lineDeg + 540) % 360) - 180) >
      MAX_SWING_DEG[courseDeg === null ? 'betweenFixes' : 'receiver']
    );
  });
  return 2 * swinging.length < samples.length ? strayM : Infinity;
}

/** Up or down, less what noise could give. */
function gradeOf(samples: readonly TrackSample[]): number {
  const heightsM = samples.map(({ heightM }) => heightM);
  const lengthM = haversineM(samples[0], samples[samples.length - 1]);
  return ((max(heightsM) ?? 0) - (min(heightsM) ?? 0) - samples[0].noiseM) / lengthM;
}

/** Windows begin in steps and stop short of where the cabin slows down, so a span is carried on to a halt close by. */
function stationNear(samples: readonly TrackSample[], index: number, outward: -1 | 1): number {
  for (let i = index; Math.abs(samples[i].t - samples[index].t) <= WINDOW_STEP_MS + STATION_MS; i += outward) {
    if (!samples[i].isMoving || !samples[i + outward]) return i;
  }
  return index;
}

/** The parts of a stretch that move like a cabin for more than one window, in order. */
export function findCableSpans(samples: readonly TrackSample[], maxStrayM: number): Span[] {
  const chains: (Span & { sureWindows: number; isSteep: boolean })[] = [];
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
    const grade = gradeOf(window);
    if (strayM > maxStrayM && (inARow < DOUBTFUL.windows || grade < DOUBTFUL.grade)) continue;
    chain.sureWindows++;
    chain.isSteep ||= grade > MIN_CABLE_GRADE;
  }
  return chains
    .filter((chain) => chain.sureWindows > 1 && chain.isSteep)
    .map((chain) => ({ from: stationNear(samples, chain.from, -1), to: stationNear(samples, chain.to, 1) }));
}

/** Whether a descent too short for the windows moves like a cabin from one station to the next. */
export function isShortCableRide(descent: readonly TrackSample[], maxStrayM: number): boolean {
  const [startT, endT] = [descent[0].t + STATION_MS, descent[descent.length - 1].t - STATION_MS];
  const between = descent.slice(indexAfter(descent, startT), indexAfter(descent, endT));
  return cableStrayM(planOf(between), maxStrayM) < Infinity && gradeOf(between) > MIN_CABLE_GRADE;
}
