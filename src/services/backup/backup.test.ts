import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { SIMULATED_RESORT, simulateRide } from '@ski/engine/simulator';
import { eq } from 'drizzle-orm';
import { strFromU8, unzipSync } from 'fflate';
import { describe, expect, it, vi } from 'vitest';
import { zipFile } from '../../../packages/ride-files/tests/madeUpFiles';
import { backUp, importAll } from '../../../tests/support/importing';
import { connectionTo, memoryDatabase, openSqlJs } from '../../../tests/support/memoryDatabase';
import { getWholeSession, listRidersSessionIds } from '../../db/backupReads';
import { chooseFocus } from '../../db/coaching';
import { createDatabase, type Database } from '../../db/database';
import { readRecording } from '../../db/recordings';
import { listResorts, rememberResort } from '../../db/resorts';
import { deleteRun, renameRun, setCorrection } from '../../db/runs';
import { accounts, runs, sessions } from '../../db/schema';
import { addFinishedSession } from '../../recorder/finishedSession';

const descent = { kind: 'descent', durationS: 50 } as const;
const rest = { kind: 'rest', durationS: 60 } as const;
const { samples } = simulateRide({ segments: [descent, rest, descent, rest, descent, rest], sensors: { rateHz: 10 } });

const allRuns = (database: Database) => database.read((db) => db.select().from(runs).orderBy(runs.startedAt));

/** Three runs: the first is named and has a chosen focus, and the last is dismissed. */
async function usedPhone(): Promise<Database> {
  const database = memoryDatabase();
  const facts = {
    profileId: 'rider',
    source: 'recorded',
    equipment: 'snowboard',
    stance: 'goofy',
    utcOffsetMin: 60,
  } as const;
  await database.write(async (db) => {
    await rememberResort(db, SIMULATED_RESORT);
    await addFinishedSession(db, { ...facts, samples }, randomUUID);
    const [first, , last] = await db.select().from(runs).orderBy(runs.startedAt);
    await renameRun(db, first.id, 'Première "trace"');
    await chooseFocus(db, first.id, 'beat');
    await setCorrection(db, last.id, { standing: 'dismissed', trim: null });
  });
  return database;
}

function contents(database: Database) {
  return database.read(async (db) => {
    const [id] = await listRidersSessionIds(db);
    const { session, segments, parts, runs: wholeRuns } = await getWholeSession(db, id);
    return {
      session: { ...session, source: null },
      segments,
      parts: parts.map(({ firstT, lastT, samples: packed }) => [firstT, lastT, Buffer.from(packed).toString('base64')]),
      runs: wholeRuns.map(({ source, updatedAt, ...run }) => run),
      resorts: await listResorts(db),
    };
  });
}

function edited(backup: Uint8Array, path: RegExp, change: (text: string) => string) {
  const entries = Object.entries(unzipSync(backup));
  return zipFile(
    Object.fromEntries(entries.map(([name, bytes]) => [name, path.test(name) ? change(strFromU8(bytes)) : bytes])),
  );
}

describe('a backup', () => {
  it('gives an empty phone all that the first had, and its settings, but no run that could be ranked', async () => {
    const [first, second] = [await usedPhone(), memoryDatabase()];
    const applySettings = vi.fn();
    const outcomes = await importAll(second, [await backUp(first, { units: 'imperial' })], { applySettings });
    expect(outcomes).toMatchObject([{ kind: 'restored', runCount: 2, keptRunCount: 0, damagedCount: 0 }]);
    expect(await contents(second)).toEqual(await contents(first));
    expect(applySettings).toHaveBeenCalledWith({ units: 'imperial' });
    expect((await allRuns(second)).map(({ source }) => source)).toEqual(['imported', 'imported', 'imported']);
    expect(await second.read((db) => db.select().from(sessions))).toMatchObject([{ source: 'imported' }]);
  });

  it('changes nothing on the phone that made it, where later edits and deletions stand', async () => {
    const database = await usedPhone();
    const backup = await backUp(database);
    const [first, second] = await allRuns(database);
    await database.write((db) => renameRun(db, first.id, 'Newer').then(() => deleteRun(db, second.id)));
    const [before, applySettings] = [await allRuns(database), vi.fn()];
    expect(await importAll(database, [backup], { applySettings })).toMatchObject([{ runCount: 0, keptRunCount: 2 }]);
    expect(await allRuns(database)).toEqual(before);
    expect(applySettings).not.toHaveBeenCalled();
  });

  it('brings a newer name to a phone that has the run', async () => {
    const [first, second] = [await usedPhone(), memoryDatabase()];
    await importAll(second, [await backUp(first)]);
    const [{ id }] = await allRuns(first);
    await first.write((db) => renameRun(db, id, 'Newer'));
    await importAll(second, [await backUp(first)]);
    expect((await allRuns(second)).map(({ name }) => name)).toEqual(['Newer', null, null]);
  });

  it('gives runs that came from the server their recording, and leaves them ranked', async () => {
    const database = await usedPhone();
    const [backup, before] = [await backUp(database), await contents(database)];
    await database.write((db) => db.delete(sessions));
    await importAll(database, [backup]);
    expect((await contents(database)).parts).toEqual(before.parts);
    expect((await allRuns(database)).map(({ source }) => source)).toEqual(['recorded', 'recorded', 'recorded']);
  });

  it("holds nothing of another account's, and cannot take over its rides", async () => {
    const database = await usedPhone();
    const theirs = await backUp(database);
    await database.write(async (db) => {
      await db.insert(accounts).values({ id: 'other', email: 'other@example.com', state: 'replaced' });
      await db.update(runs).set({ accountId: 'other' });
      await db.update(sessions).set({ accountId: 'other' });
    });
    const entries = Object.values(unzipSync(await backUp(database)));
    expect(entries.map((bytes) => JSON.parse(strFromU8(bytes)))).toMatchObject([{ resorts: [] }]);
    expect(await importAll(database, [theirs])).toMatchObject([{ runCount: 0 }]);
    expect(await database.read((db) => db.$count(runs, eq(runs.accountId, 'other')))).toBe(3);
  });

  it('is refused if it is from a newer release, and a damaged session is left out whole', async () => {
    const [backup, database] = [await backUp(await usedPhone()), memoryDatabase()];
    const newer = edited(backup, /backup\.json/, () => '{"format":2}');
    const damaged = edited(backup, /^sessions.*json/, (text) => text.replace('"standing":"dismissed"', '"standing":7'));
    expect(await importAll(database, [newer, damaged])).toMatchObject([{ cause: 'newerBackup' }, { damagedCount: 1 }]);
    expect(await database.read(listRidersSessionIds)).toEqual([]);
  });

  it('carries what release 1.0.0 stored', async () => {
    const file = readFileSync('tests/fixtures/1.0.0/rides.db');
    const [first, second] = [createDatabase(async () => connectionTo(await openSqlJs(file))), memoryDatabase()];
    expect(await importAll(second, [await backUp(first)])).toMatchObject([{ keptRunCount: 0, damagedCount: 0 }]);
    const figures = async (database: Database) =>
      (await allRuns(database))
        .filter((run) => !run.deleted)
        .map(({ id, name, gRank, verticalM }) => [id, name, gRank, verticalM]);
    expect((await figures(second)).length).toBeGreaterThan(2);
    expect(await figures(second)).toEqual(await figures(first));
  });

  it('of format 1 opens whole', async () => {
    const [database, applySettings] = [memoryDatabase(), vi.fn()];
    await importAll(database, [readFileSync('tests/fixtures/backups/format-1.zip')], { applySettings });
    const restored = await contents(database);
    expect(restored.runs).toMatchObject([
      { name: 'Première "trace"', chosenFocus: 'beat', equipment: 'snowboard', gRank: expect.any(Number) },
      { standing: 'found', resortId: SIMULATED_RESORT.id, dayKey: '2025-01-15' },
      { standing: 'dismissed' },
    ]);
    expect(restored.segments.length).toBeGreaterThan(3);
    const { value: recording } = await readRecording(database, restored.runs[0].sessionId).next();
    expect(Math.min(recording.fixes.length, recording.motion.length)).toBeGreaterThan(200);
    expect(applySettings).toHaveBeenCalledWith({ units: 'imperial', displayName: 'Zoë' });
  });
});
