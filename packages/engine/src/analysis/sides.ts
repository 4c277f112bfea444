import type { Turn, TurnSide } from '../results';
import { averageTurns, type TurnAverages } from './turnAverages';

/** Sides are called even unless their mean scores differ by this much, over at least this many turns each. */
const EVEN_SIDES_POINTS = 3;
const MIN_SIDE_TURNS = 3;

/** Null for a side with no turns. */
export type Sides = Record<TurnSide, TurnAverages | null>;

/** Null where there are too few turns to tell. */
export type SideVerdict = { stronger: TurnSide; leadPoints: number } | 'even' | null;

export function splitBySide(turns: readonly Turn[]): Sides {
  const side = (direction: TurnSide): TurnAverages | null => {
    const sideTurns = turns.filter((turn) => turn.direction === direction);
    return sideTurns.length > 0 ? averageTurns(sideTurns) : null;
  };
  return { left: side('left'), right: side('right') };
}

export function judgeSides({ left, right }: Sides): SideVerdict {
  if (!left || !right || Math.min(left.count, right.count) < MIN_SIDE_TURNS) return null;
  // From the scores as they are shown, so that the lead is their difference.
  const leadPoints = Math.abs(Math.round(10 * left.score) - Math.round(10 * right.score)) / 10;
  if (leadPoints < EVEN_SIDES_POINTS) return 'even';
  return { stronger: left.score > right.score ? 'left' : 'right', leadPoints };
}
