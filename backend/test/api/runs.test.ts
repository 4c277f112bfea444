import { digestOfRuns, partRevisionsOf, type RunChanges } from '@ski/contract';
import { SIMULATED_RESORT } from '@ski/engine/simulator';
import { describe, expect, test } from 'vitest';
import { MAX_PAGE_BYTES } from '../../src/services/runChanges';
import { signUpRider } from '../client';
import { exactRun } from '../exactRun';
import { dumpRows } from '../support';
import { server } from './testServer';

const newRider = () => signUpRider(server.url);
const runsOf = (changes: RunChanges) => changes.runs.map(({ run }) => run);

describe('uploads', () => {
  test('a run comes back exactly as it went, with its resort', async () => {
    const rider = await newRider();
    const run = { ...exactRun(), name: `雪 '; drop table runs; --` };
    const { boundary, areaM2, ...resort } = SIMULATED_RESORT;
    expect(await rider.upload(run)).toMatchObject({ status: 'accepted', resort });
    expect((await rider.changes()).runs).toEqual([{ run, resort }]);
  });

  test('repeats, even at once, store one run and do not undo a rename', async () => {
    const rider = await newRider();
    const run = exactRun();
    const results = await Promise.all([1, 2, 3, 4].map(() => rider.upload(run)));
    expect(results.map(({ status }) => status)).toEqual(Array(4).fill('accepted'));
    await rider.ok(`PATCH /runs/${run.id}`, { name: 'First tracks' });
    await rider.upload(run);
    expect(runsOf(await rider.changes())).toEqual([{ ...run, name: 'First tracks' }]);
  });

  test('a score that disagrees with its turns, or figures with their track, are rejected with the reason', async () => {
    const rider = await newRider();
    expect(await rider.upload({ ...exactRun(), gRank: 99 })).toEqual({
      status: 'rejected',
      reason: 'scoreMismatch',
      detail: 'G-Rank is 99, but the turns give 60.',
    });
    expect(await rider.upload({ ...exactRun(), verticalM: 500 })).toMatchObject({ reason: 'figuresMismatch' });
    expect(runsOf(await rider.changes())).toEqual([]);
  });

  test('a run may follow another at once, but not overlap it', async () => {
    const rider = await newRider();
    await rider.upload(exactRun({ hour: 10 }));
    expect(await rider.upload(exactRun({ hour: 10 + 59 / 3600 }))).toMatchObject({ reason: 'overlapsRun' });
    expect((await rider.upload(exactRun({ hour: 10 + 60 / 3600 }))).status).toBe('accepted');
  });

  test('a deletion beats a late upload, and leaves no position behind', async () => {
    const rider = await newRider();
    const [stored, late] = [exactRun({ start: { lat: 12.34567, lon: 5 } }), exactRun({ hour: 11 })];
    await rider.upload(stored);
    for (const { id } of [stored, late, stored]) await rider.ok(`DELETE /runs/${id}`);
    for (const run of [stored, late]) expect(await rider.upload(run)).toEqual({ status: 'deleted' });
    expect(await rider.changes()).toMatchObject({ runs: [], deletedRunIds: [stored.id, late.id] });
    expect(await dumpRows(server.db)).not.toContain('12.34567');
  });

  test("a rider cannot read, rename, overwrite or delete another's run, even with its id", async () => {
    const [owner, other] = [await newRider(), await newRider()];
    const run = exactRun();
    await owner.upload(run);
    expect(runsOf(await other.changes())).toEqual([]);
    expect(await other.ok(`GET /runs/index?digest=${crypto.randomUUID()}`)).toEqual({ index: [] });
    expect((await other.send(`PATCH /runs/${run.id}`, { name: 'Mine' })).status).toBe(404);

    const twin = { ...exactRun({ speedMps: 5 }), id: run.id };
    await other.upload(twin);
    await other.ok(`PATCH /runs/${run.id}`, { name: 'Mine' });
    expect(runsOf(await other.changes())).toEqual([{ ...twin, name: 'Mine' }]);
    await other.ok(`DELETE /runs/${run.id}`);
    expect(await owner.changes()).toMatchObject({ runs: [{ run }], deletedRunIds: [] });
    expect((await owner.upload(run)).status).toBe('accepted');
  });
});

describe('changes', () => {
  test('a cursor gives only what happened after it', async () => {
    const rider = await newRider();
    const [kept, renamed, deleted] = [9, 10, 11].map((hour) => exactRun({ hour }));
    for (const run of [kept, renamed, deleted]) await rider.upload(run);
    const { cursor } = await rider.changes();
    expect(await rider.changes(cursor)).toEqual({ runs: [], deletedRunIds: [], cursor, hasMore: false });
    await rider.ok(`PATCH /runs/${renamed.id}`, { name: 'Powder' });
    await rider.ok(`DELETE /runs/${deleted.id}`);
    expect(await rider.changes(cursor)).toMatchObject({
      runs: [{ run: { id: renamed.id, name: 'Powder' } }],
      deletedRunIds: [deleted.id],
    });
  });

  test('an upload names the cursors that have only it between them, and a repeat names none', async () => {
    const rider = await newRider();
    const [first, second] = [9, 10].map((hour) => exactRun({ hour }));
    expect(await rider.upload(first)).toMatchObject({ cursorStep: { from: 0, to: (await rider.changes()).cursor } });
    await rider.ok(`DELETE /runs/${crypto.randomUUID()}`);
    const { cursor: from } = await rider.changes();
    await rider.ok('PUT /profile', { country: 'CH' });
    expect(await rider.upload(second)).toMatchObject({ cursorStep: { from, to: (await rider.changes()).cursor } });
    expect(await rider.upload(second)).not.toHaveProperty('cursorStep');
  });

  test('the index is sent only to a phone whose runs, names or revisions differ', async () => {
    const rider = await newRider();
    const [first, second] = [exactRun({ hour: 9 }), { ...exactRun({ hour: 10 }), name: '雪 🏂' }];
    for (const run of [first, second]) await rider.upload(run);
    const digestOf = (runs) => digestOfRuns(runs.map((run) => ({ ...run, revisedIn: partRevisionsOf(run) })));
    const indexFor = async (...runs) => (await rider.ok(`GET /runs/index?digest=${digestOf(runs)}`)).index;
    expect([await indexFor(first, second), await indexFor(second, first)]).toEqual([null, null]);
    expect(await indexFor(first, { ...second, name: null })).toHaveLength(2);
    expect(await indexFor(first, { ...second, revision: 1 })).toHaveLength(2);
    const { cursor } = await rider.changes();
    expect(await indexFor(first)).toContainEqual({
      id: second.id,
      name: second.name,
      revisedIn: partRevisionsOf(second),
      change: cursor,
    });
  });

  test('a phone that polls while others write misses nothing', async () => {
    const rider = await newRider();
    const runs = Array.from({ length: 30 }, (_, i) => exactRun({ hour: i / 2 }));
    let isWriting = true;
    const writing = Promise.all(runs.map(rider.upload)).finally(() => (isWriting = false));
    const seen: string[] = [];
    for (let cursor = 0, isLast = false; !isLast;) {
      isLast = !isWriting;
      const page = await rider.changes(cursor);
      seen.push(...runsOf(page).map(({ id }) => id));
      cursor = page.cursor;
    }
    await writing;
    expect(seen.sort()).toEqual(runs.map(({ id }) => id).sort());
  });

  test('a page is bounded in bytes, yet a longer run still comes, alone', async () => {
    const rider = await newRider();
    const runs = [4000, 4000, 4000, 14_000].map((durationS, i) =>
      exactRun({ hour: 2 * i, durationS, speedMps: 3, sinkMps: 0.2 }),
    );
    expect(JSON.stringify(runs[3]).length).toBeGreaterThan(MAX_PAGE_BYTES);
    for (const run of runs) await rider.upload(run);
    const pages = [await rider.changes()];
    while (pages.at(-1)!.hasMore) pages.push(await rider.changes(pages.at(-1)!.cursor));
    expect(pages.map((page) => page.runs.length)).toEqual([2, 1, 1]);
  });
});
