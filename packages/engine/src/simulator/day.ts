import { randomStream, type Random } from './random';
import { BASE, LIFT_TOPS, SUMMIT } from './resort';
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
const ROUTE_PLACES = 8;
/** How far a piste bows away from the lift line, and how far it snakes about that bow. */
const BOW_M = 380;
const SNAKE_M = 110;
/** Successive multiples of this spread evenly, so that no two pistes of a day bow alike. */
const GOLDEN_SHARE = 0.618;

function pisteFrom(top: Place, bowShare: number, random: Random): Place[] {
  const snakeM = random.between(-SNAKE_M, SNAKE_M);
  const bends = random.between(0, 1) < 0.5 ? 2 : 3;
  return Array.from({ length: ROUTE_PLACES }, (_, index) => {
    const share = (index + 1) / ROUTE_PLACES;
    const asideM = BOW_M * bowShare * Math.sin(Math.PI * share) + snakeM * Math.sin(bends * Math.PI * share);
    return {
      eastM: top.eastM + (BASE.eastM - top.eastM) * share + asideM,
      northM: top.northM + (BASE.northM - top.northM) * share,
      upM: top.upM + (BASE.upM - top.upM) * share,
    };
  });
}

function descentAlong(route: Place[], usual: Style, form: number, random: Random): Descent {
  const effort = form * random.between(0.82, 1.12);
  return {
    kind: 'descent',
    route,
    peakLatG: usual.peakLatG * effort,
    speedMs: usual.speedMs * Math.sqrt(effort) * random.between(0.95, 1.25),
    turnMs: usual.turnMs * random.between(0.85, 1.15),
    irregularity: usual.irregularity * random.between(1, 1.6),
  };
}

/** Laps of the simulated resort from its summit: each a descent by its own piste, a queue and a lift. */
export function simulateDay({ hours, runs, form = 1, restS = 10, ...setup }: DayOptions = {}): SimulatedRide {
  const random = randomStream(setup.seed ?? DEFAULT_SEED, 'day');
  const usual = STYLES[setup.rider?.level ?? 'intermediate'];
  const lastRun = runs ?? (hours === undefined ? DEFAULT_RUNS : Infinity);
  const firstBow = random.between(0, 1);
  let run = 0;

  return simulate(setup, SUMMIT, (elapsedMs): Segment[] => {
    if (run >= lastRun || elapsedMs >= (hours ?? Infinity) * 3_600_000) return [];
    const top = LIFT_TOPS[run % LIFT_TOPS.length];
    const route = pisteFrom(top, 2 * ((firstBow + run * GOLDEN_SHARE) % 1) - 1, random);
    const ascent: Segment[] = [
      { kind: 'rest', durationS: random.between(30, 120) },
      { kind: 'lift', type: top.upM === 0 ? 'gondola' : 'chair', to: top },
    ];
    return [
      ...(run++ === 0 ? [] : ascent),
      { kind: 'rest', durationS: random.between(10, 30) },
      descentAlong(route, usual, form, random),
      { kind: 'rest', durationS: restS },
    ];
  });
}
