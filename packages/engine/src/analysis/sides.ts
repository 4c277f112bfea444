import type { Turn, TurnSide } from '../results';
import { averageTurns, type TurnAverages } from './turnAverages';
import { typicalTurn, type TypicalTurn } from './typicalTurn';

export type SideSummary = TurnAverages & TypicalTurn;

/** Null for a side with no turns. */
export type Sides = Record<TurnSide, SideSummary | null>;

export function splitBySide(turns: readonly Turn[]): Sides {
  const side = (direction: TurnSide): SideSummary | null => {
    const sideTurns = turns.filter((turn) => turn.direction === direction);
    return sideTurns.length > 0 ? { ...averageTurns(sideTurns), ...typicalTurn(sideTurns) } : null;
  };
  return { left: side('left'), right: side('right') };
}
