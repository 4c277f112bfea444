// The shape of a turn: when its load comes and goes, and how large a curve that load makes at the rider's speed.
import type { Turn, TurnShape } from '../results';
import { STANDARD_GRAVITY_MPS2 } from '../samples';
import { roundTo } from '../track/numbers';
import { REST_SPEED_MPS } from '../track/smoother';
import type { Pace } from './pace';

/** A turn's load is read at this many even steps. */
const STEPS = 16;
const DRAWN_STEPS = [2, 4, 6, 8, 10, 12, 14];
/** Under this share of its peak, a turn is not yet, or no longer, loaded. */
const LOADED_SHARE = 0.25;
const BUILT_SHARE = 0.5;
/** Stands in for no load, so that a turn that has none still has a shape. */
const LEAST_LOAD = 1e-9;
/** Slower than this, the speed is too uncertain to turn an acceleration into an angle or a radius. */
const MIN_CURVE_SPEED_MPS = 2;
/** A longer wait is a straight or a stop between two sets of turns, and no fault in linking them. */
const MAX_DEAD_MS = 6000;
/** Nobody stops and pushes off again in less. */
const MIN_STOP_MS = 2000;

/** Lateral acceleration at even steps, in any unit. Left is positive. */
interface LoadSignal {
  startT: number;
  stepMs: number;
  loads: Float64Array;
}

interface LoadTiming extends Pick<TurnShape, 'loadCentre' | 'buildMs' | 'hold'> {
  spanMs: number;
  loadedFromT: number;
  loadedUntilT: number;
  loadPercents: number[];
}

/** A turn as it was seen, valid or not. */
export interface MeasuredTurn extends Pick<Turn, 'startT' | 'endT' | 'direction' | 'peakLatG' | 'durationMs'> {
  timing: LoadTiming;
  pace: Pace | null;
}

/** The load at each step of the turn being timed. It is filled again for each turn, for speed. */
const curve = new Float64Array(STEPS + 1);

/** The share of the turn, from its start (`step` 1) or its end (-1), that passes before the load reaches `level`. */
function shareBelow(level: number, step: 1 | -1): number {
  const first = step === 1 ? 0 : STEPS;
  let i = first;
  while (curve[i] < level) i += step;
  return i === first ? 0 : (step * (i - first) - (curve[i] - level) / (curve[i] - curve[i - step])) / STEPS;
}

/** Times a load between its own edges. `side` is 1 for a left turn and -1 for a right one. */
export function loadTiming(signal: LoadSignal, side: number, startT: number, endT: number): LoadTiming {
  const { loads, stepMs } = signal;
  const durationMs = endT - startT;
  const last = loads.length - 1;
  const first = (startT - signal.startT) / stepMs;
  const stride = durationMs / stepMs / STEPS;
  let peak = LEAST_LOAD;
  let sum = 0;
  let moment = 0;
  for (let step = 0; step <= STEPS; step++) {
    const wanted = first + step * stride;
    const position = wanted < 0 ? 0 : wanted;
    const i = position | 0;
    const signed = side * (i < last ? loads[i] + (position - i) * (loads[i + 1] - loads[i]) : loads[last]);
    const load = signed > LEAST_LOAD ? signed : LEAST_LOAD;
    const area = step === 0 || step === STEPS ? load / 2 : load;
    curve[step] = load;
    if (load > peak) peak = load;
    sum += area;
    moment += area * step;
  }
  return {
    loadCentre: moment / sum / STEPS,
    buildMs: durationMs * shareBelow(BUILT_SHARE * peak, 1),
    hold: sum / peak / STEPS,
    spanMs: durationMs,
    loadedFromT: startT + durationMs * shareBelow(LOADED_SHARE * peak, 1),
    loadedUntilT: endT - durationMs * shareBelow(LOADED_SHARE * peak, -1),
    loadPercents: DRAWN_STEPS.map((step) => Math.round((100 * curve[step]) / peak)),
  };
}

function deadMsBetween(turn: MeasuredTurn, next: MeasuredTurn): number | null {
  const deadMs = next.timing.loadedFromT - turn.timing.loadedUntilT;
  // A pace looks seconds ahead, so the linked turns before a stop see it too.
  const seesRest = Math.max(turn.pace?.lowestMps ?? Infinity, next.pace?.lowestMps ?? Infinity) < REST_SPEED_MPS;
  return deadMs > (seesRest ? MIN_STOP_MS : MAX_DEAD_MS) ? null : roundTo(Math.max(0, deadMs), 0.1);
}

/** Finishes the turns of one unbroken piece of motion, rounded to what the measures can tell. The run numbers and scores them. */
export function withShapes(turns: MeasuredTurn[]): Turn[] {
  return turns.map((turn, i) => {
    const { startT, endT, direction, peakLatG, durationMs, timing, pace } = turn;
    const speedMps = pace?.middleMps ?? 0;
    const hasCurve = speedMps >= MIN_CURVE_SPEED_MPS;
    const peakMps2 = peakLatG * STANDARD_GRAVITY_MPS2;
    // From the acceleration, since a chest pocket turns far less than the path does.
    const angleRad = (timing.hold * peakMps2 * timing.spanMs) / 1000 / speedMps;
    const angleDeg = hasCurve ? Math.round((angleRad * 180) / Math.PI) : null;
    const shape: TurnShape = {
      radiusM: hasCurve ? roundTo((speedMps * speedMps) / peakMps2, 10) : null,
      angleDeg,
      speedMps: pace && roundTo(speedMps, 10),
      loadCentre: roundTo(timing.loadCentre, 1000),
      buildMs: roundTo(timing.buildMs, 0.1),
      hold: roundTo(timing.hold, 1000),
      deadMs: i + 1 < turns.length ? deadMsBetween(turn, turns[i + 1]) : null,
    };
    const { loadPercents } = timing;
    return { index: 0, startT, endT, direction, peakLatG, durationMs, angleDeg, score: 0, shape, loadPercents };
  });
}
