import { simulateRide } from '@ski/engine/simulator';
import { eq } from 'drizzle-orm';
import { expect, test } from 'vitest';
import { importAll } from '../../../tests/support/importing';
import { memoryDatabase } from '../../../tests/support/memoryDatabase';
import { sessionIn, storedDay } from '../../../tests/support/storedDay';
import { eraseSamples } from '../../db/recordings';
import { runs, segments, sessions } from '../../db/schema';
import { exportGpx } from '../../services/exportRuns';
import { rederiveSession } from './rederiveSession';

const descent = { kind: 'descent', durationS: 120 } as const;
const rest = { kind: 'rest', durationS: 60 } as const;
const sensors = { rateHz: 10 };
const ride = simulateRide({ segments: [descent, rest, descent, rest], sensors });

test('a run that was deleted in 1.0.0 does not come back from the samples that the next run kept', async () => {
  const day = await storedDay(ride);
  const [deleted, kept] = await day.keptRuns();
  await day.database.write(async (db) => {
    await db.delete(runs).where(eq(runs.id, deleted.id));
    await db.delete(segments);
    await db.update(runs).set({ algorithmVersion: 1 });
    await db.update(sessions).set({ utcOffsetMin: null });
    await eraseSamples(db, day.sessionId, { startedAt: 0, endedAt: kept.startedAt - 120_000 });
  });
  expect(await rederiveSession(day, day.sessionId)).toBe(1);
  expect(await day.allRuns()).toMatchObject([{ id: kept.id }]);
  expect((await day.timeline()).filter(({ isDescent }) => isDescent)).toHaveLength(1);
});

test('a descent that an exported day leaves out stays out when a map arrives, and can still be counted', async () => {
  const three = await storedDay(simulateRide({ segments: [descent, rest, descent, rest, descent], sensors }));
  const [{ dayKey }, dismissed] = await three.keptRuns();
  await three.editor.dismiss(dismissed.id);
  const database = memoryDatabase();
  await importAll(database, [await exportGpx(three.database, { dayKey }, () => 'Run')]);
  const [{ id }] = await database.read((db) => db.select().from(sessions));
  const day = sessionIn(database, id);
  const before = await day.allRuns();
  await rederiveSession(day, id);
  expect([before.length, await day.allRuns()]).toEqual([2, before]);
  await day.editor.count(
    id,
    (await day.timeline()).find(({ kind, isDescent }) => kind === 'rest' && isDescent)!,
  );
  await rederiveSession(day, id);
  expect(await day.keptRuns()).toHaveLength(3);
});

test('a run whose samples are mostly missing keeps its figures', async () => {
  const day = await storedDay(ride);
  const [first] = await day.keptRuns();
  await day.database.write(async (db) => {
    await db.update(runs).set({ algorithmVersion: 1 });
    await eraseSamples(db, day.sessionId, { startedAt: 0, endedAt: first.endedAt - 10_000 });
  });
  await rederiveSession(day, day.sessionId);
  expect((await day.keptRuns())[0]).toMatchObject({ id: first.id, gRank: first.gRank, verticalM: first.verticalM });
});
