import type { TimeSpan } from '@ski/engine';
import { sum } from 'd3-array';

/** Zero or less when the two share no time. */
export function sharedMs(one: TimeSpan, other: TimeSpan): number {
  return Math.min(one.endedAt, other.endedAt) - Math.max(one.startedAt, other.startedAt);
}

export function overlaps(one: TimeSpan, other: TimeSpan): boolean {
  return sharedMs(one, other) > 0;
}

/** From 0 to 1. The covers do not overlap each other. */
export function coveredShare(span: TimeSpan, covers: readonly TimeSpan[]): number {
  return sum(covers, (cover) => Math.max(0, sharedMs(cover, span))) / (span.endedAt - span.startedAt);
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
