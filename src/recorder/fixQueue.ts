import type { Fix } from '@ski/engine';
import { inTimeOrder } from './sampleOrder';

/** Fixes come once a second, so nothing can be missing between two that are this close. */
const NEXT_FIX_MS = 1500;
/** Three of Android's deferred deliveries, each of which is a job that can overtake the one before. */
const WAIT_MS = 30_000;

/** Puts fixes in order for the engine: one that follows a hole waits a while for the hole to be filled. */
export class FixQueue {
  private waiting: { t: number; fix: Fix; arrivedAt: number }[] = [];

  constructor(private releasedT: number) {}

  /** Takes fixes as they come, and returns those that are ready, each once. */
  add(fixes: readonly Fix[], now: number): Fix[] {
    if (fixes.length > 0) {
      const arrivals = fixes.filter(({ t }) => t > this.releasedT).map((fix) => ({ t: fix.t, fix, arrivedAt: now }));
      this.waiting = inTimeOrder([...this.waiting, ...arrivals]);
    }
    let count = 0;
    for (const { t, arrivedAt } of this.waiting) {
      if (t - this.releasedT > NEXT_FIX_MS && now - arrivedAt < WAIT_MS) break;
      this.releasedT = t;
      count++;
    }
    return this.waiting.splice(0, count).map(({ fix }) => fix);
  }

  /** Gives up on every hole. */
  drain(): Fix[] {
    return this.add([], Infinity);
  }

  oldestT(): number {
    return this.waiting[0]?.t ?? Infinity;
  }
}
