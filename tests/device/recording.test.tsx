import { joinSamples, MOTION_STRIDE, type RideSamples } from '@ski/engine';
import { simulateRide } from '@ski/engine/simulator';
import type { RunWithDetail } from '../../src/db/runs';
import { settle } from '../support/fakePhone';
import { clocks, relaunch, startAndPocket, fakeTheClocks } from './nativeApp';
import { answer, launch, NO_READINGS, SYSTEMS, type System } from './nativePhone';
import { eventsOf, locationOf, rowsOf, SOURCE_RATE_HZ } from './payloads';

const { samples, truth } = simulateRide({
  segments: [
    { kind: 'rest', durationS: 10 },
    { kind: 'descent', turns: 20 },
    { kind: 'rest', durationS: 60 },
    { kind: 'descent', turns: 30, level: 'expert' },
    { kind: 'rest', durationS: 20 },
  ],
  sensors: { rateHz: SOURCE_RATE_HZ },
});
const EVENTS = eventsOf({ samples, truth });

fakeTheClocks();

describe('one ride, as each system delivers it', () => {
  const recorded = {} as Record<System, RunWithDetail[]>;
  const taskCounts = {} as Record<System, number>;
  beforeAll(async () => {
    for (const system of SYSTEMS) {
      const app = await startAndPocket(system, truth.startT);
      await app.play(EVENTS[system]);
      recorded[system] = await app.stop();
      taskCounts[system] = app.phone.taskCount();
    }
  });

  test('needs no job on Android, and on iOS one task in 5 s', () => {
    expect(taskCounts).toEqual({ android: 0, ios: Math.floor((samples.fixes.length - 1) / 5) });
  });

  test('gives the same runs on both, with G-Rank within 0.5', () => {
    expect(recorded.ios).toHaveLength(2);
    expect(recorded.android).toHaveLength(2);
    recorded.ios.forEach((ios, index) => {
      const android = recorded.android[index];
      expect(ios.gRank).toBeGreaterThan(0);
      expect(Math.abs(ios.gRank! - android.gRank!)).toBeLessThanOrEqual(0.5);
      expect(android.turnCount).toBe(ios.turnCount);
      expect(Math.abs(ios.startedAt - android.startedAt)).toBeLessThanOrEqual(1000);
      expect(Math.abs(ios.distanceM / android.distanceM - 1)).toBeLessThan(0.01);
      expect(Math.abs(ios.verticalM / android.verticalM - 1)).toBeLessThan(0.01);
    });
  });

  test.each(SYSTEMS)('gives each turn on %s at its true time, in its true direction', (system) => {
    truth.descents.forEach((descent, index) => {
      const { turns } = recorded[system][index];
      const found = descent.turns.map(({ startT, endT }) => {
        const middleT = (startT + endT) / 2;
        return turns.find((turn) => Math.abs((turn.startT + turn.endT) / 2 - middleT) < 300)?.direction;
      });
      expect(found).toEqual(descent.turns.map(({ direction }) => direction));
    });
  });

  test.each(SYSTEMS)('goes on when %s kills the app and starts it again with no screen', async (system) => {
    const killedAt = truth.descents[1].startT - 12_000;
    const before = await startAndPocket(system, truth.startT);
    await before.play(EVENTS[system].filter(({ at }) => at < killedAt));

    const after = relaunch(system, before, killedAt + 3000);
    await after.play(EVENTS[system].filter(({ at }) => at > killedAt + 3000 && at < truth.endT));
    expect(after.phone.native.ExpoLocation.startLocationUpdatesAsync).not.toHaveBeenCalled();
    expect(after.phone.native.RideMotion.start).toHaveBeenCalledTimes(system === 'android' ? 1 : 0);
    expect(after.recorder.status().session?.motionRateHz).toBeCloseTo(50, -0.5);

    const gRanks = (await after.stop()).map(({ gRank }) => gRank);
    expect(gRanks).toEqual(recorded[system].map(({ gRank }) => expect.closeTo(gRank!, 0)));
  });
});

// The runs above come out the same with the force negated, so its sign needs a test of its own.
test.each([
  ['ios', 0],
  ['android', 1],
] as const)('%s delivers the force that was felt, dated within 10 ms', async (system, phase) => {
  const phone = launch(system);
  const delivered: Partial<RideSamples>[] = [];
  phone.device.setSampleListener({ onSamples: async (part) => void delivered.push(part), onLocationDenied: jest.fn() });
  clocks.trueT = truth.startT;
  await phone.device.startSampling(50);
  for (const { at, send } of EVENTS[system].filter((event) => event.at < truth.startT + 30_000)) {
    clocks.trueT = at;
    send(phone);
  }
  const { motion } = joinSamples(delivered);
  const felt = rowsOf(samples, phase).slice(0, 1400);
  const missing = felt.filter(([t, ...force], index) => {
    // A reading that was overtaken at the end of a batch is one place out.
    const nearby = [index - 1, index, index + 1].map((row) => motion.subarray(row * MOTION_STRIDE));
    return !nearby.some(
      (row) => Math.abs(row[0] - t) <= 10 && [0, 1, 2].every((axis) => Math.abs(row[axis + 1] - force[axis]) < 1e-4),
    );
  });
  expect(missing).toHaveLength(0);
});

describe('Android, started by the system with no screen after 10 minutes dead,', () => {
  async function restarted() {
    const before = await startAndPocket('android', truth.startT - 600_000);
    const after = relaunch('android', before, truth.startT);
    after.phone.runTask({ locations: [locationOf(samples.fixes[0], 0)] });
    return after;
  }

  test('never lets the system end its JavaScript, and so records the rest with a G-Rank', async () => {
    const app = await restarted();
    await app.play(EVENTS.android, 0, truth.startT + 10_000);
    expect(app.phone.unfinishedTaskCount()).toBe(1);
    app.phone.runTask({ locations: [locationOf(samples.fixes[10], 0)] });
    await app.play(EVENTS.android, truth.startT + 10_000);
    expect(app.phone.unfinishedTaskCount()).toBe(1);
    expect(await app.stop()).toMatchObject([{ gRank: expect.any(Number) }, { gRank: expect.any(Number) }]);
  });

  test.each(['is opened', 'stops recording'])('lets go once the app %s', async (ending) => {
    const app = await restarted();
    await app.play(EVENTS.android, 0, truth.startT + 10_000);
    if (ending === 'is opened') app.phone.moveTo('active');
    else app.phone.state.background = answer('denied');
    await app.play(EVENTS.android, truth.startT + 10_000, truth.startT + 40_000);
    expect(app.phone.unfinishedTaskCount()).toBe(0);
  });

  test('warns if the system withholds motion', async () => {
    const app = await restarted();
    for (const fix of samples.fixes.filter((_, second) => second % 30 === 0)) {
      clocks.trueT = fix.t;
      const fixes = [fix.t * 1e6, fix.t, fix.lat, fix.lon, NaN, 5, NaN, NaN, NaN, 0];
      app.phone.native.RideMotion.emit('onReadings', { ...NO_READINGS, fixes, bootNs: fix.t * 1e6, wallMs: fix.t });
      await settle();
    }
    const { scheduleNotificationAsync } = app.phone.native.ExpoNotificationScheduler;
    expect(scheduleNotificationAsync.mock.calls.map(([id]) => id)).toContain('noMotion');
  });
});

test('iOS refusing location pauses the session and warns, and a passing loss of position does not', async () => {
  const { phone, recorder } = await startAndPocket('ios', truth.startT);
  phone.runTask(null, { code: 0, message: 'kCLErrorDomain Code=0' });
  await settle();
  expect(recorder.status().session?.state).toBe('recording');

  phone.state.foreground = answer('denied');
  phone.runTask(null, { code: 1, message: 'kCLErrorDomain Code=1' });
  await settle();
  expect(recorder.status().session?.state).toBe('paused');
  expect(phone.state.task).toBeNull();
  const { scheduleNotificationAsync } = phone.native.ExpoNotificationScheduler;
  expect(scheduleNotificationAsync).toHaveBeenLastCalledWith('permission', expect.anything(), null);
});

test.each(SYSTEMS)('%s drops to 10 Hz on a low battery, and not on an unknown one', async (system) => {
  const { phone, play } = await startAndPocket(system, truth.startT);
  const [setPeriod, at50Hz, at10Hz] =
    system === 'ios'
      ? [phone.native.ExponentDeviceMotion.setUpdateInterval, 20, 100]
      : [phone.native.RideMotion.start, 20_000, 100_000];
  const between = (fromS: number, toS: number) =>
    EVENTS[system].filter(({ at }) => at >= truth.startT + fromS * 1000 && at < truth.startT + toS * 1000);

  phone.state.batteryLevel = -1;
  await play(between(0, 15));
  expect(setPeriod).toHaveBeenLastCalledWith(at50Hz);
  phone.state.batteryLevel = 0.05;
  await play(between(15, 30));
  expect(setPeriod).toHaveBeenLastCalledWith(at10Hz);
});
