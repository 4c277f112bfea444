import type { Turn } from '../results';

export const MIN_TURN_MS = 600;
export const MAX_TURN_MS = 6000;
export const MIN_PEAK_LAT_G = 0.15;
/** Lateral acceleration that earns all of the g-force points. */
export const FULL_PEAK_LAT_G = 1.2;
export const G_FORCE_POINTS = 60;
export const RHYTHM_POINTS = 40;

export type TurnMeasure = Pick<Turn, 'peakLatG' | 'durationMs'>;

/** The two terms of a turn's score before the clamp to 0-100. Rhythm can be negative. */
interface TurnPoints {
  gForce: number;
  rhythm: number;
}

export function clamp(value: number, low: number, high: number): number {
  return Math.min(high, Math.max(low, value));
}

/** 1 when a turn lasts as long as its neighbours do on average, and 0 for a turn with none. */
function rhythmAt(turns: readonly TurnMeasure[], index: number): number {
  if (turns.length < 2) return 0;
  const before = turns[index > 0 ? index - 1 : index + 1];
  const after = turns[index < turns.length - 1 ? index + 1 : index - 1];
  const neighbourMs = (before.durationMs + after.durationMs) / 2;
  return 1 - Math.abs(turns[index].durationMs - neighbourMs) / neighbourMs;
}

export function turnPoints(turns: readonly TurnMeasure[], index: number): TurnPoints {
  const gShare = (turns[index].peakLatG - MIN_PEAK_LAT_G) / (FULL_PEAK_LAT_G - MIN_PEAK_LAT_G);
  return { gForce: G_FORCE_POINTS * clamp(gShare, 0, 1), rhythm: RHYTHM_POINTS * rhythmAt(turns, index) };
}

/** The unrounded score of each of a run's valid turns. */
export function turnScores(turns: readonly TurnMeasure[]): number[] {
  return turns.map((_, index) => {
    const { gForce, rhythm } = turnPoints(turns, index);
    return clamp(gForce + rhythm, 0, 100);
  });
}
