import { randomUUID } from 'node:crypto';
import { analyzeRide, sliceSamples } from '@ski/engine';
import { readRideFile, writeRideLog } from '@ski/ride-files';
import { pairs } from 'd3-array';
import { describe, expect, it } from 'vitest';
import { gpxFile } from '../../packages/ride-files/tests/madeUpFiles';
import { deliveriesOf, inBulk, readRuns } from '../../tests/support/fakePhone';
import { backUp, importAll } from '../../tests/support/importing';
import { memoryDatabase } from '../../tests/support/memoryDatabase';
import { laps, startedPhone } from '../../tests/support/recordedRides';
import { storedDay } from '../../tests/support/storedDay';
import { rederiveSession } from '../recorder/rederive/rederiveSession';
import { createRunEditor } from '../recorder/rederive/runEditor';
import { exportRideLog } from '../services/exportRuns';
import type { Database } from './database';
import { getDayTimeline } from './dayTimeline';
import { deleteRun, renameRun } from './runs';
import { runs, sessions } from './schema';

const ride = laps(3, { sensors: { rateHz: 10 } });
const { samples } = ride;
const [first, second, third] = analyzeRide(samples).runs;
const gpx = gpxFile([samples.fixes], { type: 'snowboarding' });
const DAY = '2025-01-15';

const editorOf = (database: Database) => createRunEditor({ database, newId: randomUUID });
const scored = async (database: Database) => (await readRuns(database)).map(({ gRank }) => gRank !== null);
const names = async (database: Database) => (await readRuns(database)).map(({ name }) => name);
const sessionCount = (database: Database) => database.read((db) => db.$count(sessions));

async function phoneWith(...files: (string | Uint8Array)[]): Promise<Database> {
  const database = memoryDatabase();
  await importAll(database, files);
  return database;
}

async function rename(database: Database, index: number, name: string): Promise<void> {
  const { id } = (await readRuns(database))[index];
  await database.write((db) => renameRun(db, id, name));
}

/** The second run falls into a pause. */
async function pausedPhone(): Promise<Database> {
  const phone = await startedPhone(ride);
  await phone.deliver(inBulk(deliveriesOf(samples, ride.truth.startT, first.endedAt + 15_000)));
  await phone.recorder.pause();
  phone.now = second.endedAt + 10_000;
  await phone.recorder.resume();
  await phone.deliver(inBulk(deliveriesOf(samples, phone.now)));
  await phone.recorder.stop();
  return phone.database;
}

/** The timeline has no time twice, and the export and deriving again give the runs that History has. */
async function expectOneWholeDay(database: Database): Promise<void> {
  const { segments, timeSpent } = await database.read((db) => getDayTimeline(db, DAY));
  expect(pairs(segments).filter(([before, after]) => before.endedAt > after.startedAt)).toEqual([]);
  expect([segments.filter(({ kind }) => kind === 'run').length, timeSpent.liftCount]).toEqual([3, 2]);
  const exported = analyzeRide(readRideFile(await exportRideLog(database, { dayKey: DAY })));
  const kept = await readRuns(database);
  expect(exported.runs).toMatchObject(kept.map(({ verticalM }) => ({ verticalM: expect.closeTo(verticalM, -1) })));
  for (const { id } of await database.read((db) => db.select().from(sessions))) {
    await rederiveSession({ database, newId: randomUUID }, id);
  }
  expect(await readRuns(database)).toEqual(kept);
}

describe('a backup of a day that was imported from GPX', () => {
  it('takes its place, with the names and corrections of both', async () => {
    const old = await storedDay({ samples, source: 'recorded' });
    await rename(old.database, 0, 'Recorded');
    await old.editor.dismiss((await old.keptRuns())[2].id);
    const database = await phoneWith(gpx);
    await rename(database, 0, 'Overruled');
    await rename(database, 1, 'Imported');
    const backup = await backUp(old.database);
    expect(await importAll(database, [backup])).toMatchObject([{ runCount: 2, replacedCount: 3, keptRunCount: 0 }]);
    expect([await names(database), await scored(database)]).toEqual([
      ['Recorded', 'Imported'],
      [true, true],
    ]);
    expect(await sessionCount(database)).toBe(1);
    expect(await importAll(database, [gpx, backup])).toMatchObject([{ cause: 'alreadyThere' }, { runCount: 0 }]);
  });

  it('leaves the run that only the GPX has', async () => {
    const database = await phoneWith(gpx, await backUp(await pausedPhone()));
    expect(await scored(database)).toEqual([true, false, true]);
    await expectOneWholeDay(database);
  });

  it('has the server told of the runs that it replaced', async () => {
    const database = await phoneWith(gpx);
    await database.write((db) =>
      db
        .update(runs)
        .set({ syncState: 'synced' })
        .then(() => db.delete(sessions)),
    );
    await importAll(database, [await backUp((await storedDay({ samples })).database)]);
    const stored = await database.read((db) => db.select().from(runs));
    expect([stored.filter(({ deleted }) => deleted).length, await scored(database)]).toEqual([3, [true, true, true]]);
  });
});

it('a backup gives way to what was recorded here, but passes on its names and keeps its other runs whole', async () => {
  const old = await storedDay({ samples });
  await rename(old.database, 0, 'Named');
  const database = await pausedPhone();
  expect(await importAll(database, [await backUp(old.database)])).toMatchObject([{ runCount: 1, keptRunCount: 2 }]);
  expect(await readRuns(database)).toMatchObject([
    { source: 'recorded', name: 'Named' },
    { source: 'imported', gRank: second.gRank },
    { source: 'recorded' },
  ]);
  await expectOneWholeDay(database);
});

describe('a ride log', () => {
  it('replaces a GPX of its day, whose names, gear and corrections pass to it', async () => {
    const database = await phoneWith(gpx);
    const [, trimmed, dismissed] = await readRuns(database);
    const trim = { startedAt: second.startedAt + 10_000, endedAt: second.endedAt - 10_000 };
    await rename(database, 0, 'Powder');
    await editorOf(database).trim(trimmed.id, trim);
    await editorOf(database).dismiss(dismissed.id);
    expect(await importAll(database, [writeRideLog(samples)])).toMatchObject([{ kind: 'added', replacedCount: 3 }]);
    expect(await readRuns(database)).toMatchObject([
      { name: 'Powder', gRank: first.gRank, equipment: 'snowboard' },
      { startedAt: expect.closeTo(trim.startedAt, -3.5), trim: expect.any(Object), gRank: expect.any(Number) },
    ]);
    expect(await sessionCount(database)).toBe(1);
  });

  it('of one run replaces only that run, in whichever order the two come', async () => {
    const log = writeRideLog(sliceSamples(samples, second.startedAt - 12_000, second.endedAt + 15_000));
    for (const database of [await phoneWith(gpx, log), await phoneWith(log, gpx)]) {
      expect(await scored(database)).toEqual([false, true, false]);
      await expectOneWholeDay(database);
    }
  });
});

describe('a file of a day that was recorded here', () => {
  it('fills a pause, once', async () => {
    const database = await pausedPhone();
    expect(await importAll(database, [gpx, gpx])).toMatchObject([
      { runCount: 1, isPart: true, replacedCount: 0 },
      { cause: 'alreadyThere' },
    ]);
    expect(await scored(database)).toEqual([true, false, true]);
    await expectOneWholeDay(database);
  });

  it('fills a pause, but not the run that the rider deleted, also after a backup', async () => {
    const database = await pausedPhone();
    const [{ id }] = await readRuns(database);
    await database.write((db) => deleteRun(db, id));
    for (const phone of [await phoneWith(await backUp(database)), database]) {
      expect(await importAll(phone, [gpx])).toMatchObject([{ runCount: 1 }]);
      expect(await scored(phone)).toEqual([false, true]);
    }
  });

  it('fills the time for which the app was dead', async () => {
    const phone = await startedPhone(ride);
    await phone.deliver(inBulk(deliveriesOf(samples, ride.truth.startT, first.endedAt + 60_000)));
    phone.kill();
    phone.now = second.endedAt + 60_000;
    await phone.launch();
    await phone.deliver(inBulk(deliveriesOf(samples, phone.now)));
    await phone.recorder.stop();
    expect(await importAll(phone.database, [gpx])).toMatchObject([{ runCount: 1 }]);
    await expectOneWholeDay(phone.database);
  });

  it('fills a recording that never had a fix, or that lay in a locker', async () => {
    const inLocker = samples.fixes.map(({ t }) => ({ ...samples.fixes[0], t, speedMs: 0 }));
    for (const fixes of [[], inLocker]) {
      const { database } = await storedDay({ samples: { ...samples, fixes, pressure: [] }, source: 'recorded' });
      expect(await importAll(database, [gpx])).toMatchObject([{ runCount: 3 }]);
      await expectOneWholeDay(database);
    }
  });

  it('does not bring back a run that the rider deleted', async () => {
    const { database, keptRuns } = await storedDay({ samples, source: 'recorded' });
    const [, { id }] = await keptRuns();
    await database.write((db) => deleteRun(db, id));
    expect(await importAll(database, [gpx])).toMatchObject([{ cause: 'alreadyThere' }]);
  });

  it('adds nothing to a recording that is still going on', async () => {
    const phone = await startedPhone(ride);
    await phone.deliver(inBulk(deliveriesOf(samples, ride.truth.startT, third.startedAt + 20_000)));
    expect(await importAll(phone.database, [gpx])).toMatchObject([{ cause: 'alreadyThere' }]);
  });
});
