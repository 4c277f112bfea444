import { analyzeRide } from '@ski/engine';
import { readRideFile, writeGpx } from '@ski/ride-files';
import { describe, expect, test } from 'vitest';
import { deliveriesOf, type FakePhone } from '../../tests/support/fakePhone';
import { importAll } from '../../tests/support/importing';
import { memoryDatabase } from '../../tests/support/memoryDatabase';
import { laps, recorded, startedPhone } from '../../tests/support/recordedRides';
import { getExportSources } from '../db/exportSources';
import { setCorrection, type RunWithDetail } from '../db/runs';
import { runs as runsTable } from '../db/schema';
import { exportGpx, exportRideLog } from './exportRuns';

/** One run, or the day of several. */
const subjectOf = ([first, ...others]: RunWithDetail[]) =>
  others.length > 0 ? { dayKey: first.dayKey } : { runId: first.id };

async function expectSameRunsFromRideLog(phone: FakePhone, runs: RunWithDetail[]) {
  const again = analyzeRide(readRideFile(await exportRideLog(phone.database, subjectOf(runs)))).runs;
  expect(again).toHaveLength(runs.length);
  again.forEach((run, i) => {
    expect(runs[i].gRank).not.toBeNull();
    expect(Math.abs(run.gRank! - runs[i].gRank!)).toBeLessThanOrEqual(0.5);
    expect(run.distanceM / runs[i].distanceM).toBeCloseTo(1, 1);
    expect(run.verticalM / runs[i].verticalM).toBeCloseTo(1, 1);
  });
}

describe('analysing a ride log gives the same runs, with G-Rank within 0.5', () => {
  test.each([
    ['an expert on hard snow', { rider: { level: 'expert' }, phone: { vibration: 3 } }],
    ['a snowboarder with a chest pocket', { rider: { stance: 'goofy' }, phone: { pocket: 'chest' } }],
    ['a phone with no attitude or barometer', { sensors: { hasAttitude: false, hasBarometer: false } }],
    ['a low battery', { sensors: { rateHz: 10 } }],
  ] as const)('for a day and for one run of %s', async (_name, options) => {
    const phone = await recorded(laps(3, options));
    const runs = await phone.runs();
    expect(runs).toHaveLength(3);
    await expectSameRunsFromRideLog(phone, runs);
    await expectSameRunsFromRideLog(phone, [runs[1]]);
  });

  test('for two runs that only a short pause separates, together and each alone', async () => {
    const ride = laps(1, { segments: [{ kind: 'descent', durationS: 150 }] });
    const deliveries = deliveriesOf(ride.samples);
    const phone = await startedPhone(ride);
    await phone.deliver(deliveries.slice(0, 70));
    await phone.recorder.pause();
    phone.now += 10_000;
    await phone.recorder.resume();
    await phone.deliver(deliveries.slice(80));
    await phone.recorder.stop();
    const runs = await phone.runs();
    expect(runs).toHaveLength(2);
    await expectSameRunsFromRideLog(phone, runs);
    for (const run of runs) await expectSameRunsFromRideLog(phone, [run]);

    phone.sqlite.exec('delete from recording_parts');
    const tracks = readRideFile(await exportRideLog(phone.database, subjectOf(runs)));
    expect(analyzeRide(tracks).runs.map((run) => run.startedAt)).toEqual(runs.map((run) => run.startedAt));
  });
});

test('a straight, steady descent, known from a gondola only by its shaking, is still a run in its ride log', async () => {
  const straight = { kind: 'descent', turns: 0, durationS: 100, speedMs: 8, grade: 0.15 } as const;
  const phone = await recorded(laps(1, { segments: [straight] }));
  const runs = await phone.runs();
  const again = analyzeRide(readRideFile(await exportRideLog(phone.database, subjectOf(runs)))).runs;
  expect([runs.length, again.length]).toEqual([1, 1]);
});

test('a run that came from the server exports its track, and has no motion to offer', async () => {
  const phone = await recorded(laps(1));
  const runs = await phone.runs();
  const hasMotion = async () => (await phone.database.read((db) => getExportSources(db, subjectOf(runs)))).hasMotion;
  expect(await hasMotion()).toBe(true);
  phone.sqlite.exec('delete from recording_parts');
  expect(await hasMotion()).toBe(false);
  const { fixes } = readRideFile(await exportGpx(phone.database, subjectOf(runs), () => 'Run'));
  expect(fixes).toMatchObject(runs[0].points);
});

test("a day's GPX names each run, and holds the way between them", async () => {
  const phone = await recorded(laps(2));
  const runs = await phone.runs();
  const gpx = await exportGpx(phone.database, subjectOf(runs), (run) => `Lap ${run.numberInDay}`);
  expect(gpx.match(/<name>.*</g)).toEqual(['<name>Lap 1<', '<name>Lap 2<']);
  const between = readRideFile(gpx).fixes.filter(({ t }) => t > runs[0].endedAt && t < runs[1].startedAt);
  expect(between.length).toBeCloseTo((runs[1].startedAt - runs[0].endedAt) / 1000, -1);
});

test('importing a GPX gives the same runs and figures, though it has no motion and the rider corrected the day', async () => {
  const phone = await recorded(laps(3));
  const [, dismissed] = await phone.runs();
  await phone.database.write((db) => setCorrection(db, dismissed.id, { standing: 'dismissed', trim: null }));
  const runs = (await phone.runs()).filter(({ id }) => id !== dismissed.id);
  const figures = runs.map(({ startedAt, endedAt, distanceM, verticalM, maxSpeedMs }) => ({
    startedAt,
    endedAt,
    maxSpeedMs,
    distanceM: expect.closeTo(distanceM, 0),
    verticalM: expect.closeTo(verticalM, 0),
  }));
  const asRelease100 = writeGpx(runs.map(({ points }) => ({ name: 'Run', points })));
  for (const gpx of [await exportGpx(phone.database, subjectOf(runs), () => 'Run'), asRelease100]) {
    const database = memoryDatabase();
    await importAll(database, [gpx]);
    expect(await database.read((db) => db.select().from(runsTable).orderBy(runsTable.startedAt))).toMatchObject(
      figures,
    );
  }
});
