import type { RunQuality } from '../results';

/** Phones deliver 45 to 50 Hz when asked for 50. Well below that, the edges of a turn are timed less finely. */
export const LOW_RATE_HZ = 25;
/** Less than this is shorter than most turns. */
const NOTABLE_GAP_MS = 1000;

export type Caveat =
  | { kind: 'lowRate'; motionRateHz: number }
  | { kind: 'handled' | 'motionGaps' | 'fixGaps'; durationMs: number }
  | { kind: 'mocked' };

/** What about a recording makes its figures less certain. */
export function caveatsOf({ motionRateHz, motionGapMs, fixGapMs, mocked, handledMs = 0 }: RunQuality): Caveat[] {
  const caveats: Caveat[] = [];
  if (handledMs > 0) caveats.push({ kind: 'handled', durationMs: Math.max(handledMs, NOTABLE_GAP_MS) });
  if (motionRateHz !== null) {
    if (motionRateHz < LOW_RATE_HZ) caveats.push({ kind: 'lowRate', motionRateHz });
    if (motionGapMs >= NOTABLE_GAP_MS) caveats.push({ kind: 'motionGaps', durationMs: motionGapMs });
  }
  if (fixGapMs >= NOTABLE_GAP_MS) caveats.push({ kind: 'fixGaps', durationMs: fixGapMs });
  if (mocked) caveats.push({ kind: 'mocked' });
  return caveats;
}
