import { simulateRide } from '@ski/engine/simulator';
import { checkRun } from '../../backend/src/services/runChecks/checkRun';
import type { RunWithDetail } from '../../src/db/runs';
import { sessions } from '../../src/db/schema';
import { HOUR_MS, MINUTE_MS } from '../support/units';
import { clocks, fakeTheClocks, relaunch, startAndPocket } from './nativeApp';
import { SYSTEMS } from './nativePhone';
import { eventsOf, SOURCE_RATE_HZ } from './payloads';

const { samples, truth } = simulateRide({
  segments: [
    { kind: 'rest', durationS: 10 },
    { kind: 'descent', turns: 24 },
    { kind: 'rest', durationS: 60 },
    { kind: 'descent', turns: 30, level: 'expert' },
    { kind: 'rest', durationS: 55 },
  ],
  sensors: { rateHz: SOURCE_RATE_HZ },
});
const EVENTS = eventsOf({ samples, truth });
const MID_RUN_T = truth.descents[1].startT + 14_500;
const YEAR_MS = 365 * 24 * HOUR_MS;
const RESTING_T = truth.descents[1].startT - 20_000;

fakeTheClocks();

describe.each(SYSTEMS)('on %s', (system) => {
  const events = EVENTS[system];
  let expected: RunWithDetail[];

  async function recordedRuns() {
    const app = await startAndPocket(system, truth.startT);
    await app.play(events);
    return app.stop();
  }

  function expectTheSame(runs: RunWithDetail[]) {
    expect(runs.map((run) => run.turnCount)).toEqual(expected.map((run) => run.turnCount));
    runs.forEach((run, i) => {
      expect(Math.abs(run.gRank! - expected[i].gRank!)).toBeLessThanOrEqual(0.5);
      expect(Math.abs(run.distanceM / expected[i].distanceM - 1)).toBeLessThan(0.02);
    });
    expect(runs[1].startedAt).toBeGreaterThan(runs[0].endedAt);
  }

  beforeAll(async () => {
    expected = await recordedRuns();
    expect(expected).toMatchObject([{ gRank: expect.any(Number) }, { gRank: expect.any(Number) }]);
  });

  function expectTrueDates(runs: RunWithDetail[]) {
    expectTheSame(runs);
    expect(runs.map((run) => run.dayKey)).toEqual(expected.map((run) => run.dayKey));
    expect(Math.abs(runs[1].startedAt - expected[1].startedAt)).toBeLessThanOrEqual(1000);
  }

  test('a phone whose clock is a minute ahead of the satellites records the same runs', async () => {
    clocks.errorAtMs = () => MINUTE_MS;
    expectTheSame(await recordedRuns());
  });

  test('a phone that says 1970 records the day on its true date', async () => {
    clocks.errorAtMs = () => HOUR_MS - truth.startT;
    expectTrueDates(await recordedRuns());
  });

  test('a phone that says next year does too, across a kill, and the server takes its runs', async () => {
    clocks.errorAtMs = () => YEAR_MS;
    const before = await startAndPocket(system, truth.startT);
    await before.play(events, 0, RESTING_T - 2000);
    const after = relaunch(system, before, RESTING_T);
    await after.play(events, RESTING_T + 1000);
    const runs = await after.stop();
    expectTrueDates(runs);
    expect(runs.map((run) => checkRun(run, clocks.trueT))).toEqual([null, null]);
    expect(await after.database.read((db) => db.select().from(sessions))).toMatchObject([
      { dayKey: expected[0].dayKey },
    ]);
    expect(after.recorder.status().dayKey).toBe(expected[0].dayKey);
  });

  test.each([
    ['back an hour', 'satellite', -HOUR_MS],
    ['forward 5 hours', 'satellite', 5 * HOUR_MS],
    ['back a minute', 'phone', -MINUTE_MS],
    ['forward a minute', 'phone', MINUTE_MS],
  ])('setting the clock %s in mid-run changes nothing, with fixes in %s time', async (_name, stamp, stepMs) => {
    Object.assign(clocks, { errorAtMs: (t: number) => (t < MID_RUN_T ? 0 : stepMs), stampsFixes: stamp === 'phone' });
    expectTheSame(await recordedRuns());
  });

  test('a clock that is set back during a pause loses no later run', async () => {
    clocks.errorAtMs = (t) => (t < RESTING_T ? 0 : -HOUR_MS);
    const app = await startAndPocket(system, truth.startT);
    await app.play(events, 0, RESTING_T - 2000);
    app.phone.moveTo('active');
    await app.recorder.pause();
    clocks.trueT = RESTING_T;
    await app.recorder.resume();
    app.phone.moveTo('background');
    await app.play(events, RESTING_T + 1000);
    expectTheSame(await app.stop());
  });

  test('a clock that is set back while the app is dead loses no later run', async () => {
    clocks.errorAtMs = (t) => (t < RESTING_T ? 0 : -HOUR_MS);
    const before = await startAndPocket(system, truth.startT);
    await before.play(events, 0, RESTING_T - 2000);
    const after = relaunch(system, before, RESTING_T);
    await after.play(events, RESTING_T + 1000);
    expectTheSame(await after.stop());
  });

  test('a phone that slept is not taken for one whose clock was set', async () => {
    const { phone, play } = await startAndPocket(system, truth.startT);
    await play(events, 0, truth.startT + 5000);
    clocks.trueT += HOUR_MS + 10_000;
    clocks.sleptMs = HOUR_MS;
    expect(phone.device.now()).toBe(Date.now());
  });

  test('after Stop the app goes by the phone’s new time', async () => {
    clocks.errorAtMs = (t) => (t < truth.startT + 5000 ? 0 : -HOUR_MS);
    const app = await startAndPocket(system, truth.startT);
    await app.play(events, 0, truth.startT + 10_000);
    const { elapsedMs } = app.recorder.status().session!;
    await app.stop();
    expect([Math.round(elapsedMs / 1000), app.phone.device.now()]).toEqual([expect.closeTo(10, -0.5), Date.now()]);
  });
});
