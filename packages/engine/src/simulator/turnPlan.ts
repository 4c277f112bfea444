import { mean, range } from 'd3-array';
import { STANDARD_GRAVITY_MPS2 } from '../samples';
import { clamp } from '../score/turnScore';
import { RAD_PER_DEG } from './maths';
import { wander, type Random } from './random';
import type { Descent, Habits, Level, Rider, ScriptedTurn } from './script';

export type Style = Required<Pick<Descent, 'grade' | 'turnMs' | 'peakLatG' | 'irregularity'>> & { speedMps: number };

export const STYLES: Record<Level, Style> = {
  beginner: { speedMps: 5, grade: 0.22, turnMs: 3400, peakLatG: 0.32, irregularity: 0.16 },
  intermediate: { speedMps: 9, grade: 0.26, turnMs: 2400, peakLatG: 0.6, irregularity: 0.1 },
  expert: { speedMps: 14, grade: 0.32, turnMs: 1800, peakLatG: 1, irregularity: 0.05 },
};

const MAX_SWEEP_RAD = 170 * RAD_PER_DEG;
/** A toe-side turn is this much harder and shorter than the average, and a heel-side turn the reverse. */
const TOE_SIDE_FACTOR = 1.12;
/** Share of a heading error that one turn takes back. */
const STEERING_GAIN = 0.5;
/** A rider's form comes and goes over about this many turns. */
const FORM_TURNS = 12;
const LOAD_STEPS = 50;

/** The lateral acceleration over its peak, once `share` of a turn has passed. */
export function loadAt({ peakAt = 0.5, sharpness = 1 }: ScriptedTurn, share: number): number {
  return Math.sin(Math.PI * share ** (Math.log(0.5) / Math.log(peakAt))) ** sharpness;
}

function meanLoad(turn: ScriptedTurn): number {
  const isHalfSine = turn.peakAt === undefined && turn.sharpness === undefined;
  return isHalfSine ? 2 / Math.PI : (mean(range(LOAD_STEPS), (step) => loadAt(turn, (step + 0.5) / LOAD_STEPS)) ?? 0);
}

/** The change of heading over a turn. */
export function sweepRad(turn: ScriptedTurn, speedMps: number): number {
  return (turn.peakLatG * STANDARD_GRAVITY_MPS2 * meanLoad(turn) * (turn.durationMs / 1000)) / speedMps;
}

/** The turn that a rider of this style and these habits makes on average. */
export function usualTurn({ turnMs, peakLatG }: Pick<Style, 'turnMs' | 'peakLatG'>, habits: Habits): ScriptedTurn {
  return { durationMs: turnMs, peakLatG, peakAt: habits.peakAt, sharpness: habits.sharpness };
}

/** The lowest speed at which a turn does not curl back up the hill. */
export function lowestSpeedMps(turn: ScriptedTurn): number {
  return sweepRad(turn, 1) / MAX_SWEEP_RAD;
}

/** Invents turns in a style. `side` is 1 for left, and `offCourseRad` how far left of the wanted line the rider points. */
export function turnInventor(
  style: Style,
  habits: Habits,
  stance: Rider['stance'],
  random: Random,
): (side: number, offCourseRad: number) => ScriptedTurn {
  const { irregularity, speedMps } = style;
  const form = wander(random, FORM_TURNS);
  const { weakSide, beatSpread = irregularity } = habits;
  const spread = (size: number, deviations: number): number => Math.exp(size * clamp(deviations, -2, 2));
  const toeSide = { ski: 0, regular: -1, goofy: 1 }[stance ?? 'ski'];
  const usual = usualTurn(style, habits);
  const usualRad = sweepRad(usual, speedMps);

  return (side, offCourseRad) => {
    const strength = weakSide?.side === (side > 0 ? 'left' : 'right') ? weakSide.share : 1;
    const edge = strength * TOE_SIDE_FACTOR ** (side * toeSide);
    const peakLatG = style.peakLatG * edge * spread(irregularity, 0.7 * form() + 0.7 * random.normal());
    // The rider steers by holding one turn a little longer than the other.
    const neededRad = usualRad / 2 - side * offCourseRad;
    const steering = clamp(STEERING_GAIN * (neededRad / usualRad - 1), -2 * beatSpread, 2 * beatSpread);
    const durationMs = (style.turnMs / edge) * (1 + steering) * spread(beatSpread, 0.8 * random.normal());
    const turn = { ...usual, peakLatG, durationMs };
    return { ...turn, durationMs: durationMs * Math.min(1, speedMps / lowestSpeedMps(turn)) };
  };
}
