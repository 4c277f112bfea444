import type { TimeSpan } from '@ski/engine';

/** Zero or less when the two share no time. */
export function sharedMs(one: TimeSpan, other: TimeSpan): number {
  return Math.min(one.endedAt, other.endedAt) - Math.max(one.startedAt, other.startedAt);
}

export function overlaps(one: TimeSpan, other: TimeSpan): boolean {
  return sharedMs(one, other) > 0;
}

export function isSameSpan(one: TimeSpan, other: TimeSpan): boolean {
  return one.startedAt === other.startedAt && one.endedAt === other.endedAt;
}

/** From the earliest start to the latest end. */
export function spanning(spans: readonly TimeSpan[]): TimeSpan {
  return {
    startedAt: Math.min(...spans.map((span) => span.startedAt)),
    endedAt: Math.max(...spans.map((span) => span.endedAt)),
  };
}
