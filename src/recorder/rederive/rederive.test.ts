import { ALGORITHM_VERSION } from '@ski/engine';
import { simulateRide } from '@ski/engine/simulator';
import { eq } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { madeUpRun } from '../../../tests/support/madeUpRun';
import { figuresOf, laps } from '../../../tests/support/recordedRides';
import { storedDay } from '../../../tests/support/storedDay';
import { deleteRun, insertRun, renameRun } from '../../db/runs';
import { recordingParts, runs, sessions } from '../../db/schema';
import { listDueSessionIds } from '../../db/sessions';
import { createRescorer } from './rescorer';

type Day = Awaited<ReturnType<typeof storedDay>>;

const ride = laps(3);
const long = simulateRide({ segments: [{ kind: 'descent', durationS: 240 }] });
const nursery = simulateRide({
  segments: [
    { kind: 'rest', durationS: 20 },
    { kind: 'descent', level: 'beginner', verticalM: 22, speedMs: 4, grade: 0.15 },
    { kind: 'rest', durationS: 60 },
  ],
});

/** As an earlier algorithm would have left the day. */
function outdate(day: Day) {
  return day.database.write(async (db) => {
    await db.update(sessions).set({ derivedVersion: 1 });
    await db.update(runs).set({ algorithmVersion: 1, gRank: 1 });
  });
}

function rescorerOf(day: Day, mayWork = () => true) {
  const [onRescored, reportError] = [vi.fn(), vi.fn()];
  return { onRescored, reportError, ...createRescorer({ ...day, mayWork, onRescored, reportError }) };
}

async function rescore(day: Day) {
  await outdate(day);
  const rescorer = rescorerOf(day);
  expect(await rescorer.catchUp()).toBe(true);
  expect(rescorer.reportError).not.toHaveBeenCalled();
}

async function expectTimelineOfKeptRuns(day: Day) {
  const spans = (await day.keptRuns()).map(({ startedAt, endedAt }) => ({ startedAt, endedAt }));
  expect((await day.timeline()).filter(({ kind }) => kind === 'run')).toMatchObject(spans);
}

describe('a newer algorithm', () => {
  test('scores runs again under their ids and names, with a higher revision, and says so once', async () => {
    const day = await storedDay(ride);
    const [{ id }] = await day.keptRuns();
    await day.database.write((db) => renameRun(db, id, 'First tracks'));
    const before = await day.keptRuns();
    await outdate(day);
    const rescorer = rescorerOf(day);
    await rescorer.catchUp();
    await rescorer.catchUp();

    expect(rescorer.onRescored.mock.calls).toEqual([[3]]);
    const after = await day.keptRuns();
    expect(after).toMatchObject(before.map(({ id, name }) => ({ id, name, algorithmVersion: ALGORITHM_VERSION })));
    after.forEach((run, i) => {
      expect(Math.abs(run.gRank! - before[i].gRank!)).toBeLessThanOrEqual(0.5);
      expect(run.revision).toBeGreaterThan(before[i].revision);
    });
    await expectTimelineOfKeptRuns(day);
  });

  test('stops when recording starts, saves nothing by halves, and goes on later', async () => {
    const day = await storedDay(ride);
    await outdate(day);
    const before = await day.keptRuns();
    let turnsLeft = 2;
    const rescorer = rescorerOf(day, () => turnsLeft-- > 0);
    expect([await rescorer.catchUp(), await day.keptRuns()]).toEqual([false, before]);
    expect(await rescorerOf(day).catchUp()).toBe(true);
    expect(await day.database.read(listDueSessionIds)).toEqual([]);
  });

  test('lets a run that it does not find lapse, and leaves one without samples alone', async () => {
    const day = await storedDay(ride);
    const { sessionId } = day;
    const { endT } = ride.truth.descents[0];
    const onLift = madeUpRun(endT + 30_000, { sessionId, endedAt: endT + 90_000 });
    const unsampled = madeUpRun(ride.truth.endT + 600_000, { sessionId });
    for (const run of [onLift, unsampled]) await day.database.write((db) => insertRun(db, run));
    await rescore(day);
    const stored = await day.allRuns();
    expect(stored.find(({ id }) => id === onLift.id)).toMatchObject({ standing: 'lapsed', revision: 1 });
    expect(stored.at(-1)).toMatchObject({ standing: 'found', gRank: 1, revision: 0 });
    expect(await day.keptRuns()).toHaveLength(4);
  });

  test('reports a damaged recording once, and leaves its runs as they are', async () => {
    const day = await storedDay(ride);
    await outdate(day);
    await day.database.write((db) => db.update(recordingParts).set({ samples: Uint8Array.of(7, 7, 7) }));
    const before = await day.keptRuns();
    const rescorer = rescorerOf(day);
    expect([await rescorer.catchUp(), await rescorer.catchUp()]).toEqual([true, true]);
    expect([rescorer.reportError.mock.calls.length, await day.keptRuns()]).toEqual([1, before]);
  });
});

describe('the rider', () => {
  test('dismisses a run, which moves no other, holds through re-scoring, and can be taken back', async () => {
    const day = await storedDay(ride);
    const [first, second, third] = await day.keptRuns();
    await day.editor.dismiss(second.id);
    expect(await day.keptRuns()).toEqual([first, { ...third, numberInDay: 2 }]);
    await expectTimelineOfKeptRuns(day);
    await day.editor.restore(second.id);
    expect((await day.keptRuns())[1]).toMatchObject({ ...figuresOf(second), id: second.id, standing: 'found' });
    await expectTimelineOfKeptRuns(day);

    await day.editor.dismiss(second.id);
    await rescore(day);
    expect((await day.allRuns()).map(({ standing }) => standing)).toEqual(['found', 'dismissed', 'found']);
    await day.editor.count(day.sessionId, second);
    expect((await day.keptRuns())[1]).toMatchObject({
      id: second.id,
      standing: 'found',
      algorithmVersion: ALGORITHM_VERSION,
    });
  });

  test('counts practice as a run, which dismissing and restoring cannot turn into a found one', async () => {
    const day = await storedDay(nursery);
    const practice = (await day.timeline()).find(({ kind }) => kind === 'practice')!;
    await day.editor.count(day.sessionId, practice);
    const [{ id: runId }] = await day.keptRuns();
    const counted = { id: runId, standing: 'counted', startedAt: practice.startedAt, endedAt: practice.endedAt };
    await rescore(day);
    expect(await day.keptRuns()).toMatchObject([counted]);
    expect((await day.keptRuns())[0].turnCount).toBeGreaterThan(0);
    await day.editor.dismiss(runId);
    await expect(day.editor.restore(runId)).rejects.toThrow('not dismissed');
    await day.editor.count(day.sessionId, practice);
    expect(await day.keptRuns()).toMatchObject([counted]);
    await expect(day.editor.count(day.sessionId, practice)).rejects.toThrow('already');
    await day.editor.dismiss(runId);
    expect(await day.keptRuns()).toEqual([]);
    expect((await day.timeline()).map(({ kind }) => kind)).toContain('practice');
  });

  test('trims a run, whose cut ends never become runs, and gets them back', async () => {
    const day = await storedDay(long);
    const [whole] = await day.keptRuns();
    const trim = { startedAt: whole.startedAt + 80_000, endedAt: whole.endedAt - 80_000 };
    await expect(day.editor.trim(whole.id, { ...trim, startedAt: whole.startedAt - 1 })).rejects.toThrow('within');

    await day.editor.trim(whole.id, trim);
    await rescore(day);
    const [trimmed, ...others] = await day.allRuns();
    expect([trimmed, others]).toMatchObject([{ id: whole.id, ...trim, trim, standing: 'found' }, []]);
    expect(trimmed.verticalM / whole.verticalM).toBeCloseTo(1 / 3, 1);
    await expectTimelineOfKeptRuns(day);

    await day.editor.trim(whole.id, null);
    const [untrimmed] = await day.keptRuns();
    expect(untrimmed).toMatchObject({
      startedAt: whole.startedAt,
      endedAt: whole.endedAt,
      turnCount: whole.turnCount,
      trim: null,
    });
    expect(untrimmed.verticalM).toBeCloseTo(whole.verticalM, 0);
    expect(untrimmed.gRank).toBeCloseTo(whole.gRank, 0);
    await expectTimelineOfKeptRuns(day);
  });

  test('deletes a trimmed run together with its cut ends', async () => {
    const day = await storedDay(long);
    const [{ id, startedAt, endedAt }] = await day.keptRuns();
    await day.editor.trim(id, { startedAt: startedAt + 80_000, endedAt: endedAt - 80_000 });
    await day.database.write((db) => deleteRun(db, id));
    await rescore(day);
    expect(await day.allRuns()).toEqual([]);
  });

  test('corrects a run on another phone, and the timeline here follows with no new revision', async () => {
    const day = await storedDay(ride);
    const [{ id }] = await day.keptRuns();
    await day.database.write(async (db) => {
      await db.update(runs).set({ standing: 'dismissed' }).where(eq(runs.id, id));
      await db.update(sessions).set({ derivedVersion: 0 });
    });
    const before = await day.allRuns();
    const rescorer = rescorerOf(day);
    await rescorer.catchUp();
    expect([await day.allRuns(), rescorer.onRescored.mock.calls]).toEqual([before, []]);
    await expectTimelineOfKeptRuns(day);
  });

  test('can dismiss and restore, but not trim, a run that has no recording here', async () => {
    const day = await storedDay(ride);
    const restored = madeUpRun(ride.truth.endT + 600_000, { sessionId: 'on another phone' });
    await day.database.write((db) => insertRun(db, restored));
    await expect(day.editor.trim(restored.id, restored)).rejects.toThrow('no recording');
    await day.editor.dismiss(restored.id);
    expect(await day.keptRuns()).toHaveLength(3);
    await day.editor.restore(restored.id);
    expect((await day.keptRuns())[3]).toMatchObject({ ...figuresOf(restored), standing: 'found' });

    await day.database.write((db) => db.update(runs).set({ standing: 'counted' }).where(eq(runs.id, restored.id)));
    await expect(day.editor.dismiss(restored.id)).rejects.toThrow('no recording');
  });
});
