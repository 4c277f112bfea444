// The rider's word, laid over the spans that the evidence gave.
import type { Correction, TimeSpan } from '../timeline';
import type { Span } from './spans';

/** The parts of `span` that lie outside all of `holes`. */
export function outside<T extends TimeSpan>(span: T, holes: readonly TimeSpan[]): T[] {
  let parts = [span];
  for (const hole of holes) {
    parts = parts.flatMap((part) =>
      hole.endedAt <= part.startedAt || hole.startedAt >= part.endedAt
        ? [part]
        : [
            { ...part, endedAt: hole.startedAt },
            { ...part, startedAt: hole.endedAt },
          ].filter(({ startedAt, endedAt }) => endedAt > startedAt),
    );
  }
  return parts;
}

/** Where two overlap, the later in the list holds. */
export function withoutOverlaps(corrections: readonly Correction[]): Correction[] {
  const valid = corrections.filter(({ startedAt, endedAt }) => endedAt > startedAt);
  return valid.flatMap((correction, i) => outside(correction, valid.slice(i + 1)));
}

export function declaredRuns(corrections: readonly Correction[]): Span[] {
  return corrections
    .filter(({ verdict }) => verdict === 'run')
    .map(({ startedAt, endedAt }): Span => ({ kind: 'run', startedAt, endedAt, isDescent: true }));
}

/** What the corrections leave of a span, in any order. `judgeAgain` applies the minimums to a part of a descent. */
export function corrected(
  span: Span,
  corrections: readonly Correction[],
  judgeAgain: (part: Span) => Span | null,
): Span[] {
  const declared = declaredRuns(corrections);
  const parts = outside(span, span.kind === 'run' ? corrections : declared);
  if (parts[0] === span || !span.track) return parts;
  const kept = parts.flatMap((part) => judgeAgain(part) ?? []);
  // It stays a descent, so that its motion is kept and the correction can be undone.
  const dismissed: Span = { kind: 'rest', startedAt: span.startedAt, endedAt: span.endedAt, isDescent: true };
  return [...kept, ...outside(dismissed, [...declared, ...kept])];
}
