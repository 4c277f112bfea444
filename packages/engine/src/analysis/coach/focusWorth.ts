import type { Turn } from '../../results';
import { bestWindow, turnScores, type TurnMeasure } from '../../score';
import { roundTo } from '../../track/numbers';
import { splitBySide } from '../sides';
import type { FocusSubject } from './followFocus';

/** A gain this small can show in turns that were all alike, from the errors of measuring them. */
const NOISE_POINTS = 1;

function withFocusMet(turns: readonly Turn[], { focus, weakSide }: FocusSubject): readonly TurnMeasure[] {
  const { left, right } = splitBySide(turns);
  if (!left || !right) return turns;
  const sides = { left, right };
  switch (focus) {
    case 'beat':
      return turns.map((turn) => ({ ...turn, durationMs: (left.durationMs + right.durationMs) / 2 }));
    case 'evenLoad':
      return turns.map((turn) => ({ ...turn, peakLatG: Math.max(turn.peakLatG, sides[turn.direction].peakLatG) }));
    case 'weakSide': {
      const factor = Math.max(left.peakLatG, right.peakLatG) / sides[weakSide].peakLatG;
      return turns.map((turn) => (turn.direction === weakSide ? { ...turn, peakLatG: factor * turn.peakLatG } : turn));
    }
    default:
      return turns;
  }
}

/**
 * The G-Rank points that this run would have gained with the focus met, asking only for what its other turns did.
 * Null where there is no gain to speak of, as for a focus that the formula does not see.
 */
export function focusWorth(turns: readonly Turn[], subject: FocusSubject): number | null {
  const [actual, possible] = [turns, withFocusMet(turns, subject)].map((each) => bestWindow(turnScores(each)));
  const points = actual && possible ? roundTo(possible.gRank - actual.gRank, 10) : 0;
  return points > NOISE_POINTS ? points : null;
}
