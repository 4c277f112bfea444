import { STANDARD_GRAVITY_MS2 } from '../samples';
import { clamp } from '../score/turnScore';
import { RAD_PER_DEG } from './maths';
import { wander, type Random } from './random';
import type { Descent, Level, Rider, ScriptedTurn } from './script';

export type Style = Required<Pick<Descent, 'speedMs' | 'grade' | 'turnMs' | 'peakLatG' | 'irregularity'>>;

export const STYLES: Record<Level, Style> = {
  beginner: { speedMs: 5, grade: 0.22, turnMs: 3400, peakLatG: 0.32, irregularity: 0.16 },
  intermediate: { speedMs: 9, grade: 0.26, turnMs: 2400, peakLatG: 0.6, irregularity: 0.1 },
  expert: { speedMs: 14, grade: 0.32, turnMs: 1800, peakLatG: 1, irregularity: 0.05 },
};

const MAX_SWEEP_RAD = 170 * RAD_PER_DEG;
/** A toe-side turn is this much harder and shorter than the average, and a heel-side turn the reverse. */
const TOE_SIDE_FACTOR = 1.12;
/** Share of a heading error that one turn takes back. */
const STEERING_GAIN = 0.5;
/** A rider's form comes and goes over about this many turns. */
const FORM_TURNS = 12;

/** The change of heading over a turn whose lateral acceleration is half a sine wave. */
export function sweepRad({ peakLatG, durationMs }: ScriptedTurn, speedMs: number): number {
  return (peakLatG * STANDARD_GRAVITY_MS2 * (2 / Math.PI) * (durationMs / 1000)) / speedMs;
}

/** The lowest speed at which a turn does not curl back up the hill. */
export function lowestSpeedMps(turn: ScriptedTurn): number {
  return sweepRad(turn, 1) / MAX_SWEEP_RAD;
}

/** Invents turns in a style. `side` is 1 for left, and `offCourseRad` how far left of the wanted line the rider points. */
export function turnInventor(
  style: Style,
  stance: Rider['stance'],
  random: Random,
): (side: number, offCourseRad: number) => ScriptedTurn {
  const { irregularity, speedMs } = style;
  const form = wander(random, FORM_TURNS);
  const spread = (deviations: number): number => Math.exp(irregularity * clamp(deviations, -2, 2));
  const toeSide = { ski: 0, regular: -1, goofy: 1 }[stance ?? 'ski'];
  const usualRad = sweepRad({ peakLatG: style.peakLatG, durationMs: style.turnMs }, speedMs);

  return (side, offCourseRad) => {
    const edge = TOE_SIDE_FACTOR ** (side * toeSide);
    const peakLatG = style.peakLatG * edge * spread(0.7 * form() + 0.7 * random.normal());
    // The rider steers by holding one turn a little longer than the other.
    const neededRad = usualRad / 2 - side * offCourseRad;
    const steering = clamp(STEERING_GAIN * (neededRad / usualRad - 1), -2 * irregularity, 2 * irregularity);
    const turn = { peakLatG, durationMs: (style.turnMs / edge) * (1 + steering) * spread(0.8 * random.normal()) };
    return { peakLatG, durationMs: turn.durationMs * Math.min(1, speedMs / lowestSpeedMps(turn)) };
  };
}
