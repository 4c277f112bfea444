import type { Turn } from '../../results';
import { bestWindow, turnScores, type TurnMeasure } from '../../score';
import { roundTo } from '../../track/numbers';
import { splitBySide } from '../sides';
import { averageTurns } from '../turnAverages';
import type { FocusReport } from './followFocus';

/** A gain this small can show in turns that were all alike, from the errors of measuring them. */
const NOISE_POINTS = 1;

function withFocusMet(turns: readonly Turn[], { focus, weakSide }: Subject): readonly TurnMeasure[] {
  if (focus === 'beat') {
    const { durationMs } = averageTurns(turns);
    return turns.map(({ peakLatG }) => ({ peakLatG, durationMs }));
  }
  const { left, right } = splitBySide(turns);
  if (focus !== 'weakSide' || !left || !right) return turns;
  const [weak, strong] = weakSide === 'left' ? [left, right] : [right, left];
  const factor = Math.max(1, strong.peakLatG / weak.peakLatG);
  return turns.map((turn) => (turn.direction === weakSide ? { ...turn, peakLatG: factor * turn.peakLatG } : turn));
}

type Subject = Pick<FocusReport, 'focus' | 'weakSide'>;

/**
 * The G-Rank points that this run would have gained with the focus met, asking only for what its other turns did.
 * Null where there is no gain to speak of, as for a focus that the formula does not see.
 */
export function focusWorth(turns: readonly Turn[], subject: Subject): number | null {
  const [actual, possible] = [turns, withFocusMet(turns, subject)].map((each) => bestWindow(turnScores(each)));
  const points = actual && possible ? roundTo(possible.gRank - actual.gRank, 10) : 0;
  return points > NOISE_POINTS ? points : null;
}
