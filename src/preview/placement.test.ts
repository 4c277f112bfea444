import { dayKeyAt } from '@ski/contract';
import { analyzeRide } from '@ski/engine';
import { simulateDay } from '@ski/engine/simulator';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { memoryDatabase } from '../../tests/support/memoryDatabase';
import { MINUTE_MS } from '../../tests/support/units';
import { insertRun } from '../db/runs';
import { findFreeStart } from './placement';

const [run] = analyzeRide(simulateDay({ runs: 1, sensors: { hasMotion: false } }).samples).runs;
const at = (day: number, hour: number, minute = 0) => new Date(2026, 0, day, hour, minute).getTime();

/** Places rides one after another, and stores each as a run. */
async function place(minutes: number[], now: number) {
  const database = memoryDatabase();
  const placed: { startedAt: number; endedAt: number }[] = [];
  for (const length of minutes) {
    const startedAt = await database.read((db) => findFreeStart(db, length * MINUTE_MS, now));
    const span = { startedAt, endedAt: startedAt + length * MINUTE_MS };
    await database.write((db) => insertRun(db, { ...run, ...span, id: `run-${placed.length}`, sessionId: 's' }));
    placed.push(span);
  }
  return placed;
}

describe('placing a replay', () => {
  it('starts this morning, and puts each further replay after the last', async () => {
    const starts = (await place([60, 5, 60], at(10, 17))).map((span) => span.startedAt);
    expect(starts).toEqual([at(10, 9), at(10, 10, 1), at(10, 10, 7)]);
  });

  it('uses the early hours once the rest of today is full', async () => {
    const [, second] = await place([290, 60], at(10, 8));
    expect(second.startedAt).toBe(at(10, 0));
  });

  it('just after midnight, keeps a short ride in today and moves a long one wholly into yesterday', async () => {
    const [short, long] = await place([5, 60], at(10, 0, 20));
    expect(dayKeyAt(short.startedAt)).toBe('2026-01-10');
    expect([long.startedAt, long.endedAt].map(dayKeyAt)).toEqual(['2026-01-09', '2026-01-09']);
  });

  it('never overlaps a stored run or reaches the future, whatever the lengths', async () => {
    const lengths = fc.array(fc.integer({ min: 1, max: 48 * 60 }), { maxLength: 8 });
    await fc.assert(
      fc.asyncProperty(lengths, fc.integer({ min: at(10, 0), max: at(11, 0) }), async (minutes, now) => {
        const placed = (await place(minutes, now)).sort((a, b) => a.startedAt - b.startedAt);
        placed.forEach((span, i) => expect(span.endedAt).toBeLessThanOrEqual(placed[i + 1]?.startedAt ?? now));
      }),
      { seed: 1, numRuns: 25 },
    );
  });
});
