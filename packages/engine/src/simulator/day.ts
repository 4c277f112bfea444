import { randomStream, type Random } from './random';
import { SUMMIT } from './resort';
import { PEAKS, pisteRoute } from './resortMap';
import { DEFAULT_SEED, simulate, type SimulatedRide } from './ride';
import type { Descent, Place, Segment, Setup } from './script';
import { STYLES, type Style } from './turnPlan';

export interface DayOptions extends Setup {
  /** 6 by default, unless `hours` is given. */
  runs?: number;
  /** The day ends with the first run that finishes after this long. */
  hours?: number;
  /** Scales how hard the rider turns: 1 is usual for the level. */
  form?: number;
  /** The rest at the foot of each run, the last included. 10 by default. */
  restS?: number;
}

const DEFAULT_RUNS = 6;

function descentAlong(route: Place[], usual: Style, form: number, random: Random): Descent {
  const effort = form * random.between(0.82, 1.12);
  return {
    kind: 'descent',
    route,
    peakLatG: usual.peakLatG * effort,
    speedMs: usual.speedMps * Math.sqrt(effort) * random.between(0.95, 1.25),
    turnMs: usual.turnMs * random.between(0.85, 1.15),
    irregularity: usual.irregularity * random.between(1, 1.6),
  };
}

/** Laps of the simulated resort from its summit: each a descent by one of its pistes, a queue and a lift. */
export function simulateDay({ hours, runs, form = 1, restS = 10, ...setup }: DayOptions = {}): SimulatedRide {
  const random = randomStream(setup.seed ?? DEFAULT_SEED, 'day');
  const usual = STYLES[setup.rider?.level ?? 'intermediate'];
  const lastRun = runs ?? (hours === undefined ? DEFAULT_RUNS : Infinity);
  const firstChoice = random.between(0, 1);
  let run = 0;

  return simulate(setup, SUMMIT, (elapsedMs): Segment[] => {
    if (run >= lastRun || elapsedMs >= (hours ?? Infinity) * 3_600_000) return [];
    const { top, liftType, pistes } = PEAKS[run % PEAKS.length];
    const lap = Math.floor(run / PEAKS.length);
    const route = pisteRoute(top, pistes[Math.floor(firstChoice * pistes.length + lap) % pistes.length]);
    const ascent: Segment[] = [
      { kind: 'rest', durationS: random.between(30, 120) },
      { kind: 'lift', type: liftType, to: top },
    ];
    return [
      ...(run++ === 0 ? [] : ascent),
      { kind: 'rest', durationS: random.between(10, 30) },
      descentAlong(route, usual, form, random),
      { kind: 'rest', durationS: restS },
    ];
  });
}
