import * as engine from '@ski/engine';
import type { SimulatedRide } from '@ski/engine/simulator';
import { randomLcg } from 'd3-random';
import { describe, expect, test, vi } from 'vitest';
import { deliveriesOf, FakePhone, inBulk, settle } from '../../tests/support/fakePhone';
import { figuresOf, laps, recorded, startedPhone } from '../../tests/support/recordedRides';
import { sessionIn } from '../../tests/support/storedDay';
import { readJournal } from '../db/journal';
import { unpackExactly } from '../db/packing/exactSamples';
import { deleteRun } from '../db/runs';

const day = laps(12);
const ride = laps(3);
const { startT, descents } = ride.truth;
const journalEnd = (phone: FakePhone) => phone.scalar('select max(last_t) from sample_journal');

/** Records a ride with kills at seeded points, and checks at each that at most 5 s of delivered samples are gone. */
async function recordedWithKills(day: SimulatedRide, killCount: number, redeliversLostSamples: boolean) {
  const deliveries = deliveriesOf(day.samples);
  const random = randomLcg(killCount);
  const killAt = new Set<number>();
  while (killAt.size < killCount) killAt.add(5 + Math.floor(random() * (deliveries.length - 5)));
  const phone = await startedPhone(day);
  let launchedAt = phone.now;

  for (const [index, delivery] of deliveries.entries()) {
    // Where the delivery is written, the kill falls somewhere in its transaction.
    let statementsLeft = killAt.has(index) ? Math.floor(random() * 6) : Infinity;
    phone.onStatement = () => statementsLeft-- === 0 && phone.kill();
    await phone.deliver([delivery]);
    if (!killAt.has(index)) continue;
    phone.kill();
    phone.onStatement = () => undefined;
    expect(delivery.at - Math.max(journalEnd(phone), launchedAt)).toBeLessThanOrEqual(5000);
    const lost = engine.sliceSamples(day.samples, journalEnd(phone) + 1e-3, delivery.at);
    // As in a start with no screen, the next delivery does not wait for the launch.
    void phone.launch();
    if (redeliversLostSamples) await phone.deliver([{ at: delivery.at, samples: lost }]);
    else launchedAt = phone.now;
  }
  await phone.recorder.stop();
  expect(phone.errors).toEqual([]);
  const stored = sessionIn(phone.database, (await phone.sessions())[0].id);
  const [runs, timeline, { fixes }] = [await phone.runs(), await stored.timeline(), await stored.samples()];
  const spans = runs.map(({ startedAt, endedAt }) => ({ startedAt, endedAt }));
  expect(timeline.filter(({ kind }) => kind === 'run')).toMatchObject(spans);
  expect(timeline.filter(({ kind }) => kind === 'lift')).toHaveLength(runs.length - 1);
  expect(new Set(fixes.map(({ t }) => t)).size).toBe(fixes.length);
  if (redeliversLostSamples) expect(fixes).toHaveLength(day.samples.fixes.length);
  return runs;
}

describe('when the process is killed', () => {
  test('at 200 points of a day, no run is lost or doubled, and at most 5 s of samples are', async () => {
    const runs = await recordedWithKills(day, 200, false);
    expect(runs).toHaveLength(12);
    day.truth.descents.forEach((descent, i) => {
      expect(Math.abs(runs[i].startedAt - descent.startT)).toBeLessThan(15_000);
      expect(Math.abs(runs[i].endedAt - descent.endT)).toBeLessThan(15_000);
    });
  });

  test('and the lost seconds come again, the journal rebuilds the same runs', async () => {
    const expected = engine.analyzeRide(ride.samples).runs;
    const runs = await recordedWithKills(ride, 40, true);
    expect(runs).toHaveLength(3);
    runs.forEach((run, i) => {
      expect(Math.abs(run.startedAt - expected[i].startedAt)).toBeLessThanOrEqual(2000);
      expect(Math.abs(run.endedAt - expected[i].endedAt)).toBeLessThanOrEqual(2000);
      expect(Math.abs(run.gRank! - expected[i].gRank!)).toBeLessThanOrEqual(0.5);
    });
  });

  test("each batch of a locked iPhone's fixes is on disk as soon as it has come", async () => {
    const phone = await startedPhone(ride);
    const waiting: engine.Fix[] = [];
    for (const [index, { at, samples }] of deliveriesOf(ride.samples, startT, startT + 40_000).entries()) {
      waiting.push(...samples.fixes!);
      await phone.deliver([{ at, samples: { ...samples, fixes: [] } }]);
      if (index % 5 < 4) continue;
      const fixes = waiting.splice(0);
      await phone.deliver([{ at, samples: { fixes } }]);
      const [entry] = (await phone.database.read(readJournal)).slice(-1);
      expect(unpackExactly(entry.samples).fixes).toHaveLength(fixes.length);
    }
  });

  test('mid-run and its last seconds are gone, the run stays one run', async () => {
    const phone = await startedPhone(ride);
    const killT = startT + 50_000;
    await phone.deliver(deliveriesOf(ride.samples, startT, killT));
    phone.kill();
    phone.now += 5000;
    await phone.launch();
    await phone.deliver(deliveriesOf(ride.samples, phone.now));
    await phone.recorder.stop();
    const runs = await phone.runs();
    expect(runs).toHaveLength(3);
    expect(runs[0].verticalM / descents[0].verticalM).toBeCloseTo(1, 1);
  });

  test.each(['in saving a finished run', 'in Stop'])('before any statement %s, the run is saved once', async (when) => {
    const lap = laps(when === 'in Stop' ? 1 : 2);
    const deliveries = inBulk(deliveriesOf(lap.samples, startT, descents[1].startT));
    for (let statement = 0, wasKilled = true; wasKilled; statement++) {
      const phone = await startedPhone(lap);
      let count = -Infinity;
      phone.onStatement = (sql) => {
        if (count < 0 && sql.startsWith('insert into "runs"')) count = 0;
        if (count++ === statement) phone.kill();
      };
      await phone.deliver(deliveries);
      void phone.recorder.stop();
      await settle();
      wasKilled = !phone.isAlive && statement < 8;
      phone.onStatement = () => undefined;
      phone.now = journalEnd(phone) || phone.now;
      await phone.launch();
      await phone.recorder.stop();
      expect(await phone.runs()).toMatchObject([{ gRank: expect.any(Number) }]);
      expect(phone.scalar("select count(*) from segments where kind = 'run'")).toBe(1);
    }
  });

  test.each([
    ['start', []],
    ['pause', ['start']],
    ['resume', ['start', 'pause']],
    ['stop', ['start']],
  ] as const)(
    'before %s was committed, the next launch shows the state that the rider last saw',
    async (last, first) => {
      const phone = await FakePhone.at(ride.truth.startT);
      const shownState = () => phone.recorder.status().session?.state;
      for (const command of first) await phone.recorder[command]();
      phone.onStatement = (sql) => sql === 'commit' && phone.kill();
      void phone.recorder[last]();
      await settle();
      expect(phone.isAlive).toBe(false);
      const lastSeen = shownState();

      phone.onStatement = () => undefined;
      await phone.launch();
      expect(shownState()).toBe(lastSeen);
    },
  );

  test('after a run was deleted, the replay does not bring it back', async () => {
    const phone = await startedPhone(ride);
    const deliveries = deliveriesOf(ride.samples);
    while (phone.scalar('select count(*) from runs') === 0) await phone.deliver(deliveries.splice(0, 1));
    const [run] = await phone.runs();
    await phone.database.write((db) => deleteRun(db, run.id));
    phone.kill();
    await phone.launch();
    await phone.recorder.stop();
    expect(await phone.runs()).toEqual([]);
  });

  test('before Start was saved, the next launch switches the sensors off', async () => {
    const phone = await FakePhone.at(startT);
    phone.kill();
    phone.rateHz = 50;
    await phone.launch();
    expect(phone.rateHz).toBeNull();
  });
});

test.each([
  ['cut short', 'substr(samples, 1, 1001)'],
  ['zeroed', 'zeroblob(length(samples))'],
  ['overwritten', `x'${'f0bf'.repeat(400)}'`],
  ['empty', "x''"],
])('a journal entry that is %s is skipped, the rider is told, and recording goes on', async (_name, damage) => {
  const phone = await startedPhone(ride);
  await phone.deliver(deliveriesOf(ride.samples, startT, startT + 50_000));
  phone.kill();
  phone.sqlite.exec(`update sample_journal set samples = ${damage} where id = 8`);
  await phone.launch();
  expect(phone.recorder.status().session).toMatchObject({ state: 'recording', warnings: ['samplesLost'] });
  expect(phone.notified).toEqual(['samplesLost']);
  await phone.deliver(inBulk(deliveriesOf(ride.samples, phone.now, descents[1].startT)));
  const [run, ...others] = await phone.runs();
  expect(others).toEqual([]);
  expect(run.verticalM / descents[0].verticalM).toBeCloseTo(1, 1);
});

describe('when the disk is full', () => {
  function fill(phone: FakePhone) {
    phone.onStatement = (sql) => {
      if (sql === 'commit' || sql.startsWith('insert')) throw new Error('database or disk is full');
    };
    return () => (phone.onStatement = () => undefined);
  }

  test('the rider is warned once, saved runs are untouched, and the rest are saved when there is room', async () => {
    const phone = await startedPhone(ride);
    await phone.deliver(deliveriesOf(ride.samples, startT, descents[1].startT));
    const saved = await phone.runs();
    const free = fill(phone);
    await phone.deliver(deliveriesOf(ride.samples, phone.now, descents[2].startT));
    expect(await phone.runs()).toEqual(saved);
    expect(phone.recorder.status().session).toMatchObject({ runCount: 2, warnings: ['saveFailed'] });
    expect([phone.notified, phone.errors.length]).toEqual([['saveFailed'], 1]);

    free();
    await phone.deliver(deliveriesOf(ride.samples, phone.now));
    expect([phone.shown(), phone.recorder.status().session?.warnings]).toEqual([[], []]);
    await phone.recorder.stop();
    expect((await phone.runs()).map(figuresOf)).toEqual(engine.analyzeRide(ride.samples).runs.map(figuresOf));
  });

  /** SQLite's own limit, at the size that the file has. */
  const stopGrowth = (phone: FakePhone) => phone.sqlite.exec('pragma max_page_count = 1');

  test('Start is refused and stores nothing, until there is room for a day', async () => {
    const phone = await FakePhone.at(startT);
    stopGrowth(phone);
    expect(await phone.recorder.start()).toBe('diskFull');
    expect([phone.rateHz, await phone.sessions()]).toEqual([null, []]);
    phone.sqlite.exec('pragma max_page_count = 100000');
    expect(await phone.recorder.start()).toBeNull();
  });

  test('after Start, the day is saved into the reserve, survives Stop and a kill, and the rider is told', async () => {
    const phone = await startedPhone(ride);
    stopGrowth(phone);
    await phone.deliver(inBulk(deliveriesOf(ride.samples)));
    expect([phone.shown(), phone.recorder.status().session?.warnings]).toEqual([['lowSpace'], ['lowSpace']]);
    expect(await phone.recorder.stop()).not.toBeNull();
    phone.kill();
    await phone.launch();
    expect([(await phone.runs()).length, phone.shown(), phone.errors]).toEqual([3, [], []]);
    expect(phone.sqlite.exec('pragma integrity_check')[0].values).toEqual([['ok']]);
  });

  test('the warning of a full phone goes once there is room again', async () => {
    const phone = await startedPhone(ride);
    stopGrowth(phone);
    await phone.deliver(deliveriesOf(ride.samples, startT, startT + 40_000));
    await phone.recorder.refresh();
    expect(phone.shown()).toEqual(['lowSpace']);
    phone.sqlite.exec('pragma max_page_count = 100000');
    await phone.recorder.refresh();
    expect([phone.shown(), phone.recorder.status().session?.warnings]).toEqual([[], []]);
  });

  test('Stop keeps the unsaved runs until a later Stop can save them', async () => {
    const phone = await startedPhone(ride);
    const free = fill(phone);
    await phone.deliver(inBulk(deliveriesOf(ride.samples)));
    expect(await phone.recorder.stop()).toBeNull();
    expect(phone.recorder.status().session).toMatchObject({ state: 'paused', runCount: 3, warnings: ['saveFailed'] });
    free();
    expect(await phone.recorder.stop()).not.toBeNull();
    expect([(await phone.runs()).length, phone.scalar('select count(*) from disk_reserve')]).toEqual([3, 0]);
  });

  test('coming back to the app saves what a paused session still holds', async () => {
    const phone = await startedPhone(ride);
    const free = fill(phone);
    await phone.deliver(deliveriesOf(ride.samples, startT, descents[0].endT));
    await phone.recorder.pause();
    free();
    await phone.recorder.refresh();
    expect([(await phone.runs()).length, phone.shown()]).toEqual([1, []]);
  });

  test('for half an hour, only the last minutes of raw samples are held', async () => {
    const phone = await startedPhone(day);
    const free = fill(phone);
    await phone.deliver(inBulk(deliveriesOf(day.samples)));
    free();
    await phone.recorder.refresh();
    const heldShare = phone.scalar('select sum(length(samples)) from sample_journal') / day.samples.motion.byteLength;
    expect(heldShare).toBeGreaterThan(0);
    expect(heldShare).toBeLessThan(0.15);
    await phone.recorder.stop();
    expect(await phone.runs()).toHaveLength(12);
  });
});

test('a session that cannot be read at launch is taken up later, and no second one is started', async () => {
  const phone = await startedPhone(ride);
  phone.kill();
  phone.onStatement = () => {
    throw new Error('disk I/O error');
  };
  await phone.launch();
  expect(await phone.recorder.start()).toBe('failed');
  phone.onStatement = () => undefined;
  expect(await phone.recorder.start()).toBeNull();
  expect(await phone.sessions()).toMatchObject([{ state: 'recording' }]);
  expect(phone.rateHz).toBe(50);
});

test('an engine that throws is reported and replaced, and the later runs are recorded', async () => {
  const fault = new Error('A fault in the engine.');
  const broken = {
    ...engine.createRideEngine(),
    add: () => {
      throw fault;
    },
  };
  vi.spyOn(engine, 'createRideEngine').mockReturnValueOnce(broken);
  const phone = await recorded(ride);
  expect([phone.errors, (await phone.runs()).length]).toEqual([[fault], 3]);
});
